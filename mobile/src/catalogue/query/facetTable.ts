import {BRAND_SPEC_KEY} from '@voltagora/domain';
import type {CatalogueDatabase} from '../storage/database';
import {CATEGORY_LIST_PREFIX, KEY_SEPARATOR} from '../storage/productIndexes';
import {TimeSlicer} from '../timeSlicing';
import {sortNaturally} from './naturalOrder';

/** A facet with more values than this is harder to choose from, and is listed later. */
const PREFERRED_MAX_VALUE_COUNT = 12;

/** For each value of one spec key, the indexes of the rows that have it. */
type IndexesByValue = Map<string, number[]>;

export interface FacetColumn {
  key: string;
  /** In natural order. */
  values: readonly {value: string; indexes: readonly number[]}[];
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

/** Returns the specs of `rowIds`, most useful key first. An index is a position in `rowIds`. */
export async function buildFacetTable(
  database: CatalogueDatabase,
  rowIds: readonly number[],
): Promise<FacetColumn[]> {
  const specsByKey = await readSpecs(database, rowIds);
  const slicer = new TimeSlicer();
  const ratedColumns: {column: FacetColumn; rating: number}[] = [];
  for (const key of [...specsByKey.keys()].sort()) {
    const indexesByValue = specsByKey.get(key) as IndexesByValue;
    const values = await sortNaturally([...indexesByValue.keys()], slicer);
    const column = {
      key,
      values: values.map(value => ({
        value,
        indexes: indexesByValue.get(value) ?? [],
      })),
    };
    ratedColumns.push({column, rating: rateFacet(column)});
  }
  return ratedColumns
    .sort((left, right) => right.rating - left.rating)
    .map(({column}) => column);
}
