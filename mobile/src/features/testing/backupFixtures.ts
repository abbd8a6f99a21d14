import {fetchBackup, startBackup} from '../backup/backupThunks';
import {selectFavourites} from '../favourites/favouritesSlice';
import type {FakeBackupServer} from './FakeBackupServer';
import {launchTestApp, type TestApp} from './launchTestApp';

export function buildFavourites(count: number, prefix: string) {
  return Array.from({length: count}, (_item, index) => ({
    productId: `${prefix}${index}`,
    addedAt: new Date(index).toISOString(),
  }));
}

export function listFavouriteIds(app: TestApp) {
  return selectFavourites(app.store.getState())
    .map(item => item.productId)
    .sort();
}

export async function enableBackup(app: TestApp) {
  await app.runAction(fetchBackup());
  await app.runAction(startBackup());
}

/** Launches a phone that is signed in as `eleni`, with backup on. */
export async function launchWithBackup(server: FakeBackupServer) {
  const app = await launchTestApp(server);
  await app.signInAs('eleni');
  await enableBackup(app);
  return app;
}
