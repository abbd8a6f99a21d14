import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  auditScreen,
  openReview,
  prepareBasket,
  readOrderNumber,
} from './support/customer';
import {expect, test, type App} from './support/fixtures';

const ORDERS_URL = '**/api/orders';
const PLACE_ORDER = 'Place order · pay €45.00';

async function prepareReview(app: App) {
  const customer = await prepareBasket(app, [KNOWN_PRODUCTS.priced20]);
  await openReview(app);
  return customer;
}

/** Lets the next order reach the server, and never delivers its response. */
function stallOrderResponse(app: App) {
  return app.page.route(ORDERS_URL, route => route.fetch(), {times: 1});
}

test('places one order after being offline, a full disk, a Wi-Fi login page, a cut and a double tap', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await prepareReview(app);
  const button = app.getByRole('button', {name: PLACE_ORDER});

  await app.device.updateState({connectionType: 'offline'});
  await expect(app.getByText('Connect to place your order')).toBeVisible();
  await auditScreen(app, 'checkout-offline');
  await expect(button).toBeDisabled();

  await app.device.updateState({connectionType: 'wifi', isDiskFull: true});
  await button.click();
  await expect(app.getByText('Your order wasn’t sent')).toBeVisible();
  await app.device.updateState({isDiskFull: false});

  await app.page.route(
    ORDERS_URL,
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<h1>Log in to Wi-Fi</h1>',
      }),
    {times: 1},
  );
  await button.click();
  await expect(
    app.getByText('This network may need you to sign in'),
  ).toBeVisible();
  await expect(app.getByText('We couldn’t confirm your order')).toBeVisible();
  await auditScreen(app, 'checkout-unconfirmed');

  await app.page.route(ORDERS_URL, route => route.abort(), {times: 1});
  await Promise.all([app.page.waitForEvent('requestfailed'), button.click()]);
  await expect(button).toHaveAttribute('aria-busy', 'false');
  expect(await customer.listOrders()).toEqual([]);

  await button.dblclick();
  const number = await readOrderNumber(app);
  expect(await customer.listOrders()).toMatchObject([{number}]);
});

test('shows the committed order when Retry follows a timeout', async ({
  openApp,
}) => {
  const app = await openApp({beforeLaunch: page => page.clock.install()});
  const customer = await prepareReview(app);
  await stallOrderResponse(app);
  await app.pressButton(PLACE_ORDER);
  await expect.poll(customer.listOrders).toHaveLength(1);

  await app.page.clock.fastForward(15_000);
  await app.pressButton('Retry');
  const number = await readOrderNumber(app);
  expect(await customer.listOrders()).toMatchObject([{number}]);
});

test('shows the confirmation at the next launch when the app closed after the server committed', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await prepareReview(app);
  await stallOrderResponse(app);
  await app.pressButton(PLACE_ORDER);
  await expect.poll(customer.listOrders).toHaveLength(1);

  await app.relaunchApp();
  const number = await readOrderNumber(app);
  expect(await customer.listOrders()).toMatchObject([{number}]);
  await app.pressButton('Continue shopping');
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket');
});
