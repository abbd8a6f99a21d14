import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type Storage,
  type PersistConfig,
} from 'redux-persist';
import {baseApi} from '../services/baseApi';
import {accountSlice} from './account/accountSlice';
import {alertsSlice} from './alerts/alertsSlice';
import {backupSlice} from './backup/backupSlice';
import {basketSlice} from './basket/basketSlice';
import {checkoutSlice} from './checkout/checkoutSlice';
import {browsingSlice} from './browsing/browsingSlice';
import {deviceSlice} from './device/deviceSlice';
import {favouritesSlice} from './favourites/favouritesSlice';
import {lifecycleSlice} from './lifecycle/lifecycleSlice';
import {notificationsSlice} from './notifications/notificationsSlice';
import {offersSlice} from './offers/offersSlice';
import {shakerSlice} from './offers/shakerSlice';
import {ordersSlice} from './orders/ordersSlice';
import {ordersTransform} from './orders/ordersStorage';
import {priceHistorySlice} from './priceHistory/priceHistorySlice';
import {retailerSlice} from './retailer/retailerSlice';
import {settingsSlice} from './settings/settingsSlice';

/** Each of these is stored under its own key, `persist:<name>`. */
const PERSISTED_REDUCERS = {
  account: accountSlice.reducer,
  alerts: alertsSlice.reducer,
  backup: backupSlice.reducer,
  basket: basketSlice.reducer,
  checkout: checkoutSlice.reducer,
  browsing: browsingSlice.reducer,
  device: deviceSlice.reducer,
  favourites: favouritesSlice.reducer,
  notifications: notificationsSlice.reducer,
  offers: offersSlice.reducer,
  orders: ordersSlice.reducer,
  priceHistory: priceHistorySlice.reducer,
  retailer: retailerSlice.reducer,
  settings: settingsSlice.reducer,
};

const TRANSIENT_REDUCERS = {
  api: baseApi.reducer,
  lifecycle: lifecycleSlice.reducer,
  shaker: shakerSlice.reducer,
};

/** A slice's format version is its highest migration number, or 1 without any. */
const MIGRATIONS_BY_SLICE: Record<string, MigrationManifest> = {};

const TRANSFORMS_BY_SLICE: Record<
  string,
  PersistConfig<unknown>['transforms']
> = {orders: [ordersTransform]};

type Reducers = typeof PERSISTED_REDUCERS & typeof TRANSIENT_REDUCERS;
export type RootState = {[Name in keyof Reducers]: ReturnType<Reducers[Name]>};

export function createRootReducer(storage: Storage): Reducer<RootState> {
  const reducers: Record<string, Reducer> = {...TRANSIENT_REDUCERS};
  for (const [key, reducer] of Object.entries<Reducer>(PERSISTED_REDUCERS)) {
    const migrations = MIGRATIONS_BY_SLICE[key] ?? {};
    reducers[key] = persistReducer(
      {
        key,
        storage,
        version: Math.max(1, ...Object.keys(migrations).map(Number)),
        migrate: createMigrate(migrations),
        transforms: TRANSFORMS_BY_SLICE[key],
        // With a timeout, a slow read would be replaced by the initial state.
        timeout: 0,
      },
      reducer,
    );
  }
  return combineReducers(reducers as Reducers);
}
