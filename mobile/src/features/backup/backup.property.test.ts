import {expect, it} from '@jest/globals';
import fc from 'fast-check';
import {REQUEST_TIMEOUT_MS} from '../../services/httpClient';
import {favouritesCleared} from '../favourites/favouritesSlice';
import {toggleFavourite} from '../favourites/favouritesThunks';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';
import {settingsChanged} from '../settings/settingsSlice';
import {launchWithBackup, listFavouriteIds} from '../testing/backupFixtures';
import {FakeBackupServer} from '../testing/FakeBackupServer';
import {advanceTime, FAULTS} from '../testing/launchTestApp';
import {EMPTY_UPDATE} from './backupChanges';

/** Each device edits its own setting and its own products, so the result is independent of arrival order. */
const SETTING_NAMES = ['mobileDataSync', 'shakeEnabled'] as const;

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'toggle',
    'toggle',
    'toggle',
    'changeSetting',
    'clear',
    'setConnection',
    'relaunch',
    'timeOut',
  ),
  deviceIndex: fc.constantFrom(0, 1),
  product: fc.constantFrom('tv', 'cable'),
  isOn: fc.boolean(),
  faultName: fc.option(
    fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
    {freq: 2},
  ),
});

it('merges the edits of two devices through any faults, and ignores Clear', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 5, maxLength: 30, size: 'max'}),
      async steps => {
        const server = new FakeBackupServer();
        const apps = [
          await launchWithBackup(server),
          await launchWithBackup(server),
        ];
        const expectedIds = new Set<string>();
        const expectedSettings: Record<string, boolean> = {};

        for (const {type, deviceIndex, product, isOn, faultName} of steps) {
          const app = apps[deviceIndex]!;
          const productId = product + deviceIndex;
          if (faultName) {
            app.injectFault('PATCH /account/backup', FAULTS[faultName]);
          }
          await {
            toggle: async () => {
              await app.runAction(toggleFavourite(productId));
              expectedIds[
                listFavouriteIds(app).includes(productId) ? 'add' : 'delete'
              ](productId);
            },
            changeSetting: () => {
              const change = {[SETTING_NAMES[deviceIndex]]: isOn};
              Object.assign(expectedSettings, change);
              return app.runAction(settingsChanged(change));
            },
            clear: () => app.runAction(favouritesCleared()),
            setConnection: () => app.setConnection(isOn ? 'wifi' : 'offline'),
            relaunch: async () => (apps[deviceIndex] = await app.relaunchApp()),
            timeOut: () => advanceTime(REQUEST_TIMEOUT_MS),
          }[type]();
          app.clearFaults();
        }

        await advanceTime(REQUEST_TIMEOUT_MS);
        for (const app of apps) {
          await app.setConnection('wifi');
          await app.runAction(serverSyncRequested());
          expect(app.store.getState().backup.pendingUpdate).toEqual(
            EMPTY_UPDATE,
          );
        }
        expect(server.listFavouriteIds('eleni')).toEqual(
          [...expectedIds].sort(),
        );
        expect(server.backupsByUserId.get('eleni')!.settings).toMatchObject(
          expectedSettings,
        );
      },
    ),
    {seed: 6, numRuns: 30},
  );
});
