import {beforeEach, describe, expect, it} from '@jest/globals';
import type {PushMessage} from '@voltagora/domain';
import {createFakePlatformServices} from '../../../../dev/fakes/createFakePlatformServices';
import {createAppRuntime} from '../../runtime';
import {signOut} from '../account/accountThunks';
import {
  foregroundChanged,
  selectRequestedRoute,
  serverSyncRequested,
} from '../lifecycle/lifecycleSlice';
import {getDeviceToken, pressAlertBell} from '../testing/alertFixtures';
import {FakeDeviceServer} from '../testing/FakeDeviceServer';
import {
  advanceTime,
  FAULTS,
  launchTestApp,
  type TestApp,
} from '../testing/launchTestApp';
import {runBackgroundFetch} from './backgroundFetch';
import {selectIsPushActive, selectUnreadCount} from './notificationsSelectors';
import {MAX_INBOX_ENTRY_COUNT} from './notificationsSlice';
import {setPushEnabled} from './notificationsThunks';

let server: FakeDeviceServer;
let app: TestApp;

function buildMessage(id: string): PushMessage {
  const createdAt = new Date(0).toISOString();
  return {
    id,
    type: 'price_drop',
    title: 'Price drop',
    body: 'Product a',
    createdAt,
    data: {productId: 'a', price: 90},
  };
}

function getDevice() {
  return server.devicesByToken.get(getDeviceToken(app))!;
}

function listDisplayedIds({localNotifications} = app.platform) {
  return localNotifications.displayedMessages.map(({id}) => id);
}

async function pushMessage(id: string) {
  getDevice().messages.push(buildMessage(id));
  app.platform.pushGateway.emitMessage(buildMessage(id));
  await advanceTime();
}

beforeEach(async () => {
  server = new FakeDeviceServer();
  app = await launchTestApp(server);
  await app.runAction(setPushEnabled(true));
});

describe('push registration', () => {
  it('connects the gateway only while push is on and the app is in the foreground', async () => {
    expect(app.platform.pushGateway.isRegistered).toBe(true);
    await app.runAction(foregroundChanged(false));
    expect(app.platform.pushGateway.isRegistered).toBe(false);
    expect(getDevice().pushEnabled).toBe(true);
    await app.runAction(foregroundChanged(true));
    await app.runAction(setPushEnabled(false));
    expect(app.platform.pushGateway.isRegistered).toBe(false);
    expect(getDevice().pushEnabled).toBe(false);
  });

  it('reports a permission that was withdrawn, and offers system settings', async () => {
    await app.runAction(foregroundChanged(false));
    app.platform.permissions.statuses.notifications = 'blocked';
    await app.runAction(foregroundChanged(true));
    expect(getDevice().pushEnabled).toBe(false);

    await app.runAction(setPushEnabled(true));
    await app.pressToastAction();
    expect(app.platform.permissions.systemSettingsOpenCount).toBe(1);
    expect(selectIsPushActive(app.store.getState())).toBe(false);
  });

  it('undoes a change whose response was lost', async () => {
    app.injectFault('PUT /device', FAULTS.lostResponse);
    await app.runAction(setPushEnabled(false));
    await app.runAction(setPushEnabled(true));
    expect(getDevice().pushEnabled).toBe(true);
  });

  it('registers again at the sign-in that follows a password reset', async () => {
    await app.signInAs('anna');
    server.devicesByToken.clear();
    await app.signInAs('anna');
    expect(getDevice()).toMatchObject({userId: 'anna', pushEnabled: true});
  });
});

describe('messages', () => {
  it('displays a message once when its acknowledgement is lost', async () => {
    app.injectFault('POST /notifications/ack', FAULTS.lostRequest);
    await pushMessage('m1');
    await app.runAction(serverSyncRequested());
    expect(listDisplayedIds()).toEqual(['m1']);
    expect(selectUnreadCount(app.store.getState())).toBe(1);
    expect(getDevice().messages).toEqual([]);
  });

  it('bounds the inbox without repeating the messages that it drops', async () => {
    getDevice().messages = Array.from({length: 150}, (_value, index) =>
      buildMessage(`m${index}`),
    );
    app.injectFault('POST /notifications/ack', FAULTS.lostRequest);
    await app.runAction(serverSyncRequested());
    await app.runAction(serverSyncRequested());
    expect(listDisplayedIds()).toHaveLength(150);
    expect(selectUnreadCount(app.store.getState())).toBe(MAX_INBOX_ENTRY_COUNT);
  });

  it('opens the product of a pressed message, and marks it as read', async () => {
    await pushMessage('m1');
    app.platform.localNotifications.pressMessage(buildMessage('m1'));
    expect(selectRequestedRoute(app.store.getState())).toEqual({
      name: 'ProductDetail',
      params: {productId: 'a'},
    });
    expect(selectUnreadCount(app.store.getState())).toBe(0);
  });

  it('removes the messages of an account at sign-out, including those in transit', async () => {
    await app.signInAs('anna');
    await pushMessage('m1');
    getDevice().messages.push(buildMessage('m2'));
    app.injectFault('GET /notifications', FAULTS.slowResponse);
    await app.runAction(serverSyncRequested());
    await app.runAction(signOut());
    await advanceTime(10_000);
    expect(listDisplayedIds()).toEqual([]);
    expect(selectUnreadCount(app.store.getState())).toBe(0);
    expect(getDevice()).toEqual({pushEnabled: true, messages: []});
    expect(app.platform.pushGateway.isRegistered).toBe(true);
  });
});

describe('background fetch', () => {
  it('completes while timers are paused', async () => {
    await app.runAction(foregroundChanged(false));
    getDevice().messages.push(buildMessage('m1'));
    await app.store.dispatch(runBackgroundFetch());
    expect(listDisplayedIds()).toEqual(['m1']);
    expect(app.platform.storage.values.get('persist:notifications')).toContain(
      'm1',
    );
  });

  it('sends an alert that was set offline, without a user interface', async () => {
    await app.setConnection('offline');
    await pressAlertBell(app, 'a');
    await app.runAction(foregroundChanged(false));
    await app.setConnection('wifi');
    getDevice().messages.push(buildMessage('m1'));

    const {storage, secureStorage, permissions} = app.platform;
    const platform = createFakePlatformServices({
      storage,
      secureStorage,
      permissions,
    });
    await Promise.all([
      createAppRuntime(platform).runBackgroundTask(),
      advanceTime(),
    ]);
    expect(server.getAlerts(getDeviceToken(app)).has('a')).toBe(true);
    expect(listDisplayedIds(platform)).toEqual(['m1']);
  });

  it('makes no request while push is off', async () => {
    await app.runAction(setPushEnabled(false));
    server.requests.length = 0;
    await app.runAction(runBackgroundFetch());
    expect(server.requests).toEqual([]);
  });
});
