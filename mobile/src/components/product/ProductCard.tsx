import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {PricedProduct} from '../../catalogue/types';
import {useTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {RADII} from '../../theme';
import {Card} from '../Card';
import {SkeletonBlock} from '../Skeleton';
import {Touchable} from '../Touchable';
import {FavouriteButton} from './FavouriteButton';
import {DiscountBadge} from './ProductBadges';
import {ProductImage} from './ProductImage';
import {ProductSummary} from './ProductSummary';
import {describeProduct} from './productText';

const IMAGE_HEIGHT = 120;

interface ProductCardProps {
  product: PricedProduct;
  nameLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** A product in a grid or a carousel. */
export const ProductCard = memo(function ProductCardView({
  product,
  nameLineCount,
  style,
}: ProductCardProps): ReactNode {
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  return (
    <Card padding={0} style={style}>
      <Touchable
        aria-label={describeProduct(product)}
        onPress={() =>
          navigation.push('ProductDetail', {productId: product.id})
        }
        style={styles.content}>
        <ProductImage url={product.imageUrls[0]} style={styles.image} />
        <DiscountBadge price={product.effectivePrice} style={styles.discount} />
        <ProductSummary product={product} nameLineCount={nameLineCount} />
      </Touchable>
      <View
        style={[styles.favouriteBackdrop, {backgroundColor: colors.onPrimary}]}
      />
      <FavouriteButton
        product={product}
        placement="image"
        style={styles.favourite}
      />
    </Card>
  );
});

export function ProductCardSkeleton({
  style,
}: Pick<ProductCardProps, 'style'>): ReactNode {
  return (
    <Card padding={8} style={[styles.skeleton, style]}>
      <SkeletonBlock height={IMAGE_HEIGHT} borderRadius={RADII.input} />
      <SkeletonBlock width="40%" height={10} />
      <SkeletonBlock height={32} />
      <SkeletonBlock width="55%" height={18} />
      <SkeletonBlock width="35%" height={20} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 8, padding: 12, paddingTop: 8},
  image: {height: IMAGE_HEIGHT, marginHorizontal: -4},
  skeleton: {gap: 9},
  discount: {position: 'absolute', top: 14, left: 14},
  favourite: {position: 'absolute', top: 5, right: 5},
  // Keeps the heart legible over any picture.
  favouriteBackdrop: {
    position: 'absolute',
    top: 11,
    right: 11,
    width: 32,
    height: 32,
    borderRadius: 16,
    pointerEvents: 'none',
  },
});
