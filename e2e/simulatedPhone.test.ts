import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {expect, test, type App} from './support/fixtures';

function canReachApi({page}: App) {
  return page.evaluate(() =>
    fetch('/api/health').then(
      ({ok}) => ok,
      () => false,
    ),
  );
}

function canLoadImage({page}: App, url: string) {
  return page.evaluate(
    src =>
      Object.assign(new Image(), {src})
        .decode()
        .then(
          () => true,
          () => false,
        ),
    url,
  );
}

test('fails requests while offline, across a relaunch, and keeps cached images', async ({
  openApp,
}) => {
  const app = await openApp();
  const {imageUrls} = await app.admin.getProductByCode(
    KNOWN_PRODUCTS.flagship.code,
  );
  expect(await canLoadImage(app, imageUrls[0]!)).toBe(true);

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  expect(await canReachApi(app)).toBe(false);
  expect(await canLoadImage(app, imageUrls[0]!)).toBe(true);
  expect(await canLoadImage(app, imageUrls[1]!)).toBe(false);

  await app.device.updateState({connectionType: 'cellular'});
  expect(await canReachApi(app)).toBe(true);
  app.cutServer();
  expect(await canReachApi(app)).toBe(false);
});

test('closes an open socket when the phone goes offline', async ({openApp}) => {
  const {page, device} = await openApp({
    device: {appState: 'closed'},
    shouldWaitForTabs: false,
  });
  const socket = await page.evaluateHandle(
    () =>
      new WebSocket(
        `ws://${location.host}/api/socket.io/?EIO=4&transport=websocket`,
      ),
  );
  const isSocketOpen = () =>
    socket.evaluate(({readyState}) => readyState === WebSocket.OPEN);
  await expect.poll(isSocketOpen).toBe(true);

  await device.updateState({connectionType: 'offline'});
  await expect.poll(isSocketOpen).toBe(false);
});

test('keeps storage across a relaunch and erases it at a reinstall', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.device.setStorageItem('marker', 'value');
  await app.relaunchApp();
  expect(await app.device.getStorageItem('marker')).toBe('value');

  await app.relaunchApp({isReinstall: true});
  expect(await app.device.getStorageItem('marker')).toBeNull();
});
