import {
  createAction,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  mergeBasketLines,
  type Basket,
  type BasketLine,
} from '@voltagora/domain';
import {findByProductId} from '../../utils/findByProductId';
import {isSessionStart, signedOut} from '../account/accountSlice';
import {orderPlaced} from '../orders/ordersSlice';
import {
  applyEdit,
  enqueueEdit,
  type LineEdit,
  type PendingEdit,
} from './basketEdits';
import {
  calculateAccountLines,
  enqueueRemoval,
  hasPendingEdit,
  hideClearedWrites,
  initialState,
  replaceAccount,
} from './basketState';

export const basketSlice = createSlice({
  name: 'basket',
  initialState,
  reducers: {
    guestLineEdited(state, action: PayloadAction<LineEdit>) {
      state.guestLines = applyEdit(state.guestLines, action.payload);
    },
    accountLineEdited: {
      prepare: (edit: LineEdit) => ({payload: {...edit, id: nanoid()}}),
      reducer(state, {payload: edit}: PayloadAction<LineEdit & {id: string}>) {
        state.pendingEdits = enqueueEdit(state.pendingEdits, edit);
        // The edit sets the displayed quantity, which included a guest line of the same product.
        state.guestLines = applyEdit(state.guestLines, {
          type: 'remove',
          productId: edit.productId,
        });
      },
    },
    guestLinesTransferred(
      state,
      {payload: idempotencyKey}: PayloadAction<string>,
    ) {
      const visibleLines = calculateAccountLines(state);
      const linesByKey = new Map<string, BasketLine[]>();
      for (const {mergeKey = idempotencyKey, ...line} of state.guestLines) {
        linesByKey.set(mergeKey, [...(linesByKey.get(mergeKey) ?? []), line]);
        // The server would otherwise add the quantity of a line that Clear basket hides.
        if (
          findByProductId(state.accountLines, line.productId) &&
          !findByProductId(visibleLines, line.productId)
        ) {
          enqueueRemoval(state, line.productId, idempotencyKey);
        }
      }
      linesByKey.forEach((lines, id) =>
        state.pendingEdits.push({type: 'merge', id, lines}),
      );
      state.guestLines = [];
    },
    editSent(state, {payload: edit}: PayloadAction<PendingEdit>) {
      const lines = edit.type === 'merge' ? edit.lines : [edit];
      state.unacknowledgedIds = [
        ...new Set([
          ...state.unacknowledgedIds,
          ...lines.map(line => line.productId),
        ]),
      ];
    },
    /** `editId` names the edit that `basket` is the response to. */
    accountBasketReceived(
      state,
      {
        payload: {basket, editId},
      }: PayloadAction<{basket: Basket; editId?: string}>,
    ) {
      state.accountLines = basket.lines;
      state.accountUpdatedAt = basket.updatedAt;
      hideClearedWrites(state);
      state.unacknowledgedIds = [];
      state.pendingEdits = state.pendingEdits.filter(({id}) => id !== editId);
    },
    editRejected(state, {payload: editId}: PayloadAction<string>) {
      const edit = state.pendingEdits.find(({id}) => id === editId);
      if (edit?.type === 'merge') {
        state.guestLines = mergeBasketLines(state.guestLines, edit.lines);
      }
      state.pendingEdits = state.pendingEdits.filter(({id}) => id !== editId);
    },
    guestLinesCleared(state) {
      state.guestLines = [];
    },
    accountLinesCleared(state) {
      state.clearedAt = state.accountUpdatedAt;
      state.clearedIds = state.unacknowledgedIds;
      state.pendingEdits = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => replaceAccount(state, null))
      .addCase(orderPlaced, (state, {payload: order}) => {
        const isRetained = (line: BasketLine): boolean =>
          !findByProductId(order.lines, line.productId);
        state.guestLines = state.guestLines.filter(isRetained);
        state.accountLines = state.accountLines.filter(isRetained);
        // The server removed the ordered lines, but an edit that arrives later would restore them.
        for (const {productId} of order.lines) {
          if (hasPendingEdit(state, productId)) {
            enqueueRemoval(state, productId, order.id);
          }
        }
      })
      .addMatcher(isSessionStart, (state, {payload: user}) =>
        state.userId === user.id ? state : replaceAccount(state, user.id),
      ),
});

export const {
  guestLineEdited,
  accountLineEdited,
  guestLinesTransferred,
  editSent,
  accountBasketReceived,
  editRejected,
  guestLinesCleared,
  accountLinesCleared,
} = basketSlice.actions;

/** Sends the pending edits, or reads the account basket when there are none. */
export const basketSyncRequested = createAction('basket/syncRequested');
