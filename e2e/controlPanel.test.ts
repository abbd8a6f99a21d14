import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {expectAccessible} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {saveScreenshots} from './support/screenshots';

test('operates the phone and the shop from the control panel', async ({
  openPage,
  shop,
}) => {
  const page = await openPage({viewport: {width: 1440, height: 800}});
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'control-panel');

  await page.getByRole('button', {name: 'Offline'}).click();
  await expect(
    page.getByRole('button', {name: 'Offline', pressed: true}),
  ).toBeVisible();

  // The retailer's controls work while the phone is offline.
  await page.getByRole('button', {name: 'Change price'}).click();
  await expect(page.getByText('now costs €799.00')).toBeVisible();
  const product = await shop.admin.getProductByCode(
    KNOWN_PRODUCTS.flagship.code,
  );
  expect(product.priceCents).toBe(79900);

  await page.getByLabel('Price in €').fill('749');
  await page.getByRole('button', {name: 'Publish offer'}).click();
  await expect(page.getByText('is on offer at €749.00')).toBeVisible();
  await page.getByRole('button', {name: 'Publish newsletter'}).click();
  await expect(page.getByText('Published “This week')).toBeVisible();
  await page.getByRole('button', {name: 'delivered'}).first().click();
  await expect(page.getByText(/^Order .* is delivered/)).toBeVisible();

  await page.getByRole('button', {name: 'Closed'}).click();
  await phone.getByRole('button', {name: 'Voltagora', exact: true}).click();
  await expect(phone.getByRole('tab', {name: 'Home'})).toBeVisible();
});
