import type {ReactNode} from 'react';
import {RowGroup} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {useServices} from '../../../context/ServicesContext';
import {syncCatalogueNow} from '../../../features/lifecycle/syncThunks';
import {selectIsPushActive} from '../../../features/notifications/notificationsSelectors';
import {setPushEnabled} from '../../../features/notifications/notificationsThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useCatalogueField, useSyncStatus} from '../../../hooks/useCatalogue';
import {formatRecentTime} from '../formatRecentTime';
import {SettingSwitch} from './SettingSwitch';
import {TaskRow} from './TaskRow';

function SyncRow(): ReactNode {
  const dispatch = useAppDispatch();
  const {toasts} = useServices();
  const {phase} = useSyncStatus();
  const lastSyncAtMs = useCatalogueField('lastSyncAtMs');
  const isSyncing = phase === 'downloading' || phase === 'indexing';
  const lastSyncText =
    lastSyncAtMs === null
      ? 'Not synced yet'
      : `Last synced ${formatRecentTime(lastSyncAtMs)}`;

  async function syncCatalogue(): Promise<void> {
    if (await dispatch(syncCatalogueNow())) {
      toasts.showToast({
        type: 'success',
        message: 'The catalogue is up to date',
      });
    }
  }

  return (
    <TaskRow
      icon="sync"
      title="Sync now"
      subtitle={isSyncing ? 'Updating the catalogue…' : lastSyncText}
      isBusy={isSyncing}
      onPress={syncCatalogue}
    />
  );
}

export function DataSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const isPushActive = useAppSelector(selectIsPushActive);
  return (
    <RowGroup label="Notifications and data">
      <SwitchRow
        icon="bell-outline"
        title="Push notifications"
        subtitle="Prices, offers, orders, newsletter"
        isOn={isPushActive}
        onChange={isEnabled => dispatch(setPushEnabled(isEnabled))}
      />
      <SettingSwitch
        name="mobileDataSync"
        icon="signal-cellular-3"
        title="Use mobile data for sync"
        subtitle="Update prices away from Wi-Fi"
      />
      <SyncRow />
    </RowGroup>
  );
}
