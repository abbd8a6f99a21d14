import {formatPrice} from '@voltagora/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {PriceChangeBadge} from '../../../components/order/PriceChangeBadge';
import {getAvailabilityBadge} from '../../../components/product/ProductBadges';
import {ProductImage} from '../../../components/product/ProductImage';
import {joinUnits} from '../../../components/product/productText';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {Touchable} from '../../../components/Touchable';
import {
  changeLineQty,
  removeFromBasket,
} from '../../../features/basket/basketThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch} from '../../../hooks/useAppStore';
import type {BasketItem} from '../../../hooks/useBasketItems';
import {SwipeToRemove} from './SwipeToRemove';

function AvailabilityBadge({product, status}: BasketItem): ReactNode {
  const badge = product && getAvailabilityBadge(product);
  return status === 'unavailable' ? (
    <Badge tone="danger" label={badge?.label ?? 'Not in the catalogue'} />
  ) : (
    badge && <Badge {...badge} />
  );
}

function ProductLink({
  item,
  isSwiping,
}: {
  item: BasketItem;
  isSwiping: boolean;
}): ReactNode {
  const {productId, product, name} = item;
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => isSwiping || navigation.push('ProductDetail', {productId})}
      style={styles.product}>
      <ProductImage url={product?.imageUrls[0]} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="name" numberOfLines={3}>
          {joinUnits(name)}
        </AppText>
        <AvailabilityBadge {...item} />
      </View>
    </Touchable>
  );
}

function QuantityRow({
  productId,
  name,
  qty,
  unitPriceCents,
}: BasketItem): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.controls}>
      <QuantityStepper
        qty={qty}
        productName={name}
        onChange={nextQty => dispatch(changeLineQty(productId, nextQty))}
      />
      <View accessible style={styles.amounts}>
        <AppText variant="price" color="primaryText">
          {formatPrice(qty * unitPriceCents)}
        </AppText>
        {qty > 1 && (
          <AppText
            variant="caption"
            color="textSecondary">{`${formatPrice(unitPriceCents)} each`}</AppText>
        )}
      </View>
    </View>
  );
}

/** Takes the item's fields as props, so a change to one line redraws one card. */
export const BasketLineCard = memo(function BasketLineCardView(
  item: BasketItem,
): ReactNode {
  const {productId, name, unitPriceCents, status} = item;
  const dispatch = useAppDispatch();
  const removeLine = (): void => dispatch(removeFromBasket([productId]));
  return (
    <SwipeToRemove onRemove={removeLine}>
      {isSwiping => (
        <Card role="group" aria-label={name} padding={10} style={styles.card}>
          <View style={styles.row}>
            <ProductLink item={item} isSwiping={isSwiping} />
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={`Remove ${name}`}
              onPress={removeLine}
              style={styles.removeButton}
            />
          </View>
          {status === 'available' && (
            <PriceChangeBadge
              previousCents={item.priceAtAddCents}
              currentCents={unitPriceCents}
            />
          )}
          {status !== 'unavailable' && <QuantityRow {...item} />}
        </Card>
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  card: {gap: 8},
  row: {flexDirection: 'row'},
  product: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  image: {width: 72, height: 72},
  text: {flex: 1, gap: 6},
  removeButton: {marginTop: -4, marginRight: -6},
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  amounts: {flexGrow: 1, alignItems: 'flex-end', paddingRight: 4},
});
