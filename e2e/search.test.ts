import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  expectProductDetail,
  getProductButtons,
  readProductNames,
  searchProducts,
  waitForCatalogue,
} from './support/browsing';
import {expect, test} from './support/fixtures';

const {flagship, priced1790, priced100, code128} = KNOWN_PRODUCTS;

test('finds products by code, barcode, misspelt words and Greek text', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  for (const [text, {name}] of [
    [flagship.code, flagship],
    ['nx-beam-3000', code128],
    ['speaker 4 raom sonara', priced100],
    ['ΦΟΡΤΙΣ usb-c 30w', priced1790],
  ] as const) {
    await searchProducts(app, text);
    await expect.poll(async () => (await readProductNames(app))[0]).toBe(name);
  }

  await searchProducts(app, 'kettle zebra');
  await expect(app.getByText(/No product has every word/)).toBeVisible();
  await searchProducts(app, 'headphones');
  await expect(app.getByText(/No product has every word/)).toBeHidden();
  await app.expectAccessible();
  await app.saveScreenshots('search');
  await searchProducts(app, 'qqqqqq');
  await expect(
    app.getByRole('heading', {name: 'No products found'}),
  ).toBeVisible();
});

test('keeps submitted and successful queries across a relaunch', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await searchProducts(app, 'oled tv');
  await app.page.keyboard.press('Enter');
  await searchProducts(app, priced100.barcode);
  await expect(getProductButtons(app)).toHaveCount(1);
  await getProductButtons(app).click();
  await expectProductDetail(app, priced100);
  await expect
    .poll(() => app.device.getStorageItem('persist:browsing'))
    .toContain(`p${priced100.code}`);
  await app.relaunchApp();

  await expect
    .poll(() =>
      readProductNames(app.getByRole('group', {name: 'Recently Viewed'})),
    )
    .toEqual([priced100.name]);
  await app.pressButton('Search products or codes');
  const recentQueries = app
    .getByRole('group', {name: 'Recent searches'})
    .getByRole('button');
  await expect(recentQueries).toContainText([priced100.barcode, 'oled tv']);
  await app.expectAccessible();
  await app.saveScreenshots('search-recent');
  await recentQueries.last().click();
  await expect(app.getByRole('searchbox')).toHaveValue('oled tv');
});

test('asks the server for a code that is not on the device yet', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.admin.updateProduct(code128.code, {barcodes: ['884912129741']});
  await searchProducts(app, '884912129741');
  await expect.poll(() => readProductNames(app)).toEqual([code128.name]);
});
