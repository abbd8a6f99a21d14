import {isAnyOf} from '@reduxjs/toolkit';
import type {StartListening} from '../../store';
import {signedIn, signedOut} from '../account/accountSlice';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';
import {ORDER_DOCUMENT_DIRECTORY} from './ordersStorage';
import {refreshOrders} from './ordersThunks';

export function addOrdersListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(serverSyncRequested, signedIn),
    effect: (_action, {dispatch}) => dispatch(refreshOrders()),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, {extra}) =>
      extra.platform.fileSystem.removePath(ORDER_DOCUMENT_DIRECTORY),
  });
}
