import type {Retailer} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {selectIsOffline} from '../../features/lifecycle/lifecycleSlice';
import {selectRetailer} from '../../features/retailer/retailerSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRetryToast} from '../../hooks/useRetryToast';
import {getErrorMessage} from '../../services/errorMessages';
import {useGetRetailerQuery} from '../../services/retailerApi';
import {BLOCK_GAP, PAGE_MARGIN, RADII} from '../../theme';
import {EmptyState, ErrorState} from '../EmptyState';
import {Skeleton, SkeletonBlock} from '../Skeleton';

/** Shows the stored retailer details while it refreshes them, or why there are none yet. */
export function RetailerLoader({
  children,
}: {
  children(retailer: Retailer): ReactNode;
}): ReactNode {
  const retailer = useAppSelector(selectRetailer);
  const isOffline = useAppSelector(selectIsOffline);
  const query = useGetRetailerQuery(undefined, {
    refetchOnMountOrArgChange: true,
    skip: isOffline,
  });
  useRetryToast(query);

  if (retailer) {
    return children(retailer);
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message="Connect to the internet once, and this page stays on your phone."
      />
    );
  }
  return query.isError ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={query.refetch}
    />
  ) : (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={150} borderRadius={RADII.chip} />
      <SkeletonBlock width="35%" />
      <SkeletonBlock height={124} borderRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: BLOCK_GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: 4},
});
