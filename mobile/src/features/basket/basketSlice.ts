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
import {isSessionStart, signedOut} from '../account/accountSlice';
import {orderPlaced} from '../orders/ordersSlice';
import {
  affectsProduct,
  applyEdit,
  enqueueEdit,
  findLine,
  type LineEdit,
  type PendingEdit,
} from './basketEdits';

interface GuestLine extends BasketLine {
  /** The idempotency key of a merge of this line that a sign-out interrupted. */
  mergeKey?: string;
}

export interface BasketState {
  /** Lines that exist only on this device. */
  guestLines: GuestLine[];
  /** The account that owns every field below. */
  userId: string | null;
  /** The server's lines in its latest response, which had `accountUpdatedAt`. */
  accountLines: Basket['lines'];
  accountUpdatedAt: string | null;
  /** Oldest first. */
  pendingEdits: PendingEdit[];
  /** Account lines no newer than this are hidden on this device. */
  clearedAt: string | null;
  /** The first edit that Clear basket dropped; its request may have been in flight. */
  clearedEditId: string | null;
}

const initialState: BasketState = {
  guestLines: [],
  userId: null,
  accountLines: [],
  accountUpdatedAt: null,
  pendingEdits: [],
  clearedAt: null,
  clearedEditId: null,
};

/** Returns the account's visible lines as they will be once the pending edits are sent. */
export function calculateAccountLines({
  accountLines,
  clearedAt,
  pendingEdits,
}: BasketState): BasketLine[] {
  return pendingEdits.reduce<BasketLine[]>(
    applyEdit,
    accountLines.filter(
      line =>
        clearedAt === null ||
        Date.parse(line.updatedAt) > Date.parse(clearedAt),
    ),
  );
}

// Unacknowledged merges return to the guest lines with their keys, so they are neither lost nor added twice.
function replaceAccount(
  state: BasketState,
  userId: string | null,
): BasketState {
  const lines: GuestLine[] = [
    ...state.pendingEdits.flatMap(edit =>
      edit.type === 'merge'
        ? edit.lines.map(line => ({...line, mergeKey: edit.id}))
        : [],
    ),
    ...state.guestLines,
  ];
  const guestLines = mergeBasketLines([], lines).map(line => ({
    ...line,
    mergeKey: findLine(lines, line.productId)?.mergeKey,
  }));
  return {...initialState, userId, guestLines};
}

function enqueueRemoval(
  state: BasketState,
  productId: string,
  causeId: string,
): void {
  state.pendingEdits = enqueueEdit(state.pendingEdits, {
    type: 'remove',
    productId,
    id: `${causeId}:${productId}`,
  });
}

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
          findLine(state.accountLines, line.productId) &&
          !findLine(visibleLines, line.productId)
        ) {
          enqueueRemoval(state, line.productId, idempotencyKey);
        }
      }
      linesByKey.forEach((lines, id) =>
        state.pendingEdits.push({type: 'merge', id, lines}),
      );
      state.guestLines = [];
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
      state.pendingEdits = state.pendingEdits.filter(({id}) => id !== editId);
      if (editId === state.clearedEditId) {
        state.clearedAt = basket.updatedAt;
      }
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
      state.clearedEditId = state.pendingEdits[0]?.id ?? state.clearedEditId;
      state.pendingEdits = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => replaceAccount(state, null))
      .addCase(orderPlaced, (state, {payload: order}) => {
        const isRetained = (line: BasketLine): boolean =>
          !findLine(order.lines, line.productId);
        state.guestLines = state.guestLines.filter(isRetained);
        state.accountLines = state.accountLines.filter(isRetained);
        // The server removed the ordered lines, but an edit that arrives later would restore them.
        for (const {productId} of order.lines) {
          if (
            state.pendingEdits.some(edit => affectsProduct(edit, productId))
          ) {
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
  accountBasketReceived,
  editRejected,
  guestLinesCleared,
  accountLinesCleared,
} = basketSlice.actions;

/** Sends the pending edits, or reads the account basket when there are none. */
export const basketSyncRequested = createAction('basket/syncRequested');
