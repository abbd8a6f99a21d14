import {
  DEVICE_TOKEN_HEADER,
  priceAlertListSchema,
  pushMessageListSchema,
} from '@voltagora/domain';
import {expect, type App} from './fixtures';

export function getAlertBell(app: App) {
  return app.getByRole('checkbox', {name: 'Price alert'});
}

/** Sets an alert with the bell, ends on Product Detail, and returns the server's product. */
export async function setAlert(
  app: App,
  {code, name}: {code: string; name: string},
) {
  const product = await app.openProduct(code);
  await expect(app.getByRole('heading', {name})).toBeVisible();
  await getAlertBell(app).click();
  await expect(getAlertBell(app)).toBeChecked();
  return product;
}

/** Runs `enablePush`, and waits until the server knows that push is on. */
export async function waitForPushRegistration(
  app: App,
  enablePush: () => Promise<unknown>,
) {
  await Promise.all([
    app.page.waitForResponse(
      response =>
        response.url().endsWith('/device') &&
        response.request().postDataJSON()?.pushEnabled === true,
    ),
    enablePush(),
  ]);
}

async function fetchAsDevice(app: App, path: string) {
  const {deviceToken} = await app.device.getSecrets();
  return app.admin.sendRequest('GET', path, undefined, {
    [DEVICE_TOKEN_HEADER]: deviceToken!,
  });
}

export async function listGuestAlerts(app: App) {
  return priceAlertListSchema.parse(await fetchAsDevice(app, '/alerts')).alerts;
}

export async function listQueuedMessages(app: App) {
  return pushMessageListSchema.parse(await fetchAsDevice(app, '/notifications'))
    .notifications;
}

export async function listTrayTitles(app: App) {
  return (await app.device.getState()).notifications.map(({title}) => title);
}

/** Waits for a notification whose title matches `pattern`, and presses it. */
export async function pressNotification(app: App, pattern: RegExp) {
  const findMessage = async () =>
    (await app.device.getState()).notifications.find(({title}) =>
      pattern.test(title),
    );
  await expect.poll(findMessage).toBeDefined();
  await app.device.pressNotification((await findMessage())!.id);
}
