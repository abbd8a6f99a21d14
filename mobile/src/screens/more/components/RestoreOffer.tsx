import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RestoreDialog} from '../../../components/backup/RestoreDialog';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {selectHasRestoreOffer} from '../../../features/backup/backupSelectors';
import {restoreDeclined} from '../../../features/backup/backupSlice';
import {fetchBackup} from '../../../features/backup/backupThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useRetryableThunk} from '../../../hooks/useRetryableThunk';

/** Appears after a sign-in on a phone that has not used the account's backup. */
export function RestoreOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const hasOffer = useAppSelector(selectHasRestoreOffer);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [openDialog, isFetching] = useRetryableThunk(async () =>
    setIsDialogVisible((await dispatch(fetchBackup())) !== null),
  );
  return (
    hasOffer && (
      <Card padding={0} style={styles.card}>
        <ListRow
          icon="cloud-download-outline"
          tone="success"
          title="Restore your backup"
          subtitle="Bring your favourites and settings to this phone"
          trailing={null}
          disabled={isFetching}
          onPress={openDialog}
          style={styles.row}
        />
        <IconButton
          variant="plain"
          icon="close"
          label="Dismiss the backup offer"
          onPress={() => dispatch(restoreDeclined())}
        />
        <RestoreDialog
          isVisible={isDialogVisible}
          onClose={() => setIsDialogVisible(false)}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1, paddingRight: 0},
});
