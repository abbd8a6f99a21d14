import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from '../account/accountSlice';
import {orderPlaced} from '../orders/ordersSlice';
import type {CheckoutDraft} from './checkoutForm';

interface AccountDraft {
  userId: string;
  values: CheckoutDraft;
}

interface PendingOrder {
  userId: string;
  idempotencyKey: string;
}

interface CheckoutState {
  draft: AccountDraft | null;
  /** At most one for each account. It outlives a sign-out, and ends only when its order comes back. */
  pendingOrders: PendingOrder[];
}

const initialState: CheckoutState = {draft: null, pendingOrders: []};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    draftChanged(
      state,
      {payload: {userId, values}}: PayloadAction<AccountDraft>,
    ) {
      // Copied, because the store freezes its state and react-hook-form mutates `values`.
      state.draft = {
        userId,
        values: {
          documentType: values.documentType,
          recipient: {...values.recipient},
          address: {...values.address},
          invoice: {...values.invoice},
        },
      };
    },
    orderKeyCreated(state, action: PayloadAction<PendingOrder>) {
      state.pendingOrders.push(action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => {
        state.draft = null;
      })
      .addCase(orderPlaced, (state, {payload: order}) => {
        state.draft = null;
        state.pendingOrders = state.pendingOrders.filter(
          ({userId}) => userId !== order.userId,
        );
      }),
  selectors: {
    selectCheckoutDraft: ({draft}, userId: string) =>
      draft?.userId === userId ? draft.values : undefined,
    selectOrderKey: ({pendingOrders}, userId: string) =>
      pendingOrders.find(order => order.userId === userId)?.idempotencyKey,
  },
});

export const {draftChanged, orderKeyCreated} = checkoutSlice.actions;
export const {selectCheckoutDraft, selectOrderKey} = checkoutSlice.selectors;
