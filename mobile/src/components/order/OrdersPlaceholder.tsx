import type {ReactNode} from 'react';
import {selectIsOffline} from '../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {getErrorMessage} from '../../services/errorMessages';
import {EmptyState, ErrorState} from '../EmptyState';
import {ListSkeleton} from '../Skeleton';

interface OrdersPlaceholderProps {
  query: {error?: unknown; isFetching: boolean; refetch(): unknown};
}

/** The offline, error or loading state of a `query` for orders that are not stored on the device. */
export function OrdersPlaceholder({query}: OrdersPlaceholderProps): ReactNode {
  if (useAppSelector(selectIsOffline)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message="Connect to load your orders. After that, you can read them without a signal."
      />
    );
  }
  return query.error && !query.isFetching ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={query.refetch}
    />
  ) : (
    <ListSkeleton />
  );
}
