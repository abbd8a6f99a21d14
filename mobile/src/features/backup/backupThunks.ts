import {
  DEFAULT_SETTINGS,
  MAX_FAVOURITE_COUNT,
  type Backup,
} from '@voltagora/domain';
import {backupApi} from '../../services/backupApi';
import {UNTRACKED} from '../../services/baseApi';
import type {AppThunk} from '../../store';
import {formatCount} from '../../utils/formatting';
import {
  favouritesReplaced,
  selectFavourites,
  selectIsFavourite,
} from '../favourites/favouritesSlice';
import {mergeFavourites} from '../favourites/mergeFavourites';
import {selectSettings, settingsChanged} from '../settings/settingsSlice';
import {diffSettings, isEmptyUpdate} from './backupChanges';
import {selectIsBackupActive, selectStoredBackup} from './backupSelectors';
import {
  backupDeleted,
  backupReceived,
  backupStarted,
  backupStopped,
  updateApplied,
} from './backupSlice';

const {endpoints} = backupApi;

export function fetchBackup(): AppThunk<Promise<Backup | null>> {
  return async dispatch => {
    const backup = await dispatch(
      endpoints.fetchBackup.initiate(undefined, UNTRACKED),
    ).unwrap();
    dispatch(backupReceived(backup));
    return backup;
  };
}

/**
 * Switches backup on; `fetchBackup` must precede it. An existing backup
 * loses no favourite, and none of its settings is replaced by a default.
 */
export function startBackup(): AppThunk {
  return (dispatch, getState) => {
    const baseline = selectStoredBackup(getState()) ? DEFAULT_SETTINGS : {};
    dispatch(
      backupStarted({
        settings: diffSettings(selectSettings(getState()), baseline),
        addedFavourites: selectFavourites(getState()),
        removedProductIds: [],
      }),
    );
    dispatch(settingsChanged({backupEnabled: true}));
  };
}

export function stopBackup(options: {shouldDelete: boolean}): AppThunk {
  return dispatch => {
    dispatch(settingsChanged({backupEnabled: false}));
    dispatch(backupStopped(options));
  };
}

/** Adds the favourites of `backup`, applies its settings except push, and switches backup on. */
export function restoreBackup({settings, favourites}: Backup): AppThunk {
  return (dispatch, getState, {toasts}) => {
    const {pushEnabled, backupEnabled, ...restoredSettings} = settings;
    dispatch(settingsChanged(restoredSettings));
    dispatch(
      favouritesReplaced(
        mergeFavourites(selectFavourites(getState()), favourites),
      ),
    );
    dispatch(startBackup());
    const omittedCount = favourites.filter(
      ({productId}) => !selectIsFavourite(getState(), productId),
    ).length;
    toasts.showToast(
      omittedCount === 0
        ? {type: 'success', message: 'Your backup is restored'}
        : {
            type: 'info',
            message: `Restored, except for ${formatCount(omittedCount, 'favourite')}. You can save up to ${MAX_FAVOURITE_COUNT}.`,
          },
    );
  };
}

// An update would otherwise recreate a part of a backup that another device has deleted.
function stopIfDeleted(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {toasts}) => {
    const hadBackup =
      selectIsBackupActive(getState()) &&
      selectStoredBackup(getState()) !== null;
    if (hadBackup && !(await dispatch(fetchBackup()))) {
      dispatch(stopBackup({shouldDelete: false}));
      toasts.showToast({
        type: 'info',
        message:
          'Your backup was deleted elsewhere, so cloud backup is now off.',
      });
    }
  };
}

function sendPendingUpdate(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {settings, addedFavourites, removedProductIds} =
      getState().backup.pendingUpdate;
    const update = {
      settings,
      removedProductIds: removedProductIds.slice(0, MAX_FAVOURITE_COUNT),
      // Additions wait for the last removals, or the server's limit could discard a favourite.
      addedFavourites:
        removedProductIds.length > MAX_FAVOURITE_COUNT
          ? []
          : addedFavourites.slice(0, MAX_FAVOURITE_COUNT),
    };
    const backup = await dispatch(
      endpoints.updateBackup.initiate(update, UNTRACKED),
    ).unwrap();
    dispatch(updateApplied({update, backup}));
  };
}

/** Sends the pending deletion or changes, which stay queued when it rejects. Runs must not overlap. */
export function syncBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().backup.isDeletionPending) {
      await dispatch(
        endpoints.deleteBackup.initiate(undefined, UNTRACKED),
      ).unwrap();
      dispatch(backupDeleted());
    }
    await dispatch(stopIfDeleted());
    while (
      selectIsBackupActive(getState()) &&
      !isEmptyUpdate(getState().backup.pendingUpdate)
    ) {
      await dispatch(sendPendingUpdate());
    }
  };
}
