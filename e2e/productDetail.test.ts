import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  expectProductDetail,
  getProductButtons,
  readProductNames,
  waitForCatalogue,
} from './support/browsing';
import {expect, test} from './support/fixtures';

const {
  flagship,
  withoutLinks,
  outOfStock,
  storeOnly,
  priced20,
  priced100,
  ean13,
  ean8,
} = KNOWN_PRODUCTS;

test('shows the gallery and linked products only when present, and shares a link', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.openProduct(flagship.code);
  await app.expectAccessible();
  await app.saveScreenshots('product');

  await app.getByRole('button', {name: /^Enlarge picture 1/}).click();
  await app.pressButton('Show picture 2');
  await expect(app.getByRole('heading', {name: /^Picture 2 of/})).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('gallery');
  const measureWidestImage = () =>
    app.page
      .locator('img:visible')
      .evaluateAll(images =>
        Math.max(...images.map(image => image.getBoundingClientRect().width)),
      );
  const initialWidth = await measureWidestImage();
  await app.page.mouse.dblclick(195, 380);
  await expect.poll(measureWidestImage).toBeGreaterThan(2 * initialWidth);
  await app.pressButton('Back');

  await app.pressButton('Share');
  await expect(app.getByRole('heading', {name: 'Related'})).toBeVisible();
  const alternatives = app.getByRole('group', {name: 'Alternatives'});
  const [name] = await readProductNames(alternatives);
  await alternatives.scrollIntoViewIfNeeded();
  await app.saveScreenshots('product-links');
  await getProductButtons(alternatives).first().click();
  await expectProductDetail(app, {name: name!});
  await app.openProduct(withoutLinks.code);
  await expect(app.getByText(/^(Related|Alternatives|Datasheet)$/)).toHaveCount(
    0,
  );

  const {sharedLinks} = await app.device.getState();
  await app.relaunchApp({url: sharedLinks[0]!.url});
  await expectProductDetail(app, flagship);
});

test('adds the chosen quantity, and offers no basket for a product that is not orderable', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.openProduct(priced20.code);
  await app.pressButton('Increase quantity');
  await app.pressButton('Add to basket');
  await app.saveScreenshots('product-added');
  await app.pressButton('Back');
  await expect(app.getTab('Basket')).toHaveAccessibleName('Basket, 2 items');

  for (const {code} of [outOfStock, storeOnly]) {
    await app.openProduct(code);
    await expect(app.getByRole('button', {name: 'Add to basket'})).toHaveCount(
      0,
    );
  }
  await app.pressButton('Find a store');
  await expect(
    app.getByRole('heading', {name: 'Stores', exact: true}),
  ).toBeVisible();
});

test('refreshes a changed price and a deleted product online', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  const {id} = await app.admin.updateProduct(KNOWN_PRODUCTS.upcA.code, {
    price: 51.23,
  });
  await app.openProduct(KNOWN_PRODUCTS.upcA.code);
  await expect(app.getByText('€51.23').first()).toBeVisible();
  await app.pressButton('Back');

  await app.admin.sendRequest('DELETE', `/admin/products/${id}`);
  await app.device.openDeepLink(`voltagora://product/${id}`);
  await expect(
    app.getByRole('heading', {name: 'We can’t find this product'}),
  ).toBeVisible();
});

test('keeps a downloaded datasheet for offline use, and never a failed one', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.openProduct(flagship.code);
  await app.page.route('**/*.pdf', route => route.fulfill({status: 404}), {
    times: 1,
  });
  await app.pressButton('Datasheet');
  await expect(
    app.getByRole('heading', {name: 'Download failed'}),
  ).toBeVisible();
  expect((await app.device.getFilePaths()).join()).not.toContain('datasheets');

  const firstPage = app
    .getByLabel(`Datasheet of ${flagship.name}`)
    .locator('canvas')
    .first();
  await app.pressButton('Try again');
  await expect(firstPage).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('datasheet');

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  await app.openProduct(flagship.code);
  await app.pressButton('Datasheet');
  await expect(firstPage).toBeVisible();
  await app.openProduct(ean13.code);
  await app.pressButton('Datasheet');
  await expect(
    app.getByRole('heading', {name: 'Not downloaded yet'}),
  ).toBeVisible();
});

test('compares up to four products offline and marks the differences', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.device.updateState({connectionType: 'offline'});
  async function addToComparison(...products: {code: string}[]) {
    for (const {code} of products) {
      await app.openProduct(code);
      await app.getByRole('checkbox', {name: 'Add to comparison'}).click();
    }
  }

  await addToComparison(priced20, priced100);
  await app.pressButton('Compare');
  await expect(
    app.getByRole('group', {name: 'Price, different: €20.00; €100.00'}),
  ).toBeVisible();
  await expect(app.getByRole('group', {name: /^Brand, same/})).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('compare');
  await app.getByRole('switch', {name: 'Differences only'}).click();
  await expect(app.getByRole('group', {name: /, same:/})).toHaveCount(0);

  await addToComparison(ean13, ean8, flagship);
  await expect(app.getByRole('alert')).toContainText('up to 4 products');
});
