import {expect, it} from '@jest/globals';
import {stopBackup} from '../backup/backupThunks';
import {pressAlertBell} from '../testing/alertFixtures';
import {launchWithBackup} from '../testing/backupFixtures';
import {FakeBackupServer} from '../testing/FakeBackupServer';
import {FakeDeviceServer} from '../testing/FakeDeviceServer';
import {launchTestApp} from '../testing/launchTestApp';
import {selectUnsentAreaNames} from './unsentChanges';

it('lists basket and alert edits until they are sent', async () => {
  const app = await launchTestApp(new FakeDeviceServer());
  await app.signInAs('eleni');
  await app.setConnection('offline');
  await app.addProduct('tv');
  await pressAlertBell(app, 'tv');
  expect(selectUnsentAreaNames(app.store.getState())).toEqual([
    'basket',
    'price alert',
  ]);

  await app.setConnection('wifi');
  expect(selectUnsentAreaNames(app.store.getState())).toEqual([]);
});

it('lists a pending deletion of the backup', async () => {
  const app = await launchWithBackup(new FakeBackupServer());
  await app.setConnection('offline');
  await app.runAction(stopBackup({shouldDelete: true}));
  expect(selectUnsentAreaNames(app.store.getState())).toEqual(['backup']);
});
