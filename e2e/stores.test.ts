import {auditScreen, openMoreRow} from './support/customer';
import {expect, test, type App} from './support/fixtures';
import {
  expectLastOpenedUrl,
  pressDialogButton,
  switchMoreRow,
} from './support/settings';

function getNearestCard(app: App) {
  return app.getByRole('button', {name: /, Nearest/});
}

function getPin(app: App, name: string) {
  return app.getByRole('button', {name, exact: true});
}

test('acceptance check 9: Nearest highlights the closest store, and Route opens the maps app', async ({
  openApp,
}) => {
  const app = await openApp({device: {position: {lat: 40.6264, lng: 22.9484}}});
  await openMoreRow(app, 'Stores');
  await expect(getPin(app, 'Voltagora Rhodes')).toBeVisible();
  await expect(getNearestCard(app)).toBeHidden();
  await auditScreen(app, 'stores');

  await app.device.updateState({connectionType: 'offline'});
  await app.pressButton('Nearest');
  await expect(getNearestCard(app)).toHaveAccessibleName(
    /^Voltagora Tsimiski, Store, .*, Nearest, 630 m$/,
  );
  await expect(getNearestCard(app)).toBeInViewport();
  await expect(app.getByRole('button', {pressed: true})).toHaveAccessibleName(
    'Voltagora Tsimiski',
  );
  await auditScreen(app, 'stores-nearest');
  await app.pressButton('Route to Voltagora Tsimiski');
  await expectLastOpenedUrl(
    app,
    'https://www.google.com/maps/dir/?api=1&destination=40.631200,22.944500',
  );

  await app.getByRole('radio', {name: 'Pickup points'}).click();
  await expect(app.getByText('6 locations', {exact: true})).toBeVisible();
  await expect(getNearestCard(app)).toContainText('Kalamaria Pickup Point');
  await expect(getPin(app, 'Voltagora Tsimiski')).toBeHidden();

  // Once the permission is granted, distances need no press.
  await switchMoreRow(app, 'Stores');
  await expect(getNearestCard(app)).toContainText('630 m');
});

test('selects stores by pin, opens Store Detail, and asks for a city after any location failure', async ({
  openApp,
}) => {
  const app = await openApp({
    device: {operatingSystem: 'ios', permissionPromptResult: 'blocked'},
  });
  await openMoreRow(app, 'Stores');
  await getPin(app, 'Voltagora Rhodes').click();
  const rhodesCard = app.getByRole('button', {
    name: /^Voltagora Rhodes, Store/,
  });
  await expect(rhodesCard).toBeInViewport({ratio: 0.9});
  await expect(getPin(app, 'Voltagora Marousi')).toBeHidden();
  await app.pressButton(/^Zoom in on [5-9] locations/);
  await expect(getPin(app, 'Voltagora Rhodes')).toBeHidden();

  await app.pressButton('Nearest');
  await expect(app.getByText('Location access is off')).toBeVisible();
  await auditScreen(app, 'stores-city-picker');
  await app.getByRole('searchbox').fill(' PÁTR');
  await pressDialogButton(app, /^Patras/);
  await expect(getNearestCard(app)).toContainText('Voltagora Patras');

  await app.device.updateState({
    permissions: {location: 'granted'},
    position: null,
  });
  await app.pressButton('Nearest');
  await expect(app.getByText('We couldn’t find your location')).toBeVisible();
  await pressDialogButton(app, /^Heraklion/);
  await expect(app.getByText('Closest to Heraklion first')).toBeVisible();

  await getNearestCard(app).click();
  await expect(
    app.getByText('Dikaiosynis 27, 712 02, Heraklion'),
  ).toBeVisible();
  await expect(app.getByText('09:00–20:00')).toBeVisible();
  await auditScreen(app, 'store-detail');
  await app.pressButton('Route');
  await expectLastOpenedUrl(
    app,
    'https://maps.apple.com/?daddr=35.338400,25.135200',
  );
  await app.pressButton(/^\+30 281/);
  await expectLastOpenedUrl(app, 'tel:+302810000106');
});

test('keeps a searchable list when the map does not load, and when the build has no Maps key', async ({
  openApp,
}) => {
  const app = await openApp({device: {mapStatus: 'never_loads'}});
  await openMoreRow(app, 'Stores');
  await expect(app.getByText('The map didn’t load')).toBeVisible();
  await auditScreen(app, 'stores-map-failed');

  await app.device.updateState({
    mapStatus: 'no_key',
    connectionType: 'offline',
  });
  await app.relaunchApp();
  await openMoreRow(app, 'Stores');
  await app.getByRole('searchbox').fill('athens, ermou');
  await expect(app.getByText('1 location', {exact: true})).toBeVisible();
  await expect(app.getByText('Voltagora Syntagma')).toBeVisible();
  await expect(app.getByRole('button', {name: 'Show map'})).toBeHidden();
  await app.getByRole('searchbox').fill('Atlantis');
  await auditScreen(app, 'stores-no-match');
  await app.pressButton('Show all stores');
  await expect(app.getByText('16 locations')).toBeVisible();
});
