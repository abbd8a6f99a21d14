import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../catalogue/types';
import {useColumnCount, useWideColumnCount} from '../../hooks/useColumnCount';
import {gridStyles} from '../gridStyles';
import {FavouriteButton} from '../product/FavouriteButton';
import {ProductCard, ProductCardSkeleton} from '../product/ProductCard';
import {ProductRow} from '../product/ProductRow';
import {ListSkeleton, Skeleton, SkeletonBlock} from '../Skeleton';
import type {ProductWindow} from './useProductWindow';

export type ProductLayout = 'grid' | 'list';

// FlashList would otherwise follow the first visible product to its new index after a sort.
const FIXED_SCROLL_POSITION = {disabled: true};
// Every row within this distance of the viewport is redrawn at each keystroke and filter.
const DRAW_DISTANCE = 250;
const VIEWABILITY_CONFIG = {minimumViewTime: 0};

interface ProductFlashListProps {
  productWindow: ProductWindow;
  layout: ProductLayout;
  onVisibleIndexChange(index: number): void;
  onProductOpen?(): void;
}

export function ProductFlashList({
  productWindow: {query, rows},
  layout,
  onVisibleIndexChange,
  onProductOpen,
}: ProductFlashListProps): ReactNode {
  const columnCount = useColumnCount();
  const wideColumnCount = useWideColumnCount();
  const listRef = useRef<FlashListRef<PricedProduct | null>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const renderItem = useCallback(
    ({item: product}: {item: PricedProduct | null}) => (
      <View style={gridStyles.cell}>
        {layout === 'grid' &&
          (product ? (
            <ProductCard product={product} style={gridStyles.card} />
          ) : (
            <ProductCardSkeleton />
          ))}
        {layout === 'list' &&
          (product ? (
            <ProductRow product={product} onOpen={onProductOpen}>
              <FavouriteButton product={product} placement="row" />
            </ProductRow>
          ) : (
            <SkeletonBlock height={114} />
          ))}
      </View>
    ),
    [layout, onProductOpen],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      numColumns={layout === 'grid' ? columnCount : wideColumnCount}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) => {
        const index = viewableItems.at(-1)?.index;
        if (typeof index === 'number') {
          onVisibleIndexChange(index);
        }
      }}
      onEndReached={() => onVisibleIndexChange(rows.length - 1)}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={gridStyles.content}
    />
  );
}

export function ProductListSkeleton({
  layout,
}: {
  layout: ProductLayout;
}): ReactNode {
  const columnCount = useColumnCount();
  return layout === 'list' ? (
    <ListSkeleton />
  ) : (
    <Skeleton style={[gridStyles.content, styles.skeleton]}>
      {Array.from({length: 2 * columnCount}, (_cell, index) => (
        <View
          key={index}
          style={[gridStyles.cell, {width: `${100 / columnCount}%`}]}>
          <ProductCardSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
  },
});
