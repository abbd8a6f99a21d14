import {formatPrice, type OrderLine} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useProducts} from '../../hooks/useProducts';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {ProductImage} from '../product/ProductImage';
import {PriceChangeBadge} from './PriceChangeBadge';

export interface SummaryLine extends OrderLine {
  /** The unit price that the shopper saw earlier; marked when it differs. */
  previousUnitPriceCents?: number;
  isUnavailable?: boolean;
}

function OrderLineRow({
  line,
  imageUrl,
}: {
  line: SummaryLine;
  imageUrl: string | undefined;
}): ReactNode {
  const {
    name,
    qty,
    unitPriceCents,
    previousUnitPriceCents = unitPriceCents,
  } = line;
  return (
    <View accessible style={styles.row}>
      <ProductImage url={imageUrl} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="name" numberOfLines={3}>
          {name}
        </AppText>
        <View style={styles.amounts}>
          <AppText
            variant="caption"
            color="textSecondary">{`${qty} × ${formatPrice(unitPriceCents)}`}</AppText>
          <AppText variant="bodyStrong">
            {formatPrice(qty * unitPriceCents)}
          </AppText>
        </View>
        {line.isUnavailable ? (
          <Badge tone="danger" label="Not available" />
        ) : (
          <PriceChangeBadge
            previousCents={previousUnitPriceCents}
            currentCents={unitPriceCents}
          />
        )}
      </View>
    </View>
  );
}

/** Renders one row for each of `lines`, with the picture from the local catalogue. */
export function OrderLineList({
  lines,
}: {
  lines: readonly SummaryLine[];
}): ReactNode {
  const {data: products} = useProducts(lines.map(line => line.productId));
  return lines.map(line => (
    <OrderLineRow
      key={line.productId}
      line={line}
      imageUrl={products?.get(line.productId)?.imageUrls[0]}
    />
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  image: {width: 52, height: 52},
  text: {flex: 1, gap: 2},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
