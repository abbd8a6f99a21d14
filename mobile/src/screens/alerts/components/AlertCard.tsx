import {formatPrice} from '@voltagora/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {gridStyles} from '../../../components/gridStyles';
import {IconButton} from '../../../components/IconButton';
import {PriceChart} from '../../../components/product/PriceChart';
import {ProductImage} from '../../../components/product/ProductImage';
import {joinUnits} from '../../../components/product/productText';
import {Touchable} from '../../../components/Touchable';
import type {SavedAlert} from '../../../features/alerts/alertEdits';
import {removeAlert} from '../../../features/alerts/alertsThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {usePriceHistory} from '../../../hooks/usePriceHistory';
import type {Tone} from '../../../theme';

export const ALERT_CARD_HEIGHT = 136;

function getChangeBadge(
  baselineCents: number,
  currentCents: number | undefined,
): {label: string; tone: Tone} {
  if (currentCents === undefined) {
    return {label: 'Not in the catalogue', tone: 'neutral'};
  }
  if (currentCents === baselineCents) {
    return {label: 'No change yet', tone: 'neutral'};
  }
  const difference = formatPrice(Math.abs(currentCents - baselineCents));
  return currentCents < baselineCents
    ? {label: `Down ${difference}`, tone: 'success'}
    : {label: `Up ${difference}`, tone: 'warning'};
}

function HistoryChart({product}: {product: PricedProduct}): ReactNode {
  const {series} = usePriceHistory(product);
  return (
    series &&
    series.lowestCents < series.highestCents && (
      <PriceChart series={series} height={44} />
    )
  );
}

interface AlertCardProps {
  alert: SavedAlert;
  /** Undefined when the product is not in the local catalogue. */
  product: PricedProduct | undefined;
}

export const AlertCard = memo(function AlertCardView({
  alert,
  product,
}: AlertCardProps): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {productId, baselinePriceCents} = alert;
  const name = product?.name ?? alert.productName ?? 'Unavailable product';
  const badge = getChangeBadge(
    baselinePriceCents,
    product?.effectivePrice.priceCents,
  );
  const baselinePrice = formatPrice(baselinePriceCents);
  const currentPrice =
    product && formatPrice(product.effectivePrice.priceCents);
  return (
    <Card padding={0} style={gridStyles.card}>
      <Touchable
        aria-label={`${name}, ${badge.label}, ${baselinePrice} when set${currentPrice ? `, now ${currentPrice}` : ''}`}
        onPress={() => navigation.push('ProductDetail', {productId})}
        style={styles.content}>
        <View style={styles.summary}>
          <ProductImage url={product?.imageUrls[0]} style={styles.image} />
          <View style={styles.text}>
            <AppText variant="name" numberOfLines={2}>
              {joinUnits(name)}
            </AppText>
            <Badge {...badge} />
          </View>
        </View>
        {product && <HistoryChart product={product} />}
        <View style={styles.prices}>
          <View>
            <AppText variant="label" color="textSecondary">
              When set
            </AppText>
            <AppText variant="price">{baselinePrice}</AppText>
          </View>
          {product && (
            <View>
              <AppText variant="label" color="textSecondary" align="right">
                Now
              </AppText>
              <AppText variant="section" color="primaryText">
                {currentPrice}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={`Remove alert for ${name}`}
        onPress={() => dispatch(removeAlert(alert))}
        style={styles.removeButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'space-between', gap: 8, padding: 12},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: 32,
  },
  image: {width: 64, height: 64},
  text: {flex: 1, gap: 6},
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  removeButton: {position: 'absolute', top: 22, right: 2},
});
