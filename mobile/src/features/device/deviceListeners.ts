import {isAnyOf} from '@reduxjs/toolkit';
import type {StartListening} from '../../store';
import {signedIn, signedOut} from '../account/accountSlice';
import {alertAdded, alertsRemoved} from '../alerts/alertsSlice';
import {
  selectIsForeground,
  serverSyncRequested,
} from '../lifecycle/lifecycleSlice';
import {selectIsPushActive} from '../notifications/notificationsSelectors';
import {syncDevice, syncDeviceNow} from './deviceThunks';

export const DEVICE_SYNC_RETRY_DELAY_MS = 30_000;

const isSyncTrigger = isAnyOf(
  serverSyncRequested,
  signedIn,
  signedOut,
  alertAdded,
  alertsRemoved,
);

export function addDeviceListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) ||
      selectIsPushActive(state) !== selectIsPushActive(previousState),
    effect: async (
      _action,
      {cancelActiveListeners, delay, dispatch, getState},
    ) => {
      cancelActiveListeners();
      let isSynced = await dispatch(syncDeviceNow());
      // No connection event follows a server outage or a Wi-Fi login page.
      while (!isSynced && selectIsForeground(getState())) {
        await delay(DEVICE_SYNC_RETRY_DELAY_MS);
        isSynced = await dispatch(syncDevice()).then(
          () => true,
          () => false,
        );
      }
    },
  });
}
