import type {StartListening} from '../store';
import {addAccountListeners} from './account/accountListeners';
import {addBasketListeners} from './basket/basketListeners';
import {addCheckoutListeners} from './checkout/checkoutListeners';
import {addDeviceListeners} from './device/deviceListeners';
import {addLifecycleListeners} from './lifecycle/lifecycleListeners';
import {addNotificationsListeners} from './notifications/notificationsListeners';
import {addOrdersListeners} from './orders/ordersListeners';

/** Called after rehydration, so no listener mistakes restored state for a change. */
export function addFeatureListeners(startListening: StartListening): void {
  addAccountListeners(startListening);
  addLifecycleListeners(startListening);
  addBasketListeners(startListening);
  addCheckoutListeners(startListening);
  addOrdersListeners(startListening);
  addDeviceListeners(startListening);
  addNotificationsListeners(startListening);
}
