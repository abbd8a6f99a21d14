import {describe, expect, it} from '@jest/globals';
import {MAX_BASKET_LINE_COUNT} from '@voltagora/domain';
import {REQUEST_TIMEOUT_MS} from '../../services/httpClient';
import {signOut} from '../account/accountThunks';
import {settingsChanged} from '../settings/settingsSlice';
import {advanceTime, FAULTS, launchTestApp} from '../testing/launchTestApp';
import {changeLineQty, clearBasket, removeFromBasket} from './basketThunks';

function buildLines(quantities: Record<string, number>) {
  return Object.entries(quantities).map(([productId, qty]) => ({
    productId,
    qty,
    priceAtAddCents: 100,
  }));
}

async function launchWithAccountBasket(quantities: Record<string, number>) {
  const app = await launchTestApp();
  const account = app.server.getAccount('eleni');
  account.writeLines(buildLines(quantities));
  return {app, account};
}

const FULL_BASKET = Object.fromEntries(
  Array.from({length: MAX_BASKET_LINE_COUNT}, (_, index) => [`p${index}`, 1]),
);

describe('editing', () => {
  it('caps a line at 10 and says how many were added', async () => {
    const app = await launchTestApp();
    await app.addProduct('tv', 7);
    await app.addProduct('tv', 6);
    expect(app.getToastMessage()).toBe(
      'Added 3. You can add up to 10 of each product.',
    );
    await app.addProduct('tv');
    expect(app.getToastMessage()).toBe('You can add up to 10 of each product.');
    expect(app.getQuantities()).toEqual({tv: 10});
  });

  it('refuses a new product, but not a higher quantity, at the line limit', async () => {
    const {app, account} = await launchWithAccountBasket(FULL_BASKET);
    await app.signInAs('eleni');
    await app.addProduct('tv');
    expect(app.getToastMessage()).toMatch('up to 100 different products');
    await app.addProduct('p0');
    expect(account.getQuantities()).toEqual({...FULL_BASKET, p0: 2});
  });

  it('restores a removed account line on Undo', async () => {
    const {app, account} = await launchWithAccountBasket({tv: 3});
    await app.signInAs('eleni');
    await app.runAction(removeFromBasket(['tv']));
    expect(account.getQuantities()).toEqual({});
    await app.pressToastAction();
    expect(account.getQuantities()).toEqual({tv: 3});
  });

  it('sends offline edits after a relaunch, except a change to a line removed elsewhere', async () => {
    const {app, account} = await launchWithAccountBasket({tv: 1, cable: 1});
    await app.signInAs('eleni');
    await app.setConnection('offline');
    await app.addProduct('mouse');
    for (const productId of ['tv', 'cable', 'mouse']) {
      await app.runAction(changeLineQty(productId, 4));
    }
    account.writeLines([], ['tv']);

    const nextApp = await app.relaunchApp();
    await nextApp.setConnection('wifi');
    expect(account.getQuantities()).toEqual({cable: 4, mouse: 4});
    expect(nextApp.getQuantities()).toEqual({cable: 4, mouse: 4});
  });
});

describe('basket transfer', () => {
  describe.each([
    'lostRequest',
    'lostResponse',
    'stalledResponse',
    'loginPage',
  ] as const)('when the merge meets %s', faultName => {
    async function interruptMerge() {
      const {app, account} = await launchWithAccountBasket({tv: 1});
      await app.addProduct('tv', 2);
      app.injectFault('POST /basket/merge', FAULTS[faultName]);
      await app.signInAs('eleni');
      await advanceTime(REQUEST_TIMEOUT_MS);
      return {app, account};
    }

    it('merges once after a relaunch', async () => {
      const {app, account} = await interruptMerge();
      expect((await app.relaunchApp()).getQuantities()).toEqual({tv: 3});
      expect(account.getQuantities()).toEqual({tv: 3});
    });

    it('merges once after a sign-out and another sign-in', async () => {
      const {app, account} = await interruptMerge();
      await app.runAction(signOut());
      expect(app.getQuantities()).toEqual({tv: 2});
      await app.signInAs('eleni');
      expect(account.getQuantities()).toEqual({tv: 3});
    });
  });

  it('does not send a merge whose key cannot be stored', async () => {
    const {app, account} = await launchWithAccountBasket({});
    await app.addProduct('tv', 2);
    app.platform.storage.shouldFailWrites = true;
    await app.signInAs('eleni');
    expect(app.getQuantities()).toEqual({tv: 2});

    await (await app.relaunchApp()).signInAs('eleni');
    expect(account.getQuantities()).toEqual({tv: 2});
  });

  it('keeps guest lines that do not fit in the account', async () => {
    const {app} = await launchWithAccountBasket(FULL_BASKET);
    await app.addProduct('tv');
    await app.signInAs('eleni');
    await app.runAction(changeLineQty('tv', 2));
    expect(app.getQuantities()).toEqual({...FULL_BASKET, tv: 2});
  });

  it('sends nothing while off, and never doubles a quantity when toggled', async () => {
    const {app, account} = await launchWithAccountBasket({tv: 1});
    await app.runAction(settingsChanged({basketTransfer: false}));
    await app.addProduct('tv', 2);
    await app.signInAs('eleni');
    await app.addProduct('cable');
    expect(app.server.countRequests(/basket/)).toBe(0);

    await app.runAction(settingsChanged({basketTransfer: true}));
    await app.runAction(settingsChanged({basketTransfer: false}));
    await app.addProduct('cable');
    expect(app.getQuantities()).toEqual({tv: 3, cable: 2});
    expect(account.getQuantities()).toEqual({tv: 3, cable: 1});

    await app.runAction(settingsChanged({basketTransfer: true}));
    expect(account.getQuantities()).toEqual({tv: 3, cable: 2});
  });

  it.each([
    ['eleni', {tv: 1, cable: 1}],
    ['nikos', {}],
  ])(
    'after an expired session, shows %s the basket %j',
    async (userId, expectedQuantities) => {
      const {app} = await launchWithAccountBasket({tv: 1});
      await app.signInAs('eleni');
      app.server.endSessions();
      await app.addProduct('cable');
      expect(app.getQuantities()).toEqual({});

      await app.signInAs(userId);
      expect(app.getQuantities()).toEqual(expectedQuantities);
      expect(app.server.getAccount(userId).getQuantities()).toEqual(
        expectedQuantities,
      );
    },
  );
});

describe('clearBasket', () => {
  it('hides account lines on this device until they are written again', async () => {
    const {app, account} = await launchWithAccountBasket({
      tv: 7,
      cable: 1,
      mouse: 1,
    });
    await app.signInAs('eleni');
    await app.setConnection('offline');
    await app.addProduct('kettle');
    await app.runAction(clearBasket());

    const nextApp = await app.relaunchApp();
    await nextApp.setConnection('wifi');
    expect(nextApp.getQuantities()).toEqual({});
    expect(account.getQuantities()).toEqual({tv: 7, cable: 1, mouse: 1});

    account.writeLines(buildLines({cable: 2}));
    await nextApp.addProduct('tv');
    expect(nextApp.getQuantities()).toEqual({tv: 1, cable: 2});
  });

  it('also hides a line whose request was in flight', async () => {
    const app = await launchTestApp();
    await app.signInAs('eleni');
    app.injectFault('PUT /basket/lines/tv', FAULTS.slowResponse);
    await app.addProduct('tv');
    await app.runAction(changeLineQty('tv', 2));
    await app.runAction(clearBasket());
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(app.getQuantities()).toEqual({});
  });

  it.each(['cable', 'tv'])(
    'shows only the later %s after a write whose response was lost',
    async productId => {
      const app = await launchTestApp();
      await app.signInAs('eleni');
      app.injectFault('PUT /basket/lines/tv', FAULTS.lostResponse);
      await app.addProduct('tv', 3);
      await app.runAction(clearBasket());
      await app.addProduct(productId);
      expect((await app.relaunchApp()).getQuantities()).toEqual({
        [productId]: 1,
      });
    },
  );

  it('shows a line from another device when the cleared edit was never sent', async () => {
    const {app, account} = await launchWithAccountBasket({});
    await app.signInAs('eleni');
    await app.setConnection('offline');
    await app.addProduct('tv');
    await app.runAction(clearBasket());
    account.writeLines(buildLines({tv: 2}));
    await app.setConnection('wifi');
    expect(app.getQuantities()).toEqual({tv: 2});
  });

  it('does not add a hidden quantity to a later guest line', async () => {
    const {app, account} = await launchWithAccountBasket({tv: 7});
    await app.runAction(settingsChanged({autoSignIn: false}));
    await app.signInAs('eleni');
    await app.runAction(clearBasket());

    const nextApp = await app.relaunchApp();
    await nextApp.addProduct('tv');
    await nextApp.signInAs('eleni');
    expect(account.getQuantities()).toEqual({tv: 1});
  });
});
