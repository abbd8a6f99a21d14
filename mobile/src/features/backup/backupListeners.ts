import {isAnyOf} from '@reduxjs/toolkit';
import type {BackupUpdate} from '@voltagora/domain';
import {Mutex} from 'async-mutex';
import type {AppThunk, StartListening} from '../../store';
import {signedIn, signedOut} from '../account/accountSlice';
import {runAccountTask} from '../account/accountThunks';
import {
  favouriteAdded,
  favouriteRemoved,
  favouritesReplaced,
} from '../favourites/favouritesSlice';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';
import {runSilently} from '../lifecycle/runSilently';
import {settingsChanged} from '../settings/settingsSlice';
import {
  selectDeviceFavourites,
  selectShouldQueueChanges,
} from './backupSelectors';
import {backupStarted, backupStopped, updateQueued} from './backupSlice';
import {fetchBackup, syncBackup} from './backupThunks';

function queueUpdate(update: Partial<BackupUpdate>): AppThunk {
  return (dispatch, getState) => {
    if (selectShouldQueueChanges(getState())) {
      dispatch(updateQueued(update));
    }
  };
}

function addChangeListeners(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: ({payload}, {dispatch}) =>
      dispatch(queueUpdate({settings: payload})),
  });
  startListening({
    actionCreator: favouriteAdded,
    effect: ({payload}, {dispatch}) =>
      dispatch(queueUpdate({addedFavourites: [payload]})),
  });
  startListening({
    actionCreator: favouriteRemoved,
    effect: ({payload}, {dispatch}) =>
      dispatch(queueUpdate({removedProductIds: [payload]})),
  });
}

function addSessionListeners(startListening: StartListening): void {
  // Finds the backup that a new phone is offered.
  startListening({
    actionCreator: signedIn,
    effect: async (_action, {dispatch, getState}) => {
      if (!getState().backup.isLinked) {
        await dispatch(runSilently(fetchBackup()));
      }
    },
  });
  // The next account must neither see the backed-up favourites nor upload them as its own.
  startListening({
    actionCreator: signedOut,
    effect: (_action, {dispatch, getOriginalState}) => {
      dispatch(favouritesReplaced(selectDeviceFavourites(getOriginalState())));
      dispatch(settingsChanged({backupEnabled: false}));
    },
  });
}

export function addBackupListeners(startListening: StartListening): void {
  addChangeListeners(startListening);
  addSessionListeners(startListening);

  const syncMutex = new Mutex();
  startListening({
    matcher: isAnyOf(
      serverSyncRequested,
      signedIn,
      backupStarted,
      backupStopped,
      updateQueued,
    ),
    effect: async (_action, {cancelActiveListeners, dispatch, pause}) => {
      // Of the triggers during one sync, only the last starts another.
      cancelActiveListeners();
      await pause(syncMutex.waitForUnlock());
      await dispatch(
        runAccountTask(() =>
          syncMutex.runExclusive(() => dispatch(syncBackup())),
        ),
      );
    },
  });
}
