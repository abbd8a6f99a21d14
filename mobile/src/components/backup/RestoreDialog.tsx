import type {ReactNode} from 'react';
import {selectStoredBackup} from '../../features/backup/backupSelectors';
import {restoreBackup} from '../../features/backup/backupThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {formatCount, formatDateTime} from '../../utils/formatting';
import {ConfirmDialog, type ConfirmDialogProps} from '../ConfirmDialog';

/** Offers the signed-in customer's backup, as last read. */
export function RestoreDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onClose' | 'children'>,
): ReactNode {
  const dispatch = useAppDispatch();
  const backup = useAppSelector(selectStoredBackup);
  return (
    backup && (
      <ConfirmDialog
        {...props}
        icon="cloud-download-outline"
        title="Restore your backup?"
        message={`It holds your settings and ${formatCount(backup.favourites.length, 'favourite')}, saved on ${formatDateTime(backup.updatedAt)}. This phone keeps its own favourites and backs up from now on.`}
        confirmLabel="Restore"
        onConfirm={() => dispatch(restoreBackup(backup))}
      />
    )
  );
}
