import {io} from 'socket.io-client';
import {expect, onTestFinished, test} from 'vitest';
import {subtractDays} from '../../time';
import {setPrice} from '../../testing/catalogueClient';
import {createDeviceClient, registerDevice} from '../../testing/deviceFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {
  POLL_OPTIONS,
  startServerForFile,
  startServerForTest,
} from '../../testing/serverLifecycle';
import {deleteUnusedDevices} from '../devices/service';
import {devices} from '../devices/tables';
import {queueBroadcastMessage} from './queue';
import {deleteOldMessages, MAX_MESSAGE_BATCH_SIZE} from './service';

const server = await startServerForFile();
const secondServer = await startServerForFile({database: server.database});

async function connectSocket(instance, deviceToken) {
  const socket = io(instance.url, {
    transports: ['websocket'],
    auth: {deviceToken},
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => socket.disconnect());
  const messages = [];
  socket.on('notification', message => messages.push(message));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {socket, messages};
}

function waitForMessages(messages, expectedCount) {
  return expect.poll(() => messages.length, POLL_OPTIONS).toBe(expectedCount);
}

async function watchNewProduct(instance, device) {
  const {id} = await saveProduct(instance.context);
  await device.setAlert(id).expect(200);
  return id;
}

test('keeps a message queued until its own device acknowledges it', async () => {
  const device = await registerDevice(server);
  const productId = await watchNewProduct(server, device);
  await setPrice(server, productId, 90);
  await setPrice(server, productId, 80);
  const [first, second] = await device.listMessages();

  await (
    await registerDevice(server)
  ).api
    .post('/notifications/ack')
    .send({ids: [second.id]})
    .expect(204);
  await device.api
    .post('/notifications/ack')
    .send({ids: [first.id, 'unknown']})
    .expect(204);

  expect(await device.listMessages()).toEqual([second]);
});

test('sends pending messages on connect, then a change from another instance once', async () => {
  const device = await registerDevice(server);
  const productId = await watchNewProduct(server, device);
  await setPrice(server, productId, 90);
  const bystander = await connectSocket(
    secondServer,
    (await registerDevice(server)).token,
  );

  const {messages} = await connectSocket(secondServer, device.token);
  await waitForMessages(messages, 1);
  await setPrice(server, productId, 80);
  await setPrice(server, productId, 70);
  await waitForMessages(messages, 3);

  expect(messages).toEqual(await device.listMessages());
  expect(bystander.messages).toEqual([]);
});

test('delivers to a socket that connected before its device was registered', async () => {
  const device = createDeviceClient(server);
  const {messages} = await connectSocket(server, device.token);
  await device.setPushEnabled(true);

  await setPrice(server, await watchNewProduct(server, device), 90);

  await waitForMessages(messages, 1);
});

test('refuses a handshake with a malformed deviceToken', async () => {
  await expect(connectSocket(server, {nested: true})).rejects.toThrow(
    'auth.deviceToken',
  );
});

test('delivers a message that was queued while the channel connection was down', async () => {
  const device = await registerDevice(server);
  const productId = await watchNewProduct(server, device);
  await setPrice(server, productId, 95);
  const {messages} = await connectSocket(secondServer, device.token);
  await waitForMessages(messages, 1);

  const {rowCount} = await server.context.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen "notifications%'`);
  await setPrice(server, productId, 90);

  expect(rowCount).toBe(2);
  await waitForMessages(messages, 2);
});

test('delivers a broadcast that spans several read batches', async () => {
  const {db, getNow} = server.context;
  await db.insert(devices).values(
    Array.from({length: MAX_MESSAGE_BATCH_SIZE * 2}, (_, index) => ({
      tokenHash: `hash-${index}`,
      pushEnabled: true,
      lastSeenAt: getNow(),
    })),
  );
  const {messages} = await connectSocket(
    secondServer,
    (await registerDevice(server)).token,
  );
  const content = {
    type: 'new_offers',
    title: 'Title',
    body: 'Body',
    data: {offerCount: 1},
  };

  await db.transaction(tx => queueBroadcastMessage(tx, content, getNow()));

  await waitForMessages(messages, 1);
  expect(messages).toMatchObject([content]);
});

test('closes sockets at shutdown with a reason that makes a phone reconnect', async () => {
  const instance = await startServerForTest({database: server.database});
  const {socket} = await connectSocket(
    instance,
    createDeviceClient(instance).token,
  );
  const disconnection = new Promise(resolve =>
    socket.on('disconnect', resolve),
  );

  await instance.close();

  expect(await disconnection).toBe('transport close');
});

test('deletes messages after 30 days, and devices without alerts after a year', async () => {
  const instance = await startServerForTest();
  const now = new Date('2030-01-01T00:00:00Z');
  instance.setNow(subtractDays(now, 366));
  await registerDevice(instance);
  const device = await registerDevice(instance);
  const productId = await watchNewProduct(instance, device);
  for (const ageDays of [31, 29]) {
    instance.setNow(subtractDays(now, ageDays));
    await setPrice(instance, productId, ageDays);
  }
  await registerDevice(instance);

  instance.setNow(now);
  await deleteOldMessages(instance.context);
  await deleteUnusedDevices(instance.context);

  expect(await device.listNotifiedPrices()).toEqual([29]);
  expect(await instance.context.db.$count(devices)).toBe(2);
});
