import {exec} from 'node:child_process';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';
import supertest from 'supertest';
import {expect, it, onTestFinished} from 'vitest';
import {registerCustomer} from './testing/customerFixtures';
import {placeTestOrder} from './testing/orderFixtures';
import {
  REPOSITORY_DIRECTORY,
  startServerProcess,
} from './testing/serverProcess';
import {startSmtpServer} from './testing/smtpServer';
import {createTemporaryDatabase} from './testing/temporaryDatabase';
import {TEST_ADMIN_API_KEY} from './testing/testServer';

const runShell = promisify(exec);
const manual = await readFile(
  join(REPOSITORY_DIRECTORY, 'docs/operations.md'),
  'utf8',
);

function listCodeBlocks(heading: string, language: string) {
  const section = manual.split('\n## ').find(text => text.startsWith(heading))!;
  return [...section.matchAll(/```(\w+)\n(.*?)```/gs)]
    .filter(match => match[1] === language)
    .map(match => match[2]!);
}

/** Writes the files that the manual names. They are inside the repository, where npm finds its scripts. */
async function createOperatorDirectory() {
  await mkdir(join(REPOSITORY_DIRECTORY, '.cache'), {recursive: true});
  const directory = await mkdtemp(
    join(REPOSITORY_DIRECTORY, '.cache/operator-'),
  );
  onTestFinished(() => rm(directory, {recursive: true}));
  await mkdir(join(directory, 'photos'));
  const [products, stores] = listCodeBlocks('First catalogue', 'csv');
  const files = {
    'products.csv': products,
    'stores.csv': stores,
    'terms.txt': '# Terms\n\nΌροι χρήσης',
    'newsletter.html': '<h1>Spring deals</h1>',
    'photos/LT-14.pdf': '%PDF-1.4\n',
    'photos/LT-14.jpg': await sharp({
      create: {width: 8, height: 8, channels: 3, background: 'red'},
    })
      .jpeg()
      .toBuffer(),
  };
  for (const [path, content] of Object.entries(files)) {
    await writeFile(join(directory, path), content!);
  }
  return directory;
}

it('follows docs/operations.md from an empty database to a delivered order on the production build', async () => {
  const directory = await createOperatorDirectory();
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const smtpServer = await startSmtpServer();
  await runShell('npm run build', {cwd: REPOSITORY_DIRECTORY});
  const server = await startServerProcess(['npm', 'start'], {
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
    MEDIA_DIRECTORY: join(directory, 'media'),
  });
  const api = supertest(server.url);

  async function runSection(heading: string) {
    const {stdout} = await runShell(
      ['set -e', ...listCodeBlocks(heading, 'sh')].join('\n'),
      {
        cwd: directory,
        env: {
          ...process.env,
          API_URL: server.url,
          ADMIN_API_KEY: TEST_ADMIN_API_KEY,
        },
      },
    );
    return stdout;
  }

  await runSection('First catalogue');
  const {body: catalogue} = await api.get('/catalogue').expect(200);
  expect(catalogue).toMatchObject({
    productCount: 2,
    stores: [{name: 'Syntagma'}],
  });
  const laptop = catalogue.products.find(({code}) => code === 'LT-14');
  await api
    .get(new URL(laptop.imageUrls[0]).pathname)
    .expect(200)
    .expect('Content-Type', 'image/webp');
  await api.get(new URL(laptop.pdfUrl).pathname).expect(200);
  expect((await api.get('/retailer')).body).toMatchObject({
    contact: {socialLinks: [{name: 'Facebook'}, {name: 'Instagram'}]},
    seller: {taxId: '099999999'},
    terms: '# Terms\n\nΌροι χρήσης',
  });

  const customer = await registerCustomer(server);
  const order = await placeTestOrder(customer, [
    {id: laptop.id, priceCents: 89_900},
  ]);
  expect(await runSection('Daily work')).toMatch(/placed.*€901\.00/);
  expect((await customer.api.get(`/orders/${order.id}`)).body).toMatchObject({
    status: 'delivered',
    trackingUrl: 'https://track.iris.example/7204519836',
  });
  await customer.api
    .get(`/orders/${order.id}/document`)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  expect(await readFile(join(directory, 'orders.csv'), 'utf8')).toContain(
    order.number,
  );
  expect(
    (await api.get('/catalogue').query({since: catalogue.updatedAt})).body,
  ).toMatchObject({
    products: [{code: 'MS-01', price: 17.9, stockStatus: 'limited'}],
    webOffers: [{productId: laptop.id, offerPrice: 799}],
    newsletterIssues: [{title: 'Spring deals'}],
  });
  await expect
    .poll(() => smtpServer.messages, {timeout: 60_000})
    .toHaveLength(3);
  expect(await server.stop('SIGTERM')).toContain('server stopped');
}, 300_000);
