import {BRAND_SPEC_KEY} from '@voltagora/domain';
import type {CatalogueDatabase} from '../storage/database';
import {CATEGORY_LIST_PREFIX, KEY_SEPARATOR} from '../storage/productIndexes';
import {TimeSlicer} from '../timeSlicing';
import {sortNaturally} from './naturalOrder';

/** A facet with more values than this is harder to choose from, and is listed later. */
const PREFERRED_MAX_VALUE_COUNT = 12;
const KEY_ORDER_SAMPLE_SIZE = 8;

/** For each value of one spec key, the indexes of the rows that have it. */
type IndexesByValue = Map<string, number[]>;

interface FacetValue {
  id: number;
  value: string;
  indexes: readonly number[];
}

interface FacetColumn {
  key: string;
  /** In natural order. */
  values: readonly FacetValue[];
}

/** The specs of a list of rows, both by value and by row. An index is a position in that list. */
export interface FacetTable {
  /** Most useful first, and in the retailer's order among equals. */
  columns: readonly FacetColumn[];
  valueIdsByIndex: readonly (readonly number[])[];
  valueCount: number;
}

/** Reads only the part of the spec index that belongs to the categories of `rowIds`. */
async function readSpecs(
  {indexes: {lists, specs}, manifest}: CatalogueDatabase,
  rowIds: readonly number[],
): Promise<Map<string, IndexesByValue>> {
  const indexesByRowId = new Int32Array(manifest.rowCount).fill(-1);
  rowIds.forEach((rowId, index) => (indexesByRowId[rowId] = index));
  const prefixes: string[] = [];
  await lists.scanPostings([CATEGORY_LIST_PREFIX], (listKey, postings) => {
    if (postings.some(rowId => indexesByRowId[rowId] !== -1)) {
      prefixes.push(listKey.slice(CATEGORY_LIST_PREFIX.length) + KEY_SEPARATOR);
    }
  });

  const specsByKey = new Map<string, IndexesByValue>();
  await specs.scanPostings(prefixes, (indexKey, postings) => {
    const [, key = '', value = ''] = indexKey.split(KEY_SEPARATOR);
    const values = specsByKey.get(key) ?? new Map<string, number[]>();
    const indexes = values.get(value) ?? [];
    for (let offset = 0, length = postings.length; offset < length; offset++) {
      const index = indexesByRowId[postings[offset] as number] as number;
      if (index !== -1) {
        indexes.push(index);
      }
    }
    if (indexes.length > 0) {
      specsByKey.set(key, values.set(value, indexes));
    }
  });
  return specsByKey;
}

/** Returns `keys` in the order that the retailer gave them in the first rows, and the rest by name. */
async function orderSpecKeys(
  database: CatalogueDatabase,
  rowIds: readonly number[],
  keys: string[],
): Promise<Set<string>> {
  const products = await database.readProducts(
    rowIds.slice(0, KEY_ORDER_SAMPLE_SIZE),
  );
  const sampledKeys = products.flatMap(product =>
    Object.keys(product?.specs ?? {}),
  );
  return new Set([...sampledKeys, ...keys.sort()]);
}

/** Prefers the brand, then keys that many products have and that divide them into a few groups. */
function rateFacet({key, values}: FacetColumn): number {
  if (values.length === 1) {
    return 0;
  }
  if (key === BRAND_SPEC_KEY) {
    return Number.MAX_SAFE_INTEGER;
  }
  const productCount = values.reduce(
    (sum, {indexes}) => sum + indexes.length,
    0,
  );
  return productCount * Math.min(1, PREFERRED_MAX_VALUE_COUNT / values.length);
}

export async function buildFacetTable(
  database: CatalogueDatabase,
  rowIds: readonly number[],
): Promise<FacetTable> {
  const specsByKey = await readSpecs(database, rowIds);
  const slicer = new TimeSlicer();
  const valueIdsByIndex = rowIds.map((): number[] => []);
  const ratedColumns: {column: FacetColumn; rating: number}[] = [];
  let valueCount = 0;
  for (const key of await orderSpecKeys(database, rowIds, [
    ...specsByKey.keys(),
  ])) {
    const indexesByValue = specsByKey.get(key) as IndexesByValue;
    const values: FacetValue[] = [];
    const sortedValues = await sortNaturally(
      [...indexesByValue.keys()],
      slicer,
    );
    await slicer.visitItems(sortedValues, value => {
      const id = valueCount++;
      const indexes = indexesByValue.get(value) ?? [];
      indexes.forEach(index => valueIdsByIndex[index]?.push(id));
      values.push({id, value, indexes});
    });
    const column = {key, values};
    ratedColumns.push({column, rating: rateFacet(column)});
  }
  const columns = ratedColumns
    .sort((left, right) => right.rating - left.rating)
    .map(({column}) => column);
  return {columns, valueIdsByIndex, valueCount};
}
