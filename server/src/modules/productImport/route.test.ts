import {beforeEach, expect, it} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {clearCatalogue} from '../../testing/importFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const FILE = `code,name,category,price,Supplier
A,Cable,Audio > Cables,10.00,x
B,Speaker,Audio,100.00,x
C,Television,TV,1000.00,x
D,,Phones,5.00,x`;

const server = await startServerForFile();
beforeEach(() => clearCatalogue(server.context));

function postFile(content, query = {}, contentType = 'text/csv') {
  return server.admin
    .post('/admin/products/import')
    .query(query)
    .type(contentType)
    .send(content);
}

async function fetchCatalogue() {
  return (await server.api.get('/catalogue').expect(200)).body;
}

it('commits the valid rows, and sends nothing to phones the second time', async () => {
  expect((await postFile(FILE).expect(200)).body).toMatchObject({
    createdCount: 3,
    updatedCount: 0,
    unchangedCount: 0,
    rejectedCount: 1,
    errors: [{row: 5, column: 'name', value: '', message: 'must not be empty'}],
    unknownColumns: ['Supplier'],
  });
  const catalogue = await fetchCatalogue();
  expect(catalogue.categories.map(({name}) => name)).toEqual([
    'Audio',
    'Cables',
    'TV',
  ]);
  expect(catalogue.products.find(({code}) => code === 'A')).toMatchObject({
    price: 10,
    onlineAvailable: true,
    stockStatus: 'in_stock',
  });

  expect((await postFile(FILE)).body).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 3,
  });
  expect(await fetchCatalogue()).toEqual(catalogue);
});

it('reports the same result in a dry run, largest price drop first, and changes nothing', async () => {
  await postFile(FILE).expect(200);
  const catalogue = await fetchCatalogue();
  const update =
    'code,name,category,price\nN,New,Games,1\nA,Cable,Audio,11\nB,Speaker,Audio,90\nC,Television,TV,10';

  const {body: preview} = await postFile(update, {dryRun: true}).expect(200);
  expect(preview.changes).toMatchObject([
    {code: 'C', previousPrice: 1000, price: 10, fields: ['price']},
    {code: 'B'},
    {code: 'A', fields: ['categoryId', 'price']},
    {code: 'N', previousPrice: null},
  ]);
  expect(await fetchCatalogue()).toEqual(catalogue);
  expect((await postFile(update, {dryRun: false})).body).toEqual(preview);
  expect((await fetchCatalogue()).products).toHaveLength(4);
});

it('imports a workbook', async () => {
  const workbook = await writeExcelFile(
    FILE.split('\n').map(line => line.split(',')),
  ).toBuffer();
  const response = await postFile(workbook, {}, 'xlsx').expect(200);
  expect(response.body).toMatchObject({createdCount: 3, rejectedCount: 1});
});

it('takes the charset from Content-Type or from the query', async () => {
  const content = Buffer.from(
    'code,name,category,price\nA,Café,TV,1',
    'latin1',
  );
  await postFile(content).expect(400);
  await postFile(content, {}, 'text/csv; charset=windows-1252').expect(200);
  expect(
    (await postFile(content, {charset: 'CP1252'})).body.unchangedCount,
  ).toBe(1);
  expect((await fetchCatalogue()).products).toMatchObject([{name: 'Café'}]);
});

it.each([
  ['an empty body', '', {}, 'text/csv', 400],
  ['a misspelt dryRun', FILE, {dry_run: true}, 'text/csv', 400],
  ['an unknown charset', FILE, {charset: 'greekish'}, 'text/csv', 400],
  ['a multipart body', FILE, {}, 'multipart/form-data', 415],
  ['too many columns', `code,price${',x'.repeat(2000)}`, {}, 'text/csv', 413],
])('refuses %s', async (_title, content, query, contentType, status) => {
  await postFile(content, query, contentType).expect(status);
  expect((await fetchCatalogue()).products).toEqual([]);
});
