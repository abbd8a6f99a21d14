import type {Order} from '@voltagora/domain';
import type {RootState} from '../../store';
import {selectUserId} from '../account/accountSlice';

const NO_ORDERS: readonly Order[] = [];

/** Returns the signed-in customer's loaded orders, newest first. */
export function selectOrders(state: RootState): readonly Order[] {
  return state.orders.userId === selectUserId(state)
    ? state.orders.items
    : NO_ORDERS;
}

export function selectOrder(
  state: RootState,
  orderId: string,
): Order | undefined {
  return selectOrders(state).find(order => order.id === orderId);
}
