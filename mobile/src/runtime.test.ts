import {afterEach, beforeEach, describe, expect, it, jest} from '@jest/globals';
import {
  createFakePlatformServices,
  type FakePlatformServices,
} from '../../dev/fakes/createFakePlatformServices';
import {selectFavourites} from './features/favourites/favouritesSlice';
import {toggleFavourite} from './features/favourites/favouritesThunks';
import {createAppRuntime} from './runtime';

const FAVOURITES_KEY = 'persist:favourites';
let platform: FakePlatformServices;

async function launchApp() {
  const {store, services} = await createAppRuntime(platform).loadInstance();
  return {
    ...services,
    getFavouriteIds: () =>
      selectFavourites(store.getState()).map(item => item.productId),
    saveFavourite: (productId: string) => {
      store.dispatch(toggleFavourite(productId));
      return services.flushState();
    },
  };
}

beforeEach(async () => {
  platform = createFakePlatformServices();
  platform.network.setConnectionType('offline');
  await (await launchApp()).saveFavourite('stored');
});

afterEach(() => {
  jest.useRealTimers();
});

describe('persisted state', () => {
  it('is not overwritten after a failed read', async () => {
    platform.storage.shouldFailReads = true;
    const app = await launchApp();
    expect(app.toasts.getCurrentToast()?.message).toMatch(/couldn’t be opened/);
    expect(await app.saveFavourite('unsaved')).toBe(false);

    platform.storage.shouldFailReads = false;
    expect((await launchApp()).getFavouriteIds()).toEqual(['stored']);
  });

  it('waits for a read that takes a minute', async () => {
    jest.useFakeTimers();
    const {storage} = platform;
    storage.getItem = key =>
      new Promise(resolve =>
        setTimeout(() => resolve(storage.values.get(key) ?? null), 60_000),
      );
    const launch = launchApp();
    await jest.advanceTimersByTimeAsync(300_000);
    expect((await launch).getFavouriteIds()).toEqual(['stored']);
  });

  it('keeps a copy of an unparsable value', async () => {
    platform.storage.values.set(FAVOURITES_KEY, '{"items":"[{');
    expect(await (await launchApp()).saveFavourite('new')).toBe(true);
    expect(platform.storage.values.get(`unparsable:${FAVOURITES_KEY}`)).toBe(
      '{"items":"[{',
    );
  });

  it('reports a full disk, and writes the change once there is space', async () => {
    const app = await launchApp();
    platform.storage.shouldFailWrites = true;
    expect(await app.saveFavourite('delayed')).toBe(false);
    expect(app.toasts.getCurrentToast()?.message).toMatch(/storage is full/);

    platform.storage.shouldFailWrites = false;
    expect(await app.flushState()).toBe(true);
    expect((await launchApp()).getFavouriteIds()).toEqual([
      'delayed',
      'stored',
    ]);
  });
});

describe('keychain', () => {
  it('survives a relaunch, and is emptied after a reinstall', async () => {
    await platform.secureStorage.setSecret('deviceToken', 'earlier');
    await launchApp();
    expect(await platform.secureStorage.getSecret('deviceToken')).toBe(
      'earlier',
    );

    platform.storage.values.clear();
    expect(await (await launchApp()).deviceTokens.getToken()).toMatch(
      /^[0-9a-f]{64}$/,
    );
  });
});
