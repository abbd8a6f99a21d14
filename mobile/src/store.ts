import {
  configureStore,
  createListenerMiddleware,
  type ListenerEffectAPI,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore, type Persistor, type Storage} from 'redux-persist';
import {createRootReducer, type RootState} from './features/rootReducer';
import type {AppServices} from './runtime';
import {baseApi} from './services/baseApi';

export type {RootState};
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  AppServices
>;
export type AppListenerApi = ListenerEffectAPI<
  RootState,
  AppDispatch,
  AppServices
>;

interface RestoredStore {
  store: AppStore;
  persistor: Persistor;
  startListening: StartListening;
}

/** Creates the store, and resolves once every persisted slice is rehydrated. */
export function restoreStore(
  services: AppServices,
  storage: Storage,
): Promise<RestoredStore> {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppServices
  >({
    extra: services,
    onError: error => services.platform.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // redux-persist's actions hold functions, and RTK Query's state holds ApiError instances.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({store, persistor, startListening: listeners.startListening}),
    );
  });
}
