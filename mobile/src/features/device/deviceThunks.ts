import {E_CANCELED} from 'async-mutex';
import {shallowEqual} from 'react-redux';
import {hasErrorCode} from '../../services/apiError';
import {UNTRACKED} from '../../services/baseApi';
import {deviceApi} from '../../services/deviceApi';
import type {AppThunk} from '../../store';
import {selectUserId} from '../account/accountSlice';
import {revokeToken} from '../account/accountThunks';
import {selectAlertOwner, selectCanSyncAlerts} from '../alerts/alertsSelectors';
import {reconcileAlerts, sendAlertEdits} from '../alerts/alertsSync';
import {selectIsOffline} from '../lifecycle/lifecycleSlice';
import {selectIsPushActive} from '../notifications/notificationsSelectors';
import {
  deviceRegistered,
  deviceTokenRejected,
  deviceTokenReplaced,
  registrationInvalidated,
  selectIsDeviceTokenStale,
  selectRegistration,
  type DeviceRegistration,
} from './deviceSlice';

function replaceStaleToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {deviceTokens}) => {
    if (selectIsDeviceTokenStale(getState())) {
      const token = await deviceTokens.getToken();
      await dispatch(revokeToken({type: 'deviceToken', token}));
      await deviceTokens.replaceToken();
      dispatch(deviceTokenReplaced());
    }
  };
}

function updateRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const registration: DeviceRegistration = {
      userId: selectUserId(state) ?? null,
      pushEnabled: selectIsPushActive(state),
    };
    if (
      selectIsDeviceTokenStale(state) ||
      shallowEqual(registration, selectRegistration(state))
    ) {
      return;
    }
    // If the response is lost, the server can hold either registration.
    dispatch(registrationInvalidated());
    await dispatch(
      deviceApi.endpoints.registerDevice.initiate(registration, UNTRACKED),
    ).unwrap();
    await dispatch(reconcileAlerts(selectAlertOwner(state)));
    dispatch(deviceRegistered(registration));
  };
}

function sendChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(replaceStaleToken());
    if (!selectIsOffline(getState())) {
      // Edits go first, so that the account receives every guest alert and no removed alert fires.
      await dispatch(sendAlertEdits());
      await dispatch(updateRegistration());
    }
  };
}

/**
 * Sends the alert edits and the registration that the server lacks, and rejects when a request fails.
 * One sync runs at a time; a call that is still waiting resolves as soon as a later one replaces it.
 */
export function syncDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {deviceSyncMutex}) => {
    async function runSync(): Promise<void> {
      try {
        await dispatch(sendChanges());
      } catch (error) {
        if (
          !hasErrorCode(error, 'unauthorized') ||
          !selectCanSyncAlerts(getState())
        ) {
          throw error;
        }
        dispatch(deviceTokenRejected());
        await dispatch(sendChanges());
      }
    }
    deviceSyncMutex.cancel();
    await deviceSyncMutex.runExclusive(runSync).catch((error: unknown) => {
      if (error !== E_CANCELED) {
        throw error;
      }
    });
  };
}

/** Runs `syncDevice`, shows the retry toast when it fails, and resolves with whether it succeeded. */
export function syncDeviceNow(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {toasts}) => {
    try {
      await dispatch(syncDevice());
      return true;
    } catch (error) {
      toasts.showError(error, () => dispatch(syncDeviceNow()));
      return false;
    }
  };
}
