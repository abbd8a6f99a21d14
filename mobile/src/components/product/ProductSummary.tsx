import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../catalogue/types';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {PriceLabel} from './PriceLabel';
import {getAvailabilityBadge} from './ProductBadges';
import {joinUnits, splitProductName} from './productText';

/** The text of a ProductCard or a ProductRow: brand, name, price and availability. */
export function ProductSummary({
  product,
  nameLineCount = 3,
}: {
  product: PricedProduct;
  nameLineCount?: number;
}): ReactNode {
  const {brand, model} = splitProductName(product);
  return (
    <View style={styles.summary}>
      <AppText variant="label" color="textSecondary" numberOfLines={1}>
        {brand ?? product.code}
      </AppText>
      <AppText variant="name" numberOfLines={nameLineCount} style={styles.name}>
        {joinUnits(model)}
      </AppText>
      <PriceLabel price={product.effectivePrice} />
      <Badge {...getAvailabilityBadge(product)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, gap: 3},
  // Aligns the prices of neighbouring cards.
  name: {marginBottom: 'auto'},
});
