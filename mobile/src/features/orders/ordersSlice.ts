import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Order} from '@voltagora/domain';
import {ordersApi} from '../../services/ordersApi';
import {isSessionStart, signedOut} from '../account/accountSlice';

interface OrdersState {
  userId: string | null;
  /** Newest first. */
  items: Order[];
}

const initialState: OrdersState = {userId: null, items: []};

function storeOrders(state: OrdersState, orders: readonly Order[]): void {
  const ordersById = new Map(state.items.map(order => [order.id, order]));
  for (const order of orders) {
    // A status history only grows, so a shorter one comes from an older response.
    const storedLength = ordersById.get(order.id)?.statusHistory.length ?? 0;
    if (
      order.userId === state.userId &&
      order.statusHistory.length >= storedLength
    ) {
      ordersById.set(order.id, order);
    }
  }
  state.items = [...ordersById.values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    /** Dispatched once for each order placed from this device. */
    orderPlaced(state, action: PayloadAction<Order>) {
      storeOrders(state, [action.payload]);
    },
  },
  extraReducers: builder => {
    const {listOrders, getOrder, cancelOrder} = ordersApi.endpoints;
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(isSessionStart, (state, {payload: user}) =>
        state.userId === user.id ? state : {userId: user.id, items: []},
      )
      .addMatcher(listOrders.matchFulfilled, (state, {payload}) =>
        storeOrders(
          state,
          payload.pages.flatMap(page => page.orders),
        ),
      )
      .addMatcher(
        isAnyOf(getOrder.matchFulfilled, cancelOrder.matchFulfilled),
        (state, {payload}) => storeOrders(state, [payload]),
      );
  },
});

export const {orderPlaced} = ordersSlice.actions;
