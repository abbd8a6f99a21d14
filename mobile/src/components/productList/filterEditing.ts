import {convertEurosToCents, formatPrice} from '@voltagora/domain';
import type {Facet, ProductFilters, SpecSelection} from '../../catalogue/types';

const PREVIEW_VALUE_COUNT = 9;
const MAX_UNABRIDGED_VALUE_COUNT = 12;

export interface FilterControlProps {
  filters: ProductFilters;
  onChange(filters: ProductFilters): void;
}

export interface ActiveFilter {
  id: string;
  label: string;
  /** The filters without this one. */
  remainingFilters: ProductFilters;
}

export function isSpecSelected(
  filters: ProductFilters,
  {key, value}: SpecSelection,
): boolean {
  return filters.specs.some(spec => spec.key === key && spec.value === value);
}

export function toggleSpec(
  filters: ProductFilters,
  selection: SpecSelection,
): ProductFilters {
  return {
    ...filters,
    specs: isSpecSelected(filters, selection)
      ? filters.specs.filter(
          ({key, value}) => key !== selection.key || value !== selection.value,
        )
      : [...filters.specs, selection],
  };
}

export function formatShortPrice(cents: number): string {
  return formatPrice(cents).replace(/\.00$/, '');
}

// A bare number, a yes or a no means nothing without its key.
function formatSpecLabel({key, value}: SpecSelection): string {
  return /^(yes|no|none|true|false|[\d.,]+)$/i.test(value)
    ? `${key}: ${value}`
    : value;
}

export function listActiveFilters(filters: ProductFilters): ActiveFilter[] {
  const {onlineOnly, minPriceCents, maxPriceCents, specs} = filters;
  return [
    onlineOnly && {
      id: 'online',
      label: 'Online',
      remainingFilters: {...filters, onlineOnly: false},
    },
    minPriceCents !== null && {
      id: 'minPrice',
      label: `From ${formatShortPrice(minPriceCents)}`,
      remainingFilters: {...filters, minPriceCents: null},
    },
    maxPriceCents !== null && {
      id: 'maxPrice',
      label: `Up to ${formatShortPrice(maxPriceCents)}`,
      remainingFilters: {...filters, maxPriceCents: null},
    },
    ...specs.map(spec => ({
      id: JSON.stringify(spec),
      label: formatSpecLabel(spec),
      remainingFilters: toggleSpec(filters, spec),
    })),
  ].filter(filter => filter !== false);
}

/** Returns the selected and the most frequent values of `facet`, in its natural order. */
export function selectPreviewValues(
  {key, values}: Facet,
  filters: ProductFilters,
): Facet['values'] {
  if (values.length <= MAX_UNABRIDGED_VALUE_COUNT) {
    return values;
  }
  const frequentValues = new Set(
    [...values]
      .sort((left, right) => right.count - left.count)
      .slice(0, PREVIEW_VALUE_COUNT),
  );
  return values.filter(
    entry =>
      frequentValues.has(entry) ||
      isSpecSelected(filters, {key, value: entry.value}),
  );
}

/**
 * Parses a typed amount with either decimal separator; a separator before three digits groups
 * thousands. Returns null for empty `text` and undefined for invalid `text`.
 */
export function parsePriceInput(text: string): number | null | undefined {
  const amount = text.replace(/[€\s]/g, '');
  if (amount === '') {
    return null;
  }
  const match =
    /^(\d{0,9}|[1-9]\d{0,2}(?:[.,]\d{3}){1,2})(?:[.,](\d{0,2}))?$/.exec(amount);
  if (!match) {
    return undefined;
  }
  const [, euros = '', decimals = ''] = match;
  return convertEurosToCents(
    Number(`0${euros.replace(/[.,]/g, '')}.${decimals}`),
  );
}
