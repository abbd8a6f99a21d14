import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {Deferred} from '../../../components/Deferred';
import {useWideColumnCount} from '../../../hooks/useColumnCount';
import {BLOCK_GAP, PAGE_MARGIN} from '../../../theme';
import {ImagePager} from './ImagePager';
import {PriceHistoryCard} from './PriceHistoryCard';
import {ProductHeading} from './ProductHeading';

// On a phone, this share of the window's height keeps the price visible without scrolling.
const IMAGE_HEIGHT_FRACTION = 0.3;
const SPLIT_IMAGE_HEIGHT = 320;

/** The pictures, above the name and prices on a phone and beside them on a tablet. */
export function ProductOverview({
  product,
}: {
  product: PricedProduct;
}): ReactNode {
  const {height} = useWindowDimensions();
  const isSplit = useWideColumnCount() > 1;
  return (
    <View style={isSplit ? styles.row : styles.stack}>
      <View style={isSplit && styles.imageColumn}>
        <ImagePager
          product={product}
          height={
            isSplit
              ? SPLIT_IMAGE_HEIGHT
              : Math.round(height * IMAGE_HEIGHT_FRACTION)
          }
          widthFraction={isSplit ? 0.5 : 1}
        />
      </View>
      <View style={[styles.stack, isSplit && styles.textColumn]}>
        <ProductHeading product={product} />
        <Deferred>
          <PriceHistoryCard product={product} />
        </Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: BLOCK_GAP},
  row: {flexDirection: 'row', gap: PAGE_MARGIN / 2},
  imageColumn: {width: '50%', paddingRight: PAGE_MARGIN},
  textColumn: {flex: 1, justifyContent: 'space-between'},
});
