import type {NewsletterIssue} from '@voltagora/domain';
import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {DEMO_ISSUES} from '../dev/seed/newsletter/issues';
import {pressNotification, waitForPushRegistration} from './support/alerts';
import {expectProductDetail, waitForCatalogue} from './support/browsing';
import {
  auditScreen,
  openMoreRow,
  registerCustomer,
  submitSignIn,
} from './support/customer';
import {expect, test, type App} from './support/fixtures';
import {
  expectLastOpenedUrl,
  pressDialogButton,
  switchMoreRow,
} from './support/settings';

function getIssuePage(app: App) {
  return app.page.locator('iframe').filter({visible: true}).contentFrame();
}

function expectIssue(app: App, heading: string) {
  return expect(getIssuePage(app).getByRole('heading', {level: 1})).toHaveText(
    heading,
  );
}

function openIssue(app: App, issueIndex: number) {
  return app
    .getByRole('button', {name: DEMO_ISSUES[issueIndex]!.title})
    .click();
}

test('reads newsletter issues, follows their links, and keeps the opened ones offline', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.getByText('Latest issue').hover();
  await auditScreen(app, 'home-newsletter');
  await openIssue(app, 0);
  await expectIssue(app, DEMO_ISSUES[0]!.title);
  await auditScreen(app, 'newsletter-issue');
  await getIssuePage(app).getByRole('link', {name: 'See it for'}).click();
  await expectProductDetail(app, {name: DEMO_ISSUES[0]!.coverProductName});
  await app.pressButton('Back');
  await getIssuePage(app).getByRole('link', {name: 'buying guides'}).click();
  await expectLastOpenedUrl(app, 'https://voltagora.example/guides');
  await app.pressButton('Back');

  await app.pressButton('See all newsletter issues');
  await app.page.route(
    /newsletter-issues/,
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<h1>Log in to Wi-Fi</h1>',
      }),
    {times: 1},
  );
  await openIssue(app, 1);
  await expect(app.getByText('This issue didn’t load')).toBeVisible();
  await app.pressButton('Try again');
  await expectIssue(app, DEMO_ISSUES[1]!.title);

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  await openMoreRow(app, 'Newsletter');
  await expect(app.getByText('Available offline')).toHaveCount(1);
  await auditScreen(app, 'newsletter');
  await openIssue(app, 1);
  await expectIssue(app, DEMO_ISSUES[1]!.title);
  await app.pressButton('Back');
  await openIssue(app, 2);
  await expect(app.getByText('Not downloaded yet')).toBeVisible();
  await app.device.updateState({connectionType: 'cellular'});
  await expectIssue(app, DEMO_ISSUES[2]!.title);
  await app.pressButton('Back');

  await waitForPushRegistration(app, () => app.pressButton('Turn on'));
  await app.admin.publishNewsletter({
    title: 'Scripted issue',
    html: '<h1>Scripts are off</h1><script>document.querySelector("h1").textContent = "Scripts are on"</script>',
  });
  await pressNotification(app, /newsletter/i);
  await expectIssue(app, 'Scripts are off');
});

test('opens deep links to the offers, an order and an issue that has not been synced', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.device.updateState({connectionType: 'cellular'});
  const issue = await app.admin.sendRequest<NewsletterIssue>(
    'POST',
    '/admin/newsletter-issues',
    {
      weekOf: '2020-01-06',
      title: 'Linked issue',
      html: '<h1>Linked issue</h1>',
    },
  );
  await app.relaunchApp({url: `voltagora://newsletter/${issue.id}`});
  await expectIssue(app, 'Linked issue');
  await app.device.openDeepLink('voltagora://newsletter/unknown');
  await expect(app.getByText('Issue not found')).toBeVisible();

  await app.device.openDeepLink('voltagora://offers');
  await expect(
    app.getByRole('heading', {name: 'Offers', exact: true}),
  ).toBeVisible();

  const customer = await registerCustomer(app.admin);
  const order = await customer.createOrder([KNOWN_PRODUCTS.priced20]);
  await app.device.openDeepLink(`voltagora://order/${order.id}`);
  await app.pressButton('Sign in');
  await submitSignIn(app, customer);
  await expect(app.getByRole('heading', {name: order.number})).toBeVisible();
});

test('keeps Contact and the terms offline, and shows what no app can open', async ({
  openApp,
}) => {
  const app = await openApp({device: {connectionType: 'offline'}});
  await openMoreRow(app, 'Contact');
  await expect(app.getByText('You’re offline')).toBeVisible();
  app.cutServer();
  await app.device.updateState({connectionType: 'cellular'});
  await expect(app.getByText('That didn’t load')).toBeVisible();
  app.restoreServer();
  await app.pressButton('Try again');
  await expect
    .poll(() => app.device.getStorageItem('persist:retailer'))
    .toContain('support@');

  await app.device.updateState({connectionType: 'offline', canOpenUrls: false});
  await app.relaunchApp();
  await openMoreRow(app, 'Info');
  await auditScreen(app, 'info');
  await app.pressButton(/^Terms of use/);
  await expect(app.getByRole('heading', {name: 'Who we are'})).toBeVisible();
  await auditScreen(app, 'terms');
  await app.pressButton('Back');

  await switchMoreRow(app, 'Contact');
  await auditScreen(app, 'contact');
  await app.pressButton(/^E-mail/);
  await expect(app.getByRole('dialog')).toContainText(
    'support@voltagora.example',
  );
  await auditScreen(app, 'contact-fallback');
  await pressDialogButton(app, 'Done');
  await app.device.updateState({canOpenUrls: true});
  for (const [name, url] of [
    [/^Call/, 'tel:+302100000100'],
    [/^E-mail/, 'mailto:support@voltagora.example'],
    [/^Facebook/, 'https://facebook.example/voltagora'],
    [/^Instagram/, 'https://instagram.example/voltagora'],
  ] as const) {
    await app.pressButton(name);
    await expectLastOpenedUrl(app, url);
  }
});

// Must be the last test of this file, because it empties the shared shop.
test('explains each screen for a retailer without contacts, terms, stores or issues', async ({
  openApp,
  shop: {admin},
}) => {
  const {stores, newsletterIssues} = await admin.getCataloguePage();
  for (const path of [
    ...stores.map(({id}) => `/admin/stores/${id}`),
    ...newsletterIssues.map(({id}) => `/admin/newsletter-issues/${id}`),
  ]) {
    await admin.sendRequest('DELETE', path);
  }
  await admin.sendRequest('PATCH', '/admin/retailer', {
    contact: null,
    terms: null,
    appVersions: null,
  });

  const app = await openApp();
  await waitForCatalogue(app);
  await expect(app.getByRole('heading', {name: 'Newsletter'})).toBeHidden();
  await openMoreRow(app, 'Stores');
  await expect(app.getByText('No stores yet')).toBeVisible();
  await auditScreen(app, 'stores-empty');
  await switchMoreRow(app, 'Newsletter');
  await expect(app.getByText('No issues yet')).toBeVisible();
  await app.saveScreenshots('newsletter-empty');
  await switchMoreRow(app, 'Contact');
  await expect(app.getByText('No contact details yet')).toBeVisible();
  await app.saveScreenshots('contact-empty');
  await app.pressButton('Read the tips');
  await app.pressButton(/^Terms of use/);
  await expect(app.getByText('No terms yet')).toBeVisible();
});
