import {beforeAll, describe, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {placeTestOrder} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import {listRoutes} from '../registry';

const server = await startServerForFile();
let customer: TestCustomer;
/** Newest first. The oldest is delivered. */
const orderIds: string[] = [];

beforeAll(async () => {
  server.setNow('2030-01-01T00:00:00Z');
  customer = await registerCustomer(server);
  const product = await saveProduct(server.context, {code: 'CODE-1'});
  while (orderIds.length < 22) {
    orderIds.unshift((await placeTestOrder(customer, [product])).id);
  }
  await server.admin
    .post('/admin/orders/VG-100001/status')
    .send({status: 'delivered'})
    .expect(200);
});

async function listPages(api: TestCustomer['api'], path: string) {
  const pages: string[][] = [];
  let cursor: string | undefined;
  do {
    const {body} = await api.get(path).query({cursor}).expect(200);
    pages.push(body.orders.map(order => order.id));
    cursor = body.nextCursor;
  } while (cursor !== null);
  return pages;
}

describe('customer', () => {
  it('pages orders of one instant newest first, 20 a page', async () => {
    expect(await listPages(customer.api, '/orders')).toEqual([
      orderIds.slice(0, 20),
      orderIds.slice(20),
    ]);
  });

  it.each(['abc', '-1', '9'.repeat(30)])(
    'returns 400 for cursor %s',
    async cursor => {
      await customer.api.get('/orders').query({cursor}).expect(400);
    },
  );

  it("returns 404 for another customer's order, document and cancellation", async () => {
    const {api} = await registerCustomer(server);
    await api.get('/orders').expect(200, {orders: [], nextCursor: null});
    for (const reference of [
      orderIds[0],
      orderIds.at(-1),
      'VG-100001',
      'VG-100022',
    ]) {
      await api.get(`/orders/${reference}`).expect(404);
      await api.get(`/orders/${reference}/document`).expect(404);
      await api.post(`/orders/${reference}/cancel`).expect(404);
    }
    expect((await customer.api.get(`/orders/${orderIds[0]}`)).body.status).toBe(
      'placed',
    );
  });

  it('returns 401 on every account, basket and order route without a customer token', async () => {
    const routes = listRoutes().filter(({path}) =>
      /^\/(account|basket|orders)/.test(path),
    );
    expect(routes.length).toBeGreaterThan(0);
    for (const {method, path} of routes) {
      await server.api[method](path).expect(401);
      await server.admin[method](path).expect(401);
    }
  });
});

describe('retailer', () => {
  it('lists orders by status, without an empty last page', async () => {
    const pages = await listPages(
      server.admin,
      '/admin/orders?status=placed&limit=7',
    );
    expect(pages).toHaveLength(3);
    expect(pages.flat()).toEqual(orderIds.slice(0, -1));
    expect(await listPages(server.admin, '/admin/orders')).toEqual([orderIds]);
  });

  it.each(['VG-100001', ' vg 100001 ', '#VG100001', 'VG–100001', '100001'])(
    'finds an order by %j',
    async reference => {
      const {body} = await server.admin.get(
        `/admin/orders/${encodeURIComponent(reference)}`,
      );
      expect(body).toMatchObject({
        id: orderIds.at(-1),
        customerEmail: customer.user.email,
        lines: [{code: 'CODE-1', unitPrice: 100}],
      });
    },
  );

  it.each(['VG-999999', '9'.repeat(40)])(
    'returns 404 for %s',
    async reference => {
      await server.admin.get(`/admin/orders/${reference}`).expect(404);
    },
  );
});
