import {createSelector} from '@reduxjs/toolkit';
import type {AlertOwner} from '../../services/alertsApi';
import type {RootState} from '../../store';
import {findByProductId} from '../../utils/findByProductId';
import {selectExpiredAccount, selectUser} from '../account/accountSlice';
import {selectIsDeviceTokenStale} from '../device/deviceSlice';
import {applyPendingEdits} from './alertsSlice';

/** Newest first. The alerts of an account whose session has expired are hidden. */
export const selectAlerts = createSelector(
  [(state: RootState) => state.alerts, selectExpiredAccount],
  (alerts, expiredAccount) =>
    expiredAccount ? alerts.deferredAlerts : applyPendingEdits(alerts),
);

export function selectHasAlert(state: RootState, productId: string): boolean {
  return findByProductId(selectAlerts(state), productId) !== undefined;
}

export function selectAlertOwner(state: RootState): AlertOwner {
  return selectUser(state) ? 'account' : 'guest';
}

/** False while the device token is attached to an account that is not signed in. */
export function selectCanSyncAlerts(state: RootState): boolean {
  return !selectExpiredAccount(state) && !selectIsDeviceTokenStale(state);
}
