import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {selectUserId} from '../../features/account/accountSlice';
import {selectIsBackupActive} from '../../features/backup/backupSelectors';
import {fetchBackup, startBackup} from '../../features/backup/backupThunks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRetryableThunk} from '../../hooks/useRetryableThunk';

export type BackupDialog = 'restore' | 'stop' | null;

interface BackupControls {
  dialog: BackupDialog;
  isChecking: boolean;
  /** Offers the account's backup, or starts the first one. */
  checkBackup(): void;
  setBackupEnabled(isEnabled: boolean): void;
  closeDialog(): void;
}

export function useBackupControls(): BackupControls {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAppSelector(selectUserId) !== undefined;
  const isBackupActive = useAppSelector(selectIsBackupActive);
  const [dialog, setDialog] = useState<BackupDialog>(null);
  const [checkBackup, isChecking] = useRetryableThunk(async dispatch => {
    if (await dispatch(fetchBackup())) {
      setDialog('restore');
    } else {
      dispatch(startBackup());
    }
  });

  // A guest's request to switch backup on continues when Sign In returns here.
  const isAwaitingSignInRef = useRef(false);
  const resumeRequest = useEffectEvent(() => {
    if (isAwaitingSignInRef.current && isSignedIn && !isBackupActive) {
      void checkBackup();
    }
    isAwaitingSignInRef.current = false;
  });
  useEffect(() => {
    if (isFocused) {
      resumeRequest();
    }
  }, [isFocused]);

  function setBackupEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      setDialog('stop');
    } else if (isSignedIn) {
      void checkBackup();
    } else {
      isAwaitingSignInRef.current = true;
      navigation.navigate('SignIn');
    }
  }

  return {
    dialog: isFocused ? dialog : null,
    isChecking,
    checkBackup,
    setBackupEnabled,
    closeDialog: () => setDialog(null),
  };
}
