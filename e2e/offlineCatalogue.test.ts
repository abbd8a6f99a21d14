import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  expectProductDetail,
  getProductButtons,
  searchProducts,
  waitForCatalogue,
} from './support/browsing';
import {expect, test, type App} from './support/fixtures';

const {flagship, priced100, ean8, upcA} = KNOWN_PRODUCTS;

async function openFromSearch(app: App, product: {code: string; name: string}) {
  await searchProducts(app, product.code);
  await app.getByRole('button', {name: `${product.name}, €`}).click();
  await expectProductDetail(app, product);
}

test('acceptance check 1: a product shows its price and specs offline, with "Prices as of"', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  const {specs} = await app.admin.getProductByCode(flagship.code);
  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();

  await searchProducts(app, 'aerobook');
  await expect(app.getByText(/^Offline results/)).toBeVisible();
  await openFromSearch(app, flagship);
  await expect(app.getByText('€899.00').first()).toBeVisible();
  await expect(
    app.getByText(/^Offline · Prices as of \d+ \w+ \d{4}, \d\d:\d\d$/),
  ).toBeVisible();
  for (const [key, value] of Object.entries(specs)) {
    await expect(app.getByRole('list', {name: 'Specifications'})).toContainText(
      key + value,
    );
  }
  await app.saveScreenshots('product-offline');
});

test('a first launch waits offline and on mobile data, and downloads once on request', async ({
  openApp,
}) => {
  const app = await openApp({device: {connectionType: 'offline'}});
  await expect(
    app.getByRole('heading', {name: 'You’re offline'}),
  ).toBeVisible();
  await app.device.updateState({connectionType: 'cellular'});
  await expect(
    app.getByRole('heading', {name: 'Waiting for Wi-Fi'}),
  ).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('first-sync-wifi');
  await app.pressButton('Download on mobile data');
  await waitForCatalogue(app);

  await app.relaunchApp();
  await expect(app.getByText(/^Prices as of/)).toBeVisible();
});

test('a first sync shows progress, survives a Wi-Fi login page and retries from the toast', async ({
  openApp,
}) => {
  let releaseResponse = () => {};
  const responseRelease = new Promise<void>(
    resolve => (releaseResponse = resolve),
  );
  const app = await openApp({
    beforeLaunch: page =>
      page.route('**/catalogue*', async route => {
        await responseRelease;
        await route.fulfill({
          contentType: 'text/html',
          body: '<h1>Hotel Wi-Fi</h1>',
        });
      }),
  });
  await expect(
    app.getByRole('progressbar', {name: 'Catalogue download'}),
  ).toBeVisible();
  await app.saveScreenshots('first-sync');
  releaseResponse();
  await expect(
    app.getByRole('heading', {name: 'The catalogue didn’t download'}),
  ).toBeVisible();

  await app.page.unrouteAll({behavior: 'wait'});
  await app.pressButton('Retry');
  await waitForCatalogue(app);
});

test('a delta at launch updates prices and removes deleted products', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.admin.updateProduct(priced100.code, {price: 93.5});
  await app.admin.sendRequest('DELETE', `/admin/products/${ean8.code}`);
  await app.relaunchApp();

  await searchProducts(app, priced100.code);
  await expect(getProductButtons(app).first()).toHaveAccessibleName(/€93\.50/);
  await searchProducts(app, ean8.barcode);
  await expect(
    app.getByRole('heading', {name: 'No products found'}),
  ).toBeVisible();
});

test('a full disk is reported and the last good catalogue stays', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.admin.updateProduct(upcA.code, {price: 49});
  await app.device.updateState({isDiskFull: true});
  await app.relaunchApp();

  await expect(app.getByRole('alert')).toContainText('storage is full');
  await searchProducts(app, upcA.code);
  await expect(getProductButtons(app).first()).toHaveAccessibleName(/€59\.90/);
});

test('corrupt shards are downloaded again, and the basket and favourites survive', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.openProduct(flagship.code);
  await app.getByRole('checkbox', {name: 'Favourite', exact: true}).click();
  await app.pressButton('Add to basket');
  await expect
    .poll(() => app.device.getStorageItem('persist:basket'))
    .toContain(flagship.code);
  for (const key of await app.device.getStorageKeys()) {
    if (
      key.startsWith('catalogue:') &&
      (await app.device.getStorageItem(key))?.includes(flagship.name)
    ) {
      await app.device.corruptStorageItem(key);
    }
  }
  await app.relaunchApp();

  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket, 1 item');
  await openFromSearch(app, flagship);
  await expect(
    app.getByRole('checkbox', {name: 'Favourite', exact: true}),
  ).toBeChecked();
});
