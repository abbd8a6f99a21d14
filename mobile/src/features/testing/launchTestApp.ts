import {afterEach, beforeEach, jest} from '@jest/globals';
import axios, {type AxiosAdapter, type AxiosResponse} from 'axios';
import {createFakePlatformServices} from '../../../../dev/fakes/createFakePlatformServices';
import {buildProduct} from '../../catalogue/testing/fixtures';
import type {ConnectionType} from '../../platform';
import {createAppRuntime} from '../../runtime';
import type {AppDispatch} from '../../store';
import {signIn} from '../account/accountThunks';
import {selectBasketLines} from '../basket/basketSelectors';
import {addToBasket} from '../basket/basketThunks';
import {foregroundChanged} from '../lifecycle/lifecycleSlice';
import {FakeShopServer, type FakeResponse} from './FakeShopServer';

/** Replaces one request. `deliverRequest` passes it to the server. */
export type Fault = (
  deliverRequest: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

export const FAULTS = {
  lostRequest: () => Promise.reject(new Error('connection refused')),
  lostResponse: deliverRequest => {
    deliverRequest();
    throw new Error('connection reset');
  },
  stalledRequest: () => new Promise<never>(() => {}),
  stalledResponse: deliverRequest => new Promise<never>(() => deliverRequest()),
  slowResponse: deliverRequest =>
    new Promise<FakeResponse>(resolve =>
      setTimeout(resolve, 5000, deliverRequest()),
    ),
  loginPage: () => ({status: 200, data: '<h1>Log in to Wi-Fi</h1>'}),
  unauthorizedLoginPage: () => ({
    status: 401,
    data: '<h1>Log in to Wi-Fi</h1>',
  }),
} satisfies Record<string, Fault>;

export const UNIT_PRICE_CENTS = 2000;

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.clearAllTimers();
});

/** Runs every response, listener and storage write that is due within `durationMs` of fake time. */
export function advanceTime(durationMs = 100) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function createAdapter(
  server: FakeShopServer,
  faultsByRoute: Map<string, Fault>,
): AxiosAdapter {
  return config =>
    new Promise((resolve, reject) => {
      const route = `${config.method!.toUpperCase()} ${config.url}`;
      const deliverRequest = () =>
        server.handleRequest({
          route,
          headers: config.headers,
          query: config.params ?? {},
          body: JSON.parse(config.data ?? '{}'),
        });
      const fault = faultsByRoute.get(route) ?? deliverRequest;
      faultsByRoute.delete(route);
      config.signal!.addEventListener!('abort', reject);
      Promise.resolve(fault(deliverRequest)).then(
        response => resolve(response as AxiosResponse),
        reject,
      );
    });
}

/** Starts the app's real runtime, without screens, in the foreground and under fake timers. */
export async function launchTestApp(
  server = new FakeShopServer(),
  platform = createFakePlatformServices(),
) {
  const faultsByRoute = new Map<string, Fault>();
  const sendToServer = createAdapter(server, faultsByRoute);
  let isClosed = false;
  axios.defaults.adapter = async config =>
    isClosed || (await platform.network.getConnectionType()) === 'offline'
      ? FAULTS.lostRequest()
      : sendToServer(config);
  const loading = createAppRuntime(platform).loadInstance();
  await advanceTime();
  const {store, services} = await loading;

  /** Dispatches `action` and waits for its effects. */
  async function runAction(action: Parameters<AppDispatch>[0]) {
    const [result] = await Promise.all([store.dispatch(action), advanceTime()]);
    return result;
  }
  await runAction(foregroundChanged(true));

  return {
    server,
    platform,
    services,
    store,
    runAction,
    /** Applies `fault` to the next request of `route`. */
    injectFault: (route: string, fault: Fault) =>
      faultsByRoute.set(route, fault),
    clearFaults: () => faultsByRoute.clear(),
    signInAs: (userId: string) =>
      runAction(signIn({email: `${userId}@example.com`, password: 'password'})),
    addProduct: (productId: string, qty = 1) =>
      runAction(
        addToBasket(
          {
            ...buildProduct(productId),
            effectivePrice: {
              priceCents: UNIT_PRICE_CENTS,
              previousPriceCents: null,
              offer: null,
            },
          },
          qty,
        ),
      ),
    getQuantities: () =>
      Object.fromEntries(
        selectBasketLines(store.getState()).map(line => [
          line.productId,
          line.qty,
        ]),
      ),
    getToastMessage: () => services.toasts.getCurrentToast()?.message,
    async pressToastAction() {
      const toast = services.toasts.getCurrentToast()!;
      services.toasts.dismissToast(toast);
      toast.action!.onPress();
      await advanceTime();
    },
    async setConnection(connectionType: ConnectionType) {
      platform.network.setConnectionType(connectionType);
      await advanceTime();
    },
    /** Ends this process without a flush, and starts another from what is stored. */
    async relaunchApp() {
      isClosed = true;
      const nextPlatform = createFakePlatformServices();
      platform.storage.values.forEach((value, key) =>
        nextPlatform.storage.values.set(key, value),
      );
      platform.secureStorage.secrets.forEach((value, key) =>
        nextPlatform.secureStorage.secrets.set(key, value),
      );
      nextPlatform.network.setConnectionType(
        await platform.network.getConnectionType(),
      );
      return launchTestApp(server, nextPlatform);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;
