import {formatPrice, type Order} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card, Divider} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ProductImage} from '../../../components/product/ProductImage';
import {Touchable} from '../../../components/Touchable';
import {countItems} from '../../../features/basket/basketSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useProducts} from '../../../hooks/useProducts';
import {BLOCK_GAP} from '../../../theme';
import {formatCount, formatDate} from '../../../utils/formatting';
import {ORDER_STATUS_APPEARANCES} from '../orderStatusAppearances';

const MAX_IMAGE_COUNT = 2;

export function OrderCard({order}: {order: Order}): ReactNode {
  const navigation = useAppNavigation();
  const productIds = order.lines
    .slice(0, MAX_IMAGE_COUNT)
    .map(line => line.productId);
  const {data: products} = useProducts(productIds);
  const {label, tone} = ORDER_STATUS_APPEARANCES[order.status];
  const date = formatDate(order.createdAt);
  const total = formatPrice(order.totalCents);
  return (
    <Card padding={0} style={styles.card}>
      <Touchable
        aria-label={`Order ${order.number}, ${label}, ${date}, ${total}`}
        onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
        style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.number}>
            <AppText variant="price">{order.number}</AppText>
            <AppText
              variant="caption"
              color="textSecondary">{`${date} · ${formatCount(countItems(order.lines), 'item')}`}</AppText>
          </View>
          <Badge label={label} tone={tone} />
        </View>
        <Divider />
        <View style={styles.row}>
          {productIds.map((productId, index) => (
            <ProductImage
              key={index}
              url={products?.get(productId)?.imageUrls[0]}
              style={styles.image}
            />
          ))}
          <View style={styles.text}>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {order.lines.map(line => line.name).join(', ')}
            </AppText>
            <AppText variant="price" color="primaryText">
              {total}
            </AppText>
          </View>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: BLOCK_GAP},
  content: {gap: 10, padding: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
  number: {flexShrink: 1},
  text: {flex: 1},
  image: {width: 56, height: 56},
});
