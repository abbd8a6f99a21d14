import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Backup, BackupUpdate} from '@voltagora/domain';
import {isSessionStart, signedOut} from '../account/accountSlice';
import {combineUpdates, EMPTY_UPDATE, subtractUpdate} from './backupChanges';

interface BackupState {
  /** The account that owns the other fields. */
  userId: string | null;
  /** The server's backup, as last read. */
  storedBackup: Backup | null;
  /** True once backup has been switched on for `userId` on this device, even if it is off again. */
  isLinked: boolean;
  pendingUpdate: BackupUpdate;
  isDeletionPending: boolean;
}

const initialState: BackupState = {
  userId: null,
  storedBackup: null,
  isLinked: false,
  pendingUpdate: EMPTY_UPDATE,
  isDeletionPending: false,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupReceived(state, {payload}: PayloadAction<Backup | null>) {
      state.storedBackup = payload;
    },
    restoreDeclined(state) {
      if (!state.isLinked) {
        state.storedBackup = null;
      }
    },
    backupStarted(state, {payload}: PayloadAction<BackupUpdate>) {
      state.isLinked = true;
      state.isDeletionPending = false;
      state.pendingUpdate = combineUpdates(state.pendingUpdate, payload);
    },
    backupStopped(state, {payload}: PayloadAction<{shouldDelete: boolean}>) {
      state.isDeletionPending = payload.shouldDelete;
      state.pendingUpdate = EMPTY_UPDATE;
    },
    backupDeleted(state) {
      state.storedBackup = null;
      state.isDeletionPending = false;
    },
    updateQueued(state, {payload}: PayloadAction<Partial<BackupUpdate>>) {
      state.pendingUpdate = combineUpdates(state.pendingUpdate, {
        ...EMPTY_UPDATE,
        ...payload,
      });
    },
    updateApplied(
      state,
      {payload}: PayloadAction<{update: BackupUpdate; backup: Backup | null}>,
    ) {
      state.storedBackup = payload.backup;
      state.pendingUpdate = subtractUpdate(state.pendingUpdate, payload.update);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(isSessionStart, (state, {payload: user}) =>
        state.userId === user.id ? state : {...initialState, userId: user.id},
      );
  },
});

export const {
  backupReceived,
  restoreDeclined,
  backupStarted,
  backupStopped,
  backupDeleted,
  updateQueued,
  updateApplied,
} = backupSlice.actions;
