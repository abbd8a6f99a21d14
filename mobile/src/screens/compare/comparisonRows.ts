import {formatPrice} from '@voltagora/domain';
import type {PricedProduct} from '../../catalogue/types';
import {getAvailabilityBadge} from '../../components/product/ProductBadges';

const MISSING_VALUE = '–';

export interface ComparisonRow {
  label: string;
  /** One for each product. */
  values: string[];
  isDifferent: boolean;
}

function createRow(label: string, values: string[]): ComparisonRow {
  return {label, values, isDifferent: new Set(values).size > 1};
}

/** Returns price, availability and the union of the spec keys of `products`. */
export function buildComparisonRows(
  products: readonly PricedProduct[],
): ComparisonRow[] {
  const specMaps = products.map(
    product => new Map(Object.entries(product.specs)),
  );
  const specKeys = new Set(specMaps.flatMap(specs => [...specs.keys()]));
  return [
    createRow(
      'Price',
      products.map(product => formatPrice(product.effectivePrice.priceCents)),
    ),
    createRow(
      'Availability',
      products.map(product => getAvailabilityBadge(product).label),
    ),
    ...[...specKeys].map(key =>
      createRow(
        key,
        specMaps.map(specs => specs.get(key) ?? MISSING_VALUE),
      ),
    ),
  ];
}
