import {expect, it} from '@jest/globals';
import {launchTestApp} from '../testing/launchTestApp';
import {foregroundChanged, selectConnectionType} from './lifecycleSlice';

it('reads the connection type on resume, when no event reported its change', async () => {
  const app = await launchTestApp();
  await app.setConnection('offline');
  await app.runAction(foregroundChanged(false));
  app.platform.network.getConnectionType = async () => 'cellular';
  await app.runAction(foregroundChanged(true));
  expect(selectConnectionType(app.store.getState())).toBe('cellular');
});
