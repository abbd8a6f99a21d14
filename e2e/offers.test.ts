import {DEMO_OFFERS} from '../dev/seed/catalogue/highlights';
import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  pressNotification,
  setAlert,
  waitForPushRegistration,
} from './support/alerts';
import {getProductButtons, waitForCatalogue} from './support/browsing';
import {
  auditScreen,
  placeOrder,
  registerCustomer,
  signIn,
} from './support/customer';
import {expect, test, type App} from './support/fixtures';

const {priced100, priced20} = KNOWN_PRODUCTS;

function getChip(app: App, name: string) {
  return app.getByRole('radio', {name: new RegExp(`^${name}, `)});
}

test('a published offer is marked new, fires an alert, and is ordered at the offer price', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await expect(app.getByText(`${DEMO_OFFERS.length} new offers`)).toBeVisible();
  await auditScreen(app, 'offers-home');

  await app.pressButton('See all Offers');
  await expect(getProductButtons(app).first()).toHaveAccessibleName(
    /^Big screen week: .*€549\.00, was .*, New$/,
  );
  await auditScreen(app, 'offers');
  await getChip(app, 'Ending soon').click();
  await expect(getProductButtons(app).first()).toHaveAccessibleName(
    /^Last chance: /,
  );
  await getChip(app, 'Computing').click();
  await expect(getProductButtons(app).first()).toHaveAccessibleName(
    /^Back to work: /,
  );
  await expect(app.getByText('Big screen week')).toBeHidden();
  await app.pressButton('Back');
  await expect(app.getByText(/new offer/)).toBeHidden();

  // The guest's alert moves to the account.
  const product = await setAlert(app, priced100);
  await waitForPushRegistration(app, () => app.pressButton('Turn on'));
  await app.pressButton('Back');
  const customer = await registerCustomer(app.admin);
  await signIn(app, customer);

  await app.admin.publishOffer({
    productId: product.id,
    title: 'Flash sale',
    offerPrice: 79.9,
  });
  await expect(app.getByText('1 new offer', {exact: true})).toBeVisible();
  await expect(
    app.getByRole('button', {name: 'Notifications, 2 unread'}),
  ).toBeVisible();
  await pressNotification(app, /new offer/i);
  await getChip(app, 'New').click();
  await expect(getProductButtons(app)).toHaveCount(1);
  await expect(getProductButtons(app)).toHaveAccessibleName(
    /^Flash sale: .*€79\.90, was €100\.00, .*, New$/,
  );

  await pressNotification(app, /Price drop: now €79\.90/);
  await expect(app.getByText('Lowest €79.90')).toBeVisible();
  await app.pressButton('Add to basket');
  await app.pressButton('Back');
  await app.openTab('Basket');
  await placeOrder(app);
  const [order] = await customer.listOrders();
  expect(order).toMatchObject({
    lines: [{productId: product.id, unitPriceCents: 7990}],
    totalCents: 8190,
  });

  await app.admin.setOrderStatus(order!.id, 'shipped', '7204510001');
  await pressNotification(app, /order/i);
  await expect(app.getByText(/7204510001/)).toBeVisible();

  await app.admin.publishNewsletter({
    title: 'Sound for every room',
    html: '<h1>Speakers</h1>',
  });
  await app.relaunchApp();
  await expect(
    app.getByRole('button', {name: 'Notifications, 1 unread'}),
  ).toBeVisible();
  await expect(app.getByText(/new offer/)).toBeHidden();
  await app.pressButton('Notifications, 1 unread');
  await expect(
    app.getByRole('button', {name: /Sound for every room/}),
  ).toContainText('New');
  await expect(app.getByRole('button', {name: /Price drop/})).toHaveCount(1);
  await auditScreen(app, 'notifications');
  await app.pressButton('Back');
  await expect(
    app.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});

test('an offer ends on time on screens that are open offline', async ({
  openApp,
  shop,
}) => {
  const product = await shop.admin.getProductByCode(priced20.code);
  const offer = await shop.admin.publishOffer({
    productId: product.id,
    title: 'Final hours',
    offerPrice: 15,
  });
  const app = await openApp({beforeLaunch: page => page.clock.install()});
  const offerCard = app.getByRole('button', {name: /^Final hours: /});
  await waitForCatalogue(app);
  await offerCard.click();
  await expect(app.getByText('Lowest €15.00')).toBeVisible();
  await expect
    .poll(() => app.device.getStorageItem('persist:priceHistory'))
    .toContain(product.id);

  await app.device.updateState({connectionType: 'offline'});
  await app.page.clock.setSystemTime(Date.parse(offer.expiresAt) - 30 * 60_000);
  await app.relaunchApp({url: 'voltagora://offers'});
  await expect(getChip(app, 'All')).toBeVisible();
  await expect(offerCard).toContainText(/Ends in \d+ minutes/);
  await expect(app.getByText(/Offline · Prices as of/)).toBeVisible();
  await app.saveScreenshots('offers-offline');

  await offerCard.click();
  await expect(app.getByText('€15.00', {exact: true})).toBeVisible();
  await expect(
    app.getByRole('img', {name: /^Price chart .*lowest €15\.00/}),
  ).toBeVisible();
  await app.page.clock.fastForward('30:00');
  await expect(app.getByText('€15.00', {exact: true})).toBeHidden();
  await expect(app.getByText('€20.00', {exact: true})).toBeVisible();
  await app.pressButton('Back');
  await expect(getProductButtons(app).first()).toBeVisible();
  await expect(offerCard).toBeHidden();

  await app.page.clock.setSystemTime(
    Date.parse(offer.expiresAt) + 365 * 86_400_000,
  );
  await app.page.clock.fastForward('01:00');
  await expect(app.getByText('No offers right now')).toBeVisible();
  await app.saveScreenshots('offers-empty');
});

test('a list of 3,000 offers renders only the rows near the scroll position', async ({
  openApp,
}) => {
  const ids = Array.from({length: 3000}, (_value, index) => `bulk${index}`);
  const app = await openApp({
    beforeLaunch: page =>
      page.route('**/catalogue', async route => {
        const json = await (await route.fetch()).json();
        const [product] = json.products;
        const [offer] = json.webOffers;
        json.products = ids.map(id => ({
          ...product,
          id,
          code: id,
          barcodes: [],
          specs: {},
          price: 20,
        }));
        json.webOffers = ids.map(id => ({
          ...offer,
          id,
          productId: id,
          title: id,
          offerPrice: 10,
        }));
        await route.fulfill({json});
      }),
  });
  await expect(app.getByText('3,000 new offers')).toBeVisible();
  await app.pressButton('See all Offers');
  await expect(getChip(app, 'All')).toBeVisible();
  await getProductButtons(app).first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 1_000_000);
    expect(
      await app.getByRole('button', {name: /^bulk2999: /}).isVisible(),
    ).toBe(true);
  }).toPass();
  expect(await getProductButtons(app).count()).toBeLessThan(40);
});
