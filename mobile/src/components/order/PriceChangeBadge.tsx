import {formatPrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {Badge} from '../Badge';

interface PriceChangeBadgeProps {
  previousCents: number;
  currentCents: number;
}

/** Renders nothing when the prices are equal. */
export function PriceChangeBadge({
  previousCents,
  currentCents,
}: PriceChangeBadgeProps): ReactNode {
  return (
    previousCents !== currentCents && (
      <Badge
        tone={currentCents < previousCents ? 'success' : 'warning'}
        label={`Was ${formatPrice(previousCents)}, now ${formatPrice(currentCents)}`}
      />
    )
  );
}
