import {formatPrice} from '@voltagora/domain';

export function describeFreeDelivery(shortfallCents: number): string {
  return shortfallCents > 0
    ? `Add ${formatPrice(shortfallCents)} more for free delivery`
    : 'Your delivery is free';
}
