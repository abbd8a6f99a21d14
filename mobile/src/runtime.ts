import {setupListeners} from '@reduxjs/toolkit/query';
import {Mutex} from 'async-mutex';
import {KEY_PREFIX} from 'redux-persist';
import {openCatalogueRepository} from './catalogue/repository';
import type {CatalogueReader} from './catalogue/types';
import {refreshConnectionType} from './features/lifecycle/connectionThunks';
import {
  connectionChanged,
  routeRequested,
  selectConnectionType,
  stateRestored,
} from './features/lifecycle/lifecycleSlice';
import {runBackgroundFetch} from './features/notifications/backgroundFetch';
import {addFeatureListeners} from './features/rootListeners';
import {selectSettings} from './features/settings/settingsSlice';
import type {PlatformServices, PushGateway} from './platform';
import {createCatalogueRemote} from './services/catalogueRemote';
import {
  createDeviceTokenStore,
  type DeviceTokenStore,
} from './services/deviceToken';
import {removeStaleSecrets} from './services/firstRun';
import {createHttpClient, type SendRequest} from './services/httpClient';
import {RevocationQueue} from './services/RevocationQueue';
import {SessionTokens} from './services/SessionTokens';
import {StateStorage, type StorageFailure} from './services/StateStorage';
import {createToasts, type Toasts} from './services/toasts';
import {restoreStore, type AppStore, type RootState} from './store';
import {createCatalogueSync} from './sync/catalogueSync';
import type {CatalogueSync} from './sync/types';
import {parseDeepLink} from './utils/deepLinks';

/** What thunks, listeners and screens can use besides the store. */
export interface AppServices {
  platform: PlatformServices;
  sendRequest: SendRequest;
  sessionTokens: SessionTokens;
  revocations: RevocationQueue;
  deviceTokens: DeviceTokenStore;
  /** Orders the requests that change the device's registration and alerts. */
  deviceSyncMutex: Mutex;
  pushGateway: PushGateway;
  catalogue: CatalogueReader;
  catalogueSync: CatalogueSync;
  toasts: Toasts;
  /** Writes the persisted slices now, and resolves with whether all of them are stored. */
  flushState(): Promise<boolean>;
  /** Removes the stored copy of each of `sliceNames` that `flushState` failed to replace. */
  removeOutdatedSlices(sliceNames: (keyof RootState)[]): Promise<void>;
}

export interface AppInstance {
  store: AppStore;
  services: AppServices;
}

/** One for each process: the screens and a background task share its instance. */
export interface AppRuntime {
  platform: PlatformServices;
  loadInstance(): Promise<AppInstance>;
  /** Opens the screen of a deep link once the navigator is ready; ignores any other `url`. */
  openLink(url: string | null): Promise<void>;
  runBackgroundTask(): Promise<void>;
}

const STORAGE_FAILURE_MESSAGES: Record<StorageFailure, string> = {
  read: 'Some of your saved data couldn’t be opened. Restart the app to try again.',
  write: 'Your phone’s storage is full. Free some space to save your changes.',
};

async function createInstance(
  platform: PlatformServices,
): Promise<AppInstance> {
  const {config, crashReporter, network, secureStorage, storage} = platform;
  const [repository] = await Promise.all([
    openCatalogueRepository({storage}),
    removeStaleSecrets(platform).catch(error =>
      crashReporter.reportError(error),
    ),
  ]);
  const sendRequest = createHttpClient(platform);
  const deviceTokens = createDeviceTokenStore(secureStorage);
  const toasts = createToasts(crashReporter);
  const stateStorage = new StateStorage(storage, failure =>
    toasts.showToast({
      type: 'error',
      message: STORAGE_FAILURE_MESSAGES[failure],
    }),
  );
  const services: AppServices = {
    platform,
    sendRequest,
    sessionTokens: new SessionTokens(sendRequest, platform),
    revocations: new RevocationQueue(sendRequest, secureStorage),
    deviceTokens,
    deviceSyncMutex: new Mutex(),
    pushGateway: platform.createPushGateway({
      apiUrl: config.apiUrl,
      getDeviceToken: deviceTokens.getToken,
    }),
    catalogue: repository,
    catalogueSync: createCatalogueSync({
      repository,
      remote: createCatalogueRemote(sendRequest),
      getConditions: () => ({
        connectionType: selectConnectionType(store.getState()),
        mobileDataSync: selectSettings(store.getState()).mobileDataSync,
      }),
    }),
    toasts,
    flushState: async () => {
      await persistor.flush();
      return stateStorage.writeValues();
    },
    removeOutdatedSlices: sliceNames =>
      stateStorage.removeOutdatedValues(
        sliceNames.map(name => KEY_PREFIX + name),
      ),
  };
  const {store, persistor, startListening} = await restoreStore(
    services,
    stateStorage,
  );

  await store.dispatch(refreshConnectionType());
  setupListeners(store.dispatch, (dispatch, {onOnline, onOffline}) =>
    network.subscribe(connectionType => {
      dispatch(connectionChanged(connectionType));
      dispatch(connectionType === 'offline' ? onOffline() : onOnline());
    }),
  );
  addFeatureListeners(startListening);
  store.dispatch(stateRestored());
  return {store, services};
}

export function createAppRuntime(platform: PlatformServices): AppRuntime {
  let instance: Promise<AppInstance> | null = null;

  function loadInstance(): Promise<AppInstance> {
    instance ??= createInstance(platform).catch((error: unknown) => {
      instance = null;
      throw error;
    });
    return instance;
  }

  async function openLink(url: string | null): Promise<void> {
    const route = url && parseDeepLink(url);
    if (route) {
      (await loadInstance()).store.dispatch(routeRequested(route));
    }
  }

  platform.links.onIncomingUrl(openLink);
  return {
    platform,
    loadInstance,
    openLink,
    runBackgroundTask: async () => {
      const {store, services} = await loadInstance();
      await store.dispatch(runBackgroundFetch());
      await services.flushState();
    },
  };
}
