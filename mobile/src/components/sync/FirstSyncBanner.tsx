import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useSyncStatus} from '../../hooks/useCatalogue';
import type {SyncStatus} from '../../sync/types';
import {PAGE_MARGIN} from '../../theme';
import {formatCount, formatInteger} from '../../utils/formatting';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {ProgressBar} from '../ProgressBar';

function describeProgress(status: SyncStatus): string {
  if (status.phase === 'indexing') {
    return 'Preparing search…';
  }
  return status.phase === 'downloading' && status.totalCount > 0
    ? `Downloading ${formatInteger(status.completedCount)} of ${formatCount(status.totalCount, 'product')}`
    : 'Connecting…';
}

export function SyncProgress({status}: {status: SyncStatus}): ReactNode {
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Catalogue download"
        fraction={
          'totalCount' in status
            ? status.completedCount / Math.max(1, status.totalCount)
            : 0
        }
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {describeProgress(status)}
      </AppText>
    </View>
  );
}

/** Says that the catalogue on screen is only the part downloaded so far. */
export function FirstSyncBanner(): ReactNode {
  const {catalogueSync} = useServices();
  const status = useSyncStatus();
  const needsWifi =
    status.phase === 'waiting' && status.reason === 'wifi_required';
  const canResume = needsWifi || status.phase === 'failed';
  return (
    <View style={styles.banner}>
      {status.phase === 'waiting' || status.phase === 'failed' ? (
        <Banner
          icon="progress-download"
          message="Only part of the catalogue is on your phone."
          action={
            canResume
              ? {
                  label: needsWifi ? 'Use mobile data' : 'Resume',
                  onPress: () =>
                    catalogueSync.runSync({allowMobileData: needsWifi}),
                }
              : undefined
          }
        />
      ) : (
        <SyncProgress status={status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: 6},
  banner: {marginHorizontal: PAGE_MARGIN, marginBottom: 8},
});
