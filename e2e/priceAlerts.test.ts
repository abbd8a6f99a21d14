import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  getAlertBell,
  listGuestAlerts,
  listQueuedMessages,
  listTrayTitles,
  pressNotification,
  setAlert,
  waitForPushRegistration,
} from './support/alerts';
import {expectProductDetail, waitForCatalogue} from './support/browsing';
import {auditScreen, openMoreRow} from './support/customer';
import {expect, test} from './support/fixtures';

const {priced100, priced20, flagship, ean13, withoutLinks} = KNOWN_PRODUCTS;

test('acceptance check 5: a drop from €100 to €90 sends a push, and a rise to €95 sends none', async ({
  openApp,
}) => {
  const app = await openApp();
  const product = await setAlert(app, priced100);
  await expect(app.getByText(/No push will arrive/)).toBeVisible();
  await waitForPushRegistration(app, () => app.pressButton('Turn on'));

  await app.admin.updateProduct(product.id, {price: 90});
  await expect
    .poll(() => listTrayTitles(app))
    .toEqual(['Price drop: now €90.00']);
  await expect(app.getByText('€90.00', {exact: true})).toBeVisible();

  // Messages arrive in order, so the one for €89.99 proves that none was sent before it.
  for (const price of [95, 90, 89.99]) {
    await app.admin.updateProduct(product.id, {price});
  }
  await expect
    .poll(() => listTrayTitles(app))
    .toEqual(['Price drop: now €90.00', 'Price drop: now €89.99']);
});

test('alerts set offline reach the server, and wait for a refused permission', async ({
  openApp,
}) => {
  const app = await openApp({device: {permissionPromptResult: 'blocked'}});
  await waitForCatalogue(app);
  await app.device.updateState({connectionType: 'offline'});
  const discontinuedProduct = await setAlert(app, withoutLinks);
  await setAlert(app, ean13);
  const product = await setAlert(app, flagship);
  await expect(app.getByText(/once while online/)).toBeVisible();
  await app.saveScreenshots('alert-set-offline');
  await app.admin.updateProduct(product.id, {price: 849});
  await expect
    .poll(() => app.device.getStorageItem('persist:alerts'))
    .toContain(product.id);

  await app.relaunchApp();
  await openMoreRow(app, 'Price Alerts');
  await expect(app.getByText('3 of 50 alerts')).toBeVisible();
  expect(await listGuestAlerts(app)).toEqual([]);
  await app.device.updateState({connectionType: 'cellular'});
  await expect.poll(() => listGuestAlerts(app)).toHaveLength(3);
  await expect(
    app.getByRole('button', {
      name: `${flagship.name}, Down €50.00, €899.00 when set, now €849.00`,
    }),
  ).toBeVisible();
  await auditScreen(app, 'alerts');

  await app.pressButton('Turn on');
  await app.pressButton('Open settings');
  await expect(
    app.getByText(/until your phone allows notifications/),
  ).toBeVisible();
  expect((await app.device.getState()).openedUrls).toEqual(['app-settings:']);
  expect((await listGuestAlerts(app))[0]).toMatchObject({
    productId: product.id,
    lastNotifiedPriceCents: null,
  });

  await app.device.suspendApp();
  await app.device.updateState({permissions: {notifications: 'granted'}});
  await app.device.resumeApp();
  await pressNotification(app, /now €849\.00/);
  await expect(app.getByText('Lowest €849.00')).toBeVisible();
  await auditScreen(app, 'price-history');
  await app.admin.sendRequest(
    'DELETE',
    `/admin/products/${discontinuedProduct.id}`,
  );
  await app.pressButton('Back');
  await expect(
    app.getByRole('button', {
      name: `${withoutLinks.name}, Not in the catalogue`,
    }),
  ).toBeVisible();
  await expect(app.getByText(/No push will arrive/)).toBeHidden();
  await app.saveScreenshots('alerts-discontinued');

  await app.pressButton(`Remove alert for ${ean13.name}`);
  await app.pressButton('Undo');
  await expect(app.getByText('3 of 50 alerts')).toBeVisible();
  await app.pressButton('Clear all');
  await app.pressButton('Clear alerts');
  await expect(app.getByText('No price alerts yet')).toBeVisible();
  await expect.poll(() => listGuestAlerts(app)).toEqual([]);
  await app.saveScreenshots('alerts-empty');
});

test('a queued message is shown once by a background fetch, and opens its subject from a cold start', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.pressButton('Notifications');
  await expect(app.getByText('Notifications are off')).toBeVisible();
  await app.saveScreenshots('notifications-off');
  await waitForPushRegistration(app, () =>
    app.pressButton('Turn on notifications'),
  );
  await app.page.route('**/price-history', route => route.abort(), {times: 1});
  const product = await setAlert(app, priced20);
  await app.saveScreenshots('price-history-failed');
  await app.pressButton('Reload price history');
  await expect(app.getByRole('img', {name: /^Price chart/})).toBeVisible();
  await expect.poll(() => listGuestAlerts(app)).toHaveLength(1);

  // On mobile data, the catalogue does not sync by itself.
  await app.device.updateState({connectionType: 'cellular'});
  await app.device.closeApp();
  await app.admin.publishOffer({
    productId: product.id,
    title: 'Weekend deal',
    offerPrice: 17.5,
  });
  expect(await listTrayTitles(app)).toEqual([]);
  // The lost acknowledgement makes the server deliver both messages again at launch.
  await app.page.route('**/notifications/ack', route => route.abort(), {
    times: 1,
  });
  await app.device.runBackgroundFetch();
  expect(await listTrayTitles(app)).toHaveLength(2);
  expect(await listQueuedMessages(app)).toHaveLength(2);

  await pressNotification(app, /now €17\.50/);
  await expectProductDetail(app, product);
  await expect(app.getByText('€17.50', {exact: true})).toBeVisible();
  await expect(getAlertBell(app)).toBeChecked();
  await expect.poll(() => listQueuedMessages(app)).toEqual([]);
  expect(await listTrayTitles(app)).toEqual([
    expect.stringMatching(/new offer/i),
  ]);

  await app.device.closeApp();
  const {id: productId} = await app.admin.getProductByCode(ean13.code);
  await app.admin.publishOffer({
    productId,
    title: 'Phone week',
    offerPrice: 599,
  });
  await pressNotification(app, /new offer/i);
  await expect(app.getByRole('radio', {name: /^All, /})).toBeVisible();
  await expect(app.getByRole('button', {name: /^Phone week: /})).toBeVisible();
});
