import {alertsApi, type AlertOwner} from '../../services/alertsApi';
import {hasErrorCode} from '../../services/apiError';
import {UNTRACKED} from '../../services/baseApi';
import {getErrorMessage} from '../../services/errorMessages';
import type {AppThunk, RootState} from '../../store';
import {registrationInvalidated} from '../device/deviceSlice';
import type {AlertEdit} from './alertEdits';
import {selectAlertOwner, selectCanSyncAlerts} from './alertsSelectors';
import {alertsReceived, editAccepted, editRejected} from './alertsSlice';

const {fetchAlerts, putAlert, deleteAlert} = alertsApi.endpoints;

function selectNextEdit(state: RootState): AlertEdit | undefined {
  return selectCanSyncAlerts(state) ? state.alerts.pendingEdits[0] : undefined;
}

// Resolves with `edit` as stored: an alert that another device set first keeps its baseline.
function sendEditRequest(edit: AlertEdit): AppThunk<Promise<AlertEdit>> {
  return async dispatch => {
    if (edit.type === 'remove') {
      await dispatch(deleteAlert.initiate(edit, UNTRACKED)).unwrap();
      return edit;
    }
    const {baselinePriceCents} = await dispatch(
      putAlert.initiate(edit, UNTRACKED),
    ).unwrap();
    return {...edit, baselinePriceCents};
  };
}

// Rejects, and leaves `edit` queued, unless the server applies it or can never apply it.
function sendEdit(edit: AlertEdit): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushState, toasts}) => {
    // A sign-out during any of the waits below empties the queue.
    const isQueued = (): boolean => selectNextEdit(getState()) === edit;
    // After a relaunch, the stored queue must start with the only edit that can have been sent.
    await flushState();
    try {
      const storedEdit = isQueued() && (await dispatch(sendEditRequest(edit)));
      if (storedEdit && isQueued()) {
        dispatch(editAccepted(storedEdit));
      }
    } catch (error) {
      if (
        !hasErrorCode(
          error,
          'alert_limit_reached',
          'not_found',
          'validation_failed',
        )
      ) {
        throw error;
      }
      if (isQueued()) {
        dispatch(editRejected());
        dispatch(registrationInvalidated());
        toasts.showToast({
          type: 'error',
          message: `A price alert wasn’t saved. ${getErrorMessage(error)}`,
        });
      }
    }
  };
}

export function sendAlertEdits(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (
      let edit = selectNextEdit(getState());
      edit;
      edit = selectNextEdit(getState())
    ) {
      await dispatch(sendEdit(edit));
    }
  };
}

/** Reads the server's alerts and sends any that it has lost, for as long as `owner` is current. */
export function reconcileAlerts(owner: AlertOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isCurrent = (): boolean =>
      selectCanSyncAlerts(getState()) && selectAlertOwner(getState()) === owner;
    const response =
      isCurrent() &&
      (await dispatch(fetchAlerts.initiate(owner, UNTRACKED)).unwrap());
    if (response && isCurrent()) {
      dispatch(alertsReceived({owner, alerts: response.alerts}));
      await dispatch(sendAlertEdits());
    }
  };
}
