import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {waitForCatalogue} from './support/browsing';
import {
  ADDRESS,
  addToBasket,
  auditScreen,
  fillFields,
  getAmountRow,
  getField,
  openReview,
  prepareBasket,
  readOrderNumber,
  registerCustomer,
  submitSignIn,
} from './support/customer';
import {expect, test} from './support/fixtures';

const {priced20, ean8, upcA} = KNOWN_PRODUCTS;

test('acceptance check 7: a €40 basket is reviewed with €3.00 delivery, €2.00 COD and a €45.00 total', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await registerCustomer(app.admin, []);
  await addToBasket(app, priced20, 2);
  await app.pressButton('Checkout');
  await submitSignIn(app, customer);

  await getField(app, 'Street').click();
  for (const [label, value] of Object.entries({
    Street: 'Ermou',
    Number: '24',
    Postcode: '10563',
    City: 'Athens',
    Region: 'Attica',
  })) {
    await expect(getField(app, label)).toBeFocused();
    await app.page.keyboard.type(`${value}\n`);
  }
  await expect(getField(app, 'Postcode')).toHaveValue('105 63');
  await auditScreen(app, 'checkout-address');
  await app.pressButton('Continue');
  await expect(app.getByRole('radio', {name: 'Receipt'})).toBeChecked();
  await app.pressButton('Continue');
  await auditScreen(app, 'checkout-payment');
  await app.pressButton('Continue');

  for (const row of [
    'Subtotal €40.00',
    'Delivery €3.00',
    'Cash on delivery fee €2.00',
    'Total €45.00',
  ]) {
    await expect(getAmountRow(app, row)).toContainText(row.split(' ').at(-1)!);
  }
  await auditScreen(app, 'checkout-review');
  await app.pressButton('Place order · pay €45.00');
  const number = await readOrderNumber(app);
  await auditScreen(app, 'checkout-confirmation');

  expect(await customer.listOrders()).toMatchObject([
    {number, totalCents: 4500, address: ADDRESS, invoice: null},
  ]);
  await expect
    .poll(() => customer.sendRequest('GET', '/account'))
    .toMatchObject({addresses: [ADDRESS]});
  await app.pressButton(/^Follow this order/);
  await expect(
    app.getByRole('heading', {name: `Order ${number}`}),
  ).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket');
});

test('acceptance check 6: an 8-digit tax ID blocks Place order with an error on the field', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await prepareBasket(app, [priced20]);
  const taxIdError = app.getByText('The tax ID must be exactly 9 digits.');
  await app.pressButton('Checkout');
  await auditScreen(app, 'checkout-saved-address');
  await app.pressButton('Continue');
  await app.getByRole('radio', {name: 'Invoice'}).click();
  await fillFields(app, {
    'Company name': 'Φως & Ήχος ΙΚΕ',
    'Tax ID': '12345678',
    'Tax office': 'Athens A',
    'Business activity': 'Sound engineering',
  });
  await expect(taxIdError).toBeVisible();
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await auditScreen(app, 'checkout-review-invalid');

  await app.pressButton('Place order · pay €45.00');
  await expect(taxIdError).toBeVisible();
  await expect(getField(app, 'Tax ID')).toBeFocused();
  expect(await customer.listOrders()).toEqual([]);
  await auditScreen(app, 'checkout-invoice');

  await fillFields(app, {'Tax ID': '1234567890'});
  await expect(getField(app, 'Tax ID')).toHaveValue('1234567890');
  await expect(taxIdError).toBeVisible();
  await fillFields(app, {'Tax ID': 'EL 123 456 789'});
  await expect(taxIdError).toBeHidden();
  await app.getByRole('tab', {name: 'Review'}).click();
  await app.pressButton(/^Place order/);
  await readOrderNumber(app);
  const invoice = {companyName: 'Φως & Ήχος ΙΚΕ', taxId: '123456789'};
  expect(await customer.listOrders()).toMatchObject([{invoice}]);
  await expect
    .poll(() => customer.sendRequest('GET', '/account'))
    .toMatchObject({invoiceDetails: invoice});
});

test('blocks an unavailable line, and asks to confirm a price that changed during checkout', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  const customer = await prepareBasket(app, [ean8, upcA]);
  // With product refreshes stalled, only the order's response reports the changes.
  await app.page.route(/\/products\?ids=/, () => {});
  await openReview(app);
  await app.admin.updateProduct(upcA.code, {stockStatus: 'out_of_stock'});
  await app.pressButton('Place order · pay €171.60');
  await expect(app.getByText('Not available')).toBeVisible();
  await expect(app.getByRole('button', {name: /^Place order/})).toBeDisabled();
  await auditScreen(app, 'checkout-unavailable');

  await app.admin.updateProduct(ean8.code, {price: 27.5});
  await app.pressButton('Remove');
  await app.pressButton('Place order · pay €54.80');
  const sheet = app.getByRole('dialog', {name: 'Prices have changed'});
  await expect(sheet).toContainText('Was €24.90, now €27.50');
  await expect(getAmountRow(app, 'New total €57.00')).toBeVisible();
  expect(await customer.listOrders()).toEqual([]);
  await auditScreen(app, 'checkout-price-change');

  await app.pressButton('Confirm order · pay €57.00');
  await readOrderNumber(app);
  expect(await customer.listOrders()).toMatchObject([{totalCents: 5700}]);
});

test('keeps the typed address through a relaunch, and the step through a forced Sign In', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await prepareBasket(app, [priced20]);
  await app.pressButton('Checkout');
  await app.getByRole('radio', {name: 'Another address'}).click();
  await fillFields(app, {Street: 'Tsimiski', Postcode: '5462'});
  await app.getByRole('radio', {name: /^Ermou 24/}).click();
  await app.getByRole('radio', {name: 'Another address'}).click();
  await app.pressButton('Continue');
  await app.pressButton('Back');
  await expect(app.getByText('Enter exactly 5 digits.')).toBeVisible();
  await auditScreen(app, 'checkout-address-invalid');
  await fillFields(app, {
    Number: '7Α',
    Postcode: '546 24',
    City: 'Thessaloniki',
    Region: 'Macedonia',
  });
  await expect(app.getByRole('alert')).toHaveCount(0);
  await expect
    .poll(() => app.device.getStorageItem('persist:checkout'))
    .toContain('Macedonia');
  await app.relaunchApp();
  await app.openTab('Basket');
  await openReview(app);

  await customer.endOtherSessions();
  await app.pressButton(/^Place order/);
  await expect(getField(app, 'E-mail')).toHaveValue(customer.email);
  await submitSignIn(app, customer);
  await expect(app.getByText('Tsimiski 7Α, Thessaloniki 546 24')).toBeVisible();
  expect(await customer.listOrders()).toEqual([]);
  await app.pressButton('Place order · pay €45.00');
  await readOrderNumber(app);
  expect(await customer.listOrders()).toMatchObject([
    {address: {street: 'Tsimiski', postcode: '54624'}},
  ]);
});
