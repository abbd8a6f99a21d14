import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../catalogue/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsStacked} from '../../hooks/useColumnCount';
import {Card} from '../Card';
import {Touchable} from '../Touchable';
import {ProductImage} from './ProductImage';
import {ProductSummary} from './ProductSummary';
import {describeProduct} from './productText';

interface ProductRowProps {
  product: PricedProduct;
  /** Called before Product Detail opens. */
  onOpen?(): void;
  /** Plain IconButtons, stacked at the end of the row. */
  children?: ReactNode;
}

/** A product in a vertical list. */
export function ProductRow({
  product,
  onOpen,
  children,
}: ProductRowProps): ReactNode {
  const isStacked = useIsStacked();
  const navigation = useAppNavigation();
  return (
    <Card padding={0} style={styles.card}>
      <Touchable
        aria-label={describeProduct(product)}
        onPress={() => {
          onOpen?.();
          navigation.push('ProductDetail', {productId: product.id});
        }}
        style={[styles.content, !isStacked && styles.inline]}>
        <ProductImage url={product.imageUrls[0]} style={styles.image} />
        <View style={!isStacked && styles.text}>
          <ProductSummary product={product} />
        </View>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexDirection: 'row'},
  content: {
    flex: 1,
    gap: 12,
    padding: 10,
    paddingRight: 0,
  },
  inline: {flexDirection: 'row', alignItems: 'center'},
  image: {width: 92, height: 92},
  text: {flex: 1},
  actions: {justifyContent: 'space-between', padding: 4},
});
