import {formatPrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {GradientPanel} from '../../../components/GradientPanel';
import {
  describeOffer,
  formatSaving,
  type OfferViewProps,
} from '../../../components/offer/offerText';
import {OfferTimeLeft} from '../../../components/offer/OfferTimeLeft';
import {
  IMAGE_INSET,
  ProductImage,
} from '../../../components/product/ProductImage';
import {splitProductName} from '../../../components/product/productText';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {RADII} from '../../../theme';

export const OFFER_BANNER_HEIGHT = 162;

export function OfferBanner(props: OfferViewProps): ReactNode {
  const {offer, product, nowMs} = props;
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={describeOffer(props)}
      onPress={() => navigation.push('ProductDetail', {productId: product.id})}
      style={styles.fill}>
      <GradientPanel style={[styles.fill, styles.panel]}>
        <View style={styles.text}>
          <Badge
            tone="highlight"
            label={formatSaving(product.effectivePrice) ?? 'Web offer'}
          />
          <AppText variant="section" color="onPrimary" numberOfLines={2}>
            {splitProductName(product).model}
          </AppText>
          <AppText variant="price" color="onPrimary">
            {formatPrice(product.effectivePrice.priceCents)}
          </AppText>
          <OfferTimeLeft offer={offer} nowMs={nowMs} color="onPrimaryMuted" />
        </View>
        <ProductImage url={product.imageUrls[0]} style={styles.image} />
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  panel: {
    minHeight: OFFER_BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    // Leaves room for the dots of the Pager.
    paddingBottom: 22,
  },
  text: {flex: 1, gap: 4},
  image: {
    width: '38%',
    maxWidth: 220,
    height: 124,
    borderRadius: RADII.card,
    ...IMAGE_INSET,
  },
});
