import type {FacetSummary} from '../types';
import type {FacetTable} from './facetTable';
import type {Rejections} from './filters';
import {FIRST_SPEC_FILTER_ID} from './filters';
import type {RowSet} from './rowSet';

/** Counts the rows among `indexes` that pass every filter other than `ignoredFilterId`. */
function countRows(
  indexes: readonly number[],
  rejections: Rejections,
  ignoredFilterId: number,
): number {
  let count = 0;
  for (let offset = 0, length = indexes.length; offset < length; offset++) {
    const rejection = rejections[indexes[offset] as number];
    if (!rejection || rejection === ignoredFilterId) {
      count++;
    }
  }
  return count;
}

/** Returns, by value id, the number of rows among `indexes` that have the value. */
function countValues(
  {valueCount, valueIdsByIndex}: FacetTable,
  indexes: readonly number[],
): Int32Array {
  const counts = new Int32Array(valueCount);
  indexes.forEach(index => {
    const valueIds = valueIdsByIndex[index] ?? [];
    for (let offset = 0, length = valueIds.length; offset < length; offset++) {
      (counts[valueIds[offset] as number] as number)++;
    }
  });
  return counts;
}

export async function summarizeFacets(
  rowSet: RowSet,
  rejections: Rejections = new Int32Array(rowSet.rowIds.length),
): Promise<FacetSummary> {
  const table = await rowSet.loadFacetTable();
  const orderableFlags = await rowSet.loadOrderableFlags();
  const passingIndexes: number[] = [];
  const rejectedIndexes: number[] = [];
  let onlineCount = 0;
  for (let index = 0, length = rejections.length; index < length; index++) {
    if (rejections[index]) {
      rejectedIndexes.push(index);
    } else {
      passingIndexes.push(index);
      onlineCount += orderableFlags[index] as number;
    }
  }
  // Either group determines the counts, so only the smaller one is read.
  const countsRejectedRows = rejectedIndexes.length < passingIndexes.length;
  const counts = countValues(
    table,
    countsRejectedRows ? rejectedIndexes : passingIndexes,
  );

  const facets = table.columns.map(({key, values}, columnIndex) => {
    const filterId = FIRST_SPEC_FILTER_ID + columnIndex;
    const hasOwnFilter = rejections.includes(filterId);
    return {
      key,
      values: values.map(({id, value, indexes}) => {
        const groupCount = counts[id] as number;
        const passingCount = countsRejectedRows
          ? indexes.length - groupCount
          : groupCount;
        return {
          value,
          count: hasOwnFilter
            ? countRows(indexes, rejections, filterId)
            : passingCount,
        };
      }),
    };
  });
  return {facets, onlineCount, priceRange: await rowSet.loadPriceRange()};
}
