import {isOrderable} from '@voltagora/domain';
import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {PriceLabel} from '../../../components/product/PriceLabel';
import {
  DiscountBadge,
  STOCK_BADGES,
  STORE_ONLY_BADGE,
} from '../../../components/product/ProductBadges';
import {splitProductName} from '../../../components/product/productText';

/** The brand, code, name, price and availability of `product`. */
export function ProductHeading({product}: {product: PricedProduct}): ReactNode {
  const {brand} = splitProductName(product);
  const {effectivePrice} = product;
  const {offer} = effectivePrice;
  return (
    <View style={styles.heading}>
      <AppText selectable variant="label" color="textSecondary">
        {brand ? `${brand} · Code ${product.code}` : `Code ${product.code}`}
      </AppText>
      <AppText
        role="heading"
        variant={product.name.length > 70 ? 'section' : 'title'}>
        {product.name}
      </AppText>
      <View style={styles.priceRow}>
        <PriceLabel price={effectivePrice} variant="display" />
        <DiscountBadge price={effectivePrice} style={styles.discount} />
      </View>
      <View style={styles.badges}>
        <Badge {...STOCK_BADGES[product.stockStatus]} />
        {isOrderable(product) && (
          <Badge tone="primary" label="Available online" />
        )}
        {!product.onlineAvailable && <Badge {...STORE_ONLY_BADGE} />}
        {offer && (
          <Badge
            tone="highlight"
            label={`Offer until ${dayjs(offer.validUntil).format('D MMM')}`}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 4},
  priceRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    marginVertical: 4,
  },
  discount: {alignSelf: 'center'},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
