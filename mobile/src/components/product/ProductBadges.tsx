import {
  calculateDiscountPercent,
  type EffectivePrice,
  type Product,
  type StockStatus,
} from '@voltagora/domain';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Tone} from '../../theme';
import {Badge} from '../Badge';

export const STOCK_BADGES: Record<StockStatus, {label: string; tone: Tone}> = {
  in_stock: {label: 'In stock', tone: 'success'},
  limited: {label: 'Limited stock', tone: 'warning'},
  out_of_stock: {label: 'Out of stock', tone: 'danger'},
};
export const STORE_ONLY_BADGE = {
  label: 'In stores only',
  tone: 'neutral',
} as const;

/** Returns the one badge that says most about whether `product` can be ordered. */
export function getAvailabilityBadge({onlineAvailable, stockStatus}: Product): {
  label: string;
  tone: Tone;
} {
  return onlineAvailable || stockStatus === 'out_of_stock'
    ? STOCK_BADGES[stockStatus]
    : STORE_ONLY_BADGE;
}

interface DiscountBadgeProps {
  price: Omit<EffectivePrice, 'offer'>;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a saving below 1%. */
export function DiscountBadge({price, style}: DiscountBadgeProps): ReactNode {
  const percent = calculateDiscountPercent(price);
  return (
    percent > 0 && (
      <Badge tone="discount" label={`−${percent}%`} style={style} />
    )
  );
}
