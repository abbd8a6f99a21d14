import type {ReactNode} from 'react';
import {RestoreDialog} from '../../../components/backup/RestoreDialog';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {selectIsBackupActive} from '../../../features/backup/backupSelectors';
import {startBackup, stopBackup} from '../../../features/backup/backupThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import type {AppThunk} from '../../../store';
import type {BackupDialog} from '../useBackupControls';

export function BackupDialogs({
  dialog,
  onClose,
}: {
  dialog: BackupDialog;
  onClose(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const isBackupActive = useAppSelector(selectIsBackupActive);

  function applyChoice(thunk: AppThunk): void {
    onClose();
    dispatch(thunk);
  }

  return (
    <>
      <RestoreDialog isVisible={dialog === 'restore'} onClose={onClose}>
        {!isBackupActive && (
          <Button
            label="Turn on without restoring"
            variant="secondary"
            onPress={() => applyChoice(startBackup())}
          />
        )}
      </RestoreDialog>
      <ConfirmDialog
        isVisible={dialog === 'stop' && isBackupActive}
        isDestructive
        icon="cloud-off-outline"
        title="Turn off cloud backup?"
        message="Your settings and favourites stay on this phone. You can keep the copy in your account, or delete it."
        confirmLabel="Turn off and delete copy"
        onConfirm={() => dispatch(stopBackup({shouldDelete: true}))}
        onClose={onClose}>
        <Button
          label="Turn off and keep copy"
          onPress={() => applyChoice(stopBackup({shouldDelete: false}))}
        />
      </ConfirmDialog>
    </>
  );
}
