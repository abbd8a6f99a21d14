import {expect, test} from 'vitest';
import {
  getCataloguePage,
  getCataloguePages,
  getRevision,
  setPrice,
} from '../../testing/catalogueClient';
import {saveProduct, saveProducts} from '../../testing/productFixtures';
import {startServerForTest} from '../../testing/serverLifecycle';
import {createTemporaryDatabase} from '../../testing/temporaryDatabase';
import {MAX_PAGE_BYTES, MAX_PAGE_PRODUCT_COUNT} from './productPage';

test('issues a valid since for an empty catalogue', async () => {
  const server = await startServerForTest();
  const page = await getCataloguePage(server);

  expect(page).toMatchObject({products: [], productCount: 0, nextCursor: null});
  expect(await getCataloguePage(server, {since: page.updatedAt})).toEqual(page);
});

test('pages products that share one updatedAt and fills the other lists only on the first page', async () => {
  const server = await startServerForTest();
  const since = await getRevision(server);
  const records = await saveProducts(
    server.context,
    Array(MAX_PAGE_PRODUCT_COUNT * 2).fill({}),
  );

  const pages = await getCataloguePages(server);

  expect(pages.map(page => page.categories.length)).toEqual([1, 0]);
  expect(pages[1]).toMatchObject({
    updatedAt: pages[0].updatedAt,
    productCount: records.length,
  });
  expect(
    pages.flatMap(page => page.products.map(product => product.id)).sort(),
  ).toEqual(records.map(record => record.id).sort());
  expect(await getCataloguePages(server, since)).toEqual(pages);
  await server.api
    .get('/catalogue')
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});

test('bounds a page of large products in bytes', async () => {
  const server = await startServerForTest();
  const specs = Object.fromEntries(
    Array.from({length: 50}, (_, index) => [`Key ${index}`, 'ω'.repeat(500)]),
  );
  await saveProducts(server.context, Array(40).fill({specs}));

  const pages = await getCataloguePages(server);

  expect(
    new Set(pages.flatMap(page => page.products.map(product => product.id)))
      .size,
  ).toBe(40);
  for (const page of pages) {
    expect(Buffer.byteLength(JSON.stringify(page.products))).toBeLessThan(
      MAX_PAGE_BYTES * 1.1,
    );
  }
});

test('sends only changes and tombstones in a delta', async () => {
  const server = await startServerForTest();
  const [changed, deleted] = await saveProducts(server.context, [{}, {}, {}]);
  const since = await getRevision(server);
  await setPrice(server, changed.id, 10.7);
  await server.admin.delete(`/admin/products/${deleted.id}`).expect(204);

  expect(await getCataloguePage(server, {since})).toMatchObject({
    products: [{id: changed.id, priceCents: 1070}],
    categories: [],
    deletedIds: {products: [deleted.id]},
    productCount: 2,
  });
  expect(await getCataloguePage(server)).toMatchObject({
    products: [{}, {}],
    deletedIds: {products: []},
  });
});

test('issues no revision for a write that changes nothing', async () => {
  const server = await startServerForTest();
  const record = await saveProduct(server.context, {specs: {A: '1', B: '2'}});
  const expectedPage = await getCataloguePage(server);

  await setPrice(server, record.id, 100);
  await saveProduct(server.context, {...record, specs: {B: '2', A: '1'}});

  expect(await getCataloguePage(server)).toEqual(expectedPage);
});

test('keeps revisions increasing when the clock stops or goes back', async () => {
  const server = await startServerForTest();
  const {id} = await saveProduct(server.context);
  server.setNow('2001-01-01T00:00:00Z');

  for (const price of [1, 2]) {
    const since = await getRevision(server);
    await setPrice(server, id, price);
    const page = await getCataloguePage(server, {since});
    expect(Date.parse(page.updatedAt)).toBe(Date.parse(since) + 1);
    expect(page.products).toMatchObject([{priceCents: price * 100}]);
  }
});

test('includes a write between two pages in the next delta', async () => {
  const server = await startServerForTest();
  await saveProducts(
    server.context,
    Array(MAX_PAGE_PRODUCT_COUNT + 1).fill({}),
  );
  const firstPage = await getCataloguePage(server);
  const [changed, deleted] = firstPage.products;
  await setPrice(server, changed.id, 5);
  await server.admin.delete(`/admin/products/${deleted.id}`).expect(204);

  const lastPage = await getCataloguePage(server, {
    cursor: firstPage.nextCursor,
  });

  expect(lastPage).toMatchObject({
    updatedAt: firstPage.updatedAt,
    nextCursor: null,
  });
  expect(
    await getCataloguePage(server, {since: lastPage.updatedAt}),
  ).toMatchObject({
    products: [{id: changed.id}],
    deletedIds: {products: [deleted.id]},
  });
});

test('returns 410 resync_required for a since or cursor from after a restored backup', async ({
  onTestFinished,
}) => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const beforeBackup = await startServerForTest({database});
  const {id} = await saveProduct(beforeBackup.context);
  const backupRevision = await getRevision(beforeBackup);
  await beforeBackup.close();
  const backup = await createTemporaryDatabase(database.name);
  onTestFinished(() => backup.drop());
  const afterBackup = await startServerForTest({database});
  await saveProducts(
    afterBackup.context,
    Array(MAX_PAGE_PRODUCT_COUNT).fill({}),
  );
  const lostPage = await getCataloguePage(afterBackup);

  const restored = await startServerForTest({database: backup});
  await setPrice(restored, id, 1);

  for (const query of [
    {since: lostPage.updatedAt},
    {cursor: lostPage.nextCursor},
    {since: '0000-01-01T00:00:00Z'},
    {since: '9999-12-31T23:59:59-10:00'},
  ]) {
    const {body} = await restored.api
      .get('/catalogue')
      .query(query)
      .expect(410);
    expect(body.error.code).toBe('resync_required');
  }
  expect(
    (await getCataloguePage(restored, {since: backupRevision})).products,
  ).toHaveLength(1);
  await restored.api.get('/catalogue?since=yesterday').expect(400);
  await restored.api.get('/catalogue?cursor=1.2').expect(400);
});
