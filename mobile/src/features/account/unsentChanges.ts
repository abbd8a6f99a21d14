import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';

/**
 * Returns the display name of each area with changes that a sign-out would discard.
 * An unsent basket merge and an unsent favourite stay on the device, so neither counts.
 */
export const selectUnsentAreaNames = createSelector(
  [
    (state: RootState) => state.basket,
    (state: RootState) => state.alerts,
    (state: RootState) => state.backup,
  ],
  (basket, alerts, {isDeletionPending, pendingUpdate}) =>
    [
      basket.pendingEdits.some(edit => edit.type !== 'merge') && 'basket',
      alerts.pendingEdits.length > 0 && 'price alert',
      (isDeletionPending || pendingUpdate.removedProductIds.length > 0) &&
        'backup',
    ].filter(name => name !== false),
);
