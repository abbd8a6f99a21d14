import {useDeferredValue, type ReactNode} from 'react';
import {useServices} from '../../context/ServicesContext';
import {
  useCatalogueField,
  useHasSynced,
  useSyncStatus,
} from '../../hooks/useCatalogue';
import {EmptyState, ErrorState} from '../EmptyState';
import {FirstSyncBanner, SyncProgress} from './FirstSyncBanner';

function FirstSyncState(): ReactNode {
  const {catalogueSync} = useServices();
  const status = useSyncStatus();
  const hasSynced = useHasSynced();
  const retrySync = (): unknown => catalogueSync.runSync();

  if (status.phase === 'waiting') {
    return status.reason === 'offline' ? (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message="Connect once to download the catalogue. After that you can browse it with no signal."
      />
    ) : (
      <EmptyState
        icon="wifi-arrow-down"
        title="Waiting for Wi-Fi"
        message="The catalogue downloads on Wi-Fi to spare your data plan. You can use mobile data just this once."
        action={{
          label: 'Download on mobile data',
          onPress: () => catalogueSync.runSync({allowMobileData: true}),
        }}
      />
    );
  }
  if (status.phase === 'failed') {
    return (
      <ErrorState
        title="The catalogue didn’t download"
        message={
          status.reason === 'storage'
            ? 'There isn’t enough free space on your phone. Free some and try again.'
            : 'Check your connection and try again.'
        }
        onRetry={retrySync}
      />
    );
  }
  return status.phase === 'idle' && hasSynced ? (
    <EmptyState
      icon="storefront-outline"
      title="No products yet"
      message="We’re still stocking the shelves. Please check back soon."
      action={{label: 'Check again', onPress: retrySync}}
    />
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title="Getting the catalogue"
      message="One download, and every product, price and specification works with no signal.">
      <SyncProgress status={status} />
    </EmptyState>
  );
}

/** Shows the first sync in place of `children` until the first products arrive, and above them until it completes. */
export function CatalogueGate({children}: {children: ReactNode}): ReactNode {
  // Deferring lets React mount `children` in slices while the download continues.
  const isEmpty = useDeferredValue(useCatalogueField('productCount') === 0);
  const hasSynced = useHasSynced();
  return isEmpty ? (
    <FirstSyncState />
  ) : (
    <>
      {!hasSynced && <FirstSyncBanner />}
      {children}
    </>
  );
}
