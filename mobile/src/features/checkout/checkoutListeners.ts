import {isAnyOf} from '@reduxjs/toolkit';
import {MAX_ADDRESS_COUNT} from '@voltagora/domain';
import type {StartListening} from '../../store';
import {signedIn} from '../account/accountSlice';
import {reviseAccount, runAccountTask} from '../account/accountThunks';
import {prependAddress} from '../account/addresses';
import {basketSyncRequested} from '../basket/basketSlice';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';
import {orderPlaced} from '../orders/ordersSlice';
import {recoverPendingOrder} from './checkoutThunks';

export function addCheckoutListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(serverSyncRequested, signedIn, basketSyncRequested),
    effect: (_action, {dispatch}) =>
      dispatch(runAccountTask(userId => dispatch(recoverPendingOrder(userId)))),
  });

  // Saves the order's address and invoice details for the next checkout.
  startListening({
    actionCreator: orderPlaced,
    effect: ({payload: {address, invoice}}, {dispatch}) => {
      const saveDetails = reviseAccount(user => {
        const addresses = prependAddress(user.addresses, address);
        return {
          addresses:
            addresses.length > MAX_ADDRESS_COUNT ? user.addresses : addresses,
          invoiceDetails: invoice ?? user.invoiceDetails,
        };
      });
      return dispatch(runAccountTask(() => dispatch(saveDetails)));
    },
  });
}
