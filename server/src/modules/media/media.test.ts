import {getImageVariantUrl} from '@voltagora/domain';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {saveProduct} from '../../testing/productFixtures';
import {
  startServerForFile,
  startServerForTest,
} from '../../testing/serverLifecycle';

const server = await startServerForFile();
const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

function createImage(width, height) {
  return sharp({
    create: {
      width,
      height,
      channels: 4,
      background: {r: 200, g: 0, b: 0, alpha: 0.5},
    },
  });
}

function postMedia(content) {
  return server.admin.post('/admin/media').type('image/png').send(content);
}

async function getImageMetadata(url) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

test('stores list and detail WebP images that keep transparency', async () => {
  const content = await createImage(2000, 1000).png().toBuffer();

  const {body} = await postMedia(content).expect(201);

  expect(await getImageMetadata(body.url)).toMatchObject({
    format: 'webp',
    width: 1600,
    height: 800,
    hasAlpha: true,
  });
  expect(
    await getImageMetadata(getImageVariantUrl(body.url, 'list')),
  ).toMatchObject({width: 480, hasAlpha: true});
  expect(
    Object.fromEntries((await fetch(body.url, {method: 'HEAD'})).headers),
  ).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'access-control-allow-origin': '*',
    'cross-origin-resource-policy': 'cross-origin',
  });
  await postMedia(content).expect(201, body);
});

test('applies the EXIF orientation and does not enlarge', async () => {
  const {body} = await postMedia(
    await createImage(200, 100)
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer(),
  );
  const metadata = await getImageMetadata(body.url);

  expect(metadata).toMatchObject({width: 100, height: 200});
  expect(metadata.exif).toBeUndefined();
});

test('detects a PDF whatever its Content-Type and serves ranges of it', async () => {
  const {body} = await postMedia(PDF).expect(201);
  const {pathname} = new URL(body.url);

  expect(body.kind).toBe('pdf');
  await server.api
    .get(pathname)
    .expect('Content-Type', 'application/pdf')
    .expect('Content-Length', String(PDF.length))
    .expect(200, PDF);
  await server.api
    .get(pathname)
    .set('Range', 'bytes=0-3')
    .expect(206, PDF.subarray(0, 4));
  await server.api
    .get(pathname)
    .set('Range', 'bytes=900-')
    .expect('Cache-Control', 'no-store')
    .expect(400);
});

test('refuses markup, an empty body and a truncated image', async () => {
  const image = await createImage(500, 500).png().toBuffer();

  await postMedia(
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  ).expect(415);
  await postMedia(Buffer.alloc(0)).expect(415);
  const {body} = await postMedia(image.subarray(0, image.length / 2)).expect(
    400,
  );

  expect(body.error.message).toContain('cannot be decoded');
});

test.each(['missing.webp', '..%2Fpackage.json', '%00.pdf'])(
  'returns an uncached 404 for /media/%s',
  async fileName => {
    const {body} = await server.api
      .get(`/media/${fileName}`)
      .expect('Cache-Control', 'no-store')
      .expect(404);
    expect(body.error.code).toBe('not_found');
  },
);

test('follows a change of PUBLIC_URL for uploaded media only', async () => {
  const {id} = await saveProduct(server.context);
  const imageUrls = [
    'https://cdn.example/media/b.png',
    `${server.url}/media/a-detail.webp`,
  ];
  await server.admin
    .patch(`/admin/products/${id}`)
    .send({imageUrls, pdfUrl: `${server.url}/media/a.pdf`})
    .expect(200);

  const movedServer = await startServerForTest({
    database: server.database,
    config: {publicUrl: 'https://shop.example/api'},
  });

  expect(
    (await movedServer.admin.get(`/admin/products/${id}`)).body,
  ).toMatchObject({
    imageUrls: [imageUrls[0], 'https://shop.example/api/media/a-detail.webp'],
    pdfUrl: 'https://shop.example/api/media/a.pdf',
  });
});
