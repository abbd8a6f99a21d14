import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {getProductButtons, waitForCatalogue} from './support/browsing';
import {auditScreen, openMoreRow, prepareBasket} from './support/customer';
import {
  expect,
  test,
  type App,
  type AppOptions,
  type Shop,
} from './support/fixtures';

const WITH_CLOCK: AppOptions = {beforeLaunch: page => page.clock.install()};

async function keepOffers({admin}: Shop, offerCount: number) {
  const {webOffers} = await admin.getCataloguePage();
  for (const {id} of webOffers.slice(offerCount)) {
    await admin.sendRequest('DELETE', `/admin/web-offers/${id}`);
  }
  return webOffers.slice(0, offerCount);
}

async function shakeAfterDebounce(app: App, magnitudeG?: number) {
  await app.page.clock.fastForward(1000);
  await app.device.shakeDevice(magnitudeG);
}

function getShakerHeading(app: App) {
  return app.getByRole('heading', {name: 'Shaker'});
}

test('acceptance check 8: three shakes show three distinct offers', async ({
  openApp,
  shop,
}) => {
  const offers = await keepOffers(shop, 3);
  const app = await openApp({...WITH_CLOCK, reducedMotion: 'no-preference'});
  await waitForCatalogue(app);
  const titles: string[] = [];
  async function readNextTitle() {
    await expect(getShakerHeading(app)).toBeVisible();
    const card = getProductButtons(app).filter({hasNotText: titles.at(-1)});
    titles.push((await card.getAttribute('aria-label'))!.split(': ')[0]!);
  }

  for (let shakeCount = 0; shakeCount < 3; shakeCount++) {
    await shakeAfterDebounce(app);
    await readNextTitle();
  }
  expect([...titles].sort()).toEqual(offers.map(({title}) => title).sort());
  await auditScreen(app, 'shaker');

  // After the reshuffle, the button and a second visit draw from the same pool.
  await app.pressButton('Show another offer');
  await readNextTitle();
  await app.pressButton('Back');
  await shakeAfterDebounce(app);
  await readNextTitle();
  await getProductButtons(app).click();
  await expect(app.getByText('Price history')).toBeVisible();
  await shakeAfterDebounce(app);
  await readNextTitle();
  expect(new Set(titles.slice(3)).size).toBe(3);
});

test('a shake is ignored at 2.5 g, during checkout, in the background, over a dialog and when turned off', async ({
  openApp,
  shop,
}) => {
  await keepOffers(shop, 0);
  const app = await openApp(WITH_CLOCK);
  await waitForCatalogue(app);
  await expect(app.getByRole('heading', {name: 'Offers'})).toBeHidden();
  await prepareBasket(app, [KNOWN_PRODUCTS.priced20]);

  // A Shaker that opened would cover the control that is pressed next.
  await shakeAfterDebounce(app, 2.5);
  await app.pressButton('Checkout');
  await expect(app.getByRole('tab', {name: 'Review'})).toBeVisible();
  await shakeAfterDebounce(app);
  await app.getByRole('tab', {name: 'Address'}).click();
  await expect(getShakerHeading(app)).toBeHidden();

  await app.device.suspendApp();
  await expect.poll(() => app.device.isAccelerometerOn()).toBe(false);
  await app.device.resumeApp();
  await app.pressButton('Back');
  await expect(app.getTab('Basket')).toBeVisible();
  await shakeAfterDebounce(app, 2.51);
  await expect(getShakerHeading(app)).toBeVisible();
  await expect(app.getByText('No offers right now')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Browse the catalogue');
  await expect(app.getTab('Catalogue')).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await openMoreRow(app, 'Settings');
  await app.pressButton(/^Sign out/);
  await expect(app.getByRole('dialog')).toBeVisible();
  await shakeAfterDebounce(app);
  await app.pressButton('Cancel');
  await app.getByRole('switch', {name: /^Shake for offers/}).click();
  await expect.poll(() => app.device.isAccelerometerOn()).toBe(false);
  await app.pressButton('Back');
  await app.pressButton(/^Shaker/);
  await expect(getShakerHeading(app)).toBeVisible();
});
