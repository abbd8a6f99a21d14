import {beforeEach, expect, it} from '@jest/globals';
import {signOut} from '../account/accountThunks';
import {
  favouritesCleared,
  favouritesReplaced,
} from '../favourites/favouritesSlice';
import {toggleFavourite} from '../favourites/favouritesThunks';
import {settingsChanged} from '../settings/settingsSlice';
import {
  buildFavourites,
  enableBackup,
  launchWithBackup,
  listFavouriteIds,
} from '../testing/backupFixtures';
import {FakeBackupServer} from '../testing/FakeBackupServer';
import {advanceTime, FAULTS, launchTestApp} from '../testing/launchTestApp';
import {
  selectHasRestoreOffer,
  selectIsBackupActive,
  selectStoredBackup,
} from './backupSelectors';
import {restoreBackup, stopBackup} from './backupThunks';

let server: FakeBackupServer;

beforeEach(() => {
  server = new FakeBackupServer();
  server.applyUpdate('eleni', {
    settings: {theme: 'dark', pushEnabled: true},
    addedFavourites: buildFavourites(2, 'tv'),
  });
});

function createRestoreAction() {
  return restoreBackup(server.backupsByUserId.get('eleni')!);
}

it('offers the restore at sign-in, uploads nothing before it, and leaves push off', async () => {
  const app = await launchTestApp(server);
  await app.signInAs('eleni');
  await app.runAction(toggleFavourite('cable'));
  expect(selectHasRestoreOffer(app.store.getState())).toBe(true);
  expect(server.countRequests(/^PATCH/)).toBe(0);

  await app.runAction(createRestoreAction());
  expect(app.store.getState().settings).toMatchObject({
    theme: 'dark',
    pushEnabled: false,
    backupEnabled: true,
  });
  expect(listFavouriteIds(app)).toEqual(['cable', 'tv0', 'tv1']);
  expect(server.listFavouriteIds('eleni')).toEqual(['cable', 'tv0', 'tv1']);
});

it('keeps the stored settings and favourites when an empty device starts without restoring', async () => {
  await launchWithBackup(server);
  expect(server.backupsByUserId.get('eleni')!.settings.theme).toBe('dark');
  expect(server.listFavouriteIds('eleni')).toEqual(['tv0', 'tv1']);
});

it('reports the favourites that a restore omits at the limit', async () => {
  const app = await launchWithBackup(server);
  await app.runAction(favouritesReplaced(buildFavourites(199, 'cable')));
  await app.runAction(createRestoreAction());
  expect(listFavouriteIds(app)).toHaveLength(200);
  expect(app.getToastMessage()).toMatch(/except for 1 favourite\./);
});

it('sends more than 200 offline removals in valid batches', async () => {
  const app = await launchWithBackup(server);
  await app.setConnection('offline');
  for (const {productId} of buildFavourites(250, 'tv').reverse()) {
    app.store.dispatch(toggleFavourite(productId));
    app.store.dispatch(toggleFavourite(productId));
  }
  await app.runAction(toggleFavourite('cable'));
  await app.setConnection('wifi');
  expect(server.listFavouriteIds('eleni')).toEqual(['cable']);
});

it('sends no request for favouritesCleared', async () => {
  const app = await launchWithBackup(server);
  await app.runAction(createRestoreAction());
  const requestCount = server.countRequests(/backup/);
  await app.runAction(favouritesCleared());
  expect(server.countRequests(/backup/)).toBe(requestCount);
});

it('deletes the backup after an offline request and a relaunch, and stops the other device', async () => {
  const otherApp = await launchWithBackup(server);
  const app = await launchWithBackup(server);
  await app.setConnection('offline');
  await app.runAction(stopBackup({shouldDelete: true}));
  await (await app.relaunchApp()).setConnection('wifi');

  await otherApp.runAction(toggleFavourite('cable'));
  expect(server.backupsByUserId.has('eleni')).toBe(false);
  expect(selectIsBackupActive(otherApp.store.getState())).toBe(false);
  expect(otherApp.getToastMessage()).toMatch(/deleted elsewhere/);
});

it('deletes the backup only after an update in flight has arrived', async () => {
  const app = await launchWithBackup(server);
  app.injectFault(
    'PATCH /account/backup',
    deliverRequest =>
      new Promise(resolve => setTimeout(() => resolve(deliverRequest()), 5000)),
  );
  await app.runAction(toggleFavourite('cable'));
  await app.runAction(stopBackup({shouldDelete: true}));
  await advanceTime(6000);
  expect(server.backupsByUserId.has('eleni')).toBe(false);
});

it('sends the changes of an expired session once the same account signs in', async () => {
  const app = await launchWithBackup(server);
  server.endSessions();
  await app.runAction(toggleFavourite('cable'));
  await app.runAction(settingsChanged({theme: 'light'}));
  expect(selectStoredBackup(app.store.getState())).toBeNull();

  await app.signInAs('eleni');
  expect(server.listFavouriteIds('eleni')).toContain('cable');
  expect(server.backupsByUserId.get('eleni')!.settings.theme).toBe('light');
});

it.each(['sign-out', 'session expiry'])(
  'keeps a backup from the next account after a %s',
  async cause => {
    const app = await launchWithBackup(server);
    await app.runAction(createRestoreAction());
    if (cause === 'sign-out') {
      app.injectFault('GET /account/backup', FAULTS.slowResponse);
      await app.runAction(toggleFavourite('unsent'));
      await app.runAction(signOut());
    } else {
      server.endSessions();
      await app.runAction(toggleFavourite('unsent'));
    }

    await app.signInAs('nikos');
    await advanceTime(6000);
    expect(selectStoredBackup(app.store.getState())).toBeNull();
    expect(server.backupsByUserId.has('nikos')).toBe(false);
    expect(listFavouriteIds(app)).toEqual(['unsent']);

    await enableBackup(app);
    expect(server.listFavouriteIds('nikos')).toEqual(['unsent']);
    expect(server.listFavouriteIds('eleni')).toEqual(['tv0', 'tv1']);
  },
);

it('keeps every favourite at sign-out when backup was never on', async () => {
  const app = await launchTestApp(server);
  await app.runAction(toggleFavourite('tv0'));
  await app.signInAs('eleni');
  await app.runAction(signOut());
  expect(listFavouriteIds(app)).toEqual(['tv0']);
});
