import type {ReactNode} from 'react';
import {useHasSynced, type CatalogueRead} from '../../hooks/useCatalogue';
import {ErrorState} from '../EmptyState';
import {ListSkeleton} from '../Skeleton';
import {CatalogueGate} from './CatalogueGate';

interface CatalogueListLoaderProps<Item> {
  read: CatalogueRead<readonly Item[]>;
  emptyState: ReactNode;
  /** Receives at least one item. */
  children(items: readonly Item[]): ReactNode;
}

/** Shows the loading, error, first-sync and empty states of a list that arrives with the catalogue. */
export function CatalogueListLoader<Item>({
  read: {data: items, hasFailed, retryRead},
  emptyState,
  children,
}: CatalogueListLoaderProps<Item>): ReactNode {
  const hasSynced = useHasSynced();
  if (hasFailed) {
    return <ErrorState onRetry={retryRead} />;
  }
  if (!items) {
    return <ListSkeleton />;
  }
  if (items.length === 0) {
    return hasSynced ? emptyState : <CatalogueGate>{emptyState}</CatalogueGate>;
  }
  return children(items);
}
