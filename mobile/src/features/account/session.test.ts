import {describe, expect, it} from '@jest/globals';
import {REQUEST_TIMEOUT_MS} from '../../services/httpClient';
import {
  selectRequestedRoute,
  serverSyncRequested,
} from '../lifecycle/lifecycleSlice';
import {settingsChanged} from '../settings/settingsSlice';
import {createErrorResponse} from '../testing/FakeShopServer';
import {advanceTime, FAULTS, launchTestApp} from '../testing/launchTestApp';
import {selectUserId} from './accountSlice';
import {fetchAccount, revokeToken, signOut} from './accountThunks';

async function launchSignedInApp() {
  const app = await launchTestApp();
  await app.signInAs('eleni');
  app.server.requests.length = 0;
  return app;
}

describe('401 handling', () => {
  it('shares one refresh among five concurrent requests, and retries each once', async () => {
    const {server, store} = await launchSignedInApp();
    server.userIdsByAccessToken.clear();

    const users = await Promise.all(
      Array.from({length: 5}, () => store.dispatch(fetchAccount())),
    );

    expect(users.map(user => user.id)).toEqual(Array(5).fill('eleni'));
    expect(server.requests.map(request => request.route)).toEqual([
      ...Array(5).fill('GET /account'),
      'POST /auth/refresh',
      ...Array(5).fill('GET /account'),
    ]);
  });

  it('opens Sign In and removes the refresh token when the refresh is rejected', async () => {
    const {server, store, platform, runAction} = await launchSignedInApp();
    server.endSessions();
    await runAction(serverSyncRequested());

    expect(server.countRequests(/refresh/)).toBe(1);
    expect(selectUserId(store.getState())).toBeUndefined();
    expect(selectRequestedRoute(store.getState())?.name).toBe('SignIn');
    expect(platform.secureStorage.secrets.has('refreshToken')).toBe(false);
  });

  it.each([
    'lostRequest',
    'stalledRequest',
    'loginPage',
    'unauthorizedLoginPage',
  ] as const)(
    'keeps the session when the refresh meets %s',
    async faultName => {
      const app = await launchSignedInApp();
      app.server.userIdsByAccessToken.clear();
      app.injectFault('POST /auth/refresh', FAULTS[faultName]);
      await app.runAction(serverSyncRequested());
      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(app.getToastMessage()).toMatch('We couldn’t reach the shop');
      expect(selectRequestedRoute(app.store.getState())).toBeNull();
      expect(await app.runAction(fetchAccount())).toMatchObject({id: 'eleni'});
    },
  );

  it('discards a response that arrives after another account signed in', async () => {
    const app = await launchSignedInApp();
    app.injectFault('PUT /basket/lines/tv', FAULTS.slowResponse);
    await app.addProduct('tv');
    await app.runAction(signOut());
    await app.signInAs('nikos');
    app.injectFault('GET /basket', FAULTS.lostRequest);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(app.getQuantities()).toEqual({});
  });
});

describe('auto sign-in', () => {
  it('keeps the refresh token only in the keychain, and the customer signed in at an offline launch', async () => {
    let app = await launchSignedInApp();
    expect(app.platform.secureStorage.secrets.get('refreshToken')).toMatch(
      /^refresh-/,
    );
    expect(
      JSON.stringify([[...app.platform.storage.values], app.store.getState()]),
    ).not.toMatch(/(refresh|access)-\d/);

    await app.setConnection('offline');
    app = await app.relaunchApp();
    expect(selectUserId(app.store.getState())).toBe('eleni');
    await app.setConnection('cellular');
    expect(await app.runAction(fetchAccount())).toMatchObject({id: 'eleni'});
  });

  it('keeps the session only in memory while the setting is off', async () => {
    let app = await launchSignedInApp();
    await app.runAction(settingsChanged({autoSignIn: false}));
    app.server.userIdsByAccessToken.clear();
    expect(await app.runAction(fetchAccount())).toMatchObject({id: 'eleni'});
    expect(app.platform.secureStorage.secrets.has('refreshToken')).toBe(false);

    app = await app.relaunchApp();
    expect(selectUserId(app.store.getState())).toBeUndefined();
    expect(selectRequestedRoute(app.store.getState())).toBeNull();

    await app.signInAs('eleni');
    expect(app.platform.secureStorage.secrets.has('refreshToken')).toBe(false);
    await app.runAction(settingsChanged({autoSignIn: true}));
    app = await app.relaunchApp();
    expect(await app.runAction(fetchAccount())).toMatchObject({id: 'eleni'});
  });
});

describe('sign-out', () => {
  it('works offline, and revokes the session after a relaunch and a failed attempt', async () => {
    let app = await launchSignedInApp();
    await app.addProduct('television');
    app.platform.fileSystem.files.set('orders/1.pdf', '%PDF-');
    await app.setConnection('offline');
    await app.runAction(signOut());

    expect([...app.platform.storage.values].join()).not.toMatch(
      /eleni|television/,
    );
    expect(app.platform.fileSystem.files.size).toBe(0);

    app = await app.relaunchApp();
    app.injectFault('POST /auth/logout', FAULTS.loginPage);
    await app.setConnection('wifi');
    expect(app.server.userIdsByRefreshToken.size).toBe(1);
    await app.runAction(serverSyncRequested());
    expect(app.server.userIdsByRefreshToken.size).toBe(0);
    expect(app.platform.secureStorage.secrets.has('pendingRevocations')).toBe(
      false,
    );
  });

  it('drops a revocation that the server refuses, and sends the next', async () => {
    const app = await launchTestApp();
    await app.setConnection('offline');
    await app.runAction(revokeToken({type: 'deviceToken', token: 'first'}));
    await app.runAction(revokeToken({type: 'deviceToken', token: 'second'}));
    app.injectFault('DELETE /device', () =>
      createErrorResponse('unauthorized'),
    );
    await app.setConnection('wifi');

    expect(
      app.server.requests.filter(({route}) => route === 'DELETE /device'),
    ).toMatchObject([{headers: {'X-Device-Token': 'second'}}]);
    expect(app.platform.secureStorage.secrets.has('pendingRevocations')).toBe(
      false,
    );
  });
});

it('restores no account after a sign-out on a full disk', async () => {
  const app = await launchSignedInApp();
  await app.setConnection('offline');
  app.platform.storage.shouldFailWrites = true;
  await app.runAction(signOut());

  const nextApp = await app.relaunchApp();
  expect(selectUserId(nextApp.store.getState())).toBeUndefined();
});

it('expires a stored account whose keychain token belongs to another account', async () => {
  const app = await launchSignedInApp();
  app.platform.storage.shouldFailWrites = true;
  app.platform.storage.removeMany = () =>
    Promise.reject(new Error('disk I/O error'));
  await app.runAction(signOut());
  await app.signInAs('nikos');
  await app.addProduct('tv');

  const nextApp = await app.relaunchApp();
  expect(selectUserId(nextApp.store.getState())).toBeUndefined();
  expect(nextApp.getQuantities()).toEqual({});
});
