import {beforeEach, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {registerDevice} from '../../testing/deviceFixtures';
import {readMailbox} from '../../testing/mailbox';
import {placeTestOrder} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile();
let customer: TestCustomer;
let order: {id: string; number: string};

beforeEach(async () => {
  customer = await registerCustomer(server);
  order = await placeTestOrder(customer, [await saveProduct(server.context)]);
});

function postStatus(status: string, trackingNumber?: string) {
  return server.admin
    .post(`/admin/orders/${order.id}/status`)
    .send({status, trackingNumber});
}

function postCancellation() {
  return customer.api.post(`/orders/${order.id}/cancel`);
}

async function getHistoryStatuses() {
  const {body} = await customer.api.get(`/orders/${order.id}`);
  return body.statusHistory.map(entry => entry.status);
}

it('records each change and sends one push message and one e-mail for it', async () => {
  const device = await registerDevice(server, customer);
  const otherDevice = await registerDevice(
    server,
    await registerCustomer(server),
  );
  const statuses = ['confirmed', 'packed', 'shipped', 'delivered'];
  for (const status of statuses) {
    await postStatus(status, status === 'shipped' ? 'HX1' : undefined).expect(
      200,
    );
  }

  expect(await getHistoryStatuses()).toEqual(['placed', ...statuses]);
  const notifications = await device.listMessages();
  expect(notifications).toMatchObject(
    statuses.map(status => ({
      type: 'order_status',
      title: expect.stringMatching(`${order.number} .*${status}`),
      data: {orderId: order.id, status},
    })),
  );
  expect(await otherDevice.listMessages()).toEqual([]);
  const messages = await readMailbox(server, customer.user.email);
  expect(messages.map(({subject}) => subject).sort()).toEqual(
    [
      `We have received your order ${order.number}`,
      ...notifications.map(({title}) => title),
    ].sort(),
  );
});

it.each([undefined, '  '])(
  'refuses to ship with trackingNumber %j',
  async trackingNumber => {
    const {body} = await postStatus('shipped', trackingNumber).expect(400);
    expect(body.error.details.fields).toMatchObject([
      {field: 'trackingNumber'},
    ]);
    expect(await getHistoryStatuses()).toEqual(['placed']);
  },
);

it.each([
  ['packed', 'confirmed'],
  ['packed', 'packed'],
  ['delivered', 'cancelled'],
  ['cancelled', 'shipped'],
])('returns 409 invalid_transition from %s to %s', async (from, to) => {
  await postStatus(from).expect(200);
  const {body} = await postStatus(to).expect(409);
  expect(body.error).toMatchObject({
    code: 'invalid_transition',
    details: {from, to},
  });
  expect(await getHistoryStatuses()).toEqual(['placed', from]);
});

it.each([
  ['confirmed', 200],
  ['packed', 409],
])(
  "answers the customer's cancellation of a %s order with %i",
  async (status, expectedStatus) => {
    await postStatus(status).expect(200);
    await postCancellation().expect(expectedStatus);
  },
);

it('applies only one of concurrent cancellations and shipments', async () => {
  const responses = await Promise.all([
    postStatus('shipped', 'HX1'),
    postCancellation(),
    postStatus('shipped', 'HX1'),
    postCancellation(),
  ]);
  expect(responses.map(({status}) => status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
  expect(await getHistoryStatuses()).toHaveLength(2);
  expect(await readMailbox(server, customer.user.email)).toHaveLength(2);
});
