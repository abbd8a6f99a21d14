import {beforeEach, expect, it} from 'vitest';
import {
  registerCustomer,
  startAnotherSession,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {waitForBlockedQueries} from '../../testing/databaseLocks';
import {registerDevice} from '../../testing/deviceFixtures';
import {readMailbox} from '../../testing/mailbox';
import {
  placeTestOrder,
  TEST_ADDRESS,
  TEST_INVOICE,
} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile({config: {databasePoolSize: 8}});
let customer: TestCustomer;

beforeEach(async () => {
  customer = await registerCustomer(server);
});

it('replaces only the given fields', async () => {
  const update = {addresses: [TEST_ADDRESS], invoiceDetails: TEST_INVOICE};
  const expectedUser = {...customer.user, ...update};
  await customer.api.patch('/account').send(update).expect(200, expectedUser);
  await customer.api.patch('/account').send({}).expect(200, expectedUser);
  await customer.api
    .patch('/account')
    .send({name: ' Μαρία ', invoiceDetails: null})
    .expect(200);
  await customer.api
    .get('/account')
    .expect(200, {...expectedUser, name: 'Μαρία', invoiceDetails: null});
});

it('ignores id, email and passwordHash, so no other account changes', async () => {
  const other = await registerCustomer(server);
  await customer.api
    .patch('/account')
    .send({
      id: other.user.id,
      email: other.user.email,
      passwordHash: 'x',
      name: 'Changed',
    })
    .expect(200, {...customer.user, name: 'Changed'});
  await other.api.get('/account').expect(200, other.user);
  await startAnotherSession(server, customer);
});

it('changes the password and ends only the other sessions and their devices', async () => {
  const otherDevice = await startAnotherSession(server, customer);
  const {user, password} = customer;
  const phones = [
    await registerDevice(server, customer),
    await registerDevice(server, otherDevice),
  ];
  await customer.api
    .post('/account/password')
    .send({currentPassword: password, newPassword: 'a new password'})
    .expect(204);

  await customer.api.get('/account').expect(200);
  await otherDevice.api.get('/account').expect(401);
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  await server.admin
    .post(`/admin/orders/${order.id}/status`)
    .send({status: 'packed'})
    .expect(200);
  expect(await phones[0]!.listMessages()).toHaveLength(1);
  expect(await phones[1]!.listMessages()).toEqual([]);
  await server.api
    .post('/auth/refresh')
    .send({refreshToken: otherDevice.refreshToken})
    .expect(401);
  await server.api
    .post('/auth/login')
    .send({email: user.email, password})
    .expect(401);
  await startAnotherSession(server, {user, password: 'a new password'});
});

it('returns 403 incorrect_password and changes nothing', async () => {
  await customer.api
    .post('/account/password')
    .send({currentPassword: 'wrong', newPassword: 'a new password'})
    .expect(403);
  const {body} = await customer.api
    .delete('/account')
    .send({password: 'wrong'})
    .expect(403);
  expect(body.error.code).toBe('incorrect_password');
  await startAnotherSession(server, customer);
});

it('deletes the account and its data, and leaves its orders to the retailer', async () => {
  const {email} = customer.user;
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  await registerDevice(server, customer);
  await customer.api
    .put('/basket/lines/a')
    .send({qty: 1, priceAtAdd: 1})
    .expect(200);
  await customer.api.patch('/account/backup').send({}).expect(200);
  const mailBeforeDeletion = await readMailbox(server, email);
  await customer.api
    .delete('/account')
    .send({password: customer.password})
    .expect(204);

  await customer.api.get('/orders').expect(401);
  for (const table of ['sessions', 'baskets', 'backups', 'devices', 'orders']) {
    const {rowCount} = await server.context.pool.query(
      `select from ${table} where user_id = $1`,
      [customer.user.id],
    );
    expect(rowCount, table).toBe(0);
  }
  const newAccount = await registerCustomer(server, {email});
  await newAccount.api.get(`/orders/${order.id}`).expect(404);
  const {body} = await server.admin
    .post(`/admin/orders/${order.id}/status`)
    .send({status: 'delivered'})
    .expect(200);
  expect(body).toMatchObject({userId: null, lines: order.lines});
  expect(await readMailbox(server, email)).toEqual(mailBeforeDeletion);
});

it('deletes an account during a status change of its order without a deadlock', async () => {
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  await registerDevice(server, customer);
  await readMailbox(server, customer.user.email);
  // The status change reads this table between locking the order and locking the devices.
  const blocker = await server.context.pool.connect();
  await blocker.query('begin; lock table retailer_details');
  const statusChange = Promise.resolve(
    server.admin
      .post(`/admin/orders/${order.id}/status`)
      .send({status: 'delivered'}),
  );
  await waitForBlockedQueries(server, 1);
  const deletion = Promise.resolve(
    customer.api.delete('/account').send({password: customer.password}),
  );
  await waitForBlockedQueries(server, 2);
  await blocker.query('commit');
  blocker.release();

  expect([(await statusChange).status, (await deletion).status]).toEqual([
    200, 204,
  ]);
});
