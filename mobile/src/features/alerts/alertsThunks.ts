import {formatPrice, MAX_ALERT_COUNT} from '@voltagora/domain';
import type {PricedProduct} from '../../catalogue/types';
import {ERROR_MESSAGES} from '../../services/errorMessages';
import type {AppThunk} from '../../store';
import {findByProductId} from '../../utils/findByProductId';
import {selectExpiredAccount} from '../account/accountSlice';
import {registrationInvalidated} from '../device/deviceSlice';
import {syncDeviceNow} from '../device/deviceThunks';
import {selectIsOffline} from '../lifecycle/lifecycleSlice';
import type {SavedAlert} from './alertEdits';
import {
  selectAlertOwner,
  selectAlerts,
  selectHasAlert,
} from './alertsSelectors';
import {alertAdded, alertsRemoved, deferredAlertsChanged} from './alertsSlice';
import {selectDeliveryProblem} from './deliveryProblems';

// Returns false, and shows why, when the list is full.
function addAlert(alert: SavedAlert): AppThunk<boolean> {
  return (dispatch, getState, {toasts}) => {
    const state = getState();
    const alerts = selectAlerts(state);
    if (alerts.length >= MAX_ALERT_COUNT) {
      toasts.showToast({
        type: 'error',
        message: ERROR_MESSAGES.alert_limit_reached,
      });
      return false;
    }
    dispatch(
      selectExpiredAccount(state)
        ? deferredAlertsChanged([alert, ...alerts])
        : alertAdded({...alert, owner: selectAlertOwner(state)}),
    );
    return true;
  };
}

function removeAlerts(productIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      selectExpiredAccount(state)
        ? deferredAlertsChanged(
            selectAlerts(state).filter(
              ({productId}) => !productIds.includes(productId),
            ),
          )
        : alertsRemoved({productIds, owner: selectAlertOwner(state)}),
    );
  };
}

function confirmAlert({baselinePriceCents}: SavedAlert): AppThunk {
  return (dispatch, getState, {toasts}) => {
    const problem = selectDeliveryProblem(getState());
    if (problem) {
      toasts.showToast({
        type: 'info',
        message: `Alert saved. ${problem.message}`,
        action: {
          label: problem.actionLabel,
          onPress: () => dispatch(problem.resolveProblem),
        },
      });
    } else {
      toasts.showToast({
        type: 'success',
        message: selectIsOffline(getState())
          ? 'Alert saved. It starts once you’re back online.'
          : `We’ll tell you when it drops below ${formatPrice(baselinePriceCents)}.`,
      });
    }
  };
}

/** Removes `alert`, and shows a toast that can undo it. */
export function removeAlert(alert: SavedAlert): AppThunk {
  return (dispatch, getState, {toasts}) => {
    dispatch(removeAlerts([alert.productId]));
    toasts.showToast({
      type: 'info',
      message: 'Price alert removed',
      action: {
        label: 'Undo',
        onPress: () =>
          selectHasAlert(getState(), alert.productId) ||
          dispatch(addAlert(alert)),
      },
    });
  };
}

/** Sets an alert at the effective price of `product`, or removes the one that it has. */
export function toggleAlert(product: PricedProduct): AppThunk {
  return (dispatch, getState) => {
    const existingAlert = findByProductId(selectAlerts(getState()), product.id);
    const alert: SavedAlert = {
      productId: product.id,
      productName: product.name,
      baselinePriceCents: product.effectivePrice.priceCents,
    };
    if (existingAlert) {
      dispatch(removeAlert(existingAlert));
    } else if (dispatch(addAlert(alert))) {
      dispatch(confirmAlert(alert));
    }
  };
}

/** Queues the deletion of the listed alerts only, so one that another device sets meanwhile remains. */
export function clearAlerts(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      removeAlerts(selectAlerts(getState()).map(alert => alert.productId)),
    );
}

/** Reads the changes that the account's other devices have made. Never rejects. */
export function refreshAlerts(): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(registrationInvalidated());
    return dispatch(syncDeviceNow());
  };
}
