import type {Backup} from '@voltagora/domain';
import type {RootState} from '../../store';
import {selectUserId} from '../account/accountSlice';
import {
  selectFavourites,
  type SavedFavourite,
} from '../favourites/favouritesSlice';
import {selectSettings} from '../settings/settingsSlice';

function selectOwnsBackup(state: RootState): boolean {
  return state.backup.userId === selectUserId(state);
}

/** Stays true while the session is expired, so that changes wait for the next sign-in. */
export function selectShouldQueueChanges(state: RootState): boolean {
  return state.backup.isLinked && selectSettings(state).backupEnabled;
}

export function selectIsBackupActive(state: RootState): boolean {
  return selectOwnsBackup(state) && selectShouldQueueChanges(state);
}

/** Returns the signed-in customer's backup, as last read. */
export function selectStoredBackup(state: RootState): Backup | null {
  return selectOwnsBackup(state) ? state.backup.storedBackup : null;
}

/** Returns whether the account has a backup that this device has neither used nor declined. */
export function selectHasRestoreOffer(state: RootState): boolean {
  return selectStoredBackup(state) !== null && !state.backup.isLinked;
}

/** Returns the favourites that a sign-out keeps: those that the account's backup does not hold for this device. */
export function selectDeviceFavourites(state: RootState): SavedFavourite[] {
  const {storedBackup, isLinked, isDeletionPending} = state.backup;
  const backedUpIds = new Set(
    isLinked && !isDeletionPending
      ? storedBackup?.favourites.map(item => item.productId)
      : [],
  );
  return selectFavourites(state).filter(
    item => !backedUpIds.has(item.productId),
  );
}
