import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../catalogue/types';
import {BLOCK_GAP, PAGE_MARGIN} from '../../theme';
import {SectionHeader} from '../SectionHeader';
import {Skeleton} from '../Skeleton';
import {ProductCard, ProductCardSkeleton} from './ProductCard';

interface ProductCarouselProps {
  title: string;
  /** Undefined while loading. With no products, the whole section is hidden. */
  products: readonly PricedProduct[] | undefined;
  action?: ReactNode;
}

function renderCard({item}: {item: PricedProduct}): ReactElement {
  return <ProductCard product={item} style={styles.card} />;
}

/** A titled row of cards inside a ScreenScrollView; it scrolls from edge to edge. */
export function ProductCarousel({
  title,
  products,
  action,
}: ProductCarouselProps): ReactNode {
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
          renderItem={renderCard}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.row}
        />
      ) : (
        <Skeleton style={[styles.list, styles.row, styles.clipped]}>
          {[0, 1, 2].map(index => (
            <ProductCardSkeleton key={index} style={styles.card} />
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
  card: {width: 162},
});
