import type {ProductFilters} from '../types';
import type {RowSet} from './rowSet';

/**
 * For each index of a RowSet: 0 when the row passes, the id of a spec filter when only that
 * filter rejects it, and otherwise EXCLUDED. A facet counts the rows that only its own filter rejects.
 */
export type Rejections = Int32Array;

const EXCLUDED = -1;
/** A spec filter's id is this plus the index of its column in the facet table. */
export const FIRST_SPEC_FILTER_ID = 1;

function rejectRows(
  rejections: Rejections,
  filterId: number,
  passFlags: ArrayLike<number | boolean>,
): void {
  for (let index = 0, length = rejections.length; index < length; index++) {
    if (!passFlags[index]) {
      rejections[index] = rejections[index] ? EXCLUDED : filterId;
    }
  }
}

/** Returns undefined when `filters` has no active filter. */
export async function applyFilters(
  rowSet: RowSet,
  {onlineOnly, minPriceCents, maxPriceCents, specs}: ProductFilters,
): Promise<Rejections | undefined> {
  const hasPriceFilter = minPriceCents !== null || maxPriceCents !== null;
  if (!onlineOnly && !hasPriceFilter && specs.length === 0) {
    return undefined;
  }
  const rejections = new Int32Array(rowSet.rowIds.length);
  if (onlineOnly) {
    rejectRows(rejections, EXCLUDED, await rowSet.loadOrderableFlags());
  }
  if (hasPriceFilter) {
    const passFlags = (await rowSet.loadPrices()).map(
      price =>
        price >= (minPriceCents ?? 0) && price <= (maxPriceCents ?? Infinity),
    );
    rejectRows(rejections, EXCLUDED, passFlags);
  }
  for (const key of new Set(specs.map(selection => selection.key))) {
    const {columns} = await rowSet.loadFacetTable();
    const columnIndex = columns.findIndex(column => column.key === key);
    const column = columns[columnIndex];
    if (!column) {
      return rejections.fill(EXCLUDED);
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
