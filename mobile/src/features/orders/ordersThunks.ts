import {hasErrorCode} from '../../services/apiError';
import {UNTRACKED} from '../../services/baseApi';
import {ordersApi} from '../../services/ordersApi';
import type {AppThunk} from '../../store';
import {runAccountTask} from '../account/accountThunks';
import {selectOrder} from './ordersSelectors';

/** Re-reads the newest orders, so that they are current and readable offline. Never rejects. */
export function refreshOrders(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runAccountTask(userId => {
        const query = dispatch(
          ordersApi.endpoints.listOrders.initiate(
            {userId},
            {forceRefetch: true},
          ),
        );
        return query.unwrap().finally(query.unsubscribe);
      }),
    );
}

function refreshOrder(orderId: string): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runAccountTask(userId => {
        const query = dispatch(
          ordersApi.endpoints.getOrder.initiate(
            {userId, orderId},
            {forceRefetch: true},
          ),
        );
        return query.unwrap().finally(query.unsubscribe);
      }),
    );
}

export function cancelOrder(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(
        ordersApi.endpoints.cancelOrder.initiate(orderId, UNTRACKED),
      ).unwrap();
    } catch (error) {
      // Either the order has moved on, or an attempt whose response was lost has cancelled it.
      if (hasErrorCode(error, 'invalid_transition')) {
        await dispatch(refreshOrder(orderId));
      }
      if (selectOrder(getState(), orderId)?.status !== 'cancelled') {
        throw error;
      }
    }
  };
}
