import {useEffect, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {GradientPanel} from '../../../components/GradientPanel';
import {Icon} from '../../../components/Icon';
import {
  describeOffer,
  formatSaving,
  type OfferViewProps,
} from '../../../components/offer/offerText';
import {OfferTimeLeft} from '../../../components/offer/OfferTimeLeft';
import {PriceLabel} from '../../../components/product/PriceLabel';
import {
  DiscountBadge,
  getAvailabilityBadge,
} from '../../../components/product/ProductBadges';
import {ProductImage} from '../../../components/product/ProductImage';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {RADII} from '../../../theme';

const CARD_HEIGHT = 460;
// This share of the window's height keeps the price visible on a small phone.
const IMAGE_HEIGHT_FRACTION = 0.25;
const ENTRY_SPRING = {duration: 450, dampingRatio: 0.55};

/** Animates when it mounts, so each draw needs its own `key`. */
export function ShakerCard(props: OfferViewProps): ReactNode {
  const imageHeight = useWindowDimensions().height * IMAGE_HEIGHT_FRACTION;
  const {offer, product, nowMs} = props;
  const navigation = useAppNavigation();
  const saving = formatSaving(product.effectivePrice);
  useAnnouncement(product.name);

  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, ENTRY_SPRING)), [progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [
      {rotate: `${interpolate(progress.get(), [0, 1], [-10, 0])}deg`},
      {scale: interpolate(progress.get(), [0, 1], [0.8, 1])},
    ],
  }));

  return (
    <Animated.View style={[styles.frame, entryStyle]}>
      <Touchable
        aria-label={describeOffer(props)}
        onPress={() =>
          navigation.push('ProductDetail', {productId: product.id})
        }>
        <GradientPanel style={styles.panel}>
          <View style={[styles.row, styles.heading]}>
            <AppText
              variant="section"
              color="onPrimary"
              numberOfLines={2}
              style={styles.title}>
              {offer.title}
            </AppText>
            {saving !== null && <Badge tone="highlight" label={saving} />}
          </View>
          <Card padding={12} style={styles.product}>
            <ProductImage
              url={product.imageUrls[0]}
              size="detail"
              style={[styles.image, {height: imageHeight}]}
            />
            <DiscountBadge
              price={product.effectivePrice}
              style={styles.discount}
            />
            <AppText variant="section" numberOfLines={3}>
              {product.name}
            </AppText>
            <PriceLabel price={product.effectivePrice} variant="display" />
            <View style={styles.row}>
              <OfferTimeLeft offer={offer} nowMs={nowMs} />
              <Badge {...getAvailabilityBadge(product)} />
            </View>
          </Card>
          <View style={styles.link}>
            <AppText variant="bodyStrong" color="onPrimary">
              View product
            </AppText>
            <Icon name="chevron-right" size={20} color="onPrimary" />
          </View>
        </GradientPanel>
      </Touchable>
    </Animated.View>
  );
}

export function ShakerCardSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.frame}>
      <SkeletonBlock height={CARD_HEIGHT} borderRadius={RADII.sheet} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: 420, alignSelf: 'center'},
  panel: {gap: 12, padding: 12, borderRadius: RADII.sheet},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  heading: {paddingHorizontal: 6, paddingTop: 6},
  title: {flexShrink: 1},
  product: {gap: 6, borderWidth: 0},
  image: {marginBottom: 4},
  discount: {position: 'absolute', top: 20, left: 20},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 2,
  },
});
