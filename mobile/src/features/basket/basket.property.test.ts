import {expect, it} from '@jest/globals';
import {MAX_LINE_QTY} from '@voltagora/domain';
import fc from 'fast-check';
import {REQUEST_TIMEOUT_MS} from '../../services/httpClient';
import {selectUserId} from '../account/accountSlice';
import {settingsChanged} from '../settings/settingsSlice';
import {
  advanceTime,
  FAULTS,
  launchTestApp,
  type TestApp,
} from '../testing/launchTestApp';
import {basketSyncRequested} from './basketSlice';
import {changeLineQty, removeFromBasket} from './basketThunks';

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'add',
    'update',
    'remove',
    'signIn',
    'relaunch',
    'setConnection',
    'setTransfer',
    'timeOut',
  ),
  productId: fc.constantFrom('tv', 'cable', 'mouse'),
  qty: fc.integer({min: 1, max: 6}),
  isOn: fc.boolean(),
  faultName: fc.option(
    fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
    {freq: 2},
  ),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyToModel(
  quantities: Map<string, number>,
  {type, productId, qty}: Step,
) {
  if (type === 'add') {
    quantities.set(
      productId,
      Math.min(MAX_LINE_QTY, (quantities.get(productId) ?? 0) + qty),
    );
  } else if (type === 'update' && quantities.has(productId)) {
    quantities.set(productId, qty);
  } else if (type === 'remove') {
    quantities.delete(productId);
  }
}

async function applyToApp(
  app: TestApp,
  {type, productId, qty, isOn, faultName}: Step,
) {
  if (type === 'relaunch') {
    return app.relaunchApp();
  }
  if (faultName) {
    for (const route of [
      'POST /basket/merge',
      `PUT /basket/lines/${productId}`,
      `DELETE /basket/lines/${productId}`,
    ]) {
      app.injectFault(route, FAULTS[faultName]);
    }
  }
  await {
    add: () => app.addProduct(productId, qty),
    update: () => app.runAction(changeLineQty(productId, qty)),
    remove: () => app.runAction(removeFromBasket([productId])),
    signIn: () => selectUserId(app.store.getState()) ?? app.signInAs('eleni'),
    setConnection: () => app.setConnection(isOn ? 'wifi' : 'offline'),
    setTransfer: () => app.runAction(settingsChanged({basketTransfer: isOn})),
    timeOut: () => advanceTime(REQUEST_TIMEOUT_MS),
  }[type]();
  app.clearFaults();
  return app;
}

it('shows exactly the shopper’s edits through any faults, and the account converges to them', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 5, maxLength: 30, size: 'max'}),
      async steps => {
        let app = await launchTestApp();
        const expectedQuantities = new Map<string, number>();
        for (const step of steps) {
          if (step.type === 'signIn') {
            await app.setConnection('wifi');
          }
          app = await applyToApp(app, step);
          applyToModel(expectedQuantities, step);
          expect(app.getQuantities()).toEqual(
            Object.fromEntries(expectedQuantities),
          );
        }

        await app.setConnection('wifi');
        await app.signInAs('eleni');
        await app.runAction(settingsChanged({basketTransfer: true}));
        await advanceTime(REQUEST_TIMEOUT_MS);
        await app.runAction(basketSyncRequested());
        expect(app.server.getAccount('eleni').getQuantities()).toEqual(
          Object.fromEntries(expectedQuantities),
        );
        expect(app.store.getState().basket.pendingEdits).toEqual([]);
      },
    ),
    {seed: 4, numRuns: 40},
  );
});
