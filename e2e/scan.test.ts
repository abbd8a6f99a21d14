import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {expectProductDetail, waitForCatalogue} from './support/browsing';
import {expect, test} from './support/fixtures';

const {ean13, ean8, upcA, code128, priced20} = KNOWN_PRODUCTS;

test('acceptance check 2: the camera reads a known EAN and Product Detail opens', async ({
  openApp,
}) => {
  const app = await openApp({
    cameraBarcode: {format: 'EAN13', value: ean13.barcode},
  });
  await waitForCatalogue(app);
  await app.getTab('Scan').click();
  await expectProductDetail(app, ean13);
});

test('opens each barcode format once, offline, and turns the camera off meanwhile', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.device.updateState({connectionType: 'offline'});
  await app.openTab('Scan');
  await app.getByRole('switch', {name: 'Torch'}).click();
  await expect
    .poll(() => app.device.getCameraState())
    .toEqual({isOn: true, isTorchOn: true});
  await app.expectAccessible();
  await app.saveScreenshots('scan');

  for (const product of [
    upcA,
    ean8,
    {...upcA, barcode: `0${upcA.barcode}`},
    code128,
  ]) {
    await app.device.scanBarcode(product.barcode);
    await expectProductDetail(app, product);
    await expect
      .poll(() => app.device.getCameraState())
      .toMatchObject({isOn: false});
    await app.pressButton('Back');
    await expect(
      app.getByRole('heading', {name: 'Scan', exact: true}),
    ).toBeVisible();
  }
  await app.openTab('Home');
  await expect
    .poll(() => app.device.getCameraState())
    .toMatchObject({isOn: false});
});

test('asks the server after a local miss, and offers Search for an unknown barcode', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.admin.updateProduct(priced20.code, {barcodes: ['884912129741']});
  await app.openTab('Scan');
  await app.device.scanBarcode('0884912129741');
  await expectProductDetail(app, priced20);
  await app.pressButton('Back');

  await app.device.scanBarcode('5201234567897');
  await expect(
    app.getByRole('heading', {name: 'Product not found'}),
  ).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('scan-not-found');
  await app.pressButton('Search instead');
  await expect(app.getByRole('searchbox')).toBeFocused();
});

test('offers a retry, and does not report a missing product, when the server lookup fails', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.admin.updateProduct(priced20.code, {barcodes: ['4006381333931']});
  await app.openTab('Scan');
  app.cutServer();
  await app.device.scanBarcode('4006381333931');
  await expect(app.getByRole('button', {name: 'Retry'})).toBeVisible();
  await expect(app.getByText('Product not found')).toBeHidden();
  app.restoreServer();
  await app.pressButton('Retry');
  await expectProductDetail(app, priced20);

  app.cutServer();
  await app.device.openDeepLink('voltagora://product/unknown');
  await expect(
    app.getByRole('heading', {name: 'That didn’t load'}),
  ).toBeVisible();
  app.restoreServer();
  await app.pressButton('Try again');
  await expect(
    app.getByRole('heading', {name: 'We can’t find this product'}),
  ).toBeVisible();
});

test('opens the product when a second barcode is read during its lookup', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.admin.updateProduct(priced20.code, {barcodes: ['5901234123457']});
  await app.openTab('Scan');
  await app.page.route(/code=5901234123457/, async route => {
    await app.device.scanBarcode('SN-4417-0093');
    await route.fallback();
  });
  await app.device.scanBarcode('5901234123457');
  await expectProductDetail(app, priced20);
});

test('acceptance check 3: with the camera denied, a typed code finds the product', async ({
  openApp,
}) => {
  const app = await openApp({device: {permissionPromptResult: 'blocked'}});
  await waitForCatalogue(app);
  await app.openTab('Scan');
  await expect(
    app.getByRole('heading', {name: 'Camera access is off'}),
  ).toBeVisible();
  await expect(app.getByRole('button', {name: 'Open settings'})).toBeVisible();
  await app.saveScreenshots('scan-denied');

  await app.pressButton('Enter code manually');
  await app
    .getByLabel('Barcode or product code')
    .fill(` ${ean13.barcode.slice(0, 7)} ${ean13.barcode.slice(7)}`);
  await app.expectAccessible();
  await app.saveScreenshots('scan-manual');
  await app.pressButton('Find product');
  await expectProductDetail(app, ean13);
});
