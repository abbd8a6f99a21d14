import {memo, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  EMPTY_FILTERS,
  type ProductQuery,
  type ProductSource,
} from '../../catalogue/types';
import {PAGE_MARGIN} from '../../theme';
import {Banner} from '../Banner';
import {Deferred, SKELETON_DELAY_MS} from '../Deferred';
import {EmptyState, ErrorState} from '../EmptyState';
import {getDefaultSort} from './defaultSort';
import {listActiveFilters} from './filterEditing';
import {ListToolbar} from './ListToolbar';
import {
  ProductFlashList,
  ProductListSkeleton,
  type ProductLayout,
} from './ProductFlashList';
import {ResultSummary} from './ResultSummary';
import {useProductWindow} from './useProductWindow';

interface ProductResultsProps {
  /** Must be memoized. */
  source: ProductSource;
  layout: ProductLayout;
  /** Shown when `source` has no products and no filter is active. */
  emptyState: ReactNode;
  onProductOpen?(): void;
}

/** The products of `source`, with their count, sort and filters. */
export const ProductResults = memo(function ProductResultsView({
  source,
  layout,
  emptyState,
  onProductOpen,
}: ProductResultsProps): ReactNode {
  const [{sort, filters}, setOptions] = useState<Omit<ProductQuery, 'source'>>({
    sort: getDefaultSort(source),
    filters: EMPTY_FILTERS,
  });
  const query = useMemo(
    () => ({source, sort, filters}),
    [filters, sort, source],
  );
  const {
    data: productWindow,
    hasFailed,
    retryRead,
    moveWindow,
  } = useProductWindow(query);

  function renderBody(): ReactNode {
    if (!productWindow) {
      return hasFailed ? (
        <ErrorState onRetry={retryRead} />
      ) : (
        <Deferred delayMs={SKELETON_DELAY_MS}>
          <ProductListSkeleton layout={layout} />
        </Deferred>
      );
    }
    if (productWindow.result.totalCount > 0) {
      return (
        <ProductFlashList
          productWindow={productWindow}
          layout={layout}
          onVisibleIndexChange={moveWindow}
          onProductOpen={onProductOpen}
        />
      );
    }
    return listActiveFilters(productWindow.query.filters).length === 0 ? (
      emptyState
    ) : (
      <EmptyState
        icon="filter-off-outline"
        title="No products match"
        message="Remove a filter or two to see more."
        action={{
          label: 'Clear filters',
          onPress: () => setOptions({sort, filters: EMPTY_FILTERS}),
        }}
      />
    );
  }

  return (
    <>
      <ListToolbar query={query} onChange={setOptions} />
      <ResultSummary
        totalCount={productWindow?.result.totalCount}
        filters={filters}
        onChange={nextFilters => setOptions({sort, filters: nextFilters})}
      />
      {productWindow?.result.isPartialMatch &&
        productWindow.result.totalCount > 0 && (
          <Banner
            icon="information-outline"
            message="No product has every word. These are the closest matches."
            style={styles.banner}
          />
        )}
      {renderBody()}
    </>
  );
});

const styles = StyleSheet.create({
  banner: {marginHorizontal: PAGE_MARGIN, marginBottom: 6},
});
