import fc from 'fast-check';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {placeTestOrder} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import {couriers} from './tables';
import {formatTrackingUrl} from './trackingUrl';

const server = await startServerForFile();
let customer: TestCustomer;

beforeAll(async () => {
  customer = await registerCustomer(server);
});
beforeEach(async () => {
  await server.context.db.delete(couriers);
});

async function postCourier(name: string, isDefault?: boolean) {
  const trackingUrlTemplate = `https://${name}.example/?n={trackingNumber}`;
  const {body} = await server.admin
    .post('/admin/couriers')
    .send({name, trackingUrlTemplate, isDefault})
    .expect(201);
  return body;
}

it('encodes any tracking number as one query value', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({unit: 'grapheme'})),
      trackingNumber => {
        const url = formatTrackingUrl(
          'https://a.example/?n={trackingNumber}&l=el',
          trackingNumber,
        );
        expect([...new URL(url).searchParams]).toEqual([
          ['n', trackingNumber],
          ['l', 'el'],
        ]);
      },
    ),
    {seed: 1, examples: [["$& $' #?"]]},
  );
});

describe('admin routes', () => {
  it('keeps one default, also when several are created at once', async () => {
    await Promise.all(['a', 'b', 'c'].map(name => postCourier(name, true)));
    const courier = await postCourier('d');
    await server.admin
      .patch(`/admin/couriers/${courier.id}`)
      .send({isDefault: true})
      .expect(200);
    await server.admin
      .patch(`/admin/couriers/${courier.id}`)
      .send({name: 'e'})
      .expect(200);
    await server.admin
      .patch('/admin/couriers/unknown')
      .send({isDefault: true})
      .expect(404);

    const {body} = await server.admin.get('/admin/couriers');
    expect(body.couriers).toHaveLength(4);
    expect(body.couriers.filter(({isDefault}) => isDefault)).toEqual([
      {...courier, name: 'e', isDefault: true},
    ]);
  });

  it.each(['https://a.example/track', 'intent://{trackingNumber}'])(
    'refuses the template %s',
    async trackingUrlTemplate => {
      const {body} = await server.admin
        .post('/admin/couriers')
        .send({name: 'a', trackingUrlTemplate})
        .expect(400);
      expect(body.error.details.fields).toMatchObject([
        {field: 'trackingUrlTemplate'},
      ]);
    },
  );
});

describe('shipping', () => {
  let orderId: string;

  beforeEach(async () => {
    orderId = (
      await placeTestOrder(customer, [await saveProduct(server.context)])
    ).id;
  });

  function postShipment(overrides: object = {}) {
    return server.admin
      .post(`/admin/orders/${orderId}/status`)
      .send({status: 'shipped', trackingNumber: 'A 1/2', ...overrides});
  }

  it('stores the number without a URL when there is no courier', async () => {
    expect((await postShipment()).body).toMatchObject({
      trackingNumber: 'A 1/2',
      trackingUrl: null,
      courierName: null,
    });
  });

  it('uses the only courier, and keeps its link after it is deleted', async () => {
    const {id} = await postCourier('a');
    await postShipment().expect(200);
    await server.admin.delete(`/admin/couriers/${id}`).expect(204);
    await server.admin.delete(`/admin/couriers/${id}`).expect(404);
    const {body} = await postShipment({status: 'delivered'}).expect(200);
    expect(body).toMatchObject({
      trackingUrl: 'https://a.example/?n=A%201%2F2',
      courierName: 'a',
    });
  });

  it('refuses an unknown or ambiguous courier, and otherwise uses the default', async () => {
    await postCourier('a');
    await postCourier('b');
    for (const courierId of [undefined, 'unknown']) {
      const {body} = await postShipment({courierId}).expect(400);
      expect(body.error.details.fields).toMatchObject([{field: 'courierId'}]);
    }
    await postCourier('c', true);
    expect((await postShipment()).body.courierName).toBe('c');
  });

  it('keeps the courier chosen at packing through shipping and a repeated correction', async () => {
    await postCourier('a', true);
    const {id: courierId} = await postCourier('b');
    await postShipment({status: 'packed', courierId}).expect(200);
    await postShipment({trackingNumber: undefined}).expect(200);
    for (const trackingNumber of ['B2', ' B2 ']) {
      await server.admin
        .put(`/admin/orders/${orderId}/tracking`)
        .send({trackingNumber})
        .expect(200);
    }
    expect((await customer.api.get(`/orders/${orderId}`)).body).toMatchObject({
      status: 'shipped',
      trackingUrl: 'https://b.example/?n=B2',
    });
  });
});
