import type {StartListening} from '../store';
import {addAccountListeners} from './account/accountListeners';
import {addBackupListeners} from './backup/backupListeners';
import {addBasketListeners} from './basket/basketListeners';
import {addCheckoutListeners} from './checkout/checkoutListeners';
import {addDeviceListeners} from './device/deviceListeners';
import {addFavouritesListeners} from './favourites/favouritesListeners';
import {addLifecycleListeners} from './lifecycle/lifecycleListeners';
import {addNotificationsListeners} from './notifications/notificationsListeners';
import {addOrdersListeners} from './orders/ordersListeners';
import {addRetailerListeners} from './retailer/retailerListeners';

/** Called after rehydration, so no listener mistakes restored state for a change. */
export function addFeatureListeners(startListening: StartListening): void {
  addAccountListeners(startListening);
  addLifecycleListeners(startListening);
  addBasketListeners(startListening);
  addCheckoutListeners(startListening);
  addOrdersListeners(startListening);
  addDeviceListeners(startListening);
  addNotificationsListeners(startListening);
  addFavouritesListeners(startListening);
  addBackupListeners(startListening);
  addRetailerListeners(startListening);
}
