import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {DEMO_RETAILER} from '../dev/seed/retailer';
import {listGuestAlerts, setAlert} from './support/alerts';
import {searchProducts, waitForCatalogue} from './support/browsing';
import {
  addToBasket,
  auditScreen,
  fillFields,
  openMoreRow,
  registerCustomer,
  submitSignIn,
} from './support/customer';
import {expect, test} from './support/fixtures';
import {
  expectLastOpenedUrl,
  expectToast,
  getSwitch,
  pressDialogButton,
  toggleFavourites,
} from './support/settings';

const {priced20, priced100} = KNOWN_PRODUCTS;

test('applies the theme and the mobile data setting, and clears alerts, favourites and the basket', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await toggleFavourites(app, [priced20]);
  await setAlert(app, priced100);
  await app.pressButton('Back');
  await addToBasket(app, priced20, 2);
  await expect.poll(() => listGuestAlerts(app)).toHaveLength(1);
  await app.openTab('More');
  await expect(app.getByRole('button', {name: 'Price Alerts 1'})).toBeVisible();
  await auditScreen(app, 'more');
  await app.pressButton('Settings');
  await auditScreen(app, 'settings');

  await app.device.updateState({connectionType: 'offline'});
  for (const [title, count] of [
    ['Clear alerts', '1 alert'],
    ['Clear favourites', '1 product'],
    ['Clear basket', '2 items'],
  ] as const) {
    await app.pressButton(`${title} ${count}`);
    await pressDialogButton(app, title);
  }
  await expect(app.getByText('Nothing to clear')).toHaveCount(3);

  await app.device.updateState({connectionType: 'cellular'});
  await expect.poll(() => listGuestAlerts(app)).toEqual([]);
  await app.pressButton(/^Sync now Last synced/);
  await expectToast(app, 'The catalogue updates on Wi-Fi');
  await Promise.all([
    app.page.waitForResponse(/\/catalogue/),
    getSwitch(app, 'Use mobile data').click(),
  ]);
  await app.pressButton(/^Sync now Last synced/);
  await expectToast(app, 'The catalogue is up to date');

  await app.getByRole('button', {name: 'Sign in', exact: true}).hover();
  await auditScreen(app, 'settings-end');
  await app.getByRole('radio', {name: 'Dark'}).click();
  await expect(app.getByRole('heading', {name: 'Settings'})).toHaveCSS(
    'color',
    'rgb(241, 245, 249)',
  );
});

test('checks for updates, and prompts at launch below the minimum version', async ({
  openApp,
  onTestFinished,
}) => {
  const app = await openApp();
  const setVersions = async (versions = {}) => {
    await app.admin.sendRequest('PATCH', '/admin/retailer', {
      appVersions: {...DEMO_RETAILER.appVersions, ...versions},
    });
  };
  onTestFinished(() => setVersions());
  await waitForCatalogue(app);
  await openMoreRow(app, 'Settings');
  await app.pressButton('Check for updates Version 1.0.0');
  await expectToast(app, 'You have the latest version');

  await setVersions({latest: '1.10.0'});
  app.cutServer();
  await app.pressButton(/^Check for updates/);
  await expectToast(app, 'We couldn’t reach the shop');
  app.restoreServer();
  await app.pressButton('Retry');
  await pressDialogButton(app, 'Update now');
  await expectLastOpenedUrl(app, DEMO_RETAILER.appVersions!.androidStoreUrl);

  await setVersions({latest: '1.10.0', minimum: '1.2.0'});
  await app.device.updateState({operatingSystem: 'ios'});
  await app.relaunchApp();
  await expect(app.getByText('Please update Voltagora')).toBeVisible();
  await auditScreen(app, 'update-required');
  await pressDialogButton(app, 'Update now');
  await expectLastOpenedUrl(app, DEMO_RETAILER.appVersions!.iosStoreUrl);
});

test('recovers from a render error, and reports no e-mail address, token or search text', async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/injected render error/);
  const app = await openApp();
  const customer = await registerCustomer(app.admin);
  const listReports = async () => (await app.device.getState()).crashReports;
  const expectFailedCall = (
    method: string,
    routeTemplate: string,
    status: number | null,
  ) =>
    expect
      .poll(listReports)
      .toContainEqual({type: 'failed_call', method, routeTemplate, status});
  await waitForCatalogue(app);
  await toggleFavourites(app, [priced20]);

  await openMoreRow(app, 'Sign in');
  await fillFields(app, {'E-mail': customer.email, Password: 'wrong-password'});
  await app.pressButton('Sign in');
  await expectFailedCall('POST', '/auth/login', 401);
  await submitSignIn(app, customer);
  await app.device.openDeepLink('voltagora://order/private-order-id');
  await expectFailedCall('GET', '/orders/:id', 404);
  await app.pressButton('Back');

  app.cutServer();
  await app.openTab('Home');
  await searchProducts(app, '7700991234');
  await app.getByRole('searchbox').press('Enter');
  await expectFailedCall('GET', '/products', null);
  app.restoreServer();

  // The map calls Math.log2 while it renders.
  const originalLog2 = await app.page.evaluateHandle(() => Math.log2);
  await app.page.evaluate(() => {
    Math.log2 = () => {
      throw new Error('injected render error');
    };
  });
  await openMoreRow(app, 'Stores');
  await expect(
    app.getByRole('heading', {name: 'Something went wrong'}),
  ).toBeVisible();
  await originalLog2.evaluate(log2 => Object.assign(Math, {log2}));
  await auditScreen(app, 'recovery');
  await app.pressButton('Try again');
  await app.pressButton('Favourites');
  await expect(app.getByText('1 of 200 favourites')).toBeVisible();

  const reportText = JSON.stringify(await listReports());
  expect(reportText).toContain('injected render error');
  const {refreshToken, deviceToken} = await app.device.getSecrets();
  for (const privateText of [
    '@',
    'wrong-password',
    customer.password,
    refreshToken!,
    deviceToken!,
    'eyJ',
    'private-order-id',
    '7700991234',
  ]) {
    expect(reportText).not.toContain(privateText);
  }
});
