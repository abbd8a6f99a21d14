import type {FacetSummary, ProductFilters} from '../types';
import type {RowSet} from './rowSet';

/**
 * For each index of a RowSet: 0 when the row passes, the id of the only filter that rejects it, or
 * FAILS_SEVERAL. A facet's counts include the rows that only its own filter rejects.
 */
export type Rejections = Int32Array;

const FAILS_SEVERAL = -1;
const ONLINE_FILTER_ID = 1;
/** A spec filter's id is this plus the position of its key in the facet table. */
const FIRST_SPEC_FILTER_ID = 2;

function rejectRows(
  rejections: Rejections,
  filterId: number,
  passFlags: ArrayLike<number | boolean>,
): void {
  for (let index = 0, length = rejections.length; index < length; index++) {
    if (!passFlags[index]) {
      rejections[index] = rejections[index] ? FAILS_SEVERAL : filterId;
    }
  }
}

/** Returns null when `filters` has no active filter. */
export async function applyFilters(
  rowSet: RowSet,
  {onlineOnly, minPriceCents, maxPriceCents, specs}: ProductFilters,
): Promise<Rejections | null> {
  const hasPriceFilter = minPriceCents !== null || maxPriceCents !== null;
  if (!onlineOnly && !hasPriceFilter && specs.length === 0) {
    return null;
  }
  const rejections = new Int32Array(rowSet.rowIds.length);
  if (onlineOnly) {
    rejectRows(rejections, ONLINE_FILTER_ID, await rowSet.loadOrderableFlags());
  }
  if (hasPriceFilter) {
    const passFlags = (await rowSet.loadPrices()).map(
      price =>
        price >= (minPriceCents ?? 0) && price <= (maxPriceCents ?? Infinity),
    );
    // No count ignores the price filter, so it needs no id.
    rejectRows(rejections, FAILS_SEVERAL, passFlags);
  }
  for (const key of new Set(specs.map(selection => selection.key))) {
    const table = await rowSet.loadFacetTable();
    const columnIndex = table.findIndex(column => column.key === key);
    const column = table[columnIndex];
    if (!column) {
      return rejections.fill(FAILS_SEVERAL);
    }
    const selectedValues = new Set(
      specs.filter(selection => selection.key === key).map(({value}) => value),
    );
    const passFlags = new Uint8Array(rejections.length);
    column.values
      .filter(({value}) => selectedValues.has(value))
      .forEach(({indexes}) => indexes.forEach(index => (passFlags[index] = 1)));
    rejectRows(rejections, FIRST_SPEC_FILTER_ID + columnIndex, passFlags);
  }
  return rejections;
}

/** Counts the rows among `indexes` that pass every filter other than `ignoredFilterId`. */
function countRows(
  indexes: readonly number[],
  rejections: Rejections | null,
  ignoredFilterId: number,
): number {
  if (!rejections) {
    return indexes.length;
  }
  let count = 0;
  for (let offset = 0, length = indexes.length; offset < length; offset++) {
    const rejection = rejections[indexes[offset] as number];
    if (!rejection || rejection === ignoredFilterId) {
      count++;
    }
  }
  return count;
}

export async function summarizeFacets(
  rowSet: RowSet,
  rejections: Rejections | null,
): Promise<FacetSummary> {
  const table = await rowSet.loadFacetTable();
  const orderableFlags = await rowSet.loadOrderableFlags();
  const allIndexes = await rowSet.loadSortedIndexes('relevance');
  const orderableIndexes = allIndexes.filter(index => orderableFlags[index]);
  return {
    facets: table.map(({key, values}, columnIndex) => ({
      key,
      values: values.map(({value, indexes}) => ({
        value,
        count: countRows(
          indexes,
          rejections,
          FIRST_SPEC_FILTER_ID + columnIndex,
        ),
      })),
    })),
    onlineCount: countRows(orderableIndexes, rejections, ONLINE_FILTER_ID),
    priceRange: await rowSet.loadPriceRange(),
  };
}
