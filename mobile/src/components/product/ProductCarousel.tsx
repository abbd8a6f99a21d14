import {useMemo, type ReactNode} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {PricedProduct} from '../../catalogue/types';
import {BLOCK_GAP, PAGE_MARGIN} from '../../theme';
import {SectionHeader} from '../SectionHeader';
import {Skeleton} from '../Skeleton';
import {ProductCard, ProductCardSkeleton} from './ProductCard';

const CARD_WIDTH = 162;
const MAX_CARD_WIDTH = 270;

interface ProductCarouselProps {
  title: string;
  /** Undefined while loading. With no products, the whole section is hidden. */
  products: readonly PricedProduct[] | undefined;
  action?: ReactNode;
}

/** A titled row of cards inside a ScreenScrollView; it scrolls from edge to edge. */
export function ProductCarousel({
  title,
  products,
  action,
}: ProductCarouselProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const cardStyle = useMemo(
    () => ({
      width: Math.min(MAX_CARD_WIDTH, CARD_WIDTH * Math.max(1, fontScale)),
    }),
    [fontScale],
  );
  if (products?.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeader title={title}>{action}</SectionHeader>
      {products ? (
        <FlatList
          horizontal
          data={products}
          renderItem={({item}) => (
            <ProductCard product={item} nameLineCount={2} style={cardStyle} />
          )}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.row}
        />
      ) : (
        <Skeleton style={[styles.list, styles.row, styles.clipped]}>
          {[0, 1, 2].map(index => (
            <ProductCardSkeleton key={index} style={cardStyle} />
          ))}
        </Skeleton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 10},
  list: {marginHorizontal: -PAGE_MARGIN},
  row: {
    flexDirection: 'row',
    gap: BLOCK_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 3,
  },
  clipped: {overflow: 'hidden'},
});
