import {createSelector} from '@reduxjs/toolkit';
import {mergeBasketLines} from '@voltagora/domain';
import type {RootState} from '../../store';
import {findByProductId} from '../../utils/findByProductId';
import {selectUserId} from '../account/accountSlice';
import {selectSettings} from '../settings/settingsSlice';
import {calculateAccountLines} from './basketState';

export function selectOwnsAccountBasket(state: RootState): boolean {
  return state.basket.userId === selectUserId(state);
}

/** Returns whether edits go to the account. With basket transfer off, its pending edits wait. */
export function selectIsBasketSynced(state: RootState): boolean {
  return selectOwnsAccountBasket(state) && selectSettings(state).basketTransfer;
}

export const selectAccountLines = createSelector(
  [(state: RootState) => state.basket, selectOwnsAccountBasket],
  (basket, isOwner) => (isOwner ? calculateAccountLines(basket) : []),
);

/** The lines that the shopper sees. */
export const selectBasketLines = createSelector(
  [selectAccountLines, (state: RootState) => state.basket.guestLines],
  mergeBasketLines,
);

export function countItems(lines: readonly {qty: number}[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

export function selectBasketItemCount(state: RootState): number {
  return countItems(selectBasketLines(state));
}

/** Returns 0 for a product that is not in the basket. */
export function selectBasketQty(state: RootState, productId: string): number {
  return findByProductId(selectBasketLines(state), productId)?.qty ?? 0;
}
