import {BRAND_SPEC_KEY, formatPrice, type Product} from '@voltagora/domain';
import type {PricedProduct} from '../../catalogue/types';
import {getAvailabilityBadge} from './ProductBadges';

/** Returns the brand, and the name without that brand at its start, for display on two lines. */
export function splitProductName({name, specs}: Product): {
  brand: string | undefined;
  model: string;
} {
  const brand = specs[BRAND_SPEC_KEY];
  const remainder =
    brand && name.toLowerCase().startsWith(brand.toLowerCase())
      ? /^[®™]?\s+(?:[-–]\s+)?(.+)/.exec(name.slice(brand.length))?.[1]
      : undefined;
  return {brand, model: remainder ?? name};
}

/** Puts a no-break space between a number and a short unit, so `1 TB` stays on one line. */
export function joinUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z]{1,2}(?: |$))/gi, '$1\u00A0');
}

/** Returns the accessible name of a card that opens `product`. */
export function describeProduct(product: PricedProduct): string {
  const {priceCents, previousPriceCents} = product.effectivePrice;
  return [
    product.name,
    formatPrice(priceCents),
    previousPriceCents !== null && `was ${formatPrice(previousPriceCents)}`,
    getAvailabilityBadge(product).label,
  ]
    .filter(Boolean)
    .join(', ');
}
