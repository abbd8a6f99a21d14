import {MAX_PRICE_CENTS, orderSchema} from '@voltagora/domain';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {readMailbox} from '../../testing/mailbox';
import {
  buildOrderRequest,
  placeTestOrder,
  postOrder,
  TEST_ADDRESS,
  TEST_INVOICE,
} from '../../testing/orderFixtures';
import {saveProduct, saveProducts} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import type {ProductRecord} from '../products/productEdits';

const server = await startServerForFile();
let customer: TestCustomer;
let product: ProductRecord;

beforeAll(async () => {
  product = await saveProduct(server.context, {priceCents: 2000});
});
beforeEach(async () => {
  server.setNow(null);
  customer = await registerCustomer(server);
});

describe('amounts', () => {
  it('charges €52.00 with free delivery for 3 × €10.70 + €17.90', async () => {
    const cable = await saveProduct(server.context, {priceCents: 1070});
    const charger = await saveProduct(server.context, {priceCents: 1790});
    const order = await placeTestOrder(customer, [{...cable, qty: 3}, charger]);

    expect(order).toEqual({
      id: expect.any(String),
      number: expect.stringMatching(/^VG-\d{6}$/),
      userId: customer.user.id,
      createdAt: expect.any(String),
      lines: [
        {productId: cable.id, name: cable.name, qty: 3, unitPrice: 10.7},
        {productId: charger.id, name: charger.name, qty: 1, unitPrice: 17.9},
      ],
      subtotal: 50,
      deliveryFee: 0,
      codFee: 2,
      total: 52,
      paymentMethod: 'cod',
      documentType: 'receipt',
      invoice: null,
      address: TEST_ADDRESS,
      recipient: {name: customer.user.name, phone: customer.user.phone},
      status: 'placed',
      statusHistory: [{status: 'placed', at: order.createdAt}],
      trackingNumber: null,
      trackingUrl: null,
      courierName: null,
    });
    expect(orderSchema.parse(order).totalCents).toBe(5200);
  });

  it('ignores amounts, a status and a userId in the request', async () => {
    const order = await placeTestOrder(customer, [{...product, qty: 2}], {
      total: 1,
      totalCents: 100,
      deliveryFee: 0,
      status: 'delivered',
      trackingNumber: 'FORGED',
      userId: 'another',
    });
    expect(order).toMatchObject({
      subtotal: 40,
      deliveryFee: 3,
      total: 45,
      status: 'placed',
      trackingNumber: null,
      userId: customer.user.id,
    });
  });

  it('stores the largest possible order exactly', async () => {
    const products = await saveProducts(
      server.context,
      Array(100).fill({priceCents: MAX_PRICE_CENTS - 1}),
    );
    const {id} = await placeTestOrder(
      customer,
      products.map(record => ({...record, qty: 10})),
    );
    expect((await customer.api.get(`/orders/${id}`)).body.total).toBe(
      999_999_992,
    );
  });

  it('keeps the ordered name and price after the product changes', async () => {
    const original = await saveProduct(server.context);
    const order = await placeTestOrder(customer, [original]);
    await saveProduct(server.context, {
      ...original,
      name: 'New',
      priceCents: 1,
    });
    await customer.api.get(`/orders/${order.id}`).expect(200, order);
  });
});

describe('revalidation', () => {
  it('charges the offer price until the end of its last day in Europe/Athens', async () => {
    const {id} = await saveProduct(server.context);
    server.setNow('2027-03-28T20:59:59Z');
    await server.admin
      .post('/admin/web-offers')
      .send({
        productId: id,
        title: 'Spring',
        offerPrice: 79.9,
        validUntil: '2027-03-28',
      })
      .expect(201);
    const shopper = await registerCustomer(server);
    const request = buildOrderRequest([{id, priceCents: 7990}]);
    expect((await postOrder(shopper, request).expect(201)).body.total).toBe(
      81.9,
    );

    server.setNow('2027-03-28T21:00:00Z');
    const {body} = await postOrder(shopper, request).expect(409);
    expect(body.error.details.lines).toEqual([
      {productId: id, expectedPrice: 79.9, currentPrice: 100},
    ]);
  });

  it('returns 409 product_unavailable for a deleted product', async () => {
    const deleted = await saveProduct(server.context);
    await server.admin.delete(`/admin/products/${deleted.id}`).expect(204);
    const {body} = await postOrder(customer, buildOrderRequest([deleted]));
    expect(body.error.code).toBe('product_unavailable');
  });

  it('returns 409 price_changed for each stale line and leaves the key usable', async () => {
    const other = await saveProduct(server.context, {priceCents: 500});
    const unchanged = await saveProduct(server.context);
    const staleRequest = buildOrderRequest([
      {...product, priceCents: 1999},
      unchanged,
      {...other, priceCents: 600},
    ]);
    const {body} = await postOrder(customer, staleRequest, 'key').expect(409);

    expect(body.error.code).toBe('price_changed');
    expect(body.error.details.lines).toEqual([
      {productId: product.id, expectedPrice: 19.99, currentPrice: 20},
      {productId: other.id, expectedPrice: 6, currentPrice: 5},
    ]);
    expect(await readMailbox(server, customer.user.email)).toEqual([]);
    await postOrder(customer, buildOrderRequest([product]), 'key').expect(201);
  });

  it('returns 409 product_unavailable for out-of-stock, store-only and unknown products', async () => {
    const unavailable = [
      ...(await saveProducts(server.context, [
        {stockStatus: 'out_of_stock'},
        {onlineAvailable: false},
      ])),
      {id: 'unknown', priceCents: 100},
    ];
    const request = buildOrderRequest([
      {...product, priceCents: 1},
      ...unavailable,
    ]);
    const {body} = await postOrder(customer, request).expect(409);

    expect(body.error.code).toBe('product_unavailable');
    expect(body.error.details.lines).toEqual(
      unavailable.map(({id}) => ({productId: id})),
    );
    expect((await customer.api.get('/orders')).body.orders).toEqual([]);
  });
});

describe('validation', () => {
  const line = {productId: 'a', qty: 1, unitPrice: 1};

  it.each([
    ['lines', {lines: []}],
    ['lines', {lines: [line, line]}],
    ['lines.0.qty', {lines: [{...line, qty: 11}]}],
    ['lines.0.unitPrice', {lines: [{...line, unitPrice: 1.001}]}],
    ['address.postcode', {address: {...TEST_ADDRESS, postcode: '1056'}}],
    ['address.city', {address: {...TEST_ADDRESS, city: 'a\0b'}}],
    ['paymentMethod', {paymentMethod: 'card'}],
    ['invoice', {documentType: 'invoice'}],
    [
      'invoice.taxId',
      {documentType: 'invoice', invoice: {...TEST_INVOICE, taxId: '12345678'}},
    ],
  ])('returns 400 naming %s for %j', async (field, overrides) => {
    const {body} = await postOrder(
      customer,
      buildOrderRequest([product], overrides),
    ).expect(400);
    expect(body.error.details.fields).toMatchObject([{field}]);
  });

  it('returns 400 without an Idempotency-Key', async () => {
    const {body} = await customer.api
      .post('/orders')
      .send(buildOrderRequest([product]))
      .expect(400);
    expect(body.error.details.fields[0].field).toBe('idempotency-key');
  });

  it('normalises a postcode and a tax ID typed with spaces', async () => {
    const recipient = {name: 'Νίκος', phone: '6900000000'};
    const order = await placeTestOrder(customer, [product], {
      address: {...TEST_ADDRESS, postcode: '105 63'},
      documentType: 'invoice',
      invoice: {...TEST_INVOICE, taxId: '099 887 766'},
      recipient,
    });
    expect(order).toMatchObject({
      address: TEST_ADDRESS,
      invoice: TEST_INVOICE,
      recipient,
    });
  });
});
