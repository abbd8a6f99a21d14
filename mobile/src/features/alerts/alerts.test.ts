import {beforeEach, describe, expect, it} from '@jest/globals';
import {MAX_ALERT_COUNT} from '@voltagora/domain';
import {signOut} from '../account/accountThunks';
import {
  getDeviceToken,
  getListedAlerts,
  pressAlertBell,
} from '../testing/alertFixtures';
import {FakeDeviceServer} from '../testing/FakeDeviceServer';
import {
  advanceTime,
  FAULTS,
  launchTestApp,
  type TestApp,
} from '../testing/launchTestApp';
import {clearAlerts, refreshAlerts} from './alertsThunks';

let server: FakeDeviceServer;
let app: TestApp;

function fillAlerts(owner: string) {
  for (let index = 0; index < MAX_ALERT_COUNT; index++) {
    server.getAlerts(owner).set(`p${index}`, 100);
  }
}

function listProductIds(alerts = getListedAlerts(app)) {
  return [...alerts.keys()].sort();
}

beforeEach(async () => {
  server = new FakeDeviceServer();
  app = await launchTestApp(server);
});

describe('alert limit', () => {
  it('refuses the 51st alert offline', async () => {
    fillAlerts(getDeviceToken(app));
    await app.runAction(refreshAlerts());
    await app.setConnection('offline');
    await pressAlertBell(app, 'extra');
    expect(app.getToastMessage()).toMatch(/up to 50 price alerts/);
    expect(getListedAlerts(app).has('extra')).toBe(false);
  });

  it('drops a queued alert, and says so, when another device reached the limit first', async () => {
    await app.signInAs('anna');
    fillAlerts('anna');
    await pressAlertBell(app, 'extra');
    expect(app.getToastMessage()).toMatch(/wasn’t saved.*up to 50/);
    expect(getListedAlerts(app)).toEqual(server.getAlerts('anna'));
  });
});

describe('removal', () => {
  it('restores the original baseline on Undo', async () => {
    await pressAlertBell(app, 'a', 100);
    await pressAlertBell(app, 'a', 120);
    await app.pressToastAction();
    expect([...server.getAlerts(getDeviceToken(app))]).toEqual([['a', 100]]);
  });

  it('keeps an alert that another device set after an offline Clear all', async () => {
    await app.signInAs('anna');
    await pressAlertBell(app, 'a');
    await app.setConnection('offline');
    await app.runAction(clearAlerts());
    server.getAlerts('anna').set('b', 50);
    await app.setConnection('wifi');
    expect(listProductIds(server.getAlerts('anna'))).toEqual(['b']);
    expect(listProductIds()).toEqual(['b']);
  });
});

describe('accounts', () => {
  it('moves unsent guest alerts to a full account, and the lower threshold wins', async () => {
    fillAlerts('anna');
    app.injectFault('PUT /alerts/p0', FAULTS.slowResponse);
    await pressAlertBell(app, 'p0', 120);
    await pressAlertBell(app, 'p1', 80);
    await pressAlertBell(app, 'extra', 10);
    await app.signInAs('anna');
    await advanceTime(10_000);
    expect(Object.fromEntries(server.getAlerts('anna'))).toMatchObject({
      p0: 100,
      p1: 80,
      extra: 10,
    });
    expect(getListedAlerts(app)).toEqual(server.getAlerts('anna'));
  });

  it('replaces the device token at an offline sign-out, and revokes the old one later', async () => {
    await app.signInAs('anna');
    await pressAlertBell(app, 'a');
    const oldToken = getDeviceToken(app);
    await app.setConnection('offline');
    await app.runAction(signOut());
    expect(listProductIds()).toEqual([]);
    expect(getDeviceToken(app)).not.toBe(oldToken);

    await pressAlertBell(app, 'b');
    app = await app.relaunchApp();
    await app.setConnection('wifi');
    expect([...server.devicesByToken.keys()]).toEqual([getDeviceToken(app)]);
    expect(listProductIds(server.getAlerts(getDeviceToken(app)))).toEqual([
      'b',
    ]);
    expect(listProductIds(server.getAlerts('anna'))).toEqual(['a']);
  });

  it.each(['GET /alerts', 'PUT /alerts/a'])(
    'ignores a response to %s that arrives after sign-out',
    async route => {
      await app.signInAs('anna');
      app.injectFault(route, FAULTS.slowResponse);
      await pressAlertBell(app, 'a');
      void app.store.dispatch(refreshAlerts());
      await advanceTime();
      await app.runAction(signOut());
      await app.signInAs('boris');
      await advanceTime(10_000);
      expect(listProductIds()).toEqual([]);
      expect([...server.devicesByToken.values()]).toMatchObject([
        {userId: 'boris'},
      ]);
    },
  );

  it.each([
    ['anna', ['a', 'b']],
    ['boris', ['b']],
  ])(
    'hides the alerts of an expired session, and gives later ones to %s at sign-in',
    async (userId, expectedIds) => {
      await app.signInAs('anna');
      await pressAlertBell(app, 'a');
      server.endSessions();
      await app.runAction(refreshAlerts());
      await pressAlertBell(app, 'b');
      expect(listProductIds()).toEqual(['b']);
      expect(app.getToastMessage()).toMatch(/sign in again/);

      await app.signInAs(userId);
      expect(listProductIds()).toEqual(expectedIds);
      expect(listProductIds(server.getAlerts(userId))).toEqual(expectedIds);
    },
  );
});

describe('faults', () => {
  beforeEach(() => pressAlertBell(app, 'a'));

  it('reads the alerts again when their stored state is corrupt', async () => {
    app.platform.storage.values.set('persist:alerts', '{"serverAlerts":"[{');
    app = await app.relaunchApp();
    expect(listProductIds()).toEqual(['a']);
  });

  it('sends an alert that a full disk cannot store', async () => {
    app.platform.storage.shouldFailWrites = true;
    await pressAlertBell(app, 'b');
    app = await app.relaunchApp();
    expect(listProductIds()).toEqual(['a', 'b']);
  });

  it('sends guest alerts again after a database restore', async () => {
    server.getAlerts(getDeviceToken(app)).clear();
    app = await app.relaunchApp();
    expect(listProductIds(server.getAlerts(getDeviceToken(app)))).toEqual([
      'a',
    ]);
  });

  it('keeps the device token while the keychain is locked', async () => {
    const token = getDeviceToken(app);
    await app.setConnection('offline');
    app = await app.relaunchApp();
    app.platform.secureStorage.shouldFailReads = true;
    await pressAlertBell(app, 'b');
    await app.setConnection('wifi');
    app.platform.secureStorage.shouldFailReads = false;
    await app.pressToastAction();
    expect(listProductIds(server.getAlerts(token))).toEqual(['a', 'b']);
  });

  it('continues as a new guest device when the stored account is lost', async () => {
    await app.signInAs('anna');
    app.platform.storage.values.delete('persist:account');
    app = await app.relaunchApp();
    await pressAlertBell(app, 'b');
    expect(listProductIds()).toEqual(['b']);
    expect(listProductIds(server.getAlerts(getDeviceToken(app)))).toEqual([
      'b',
    ]);
    expect(listProductIds(server.getAlerts('anna'))).toEqual(['a']);
  });
});
