import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../hooks/useAppStore';
import {useCatalogueField, useSyncStatus} from '../hooks/useCatalogue';
import {PAGE_MARGIN} from '../theme';
import {formatDateTime} from '../utils/formatting';
import {Banner} from './Banner';

/**
 * Goes under the header of a screen that shows prices. Appears while the device is offline,
 * and while a sync has failed or waits for Wi-Fi.
 */
export function OfflineBanner({
  offlineLabel = 'Offline',
}: {
  offlineLabel?: string;
}): ReactNode {
  const isDisconnected = useAppSelector(selectIsOffline);
  const status = useSyncStatus();
  const lastSyncAtMs = useCatalogueField('lastSyncAtMs');
  const isOffline =
    isDisconnected ||
    (status.phase === 'failed' && status.reason === 'network');
  const isOutdated =
    isOffline || status.phase === 'failed' || status.phase === 'waiting';
  const message = [
    isOffline && offlineLabel,
    isOutdated &&
      lastSyncAtMs !== null &&
      `Prices as of ${formatDateTime(lastSyncAtMs)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    message !== '' && (
      <Banner
        icon={isOffline ? 'cloud-off-outline' : 'clock-outline'}
        tone="warning"
        message={message}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: PAGE_MARGIN, marginBottom: 8},
});
