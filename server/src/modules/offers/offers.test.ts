import {calculateEffectivePrice, productLookupSchema} from '@voltagora/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  getCataloguePage,
  getRevision,
  postOffer,
  setPrice,
} from '../../testing/catalogueClient';
import {registerDevice} from '../../testing/deviceFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForTest} from '../../testing/serverLifecycle';
import {applyCatalogueSchedule} from '../catalogue/schedule';
import {findPricedProducts} from '../products/queries';

/** Starts a server at `now` with one product at €100.00. */
async function startShop(now) {
  const server = await startServerForTest();
  server.setNow(now);
  const {id: productId} = await saveProduct(server.context);
  return {server, productId};
}

async function advanceTo(server, instant) {
  server.setNow(instant);
  await applyCatalogueSchedule(server.context);
}

async function lookUpProduct(server, productId) {
  return productLookupSchema.parse(
    (await server.api.get('/products').query({ids: productId})).body,
  );
}

async function getPricePoints(server, productId) {
  return (
    await server.api.get(`/products/${productId}/price-history`).expect(200)
  ).body.points;
}

async function getOrderPriceCents({context}, productId) {
  return (
    await findPricedProducts(context.db, [productId], context.getNow())
  ).get(productId).effectivePriceCents;
}

test('ends an offer with validUntil 2027-03-28 at 21:00:00Z in Europe/Athens', async () => {
  const {server, productId} = await startShop('2027-03-20T10:00:00Z');
  const {body} = await postOffer(server, productId, {
    validUntil: '2027-03-28',
  }).expect(201);
  expect(body).toMatchObject({
    expiresAt: '2027-03-28T21:00:00.000Z',
    referencePrice: 100,
    status: 'published',
  });

  await advanceTo(server, '2027-03-28T20:59:59Z');
  expect((await lookUpProduct(server, productId)).webOffers).toHaveLength(1);
  expect(await getOrderPriceCents(server, productId)).toBe(8000);

  server.setNow('2027-03-28T21:00:00Z');
  expect((await lookUpProduct(server, productId)).webOffers).toEqual([]);
  expect(await getOrderPriceCents(server, productId)).toBe(10_000);
  await postOffer(server, productId, {validUntil: '2027-03-28'}).expect(400);
});

test('records each expiry at its own instant and sends tombstones, also when the schedule runs late', async () => {
  const {server, productId} = await startShop('2030-01-01T10:00:00Z');
  await postOffer(server, productId, {
    offerPrice: 70,
    validUntil: '2030-01-02',
  }).expect(201);
  await postOffer(server, productId, {
    offerPrice: 90,
    validUntil: '2030-01-04',
  }).expect(201);
  const since = await getRevision(server);

  await advanceTo(server, '2030-01-10T10:00:00Z');

  expect(await getPricePoints(server, productId)).toMatchObject([
    {price: 100},
    {price: 70},
    {price: 90, at: '2030-01-02T22:00:00.000Z'},
    {price: 100, at: '2030-01-04T22:00:00.000Z'},
  ]);
  expect(
    (await getCataloguePage(server, {since})).deletedIds.webOffers,
  ).toHaveLength(2);
});

test('hides a scheduled offer until it starts, then sends it and evaluates alerts', async () => {
  const {server, productId} = await startShop('2030-06-01T10:00:00Z');
  const device = await registerDevice(server);
  await device.setAlert(productId).expect(200);
  const since = await getRevision(server);
  const {body} = await postOffer(server, productId, {
    validFrom: '2030-06-10',
  }).expect(201);
  const cancelled = await postOffer(server, productId, {
    validFrom: '2030-06-10',
    offerPrice: 1,
  }).expect(201);
  await server.admin
    .delete(`/admin/web-offers/${cancelled.body.id}`)
    .expect(204);
  expect(body).toMatchObject({
    status: 'scheduled',
    startsAt: '2030-06-09T21:00:00.000Z',
  });
  await server.admin.get('/admin/web-offers').expect(200, {webOffers: [body]});

  await advanceTo(server, '2030-06-09T20:59:59Z');
  const earlyPage = await getCataloguePage(server, {since});
  expect(earlyPage).toMatchObject({webOffers: [], deletedIds: {webOffers: []}});
  expect(await getOrderPriceCents(server, productId)).toBe(10_000);
  expect(await device.listMessages()).toEqual([]);

  await advanceTo(server, '2030-06-09T21:00:00Z');
  expect(
    (await getCataloguePage(server, {since: earlyPage.updatedAt})).webOffers,
  ).toMatchObject([{id: body.id, referencePriceCents: 10_000}]);
  expect(await device.listMessages()).toMatchObject([
    {type: 'price_drop', data: {productId, price: 80}},
  ]);
});

test('takes referencePrice from the lowest effective price of the 30 days before the start', async () => {
  const {server, productId} = await startShop('2030-01-01T10:00:00Z');
  for (const [instant, price] of [
    ['2030-01-02T10:00:00Z', 50],
    ['2030-01-20T10:00:00Z', 95],
    ['2030-02-25T10:00:00Z', 150],
  ]) {
    server.setNow(instant);
    await setPrice(server, productId, price);
  }

  server.setNow('2030-03-01T10:00:00Z');
  const first = await postOffer(server, productId, {
    offerPrice: 85,
    validUntil: '2030-03-02',
  });
  server.setNow('2030-03-30T10:00:00Z');
  const second = await postOffer(server, productId, {
    offerPrice: 84,
    validUntil: '2030-03-30',
  });
  server.setNow('2030-05-15T10:00:00Z');
  const third = await postOffer(server, productId);

  expect(
    [first, second, third].map(response => response.body.referencePrice),
  ).toEqual([95, 85, 150]);
});

test('starts the 90-day history with the price in force then, and records a deleted offer', async () => {
  const {server, productId} = await startShop('2030-01-01T00:00:00Z');
  const {body} = await postOffer(server, productId).expect(201);
  server.setNow('2030-06-30T00:00:00Z');

  await server.admin.delete(`/admin/web-offers/${body.id}`).expect(204);

  expect(await getPricePoints(server, productId)).toEqual([
    {at: '2030-04-01T00:00:00.000Z', price: 80},
    {at: '2030-06-30T00:00:00.000Z', price: 100},
  ]);
  await server.admin.delete(`/admin/web-offers/${body.id}`).expect(404);
  await postOffer(server, 'unknown').expect(400);
  await postOffer(server, productId, {
    validFrom: '2031-01-02',
    validUntil: '2031-01-01',
  }).expect(400);
});

test('announces new offers at most once a day, and the remainder the next morning', async () => {
  const {server} = await startShop('2030-01-01T10:00:00Z');
  const device = await registerDevice(server);
  const silentDevice = await registerDevice(server, {pushEnabled: false});
  for (const offerPrice of [90, 80, 70]) {
    const {id} = await saveProduct(server.context);
    await postOffer(server, id, {offerPrice}).expect(201);
  }

  await advanceTo(server, '2030-01-01T15:00:00Z');
  await advanceTo(server, '2030-01-02T06:59:00Z');
  expect(await device.listMessages()).toHaveLength(1);

  await advanceTo(server, '2030-01-02T07:00:00Z');
  await advanceTo(server, '2030-01-03T07:00:00Z');
  expect(await device.listMessages()).toMatchObject([
    {type: 'new_offers', data: {offerCount: 1}},
    {type: 'new_offers', title: '2 new offers', data: {offerCount: 2}},
  ]);
  expect(await silentDevice.listMessages()).toEqual([]);
});

test('announces only an offer that sets the effective price', async () => {
  const {server, productId} = await startShop('2030-01-01T10:00:00Z');
  const device = await registerDevice(server);
  for (const offerPrice of [120, 100, 70, 80]) {
    await postOffer(server, productId, {offerPrice}).expect(201);
  }

  await advanceTo(server, '2030-01-02T10:00:00Z');

  expect(await device.listMessages()).toMatchObject([
    {body: expect.stringContaining('€70.00'), data: {offerCount: 1}},
  ]);
});

test('computes the same effective price in SQL as the domain rule', async () => {
  const {server} = await startShop('2030-01-01T10:00:00Z');
  const centsArbitrary = fc.integer({min: 1, max: 300});
  const offerArbitrary = fc.record({
    offerPrice: centsArbitrary.map(cents => cents / 100),
    validUntil: fc.constantFrom('2030-01-01', '2030-01-02', '2030-01-03'),
  });
  const instantArbitrary = fc.constantFrom(
    '2030-01-01T21:59:59.999Z',
    '2030-01-01T22:00:00Z',
    '2030-01-03T00:00:00Z',
  );

  await fc.assert(
    fc.asyncProperty(
      centsArbitrary,
      fc.array(offerArbitrary, {maxLength: 3}),
      instantArbitrary,
      async (priceCents, offers, instant) => {
        const {id} = await saveProduct(server.context, {priceCents});
        for (const offer of offers) {
          await postOffer(server, id, offer).expect(201);
        }
        const {products, webOffers} = await lookUpProduct(server, id);
        const pricedProducts = await findPricedProducts(
          server.context.db,
          [id],
          new Date(instant),
        );
        expect(pricedProducts.get(id).effectivePriceCents).toBe(
          calculateEffectivePrice(products[0], webOffers, Date.parse(instant))
            .priceCents,
        );
      },
    ),
    {seed: 1, numRuns: 20},
  );
});
