import {ordersApi} from '../../services/ordersApi';
import type {AppThunk} from '../../store';
import {runAccountTask} from '../account/accountThunks';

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
