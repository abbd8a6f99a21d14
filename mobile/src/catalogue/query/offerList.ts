import type {WebOffer} from '@voltagora/domain';
import type {CategoryTree} from '../categoryTree';
import {listSubtreeIds} from '../categoryTree';
import type {OfferPricing} from '../offerPricing';
import type {CatalogueDatabase} from '../storage/database';
import {CATEGORY_LIST_PREFIX} from '../storage/productIndexes';
import {PRICE_COLUMN, readColumn} from '../storage/productTable';
import type {OfferCategory} from '../types';

export interface OfferRow {
  offer: WebOffer;
  rowId: number;
}

/** Returns the offers that set their product's price, newest first, without reading any product. */
export async function readOfferRows(
  database: CatalogueDatabase,
  pricing: OfferPricing,
  offeredIdsByRowId: ReadonlyMap<number, string>,
): Promise<OfferRow[]> {
  const prices = await readColumn(database.shards, PRICE_COLUMN, [
    ...offeredIdsByRowId.keys(),
  ]);
  const rowIdsByOffer = new Map(
    [...offeredIdsByRowId].map(([rowId, id], index) => {
      const priceCents = prices[index] as number;
      const {offer} = pricing.calculatePrice({
        id,
        priceCents,
        oldPriceCents: null,
      });
      return [offer, rowId];
    }),
  );
  return pricing.activeOffers.flatMap(offer => {
    const rowId = rowIdsByOffer.get(offer);
    return rowId === undefined ? [] : {offer, rowId};
  });
}

/** Groups `offerRows` by top-level category, and omits the categories without any. */
export async function groupOffersByCategory(
  database: CatalogueDatabase,
  tree: CategoryTree,
  offerRows: readonly OfferRow[],
): Promise<OfferCategory[]> {
  const categories: OfferCategory[] = [];
  for (const {id, name} of tree.roots) {
    const lists = await database.indexes.lists.readPostings(
      listSubtreeIds(tree, id).map(
        categoryId => CATEGORY_LIST_PREFIX + categoryId,
      ),
    );
    const rowIds = new Set(([] as number[]).concat(...lists));
    const offers = offerRows
      .filter(row => rowIds.has(row.rowId))
      .map(row => row.offer);
    if (offers.length > 0) {
      categories.push({id, name, offers});
    }
  }
  return categories;
}
