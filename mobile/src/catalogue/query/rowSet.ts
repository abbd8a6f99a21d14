import {MAX_PRICE_CENTS} from '@voltagora/domain';
import {memoizeAsync} from '../memoizeAsync';
import type {OfferPricing} from '../offerPricing';
import type {RankedRows} from '../search/searchRows';
import {sortIndexesByRank} from '../sortByRank';
import type {CatalogueDatabase} from '../storage/database';
import {
  CREATED_AT_COLUMN,
  ORDERABLE_COLUMN,
  PRICE_COLUMN,
  readColumn,
} from '../storage/productTable';
import type {ProductSort} from '../types';
import type {FacetTable} from './facetTable';
import {buildFacetTable} from './facetTable';

/**
 * The unfiltered rows of one source, in relevance order. An index is a position in `rowIds`.
 * Each part loads on first use and is then shared by every sort and filter of the source.
 */
export interface RowSet extends RankedRows {
  /** Effective prices in cents. */
  loadPrices(): Promise<readonly number[]>;
  loadPriceRange(): Promise<{minCents: number; maxCents: number} | null>;
  /** 1 for an orderable product, otherwise 0. */
  loadOrderableFlags(): Promise<readonly number[]>;
  loadFacetTable(): Promise<FacetTable>;
  loadSortedIndexes(sort: ProductSort): Promise<readonly number[]>;
}

async function readEffectivePrices(
  database: CatalogueDatabase,
  pricing: OfferPricing,
  offeredIdsByRowId: ReadonlyMap<number, string>,
  rowIds: readonly number[],
): Promise<number[]> {
  const prices = await readColumn(database.shards, PRICE_COLUMN, rowIds);
  return prices.map((priceCents, index) => {
    const id = offeredIdsByRowId.get(rowIds[index] as number);
    return id === undefined
      ? priceCents
      : pricing.calculatePrice({id, priceCents, oldPriceCents: null})
          .priceCents;
  });
}

/** Timestamps exceed the range of a rank, so each is replaced by its position among them. */
function sortNewestFirst(timestamps: readonly number[]): number[] {
  const ranks = new Map<number, number>();
  new Float64Array([...new Set(timestamps)])
    .sort()
    .reverse()
    .forEach((timestamp, rank) => ranks.set(timestamp, rank));
  return sortIndexesByRank(
    timestamps.map(timestamp => ranks.get(timestamp) ?? 0),
  );
}

export function createRowSet(
  database: CatalogueDatabase,
  rankedRows: RankedRows,
  pricing: OfferPricing,
  loadOfferedIds: () => Promise<ReadonlyMap<number, string>>,
): RowSet {
  const {rowIds} = rankedRows;
  const loadPrices = memoizeAsync(async () =>
    readEffectivePrices(database, pricing, await loadOfferedIds(), rowIds),
  );
  const sortLoaders: Record<ProductSort, () => Promise<number[]>> = {
    relevance: memoizeAsync(async () => Array.from(rowIds.keys())),
    price_asc: memoizeAsync(async () => sortIndexesByRank(await loadPrices())),
    price_desc: memoizeAsync(async () =>
      sortIndexesByRank(
        (await loadPrices()).map(price => MAX_PRICE_CENTS - price),
      ),
    ),
    newest: memoizeAsync(async () =>
      sortNewestFirst(
        await readColumn(database.shards, CREATED_AT_COLUMN, rowIds),
      ),
    ),
  };
  return {
    ...rankedRows,
    loadPrices,
    loadPriceRange: memoizeAsync(async () => {
      const prices = await loadPrices();
      return prices.length === 0
        ? null
        : {
            minCents: prices.reduce((left, right) => Math.min(left, right)),
            maxCents: prices.reduce((left, right) => Math.max(left, right)),
          };
    }),
    loadOrderableFlags: memoizeAsync(() =>
      readColumn(database.shards, ORDERABLE_COLUMN, rowIds),
    ),
    loadFacetTable: memoizeAsync(() => buildFacetTable(database, rowIds)),
    loadSortedIndexes: sort => sortLoaders[sort](),
  };
}
