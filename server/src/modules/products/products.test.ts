import {MAX_PRICE_CENTS, productLookupSchema} from '@voltagora/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  getCataloguePage,
  getRevision,
  postOffer,
} from '../../testing/catalogueClient';
import {saveProduct, saveProducts} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile();
const {api, admin, context} = server;

async function lookUpIds(query) {
  const {body} = await api.get('/products').query(query).expect(200);
  return body.products.map(product => product.id);
}

function patchProduct(idOrCode, changes) {
  return admin
    .patch(`/admin/products/${encodeURIComponent(idOrCode)}`)
    .send(changes);
}

test('finds a product by any form of its barcode or code', async () => {
  const {id} = await saveProduct(context, {
    code: 'WH-1000/B',
    barcodes: ['884912129741'],
  });

  for (const code of [
    '884912129741',
    '0884912129741',
    '8 84912 12974 1',
    ' wh-1000/b ',
  ]) {
    expect(await lookUpIds({code})).toEqual([id]);
  }
  expect(await lookUpIds({code: '884912129742'})).toEqual([]);
  expect(
    (await patchProduct('wh-1000/b', {isTop: true}).expect(200)).body,
  ).toMatchObject({id, isTop: true});
});

test.each(['', 'ids=a&code=b', `ids=${Array(101).fill('a')}`])(
  'returns 400 for the lookup query %#',
  async query => {
    const {body} = await api.get(`/products?${query}`).expect(400);
    expect(body.error.code).toBe('validation_failed');
  },
);

test('sends every price as its exact number of euros', async () => {
  const prices = [
    1,
    MAX_PRICE_CENTS,
    ...fc.sample(fc.integer({min: 1, max: MAX_PRICE_CENTS}), {
      seed: 1,
      numRuns: 98,
    }),
  ];
  const records = await saveProducts(
    context,
    prices.map(priceCents => ({priceCents})),
  );

  const {body} = await api
    .get('/products')
    .query({ids: records.map(record => record.id).join()});

  expect(
    productLookupSchema
      .parse(body)
      .products.map(product => product.priceCents)
      .sort(),
  ).toEqual(prices.sort());
});

test('creates a product that is online and in stock by default, and refuses its code again', async () => {
  const {categoryId} = await saveProduct(context);
  const input = {code: 'new-1', name: 'Kettle', categoryId, price: 19.99};

  const {body} = await admin.post('/admin/products').send(input).expect(201);

  expect(body).toMatchObject({
    ...input,
    onlineAvailable: true,
    stockStatus: 'in_stock',
    oldPrice: null,
  });
  await admin
    .post('/admin/products')
    .send({...input, code: 'NEW-1'})
    .expect(409);
  await patchProduct(body.id, body).expect(200, body);
});

test('deletes a product with its offers, frees its barcode and keeps its id for its code', async () => {
  const {id, code, categoryId} = await saveProduct(context, {
    barcodes: ['40170725'],
  });
  const offer = await postOffer(server, id).expect(201);
  const since = await getRevision(server);

  await admin.delete(`/admin/products/${id}`).expect(204);

  await admin.delete(`/admin/products/${id}`).expect(404);
  await patchProduct(id, {price: 1}).expect(404);
  await api.get(`/products/${id}/price-history`).expect(404);
  expect(await lookUpIds({ids: id})).toEqual([]);
  expect((await getCataloguePage(server, {since})).deletedIds).toMatchObject({
    products: [id],
    webOffers: [offer.body.id],
  });
  const successor = await saveProduct(context, {barcodes: ['40170725']});
  expect(await lookUpIds({code: '40170725'})).toEqual([successor.id]);
  const recreated = await admin
    .post('/admin/products')
    .send({code, name: 'Again', categoryId, price: 1});
  expect(recreated.body.id).toBe(id);
});

test('gives the code of a deleted product to another product', async () => {
  const [deleted, renamed] = await saveProducts(context, [{}, {}]);
  await patchProduct(renamed.id, {code: deleted.code}).expect(409);
  await admin.delete(`/admin/products/${deleted.id}`).expect(204);

  await patchProduct(renamed.id, {code: deleted.code}).expect(200);

  expect(await lookUpIds({code: deleted.code})).toEqual([renamed.id]);
});

test("refuses another product's barcode, but swaps barcodes within one write", async () => {
  const [first, second] = await saveProducts(context, [
    {barcodes: ['11111111']},
    {barcodes: ['22222222']},
  ]);
  const {body} = await patchProduct(second.id, {
    barcodes: ['0000011111111'],
  }).expect(409);
  expect(body.error.details).toEqual({productId: first.id});

  await saveProducts(context, [
    {...first, barcodes: second.barcodes},
    {...second, barcodes: ['11111111', '011111111']},
  ]);

  expect(await lookUpIds({code: '11111111'})).toEqual([second.id]);
  expect(await lookUpIds({code: '22222222'})).toEqual([first.id]);
});

test.each([
  ['price', {price: 1.999}],
  ['price', {price: 0}],
  ['categoryId', {categoryId: 'unknown'}],
  ['relatedIds', {relatedIds: ['unknown']}],
  ['imageUrls.0', {imageUrls: ['file:///image.png']}],
  ['name', {name: 'a\0b'}],
  ['body', {prize: 5}],
])('names the field %s for the change %j', async (field, changes) => {
  const {id} = await saveProduct(context);
  const {body} = await patchProduct(id, changes).expect(400);
  expect(body.error).toMatchObject({
    code: 'validation_failed',
    details: {fields: [{field}]},
  });
});

test('keeps the order of specs and treats constructor as an ordinary key', async () => {
  const {id} = await saveProduct(context);
  const specs = {
    Weight: '1 "kg" \\',
    constructor: 'Acme',
    toString: 'Ναι',
    A: '😀',
  };

  await patchProduct(id, {specs}).expect(200);

  const {products} = await getCataloguePage(server);
  expect(
    Object.entries(products.find(product => product.id === id).specs),
  ).toEqual(Object.entries(specs));
});

test('refuses a __proto__ spec key instead of dropping it', async () => {
  const {id} = await saveProduct(context);
  const {body} = await patchProduct(
    id,
    '{"specs":{"__proto__":"value"}}',
  ).expect(400);
  expect(body.error.message).toContain('__proto__');
});

test('searches by words in any order, takes % literally and pages by code', async () => {
  await saveProducts(context, [
    {code: 'S3', name: 'Steam iron 100%'},
    {code: 'S1', name: 'Iron, steam'},
    {code: 'S2', name: 'STEAM IRON'},
    {code: 'S4', name: 'Dry iron'},
  ]);
  const query = {search: 'iron  steam', limit: 2};

  const firstPage = await admin.get('/admin/products').query(query);
  const lastPage = await admin
    .get('/admin/products')
    .query({...query, cursor: firstPage.body.nextCursor});

  expect(firstPage.body.products).toMatchObject([{code: 'S1'}, {code: 'S2'}]);
  expect(lastPage.body).toMatchObject({
    products: [{code: 'S3'}],
    nextCursor: null,
  });
  await admin
    .get('/admin/products')
    .query({search: '%'})
    .expect(200, lastPage.body);
});
