import {beforeAll, beforeEach, expect, it} from 'vitest';
import {
  registerCustomer,
  startAnotherSession,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {waitForBlockedQueries} from '../../testing/databaseLocks';
import {readMailbox} from '../../testing/mailbox';
import {buildOrderRequest, postOrder} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {
  startServerForFile,
  startServerForTest,
} from '../../testing/serverLifecycle';

const server = await startServerForFile({
  config: {logLevel: 'silent', databasePoolSize: 8},
  getRateLimitPoints: ({name, points}) =>
    name === 'newOrder' ? orderLimit : points,
});
let customer: TestCustomer;
let request: ReturnType<typeof buildOrderRequest>;
let orderLimit: number;

beforeAll(async () => {
  request = buildOrderRequest([await saveProduct(server.context)]);
});
beforeEach(async () => {
  orderLimit = 1000;
  customer = await registerCustomer(server);
});

function addBasketLine(productId: string) {
  return customer.api
    .put(`/basket/lines/${productId}`)
    .send({qty: 1, priceAtAdd: 100})
    .expect(200);
}

async function listBasketProductIds() {
  const {body} = await customer.api.get('/basket');
  return body.lines.map(line => line.productId);
}

it('creates one order and one e-mail for ten concurrent requests to two instances', async () => {
  const secondServer = await startServerForTest({
    database: server.database,
    mailer: server.context.mailer,
  });
  const clients = [customer, await startAnotherSession(secondServer, customer)];
  const responses = await Promise.all(
    Array.from({length: 10}, (_, index) =>
      postOrder(clients[index % 2]!, request, 'key'),
    ),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([
    ...Array(9).fill(200),
    201,
  ]);
  const {orders} = (await customer.api.get('/orders')).body;
  expect(orders).toHaveLength(1);
  expect(responses.map(({body}) => body)).toEqual(Array(10).fill(orders[0]));
  expect(await readMailbox(server, customer.user.email)).toHaveLength(1);
});

it('returns the stored order for a repeated key, whatever the body', async () => {
  const {body: order} = await postOrder(customer, request, 'key').expect(201);
  const otherRequest = buildOrderRequest([{id: 'unknown', priceCents: 1}]);
  for (const body of [otherRequest, {}, '{"lines": [']) {
    await postOrder(customer, body, 'key').expect(200, order);
  }
});

it('scopes a key to its account', async () => {
  await postOrder(customer, request, 'key').expect(201);
  const otherCustomer = await registerCustomer(server);
  await otherCustomer.api
    .get('/orders?idempotencyKey=key')
    .expect(200, {orders: [], nextCursor: null});
  const {body} = await postOrder(otherCustomer, request, 'key').expect(201);
  expect(body.userId).toBe(otherCustomer.user.id);
});

it('makes a lookup and an invalid replay wait for the placement in progress', async () => {
  const blocker = await server.context.pool.connect();
  await blocker.query('begin; lock table products');
  const placement = Promise.resolve(postOrder(customer, request, 'key'));
  await waitForBlockedQueries(server, 1);
  const followers = Promise.all([
    customer.api.get('/orders?idempotencyKey=key'),
    postOrder(customer, {}, 'key'),
  ]);
  await waitForBlockedQueries(server, 3);
  await blocker.query('commit');
  blocker.release();

  const {body: order} = await placement;
  const [lookup, replay] = await followers;
  expect(lookup.body.orders).toEqual([order]);
  expect(replay).toMatchObject({status: 200, body: order});
});

it('replays an order past the rate limit, which applies to each account', async () => {
  orderLimit = 1;
  const {body: order} = await postOrder(customer, request, 'key').expect(201);
  await postOrder(customer, request).expect(429).expect('Retry-After', /^\d+$/);
  await postOrder(customer, request, 'key').expect(200, order);
  await postOrder(await registerCustomer(server), request).expect(201);
});

it('removes the ordered lines from the basket, but not on a replay', async () => {
  const {productId} = request.lines[0]!;
  await addBasketLine(productId);
  await addBasketLine('other');
  await postOrder(customer, request, 'key').expect(201);
  expect(await listBasketProductIds()).toEqual(['other']);

  await addBasketLine(productId);
  await postOrder(customer, request, 'key').expect(200);
  expect(await listBasketProductIds()).toEqual(['other', productId]);
});

it('stores no order, key or e-mail when the transaction fails after the insert', async () => {
  await addBasketLine(request.lines[0]!.productId);
  const {pool} = server.context;
  await pool.query(
    'alter table baskets add constraint injected_fault check (false) not valid',
  );
  await postOrder(customer, request, 'key').expect(500);
  await pool.query('alter table baskets drop constraint injected_fault');

  expect(await readMailbox(server, customer.user.email)).toEqual([]);
  await postOrder(customer, request, 'key').expect(201);
  expect((await customer.api.get('/orders')).body.orders).toHaveLength(1);
});
