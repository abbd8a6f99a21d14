import {MAX_ALERT_COUNT} from '@voltagora/domain';
import {expect, test} from 'vitest';
import {setPrice} from '../../testing/catalogueClient';
import {registerCustomer} from '../../testing/customerFixtures';
import {createDeviceClient, registerDevice} from '../../testing/deviceFixtures';
import {saveProduct, saveProducts} from '../../testing/productFixtures';
import {
  startServerForFile,
  startServerForTest,
} from '../../testing/serverLifecycle';
import {devices} from '../devices/tables';

const server = await startServerForFile();

test("keeps one guest's alerts from another and deletes one or all", async () => {
  const [first, second] = await saveProducts(server.context, [{}, {}]);
  const [device, otherDevice] = [
    createDeviceClient(server),
    createDeviceClient(server),
  ];
  await device.setAlert(first.id).expect(200);
  await device.setAlert(second.id).expect(200);
  await device.setAlert('unknown').expect(404);
  await otherDevice.setAlert(first.id).expect(200);

  await device.api.delete(`/alerts/${first.id}`).expect(204);
  await device.api.delete(`/alerts/${first.id}`).expect(204);
  expect(await device.listAlerts()).toMatchObject([{productId: second.id}]);

  await device.api.delete('/alerts').expect(204);
  expect(await device.listAlerts()).toEqual([]);
  expect(await otherDevice.listAlerts()).toHaveLength(1);
  expect(
    JSON.stringify(await server.context.db.select().from(devices)),
  ).not.toContain(device.token);
});

test('limits an account to 50 alerts under concurrent requests, yet keeps every guest alert at sign-in', async () => {
  const [guestProduct, ...products] = await saveProducts(
    server.context,
    Array(MAX_ALERT_COUNT + 4).fill({}),
  );
  const {accessToken} = await registerCustomer(server);
  const accountDevices = [
    await registerDevice(server, {accessToken}),
    await registerDevice(server, {accessToken}),
  ];

  const responses = await Promise.all(
    products.map((product, index) =>
      accountDevices[index % 2].setAlert(product.id),
    ),
  );
  expect(
    responses.flatMap(response => response.body.error?.code ?? []),
  ).toEqual(Array(3).fill('alert_limit_reached'));

  const guest = createDeviceClient(server);
  await guest.setAlert(guestProduct.id).expect(200);
  await registerDevice(server, {token: guest.token, accessToken});
  expect(await accountDevices[0].listAlerts()).toHaveLength(
    MAX_ALERT_COUNT + 1,
  );
  await accountDevices[0].setAlert(guestProduct.id).expect(200);
});

test('keeps the lower threshold at sign-in and then notifies every device with push on', async () => {
  const [first, second] = await saveProducts(server.context, [{}, {}]);
  const {accessToken} = await registerCustomer(server);
  const tablet = await registerDevice(server, {accessToken});
  const silentDevice = await registerDevice(server, {
    accessToken,
    pushEnabled: false,
  });
  const guest = await registerDevice(server);
  await Promise.all([
    tablet.setAlert(first.id, 100),
    tablet.setAlert(second.id, 70),
    guest.setAlert(first.id, 80),
    guest.setAlert(second.id, 100),
  ]);

  const phone = await registerDevice(server, {token: guest.token, accessToken});
  await setPrice(server, first.id, 90);
  await setPrice(server, first.id, 79);

  const alerts = await phone.listAlerts();
  expect(alerts.map(alert => alert.baselinePriceCents).sort()).toEqual([
    7000, 8000,
  ]);
  expect(
    await Promise.all(
      [phone, tablet, silentDevice].map(device => device.listNotifiedPrices()),
    ),
  ).toEqual([[79], [79], []]);
});

test("requires the account's access token for the alerts of an attached device", async () => {
  const product = await saveProduct(server.context);
  const owner = await registerDevice(server, await registerCustomer(server));
  await owner.setAlert(product.id).expect(200);
  const {accessToken} = await registerCustomer(server);
  const anonymous = await registerDevice(server, {
    token: owner.token,
    pushEnabled: false,
  });

  for (const client of [
    anonymous,
    createDeviceClient(server, {token: owner.token, accessToken}),
  ]) {
    await client.api.get('/alerts').expect(401);
    await client.api.delete('/alerts').expect(401);
    await client.setAlert(product.id).expect(401);
  }
  await setPrice(server, product.id, 1);

  expect(await owner.listAlerts()).toMatchObject([
    {lastNotifiedPriceCents: null},
  ]);
});

test("drops the previous account's messages when another account takes the device", async () => {
  const product = await saveProduct(server.context);
  const previous = await registerDevice(server, await registerCustomer(server));
  await previous.setAlert(product.id, 200).expect(200);
  expect(await previous.listMessages()).toHaveLength(1);

  const next = await registerDevice(server, {
    ...(await registerCustomer(server)),
    token: previous.token,
  });
  await setPrice(server, product.id, 1);

  expect(await next.listMessages()).toEqual([]);
  expect(await next.listAlerts()).toEqual([]);
});

test("sends nothing to a revoked token and keeps the account's alerts", async () => {
  const product = await saveProduct(server.context);
  const customer = await registerCustomer(server);
  const [revoked, remaining] = [
    await registerDevice(server, customer),
    await registerDevice(server, customer),
  ];
  await revoked.setAlert(product.id).expect(200);

  await createDeviceClient(server, {token: revoked.token})
    .api.delete('/device')
    .expect(204);
  await revoked.api.delete('/device').expect(204);
  await setPrice(server, product.id, 90);

  expect(await revoked.listMessages()).toEqual([]);
  expect(await remaining.listNotifiedPrices()).toEqual([90]);
});

test('rate-limits new devices but not known ones', async () => {
  const limitedServer = await startServerForTest({getRateLimitPoints: () => 1});
  const device = await registerDevice(limitedServer);

  await device.setPushEnabled(false);
  const response = await createDeviceClient(limitedServer)
    .api.put('/device')
    .send({pushEnabled: true});

  expect(response.body.error.code).toBe('rate_limited');
  expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
});
