import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {listRoutes} from '../modules/registry';
import {registerCustomer} from '../testing/customerFixtures';
import {placeTestOrder} from '../testing/orderFixtures';
import {saveProduct, saveProducts} from '../testing/productFixtures';
import {
  startTestServer,
  TEST_ADMIN_API_KEY,
  type TestServer,
} from '../testing/testServer';
import {COMMAND_GROUPS} from './commands';
import {runCli} from './program';

let server: TestServer;
let directory: string;
beforeAll(async () => {
  server = await startTestServer();
  directory = await mkdtemp(join(tmpdir(), 'voltagora-cli-'));
});
afterAll(async () => {
  await server.close();
  await rm(directory, {recursive: true});
});

/** Splits `line` at spaces outside double quotes. `./` names the temporary directory. */
async function runLine(line: string, environment = {}) {
  const output = {stdout: '', stderr: ''};
  const args = line
    .match(/"[^"]*"|\S+/g)!
    .map(arg => arg.replaceAll('"', '').replace(/^\.\//, `${directory}/`));
  const exitCode = await runCli(args, {
    environment: {
      API_URL: server.url,
      ADMIN_API_KEY: TEST_ADMIN_API_KEY,
      ...environment,
    },
    writeOut: text => (output.stdout += text),
    writeErr: text => (output.stderr += text),
  });
  return {exitCode, ...output};
}

async function readOutput(line: string) {
  const {stdout, ...outcome} = await runLine(line);
  expect(outcome).toEqual({exitCode: 0, stderr: ''});
  return stdout;
}

async function readJson(line: string) {
  return JSON.parse(await readOutput(`${line} --json`));
}

function writeImage(path: string, background: string) {
  return sharp({create: {width: 8, height: 8, channels: 3, background}}).toFile(
    join(directory, path),
  );
}

it('has a command for every admin route', () => {
  const commandRoutes = COMMAND_GROUPS.flatMap(group =>
    group.commands.map(({route}) => route),
  );
  const adminRoutes = listRoutes().filter(({auth}) => auth === 'admin');
  expect(
    new Set(commandRoutes.filter(route => route.includes('/admin/'))),
  ).toEqual(
    new Set(
      adminRoutes.map(({method, path}) => `${method.toUpperCase()} ${path}`),
    ),
  );
});

it.each([
  ['products show NOPE', {}, 1, 'product NOPE does not exist'],
  ['orders export ./x.csv --status lost --json', {}, 1, '"validation_failed"'],
  ['products lst', {}, 2, 'Did you mean list?'],
  ['products update A', {}, 2, 'at least one option'],
  ['products update A --price 1.299', {}, 2, 'ambiguous'],
  ['products import ./missing.csv', {}, 2, 'missing.csv'],
  ['products list', {ADMIN_API_KEY: ''}, 2, 'ADMIN_API_KEY'],
  ['products list', {ADMIN_API_KEY: 'wrong'}, 5, 'ADMIN_API_KEY'],
])(
  '"%s" with %o exits with %d',
  async (line, environment, exitCode, message) => {
    expect(await runLine(line, environment)).toEqual({
      exitCode,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  },
);

it('exits with 4 and keeps an earlier export when the server is down', async () => {
  const stoppedServer = await startTestServer({database: server.database});
  await stoppedServer.close();
  await mkdir(join(directory, 'out'));
  await writeFile(join(directory, 'out/a.csv'), 'earlier');
  expect(
    await runLine('products export ./out/a.csv', {API_URL: stoppedServer.url}),
  ).toMatchObject({exitCode: 4});
  expect(await readdir(join(directory, 'out'))).toEqual(['a.csv']);
  expect(await readFile(join(directory, 'out/a.csv'), 'utf8')).toBe('earlier');
});

it('shows price drops and rejected rows of a dry run, and exits with 3', async () => {
  await saveProduct(server.context, {code: 'DROP'});
  await writeFile(
    join(directory, 'prices.csv'),
    'code;price;coût\nDROP;75,00;1\nOTHER;x;1',
    'latin1',
  );
  const {exitCode, stdout} = await runLine(
    'products import ./prices.csv --dry-run --encoding windows-1252',
  );
  expect(exitCode).toBe(3);
  expect(stdout).toMatch(
    /DROP.*€100\.00.*€75\.00.*-25%[^]*3 │ price +│ x[^]*"coût"[^]*1 updated/,
  );
  expect((await readJson('products show drop')).price).toBe(100);
});

it('prints control characters as text', async () => {
  const name = 'a\x1b[2J\x9b\u202e\nb';
  const {code} = await saveProduct(server.context, {name});
  for (const line of [
    `products show ${code}`,
    `products list --search ${code}`,
  ]) {
    expect(await readOutput(line)).toContain(
      'a\\u001b[2J\\u009b\\u202e\\u000ab',
    );
  }
  expect((await readJson(`products show ${code}`)).name).toBe(name);
});

it('edits categories by path and products by code', async () => {
  await readOutput('categories create --name Audio');
  const category = await readJson(
    'categories create --name Wires --parent audio',
  );
  await readOutput('categories update Audio>Wires --name Cables --sort -1');
  await readOutput(
    'products create --code AB/1#2 --name Lead --category "Audio > Cables" --price 2,4 --old-price 3 --spec Length=2m --spec Colour=Red --barcode 96385074',
  );
  const product = await readJson(
    'products update ab/1#2 --old-price "" --barcode "" --spec Colour= --spec Plug=a=b --stock "Out of stock" --top yes',
  );
  expect(product).toMatchObject({
    categoryId: category.id,
    price: 2.4,
    oldPrice: null,
    barcodes: [],
    stockStatus: 'out_of_stock',
    isTop: true,
  });
  expect(product.specs).toEqual({Length: '2m', Plug: 'a=b'});

  const offer = await readJson(
    'offers create AB/1#2 --title Sale --price €1.99 --until 2999-01-01',
  );
  expect(await readOutput('offers list')).toMatch(/AB\/1#2.*€2\.40.*€1\.99/);
  await readOutput(`offers delete ${offer.id}`);
  await readOutput('products delete AB/1#2');
  await readOutput('categories delete "Audio > Cables"');
  expect(await readOutput('categories list')).not.toContain('Cables');
});

it('takes a store by name only when the name is unique', async () => {
  const line =
    'stores create --name Kiosk --address Gate --city Spata --lat 37,936 --lng -23.944';
  const store = await readJson(line);
  expect(await readJson('stores update kiosk --type pickup-point')).toEqual({
    ...store,
    lat: 37.936,
    lng: -23.944,
    type: 'pickup_point',
  });
  await readOutput(line);
  expect(await runLine('stores delete Kiosk')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(store.id),
  });
  await readOutput(`stores delete ${store.id}`);
  expect(await readOutput('stores list')).not.toContain(store.id);
});

it('corrects the tracking of an order by its number and a courier by its name', async () => {
  const product = await saveProduct(server.context);
  const {number} = await placeTestOrder(await registerCustomer(server), [
    product,
  ]);
  await readOutput(
    'couriers create --name Iris --tracking-url https://iris.example/{trackingNumber}',
  );
  await readOutput(
    `orders status ${number} packed --tracking-number 1 --courier iris`,
  );
  expect(
    await readOutput(`orders tracking ${number} --tracking-number 002`),
  ).toContain('https://iris.example/002');
  expect(await readOutput(`orders show ${number}`)).toContain(product.code);
});

it('attaches a directory by product code, in order, and lists the files that it rejects', async () => {
  const earlierUrl = 'https://cdn.example/earlier.jpg';
  await saveProducts(server.context, [
    {code: 'TV', imageUrls: [earlierUrl]},
    {code: 'TV-3'},
  ]);
  await mkdir(join(directory, 'media'));
  const images = {
    'tv.png': 'red',
    'TV (2).JPG': 'green',
    'TV_10.png': 'blue',
    'TV-3.png': 'black',
    'TV-55.png': 'white',
  };
  const urls = [];
  for (const [file, colour] of Object.entries(images)) {
    await writeImage(`media/${file}`, colour);
    urls.push((await readJson(`media upload "./media/${file}"`)).url);
  }
  await writeFile(join(directory, 'media/TV.pdf'), '%PDF-1.4\n');
  await writeFile(join(directory, 'media/TV-4.png'), 'not an image');
  await writeFile(join(directory, 'media/.DS_Store'), '');

  const {exitCode, stdout} = await runLine('media attach ./media --json');
  expect(exitCode).toBe(3);
  expect(JSON.parse(stdout)).toMatchObject({
    fileCount: 5,
    productCount: 2,
    errors: [{file: 'TV-4.png'}, {file: 'TV-55.png'}],
  });
  const product = await readJson('products show TV');
  expect(product).toMatchObject({
    imageUrls: [earlierUrl, ...urls.slice(0, 3)],
    pdfUrl: expect.stringMatching(/\.pdf$/),
  });
  expect((await readJson('products show TV-3')).imageUrls).toEqual([urls[3]]);

  await runLine('media attach ./media');
  expect(await readJson('products show TV')).toEqual(product);
  await runLine('media attach ./media --replace');
  expect((await readJson('products show TV')).imageUrls).toEqual(
    urls.slice(0, 3),
  );
});
