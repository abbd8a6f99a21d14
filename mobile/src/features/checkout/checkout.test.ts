import {describe, expect, it} from '@jest/globals';
import type {OrderRequest} from '@voltagora/domain';
import {REQUEST_TIMEOUT_MS} from '../../services/httpClient';
import {signOut} from '../account/accountThunks';
import {basketSyncRequested} from '../basket/basketSlice';
import {
  selectRequestedRoute,
  serverSyncRequested,
} from '../lifecycle/lifecycleSlice';
import {selectOrders} from '../orders/ordersSelectors';
import {createErrorResponse} from '../testing/FakeShopServer';
import {
  advanceTime,
  FAULTS,
  launchTestApp,
  UNIT_PRICE_CENTS,
  type Fault,
  type TestApp,
} from '../testing/launchTestApp';
import {createCheckoutDraft} from './checkoutForm';
import {
  draftChanged,
  selectCheckoutDraft,
  selectOrderKey,
} from './checkoutSlice';
import {placeOrder} from './checkoutThunks';

const REQUEST: OrderRequest = {
  lines: [{productId: 'tv', qty: 2, unitPriceCents: UNIT_PRICE_CENTS}],
  address: {
    street: 'Ermou',
    number: '24',
    postcode: '10563',
    city: 'Athens',
    region: 'Attica',
  },
  recipient: {name: 'Eleni', phone: '6900000000'},
  documentType: 'receipt',
  invoice: null,
  paymentMethod: 'cod',
};

async function prepareCheckout() {
  const app = await launchTestApp();
  await app.signInAs('eleni');
  await app.addProduct('tv', 2);
  return {app, account: app.server.getAccount('eleni')};
}

async function failOrder(app: TestApp, fault: Fault) {
  app.injectFault('POST /orders', fault);
  await Promise.all([
    expect(app.store.dispatch(placeOrder(REQUEST))).rejects.toThrow(
      'API call failed',
    ),
    advanceTime(REQUEST_TIMEOUT_MS + 100),
  ]);
}

function expectOneConfirmedOrder({server, store, getQuantities}: TestApp) {
  const orders = [...server.getAccount('eleni').ordersByKey.values()];
  expect(orders).toHaveLength(1);
  expect(selectOrders(store.getState())).toEqual(orders);
  expect(selectRequestedRoute(store.getState())).toEqual({
    name: 'OrderConfirmation',
    params: {orderId: orders[0]!.id},
  });
  expect(selectOrderKey(store.getState(), 'eleni')).toBeUndefined();
  expect(getQuantities()).toEqual({});
}

describe('placeOrder', () => {
  it('stores the idempotency key before it sends the order', async () => {
    const {app, account} = await prepareCheckout();
    let storedSlice: string | undefined;
    app.injectFault('POST /orders', deliverRequest => {
      storedSlice = app.platform.storage.values.get('persist:checkout');
      return deliverRequest();
    });
    await app.runAction(placeOrder(REQUEST));

    expect(storedSlice).toContain([...account.ordersByKey.keys()][0]);
    expectOneConfirmedOrder(app);
    expect(account.user.addresses).toEqual([REQUEST.address]);
  });

  it('makes one order of a double tap and a late retry, and another of a new basket', async () => {
    const {app, account} = await prepareCheckout();
    await Promise.all([
      app.store.dispatch(placeOrder(REQUEST)),
      app.runAction(placeOrder(REQUEST)),
    ]);
    expect(await app.runAction(placeOrder(REQUEST))).toEqual({
      type: 'not_sent',
    });
    expectOneConfirmedOrder(app);

    await app.addProduct('tv', 2);
    await app.runAction(placeOrder(REQUEST));
    expect(account.ordersByKey.size).toBe(2);
    expect(account.user.addresses).toHaveLength(1);
  });

  it.each([
    'lostRequest',
    'lostResponse',
    'stalledRequest',
    'stalledResponse',
    'loginPage',
  ] as const)('makes one order when retried after %s', async faultName => {
    const {app} = await prepareCheckout();
    await failOrder(app, FAULTS[faultName]);
    expect(app.getQuantities()).toEqual({tv: 2});
    await app.runAction(placeOrder(REQUEST));
    expectOneConfirmedOrder(app);
  });

  it('sends nothing while the disk is full', async () => {
    const {app} = await prepareCheckout();
    app.platform.storage.shouldFailWrites = true;
    expect(await app.runAction(placeOrder(REQUEST))).toEqual({
      type: 'not_sent',
    });
    expect(app.server.countRequests(/POST \/orders/)).toBe(0);
    expect(app.getToastMessage()).toMatch('Your order wasn’t sent');

    app.platform.storage.shouldFailWrites = false;
    await app.runAction(placeOrder(REQUEST));
    expectOneConfirmedOrder(app);
  });

  it('returns the changed prices of a 409 and keeps the key', async () => {
    const {app, account} = await prepareCheckout();
    const lines = [{productId: 'tv', expectedPrice: 20, currentPrice: 21.5}];
    app.injectFault('POST /orders', () =>
      createErrorResponse('price_changed', {lines}),
    );
    expect(await app.runAction(placeOrder(REQUEST))).toMatchObject({
      type: 'price_changed',
      lines: [{currentPriceCents: 2150}],
    });

    const key = selectOrderKey(app.store.getState(), 'eleni');
    await app.runAction(placeOrder(REQUEST));
    expect([...account.ordersByKey.keys()]).toEqual([key]);
  });

  it('reports that an edited retry returned the earlier order, and keeps the added line', async () => {
    const {app, account} = await prepareCheckout();
    await failOrder(app, FAULTS.lostResponse);
    app.injectFault('PUT /basket/lines/cable', FAULTS.lostRequest);
    await app.addProduct('cable');
    const lines = [
      ...REQUEST.lines,
      {productId: 'cable', qty: 1, unitPriceCents: UNIT_PRICE_CENTS},
    ];
    await app.runAction(placeOrder({...REQUEST, lines}));

    expect(account.ordersByKey.size).toBe(1);
    expect(app.getToastMessage()).toMatch(
      'Your earlier attempt had already gone through',
    );
    expect(app.getQuantities()).toEqual({cable: 1});
  });

  it('does not let an unsent merge restore the ordered lines', async () => {
    const app = await launchTestApp();
    await app.addProduct('tv', 2);
    app.injectFault('POST /basket/merge', FAULTS.lostRequest);
    await app.signInAs('eleni');
    await app.runAction(placeOrder(REQUEST));

    expectOneConfirmedOrder(app);
    expect(app.server.getAccount('eleni').getQuantities()).toEqual({});
  });
});

describe('a pending order', () => {
  it('is confirmed at the next launch when the server committed it', async () => {
    const {app} = await prepareCheckout();
    await failOrder(app, FAULTS.lostResponse);
    expectOneConfirmedOrder(await app.relaunchApp());
    expect(app.server.countRequests(/POST \/orders/)).toBe(1);
  });

  it('is confirmed when the customer goes back to the basket', async () => {
    const {app} = await prepareCheckout();
    await failOrder(app, FAULTS.lostResponse);
    await app.runAction(basketSyncRequested());
    expectOneConfirmedOrder(app);
  });

  it('is never resent unprompted', async () => {
    const {app, account} = await prepareCheckout();
    await failOrder(app, FAULTS.lostRequest);
    const nextApp = await app.relaunchApp();

    expect(account.ordersByKey.size).toBe(0);
    expect(nextApp.getQuantities()).toEqual({tv: 2});
    expect(selectOrderKey(nextApp.store.getState(), 'eleni')).toBe(
      selectOrderKey(app.store.getState(), 'eleni'),
    );
  });

  it('is hidden, with the draft, from another account, and confirmed when its own returns', async () => {
    const {app, account} = await prepareCheckout();
    const values = {
      ...createCheckoutDraft(account.user),
      address: REQUEST.address,
    };
    await app.runAction(draftChanged({userId: 'eleni', values}));
    await failOrder(app, FAULTS.lostResponse);
    app.server.endSessions();
    await app.runAction(serverSyncRequested());
    expect(selectCheckoutDraft(app.store.getState(), 'eleni')).toEqual(values);

    await app.signInAs('nikos');
    expect(JSON.stringify(app.store.getState())).not.toContain('Ermou');

    await app.runAction(signOut());
    await app.signInAs('eleni');
    expectOneConfirmedOrder(app);
  });
});

it('stores the newest orders that fit in one value, and shows all that are loaded', async () => {
  const {app, account} = await prepareCheckout();
  await app.runAction(placeOrder(REQUEST));
  const [order] = selectOrders(app.store.getState());
  const lines = Array(100).fill({...order!.lines[0], name: '€'.repeat(500)});
  for (let index = 1; index <= 10; index++) {
    const createdAt = new Date(index * 1000).toISOString();
    account.ordersByKey.set(index, {
      ...order!,
      id: `large-${index}`,
      createdAt,
      lines,
    });
  }
  await app.runAction(serverSyncRequested());
  expect(selectOrders(app.store.getState())).toHaveLength(11);

  await app.setConnection('offline');
  const {store} = await app.relaunchApp();
  expect(selectOrders(store.getState()).map(({id}) => id)).toEqual([
    'large-10',
    'large-9',
  ]);
});
