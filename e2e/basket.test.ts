import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  addToBasket,
  auditScreen,
  getAmountRow,
  registerCustomer,
  signIn,
  submitSignIn,
} from './support/customer';
import {expect, test, type App} from './support/fixtures';

const {priced20, priced100, priced1070, priced1790, ean8, upcA, code128} =
  KNOWN_PRODUCTS;

function getLine(app: App, {name}: {name: string}) {
  return app.getByRole('group', {name, exact: true});
}

test('edits lines, reaches free delivery at exactly €50.00, and undoes a removal', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.openTab('Basket');
  await expect(app.getByText('Your basket is empty')).toBeVisible();
  await auditScreen(app, 'basket-empty');

  await addToBasket(app, priced1070, 2);
  await addToBasket(app, priced1790);
  await expect(
    app.getByText('Add €10.70 more for free delivery'),
  ).toBeVisible();
  await expect(getAmountRow(app, 'Delivery €3.00')).toBeVisible();
  // Not retried, since the toast's own timeout would satisfy a retrying assertion.
  expect(await app.getByText('View basket').count()).toBe(0);

  await getLine(app, priced1070).getByLabel('Increase quantity').click();
  await expect(getAmountRow(app, 'Subtotal €50.00')).toBeVisible();
  await expect(getAmountRow(app, 'Delivery €0.00')).toContainText('Free');
  await expect(getAmountRow(app, 'Total €52.00')).toBeVisible();
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket, 4 items');

  await app.pressButton(`Remove ${priced1790.name}`);
  await app.pressButton('Undo');
  await expect(getAmountRow(app, 'Total €52.00')).toBeVisible();
  await auditScreen(app, 'basket');

  const {x, y, width} = (await getLine(app, priced1790).boundingBox())!;
  await app.page.mouse.move(x + width - 100, y + 40);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 10, y + 40, {steps: 12});
  await app.page.mouse.up();
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket, 3 items');
});

test('marks changed prices, and blocks checkout until unavailable lines are removed', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await registerCustomer(app.admin);
  for (const product of [ean8, upcA, code128]) {
    await customer.setBasketLine(product, 1);
  }
  await app.admin.updateProduct(ean8.code, {price: 19.9});
  await app.admin.updateProduct(upcA.code, {stockStatus: 'out_of_stock'});
  await app.admin.sendRequest('DELETE', `/admin/products/${code128.code}`);
  await signIn(app, customer);
  await app.openTab('Basket');

  await expect(getLine(app, ean8)).toContainText('Was €24.90, now €19.90');
  await expect(getLine(app, upcA)).toContainText('Out of stock');
  await expect(app.getByText('Not in the catalogue')).toBeVisible();
  await expect(app.getByRole('button', {name: 'Checkout'})).toBeDisabled();
  await auditScreen(app, 'basket-changed');

  await app.pressButton('Remove');
  await expect(getAmountRow(app, 'Total €24.90')).toBeVisible();
  await expect(app.getByRole('button', {name: 'Checkout'})).toBeEnabled();
});

test('acceptance check 11: a guest basket with 2 lines is in the account basket after sign-in', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await registerCustomer(app.admin);
  const headphones = await app.admin.getProductByCode(priced20.code);
  const speaker = await app.admin.getProductByCode(priced100.code);
  await customer.setBasketLine(priced20, 7);
  await addToBasket(app, priced20, 6);
  await addToBasket(app, priced100);

  await app.pressButton('Checkout');
  await submitSignIn(app, customer);
  await expect
    .poll(customer.getBasketQuantities)
    .toEqual({[headphones.id]: 10, [speaker.id]: 1});
  await app.pressButton('Back');
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket, 11 items');

  // An offline edit and an edit on another device both survive.
  await app.device.updateState({connectionType: 'offline'});
  await getLine(app, priced100).getByLabel('Increase quantity').click();
  await customer.setBasketLine(priced20, 3);
  await auditScreen(app, 'basket-offline');
  await app.device.updateState({connectionType: 'cellular'});
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket, 5 items');
  expect(await customer.getBasketQuantities()).toEqual({
    [headphones.id]: 3,
    [speaker.id]: 2,
  });
});
