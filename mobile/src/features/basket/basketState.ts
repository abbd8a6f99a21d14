import {
  mergeBasketLines,
  type Basket,
  type BasketLine,
} from '@voltagora/domain';
import {findByProductId} from '../../utils/findByProductId';
import {
  affectsProduct,
  applyEdit,
  enqueueEdit,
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
  /** The products of the requests since the latest response, which the server may have written. */
  unacknowledgedIds: string[];
  /** `unacknowledgedIds` as it was at Clear basket. The next response hides their lines too. */
  clearedIds: string[];
}

export const initialState: BasketState = {
  guestLines: [],
  userId: null,
  accountLines: [],
  accountUpdatedAt: null,
  pendingEdits: [],
  clearedAt: null,
  unacknowledgedIds: [],
  clearedIds: [],
};

function isAfterClear(updatedAt: string, clearedAt: string | null): boolean {
  return clearedAt === null || Date.parse(updatedAt) > Date.parse(clearedAt);
}

/** Returns the account's visible lines as they will be once the pending edits are sent. */
export function calculateAccountLines({
  accountLines,
  clearedAt,
  pendingEdits,
}: BasketState): BasketLine[] {
  return pendingEdits.reduce<BasketLine[]>(
    applyEdit,
    accountLines.filter(line => isAfterClear(line.updatedAt, clearedAt)),
  );
}

// Unacknowledged merges return to the guest lines with their keys, so they are neither lost nor added twice.
export function replaceAccount(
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
    mergeKey: findByProductId(lines, line.productId)?.mergeKey,
  }));
  return {...initialState, userId, guestLines};
}

export function hasPendingEdit(state: BasketState, productId: string): boolean {
  return state.pendingEdits.some(edit => affectsProduct(edit, productId));
}

export function enqueueRemoval(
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

// Advances `clearedAt` past the writes that preceded Clear basket. A product edited since then stays visible.
export function hideClearedWrites(state: BasketState): void {
  for (const {productId, updatedAt} of state.accountLines) {
    if (
      state.clearedIds.includes(productId) &&
      isAfterClear(updatedAt, state.clearedAt) &&
      !hasPendingEdit(state, productId)
    ) {
      state.clearedAt = updatedAt;
    }
  }
  state.clearedIds = [];
}
