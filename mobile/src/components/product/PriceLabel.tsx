import {formatPrice, type EffectivePrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';

interface PriceLabelProps {
  price: Omit<EffectivePrice, 'offer'>;
  variant?: 'price' | 'section' | 'display';
}

export function PriceLabel({
  price: {priceCents, previousPriceCents},
  variant = 'price',
}: PriceLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant={variant} color="primaryText">
        {formatPrice(priceCents)}
      </AppText>
      {previousPriceCents !== null && (
        <AppText
          variant="caption"
          color="textSecondary"
          accessibilityHint="Previous price"
          style={styles.previousPrice}>
          {formatPrice(previousPriceCents)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
  previousPrice: {textDecorationLine: 'line-through'},
});
