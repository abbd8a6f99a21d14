import {DEVELOPMENT_ADMIN_KEY} from '../dev/host/AdminClient';
import {
  getProductButtons,
  openCategory,
  waitForCatalogue,
} from './support/browsing';
import {
  readOrderNumber,
  registerCustomer,
  submitSignIn,
} from './support/customer';
import {expect, test} from './support/fixtures';

test('an imported product is browsed while the server is unreachable, and then ordered', async ({
  openApp,
  shop,
}) => {
  const response = await fetch(`${shop.server.url}/admin/products/import`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${DEVELOPMENT_ADMIN_KEY}`,
      'Content-Type': 'text/csv',
    },
    body: 'code;name;category;price;spec:Power\nSI-60;Ferro Soldering Iron;Workshop > Soldering;39,90;60 W',
  });
  expect(await response.json()).toMatchObject({createdCount: 1, errors: []});
  const customer = await registerCustomer(shop.admin);
  const app = await openApp();
  await waitForCatalogue(app);

  app.cutServer();
  await app.relaunchApp();
  await expect(app.getByRole('alert')).toContainText('Retry');
  await openCategory(app, ['Workshop', 'Soldering']);
  await getProductButtons(app).click();
  await expect(app.getByRole('list', {name: 'Specifications'})).toContainText(
    '60 W',
  );
  await expect(app.getByText(/Prices as of/)).toBeVisible();
  await app.pressButton('Add to basket');

  app.restoreServer();
  await app.pressButton('Back');
  await app.openTab('Basket');
  await app.pressButton('Checkout');
  await submitSignIn(app, customer);
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await app.pressButton('Continue');
  }
  await app.pressButton('Place order · pay €44.90');
  const number = await readOrderNumber(app);
  expect((await app.admin.listOrders())[0]).toMatchObject({
    number,
    totalCents: 4490,
    lines: [{name: 'Ferro Soldering Iron', qty: 1}],
  });
});
