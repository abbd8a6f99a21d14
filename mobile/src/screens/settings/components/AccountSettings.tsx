import type {ReactNode} from 'react';
import {RowGroup} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {selectUserId} from '../../../features/account/accountSlice';
import {isEmptyUpdate} from '../../../features/backup/backupChanges';
import {selectIsBackupActive} from '../../../features/backup/backupSelectors';
import {useAppSelector} from '../../../hooks/useAppStore';
import type {RootState} from '../../../store';
import {formatRecentTime} from '../formatRecentTime';
import {useBackupControls} from '../useBackupControls';
import {BackupDialogs} from './BackupDialogs';
import {SettingSwitch} from './SettingSwitch';
import {TaskRow} from './TaskRow';

function selectBackupSubtitle(state: RootState): string {
  const {storedBackup, pendingUpdate, isDeletionPending} = state.backup;
  if (!selectUserId(state)) {
    return 'Sign in to save your settings';
  }
  if (!selectIsBackupActive(state)) {
    return isDeletionPending
      ? 'Waiting to delete your backup'
      : 'Save settings and favourites';
  }
  return storedBackup && isEmptyUpdate(pendingUpdate)
    ? `Last saved ${formatRecentTime(storedBackup.updatedAt)}`
    : 'Changes waiting to be saved';
}

export function AccountSettings(): ReactNode {
  const isBackupActive = useAppSelector(selectIsBackupActive);
  const backupSubtitle = useAppSelector(selectBackupSubtitle);
  const controls = useBackupControls();
  const isStarting = controls.isChecking && !isBackupActive;
  return (
    <>
      <RowGroup label="Account">
        <SettingSwitch
          name="autoSignIn"
          icon="login"
          title="Automatic sign-in"
          subtitle="Stay signed in on this phone"
        />
        <SettingSwitch
          name="basketTransfer"
          icon="basket-outline"
          title="Basket transfer"
          subtitle="Carry your basket across devices"
        />
        <SwitchRow
          icon="cloud-upload-outline"
          title="Cloud backup"
          subtitle={isStarting ? 'Looking for a backup…' : backupSubtitle}
          isOn={isBackupActive}
          disabled={controls.isChecking}
          onChange={controls.setBackupEnabled}
        />
        {isBackupActive && (
          <TaskRow
            icon="cloud-download-outline"
            title="Restore from backup"
            subtitle="Get what your account has saved"
            isBusy={controls.isChecking}
            onPress={controls.checkBackup}
          />
        )}
      </RowGroup>
      <BackupDialogs dialog={controls.dialog} onClose={controls.closeDialog} />
    </>
  );
}
