import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {expect, test, type App} from './support/fixtures';

async function readStorage({device}: App) {
  const keys = await device.getStorageKeys();
  const values = await Promise.all(keys.map(key => device.getStorageItem(key)));
  return values.join();
}

test('syncs at first launch and reaches Home, then relaunches offline', async ({
  openApp,
}) => {
  const app = await openApp();
  await expect(
    app.getByRole('heading', {name: 'Voltagora', exact: true}),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await readStorage(app)).includes(KNOWN_PRODUCTS.flagship.name),
    )
    .toBe(true);
  await app.expectAccessible();
  await app.saveScreenshots('smoke');

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  await expect(app.getTab('Home')).toBeVisible();
});
