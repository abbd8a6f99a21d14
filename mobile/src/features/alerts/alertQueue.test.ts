import {describe, expect, it, jest} from '@jest/globals';
import fc from 'fast-check';
import {DEVICE_SYNC_RETRY_DELAY_MS} from '../device/deviceListeners';
import {
  getDeviceToken,
  getListedAlerts,
  pressAlertBell,
} from '../testing/alertFixtures';
import {FakeDeviceServer} from '../testing/FakeDeviceServer';
import {advanceTime, FAULTS, launchTestApp} from '../testing/launchTestApp';
import {clearAlerts} from './alertsThunks';

const PRODUCT_IDS = ['a', 'b', 'c'];
const faultArbitrary = fc.option(
  fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
  {freq: 2},
);
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'bell',
    'bell',
    'bell',
    'bell',
    'clear',
    'offline',
    'wifi',
    'relaunch',
    'wait',
  ),
  productId: fc.constantFrom(...PRODUCT_IDS),
  priceEuros: fc.integer({min: 1, max: 999}),
  faultName: faultArbitrary,
});

describe.each([
  ['a guest', null],
  ['a customer', 'anna'],
])('the alert queue of %s', (_title, userId) => {
  it('lists each edit at once and converges with the server, whatever the faults', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 8, maxLength: 25}),
        async steps => {
          jest.clearAllTimers();
          const server = new FakeDeviceServer();
          let app = await launchTestApp(server);
          if (userId) {
            await app.signInAs(userId);
          }
          const expectedAlerts = new Map<string, number>();

          for (const {type, productId, priceEuros, faultName} of steps) {
            if (faultName) {
              [
                `PUT /alerts/${productId}`,
                `DELETE /alerts/${productId}`,
                'GET /alerts',
              ].forEach(route => app.injectFault(route, FAULTS[faultName]));
            }
            if (type === 'bell') {
              await pressAlertBell(app, productId, priceEuros);
              if (!expectedAlerts.delete(productId)) {
                expectedAlerts.set(productId, priceEuros);
              }
            } else if (type === 'clear') {
              await app.runAction(clearAlerts());
              expectedAlerts.clear();
            } else if (type === 'relaunch') {
              app = await app.relaunchApp();
            } else if (type === 'wait') {
              await advanceTime(20_000);
            } else {
              await app.setConnection(type);
            }
            expect(getListedAlerts(app)).toEqual(expectedAlerts);
            expect(
              app.store.getState().alerts.pendingEdits.length,
            ).toBeLessThanOrEqual(2 * PRODUCT_IDS.length + 1);
          }

          app.clearFaults();
          await app.setConnection('wifi');
          await advanceTime(2 * DEVICE_SYNC_RETRY_DELAY_MS);
          expect(server.getAlerts(userId ?? getDeviceToken(app))).toEqual(
            expectedAlerts,
          );
          expect(getListedAlerts(app)).toEqual(expectedAlerts);
          expect(app.store.getState().alerts.pendingEdits).toEqual([]);
          expect(app.platform.crashReporter.errors).toEqual([]);
        },
      ),
      {seed: 5, numRuns: 40},
    );
  });
});
