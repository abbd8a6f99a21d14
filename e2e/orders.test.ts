import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {TEST_LOGINS} from '../dev/seed/testLogins';
import {
  auditScreen,
  getAmountRow,
  openMoreRow,
  registerCustomer,
  signIn,
  submitSignIn,
} from './support/customer';
import {expect, test} from './support/fixtures';

const {priced20, priced100} = KNOWN_PRODUCTS;

test('acceptance check 12: Track shipment opens the courier’s page with the tracking number', async ({
  openApp,
}) => {
  const app = await openApp();
  await openMoreRow(app, 'Orders');
  await auditScreen(app, 'orders-signed-out');
  await app.pressButton('Sign in');
  await submitSignIn(app, TEST_LOGINS[0]);
  await expect(app.getByRole('button', {name: /^Order VG-/})).toHaveCount(4);
  await auditScreen(app, 'orders');

  await app.pressButton(/^Order VG-\d+, Shipped/);
  await expect(app.getByText('Tracking number 7204519836')).toBeVisible();
  await expect(
    app.getByRole('listitem', {name: 'Delivered, not yet'}),
  ).toBeVisible();
  await auditScreen(app, 'order-shipped');
  await app.pressButton('Track shipment');
  await expect
    .poll(async () => (await app.device.getState()).openedUrls)
    .toEqual(['https://track.iris-express.example/7204519836']);

  await app.device.updateState({canOpenUrls: false});
  await app.pressButton('Track shipment');
  await expect(
    app.getByText('https://track.iris-express.example/7204519836'),
  ).toBeVisible();
});

test('keeps orders and an opened invoice offline, and removes them at sign-out', async ({
  openApp,
}) => {
  const app = await openApp();
  async function openInvoice() {
    await openMoreRow(app, 'Orders');
    await app.pressButton(/^Order VG-\d+, Delivered/);
    await app.pressButton(/^Invoice/);
    await expect(
      app.getByLabel(/^Invoice for order VG-/).first(),
    ).toBeVisible();
  }
  await signIn(app, TEST_LOGINS[0]);
  await openInvoice();
  await auditScreen(app, 'order-document');

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  await openInvoice();
  expect(await app.device.getFilePaths()).toHaveLength(1);
  await app.pressButton('Back');
  await auditScreen(app, 'order-delivered');
  await app.pressButton('Back');
  await expect(app.getByText('Statuses may be out of date')).toBeVisible();

  await openMoreRow(app, 'Account');
  await app.pressButton('Sign out');
  await app
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out', exact: true})
    .click();
  await expect.poll(() => app.device.getFilePaths()).toEqual([]);
  await expect
    .poll(() => app.device.getStorageItem('persist:orders'))
    .not.toContain('Ermou');
});

test('opens an order link after sign-in, cancels the order and buys it again', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await registerCustomer(app.admin);
  const order = await customer.createOrder([priced20, priced100], 2);
  await app.device.openDeepLink(`voltagora://order/${order.id}`);
  await app.pressButton('Sign in');
  await submitSignIn(app, customer);
  await expect(getAmountRow(app, 'Total €242.00')).toBeVisible();

  await app.pressButton('Cancel order');
  await auditScreen(app, 'order-cancel-dialog');
  await app.pressButton('Yes, cancel it');
  await expect(
    app.getByRole('heading', {name: 'Order cancelled'}),
  ).toBeInViewport();
  expect(await customer.listOrders()).toMatchObject([{status: 'cancelled'}]);
  await auditScreen(app, 'order-cancelled');

  await app.admin.updateProduct(priced100.code, {stockStatus: 'out_of_stock'});
  await app.pressButton('Buy again');
  await expect(app.getByText('Added 2 of 4 items')).toBeVisible();
  await app.pressButton('View basket');
  await expect(getAmountRow(app, 'Subtotal €40.00')).toBeVisible();

  const packedOrder = await customer.createOrder([priced20]);
  await app.device.openDeepLink(`voltagora://order/${packedOrder.id}`);
  await app.pressButton('Cancel order');
  await app.admin.setOrderStatus(packedOrder.id, 'packed');
  await app.pressButton('Yes, cancel it');
  await expect(
    app.getByText('This order can no longer be cancelled.'),
  ).toBeVisible();
  await expect(app.getByRole('heading', {name: 'Ready to ship'})).toBeVisible();
});

test('shows the not-found, error and empty states, and loads older pages', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await registerCustomer(app.admin);
  const [otherCustomerOrder] = await app.admin.listOrders();
  await signIn(app, customer);
  await app.device.openDeepLink(`voltagora://order/${otherCustomerOrder!.id}`);
  await expect(app.getByText('Order not found')).toBeVisible();
  await auditScreen(app, 'order-not-found');

  app.cutServer();
  await app.pressButton('See your orders');
  await expect(app.getByText('That didn’t load')).toBeVisible();
  app.restoreServer();
  await app.pressButton('Try again');
  await expect(app.getByText('No orders yet')).toBeVisible();
  await auditScreen(app, 'orders-empty');

  const oldestOrder = await customer.createOrder([priced20]);
  for (let count = 0; count < 22; count++) {
    await customer.createOrder([priced20]);
  }
  await openMoreRow(app, 'Orders');
  await app
    .getByRole('button', {name: /^Order VG-/})
    .nth(2)
    .hover();
  await expect
    .poll(async () => {
      await app.page.mouse.wheel(0, 3000);
      return app.getByText(oldestOrder.number).count();
    })
    .toBe(1);
});
