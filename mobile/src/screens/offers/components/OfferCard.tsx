import {isOrderable} from '@voltagora/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {gridStyles} from '../../../components/gridStyles';
import {
  describeOffer,
  type OfferViewProps,
} from '../../../components/offer/offerText';
import {OfferTimeLeft} from '../../../components/offer/OfferTimeLeft';
import {PriceLabel} from '../../../components/product/PriceLabel';
import {
  DiscountBadge,
  getAvailabilityBadge,
} from '../../../components/product/ProductBadges';
import {
  IMAGE_INSET,
  ProductImage,
} from '../../../components/product/ProductImage';
import {joinUnits} from '../../../components/product/productText';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export const OFFER_CARD_HEIGHT = 146;

export const OfferCard = memo(function OfferCardView({
  isNew,
  ...props
}: OfferViewProps & {isNew: boolean}): ReactNode {
  const {offer, product, nowMs} = props;
  const navigation = useAppNavigation();
  return (
    <Card padding={0} style={gridStyles.card}>
      <Touchable
        aria-label={`${describeOffer(props)}${isNew ? ', New' : ''}`}
        onPress={() =>
          navigation.push('ProductDetail', {productId: product.id})
        }
        style={styles.content}>
        <ProductImage url={product.imageUrls[0]} style={styles.image} />
        <View style={styles.text}>
          <View style={styles.badges}>
            <DiscountBadge price={product.effectivePrice} />
            {isNew && <Badge tone="primary" label="New" />}
            {!isOrderable(product) && (
              <Badge {...getAvailabilityBadge(product)} />
            )}
          </View>
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {offer.title}
          </AppText>
          <AppText variant="name" numberOfLines={2}>
            {joinUnits(product.name)}
          </AppText>
          <PriceLabel price={product.effectivePrice} variant="section" />
          <OfferTimeLeft offer={offer} nowMs={nowMs} />
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
  },
  image: {width: '34%', maxWidth: 140, height: 112, ...IMAGE_INSET},
  text: {flex: 1, gap: 2},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 2},
});
