import type {CategoryTree} from '../categoryTree';
import type {CatalogueDatabase} from '../storage/database';
import {CATEGORY_LIST_PREFIX} from '../storage/productIndexes';
import type {CategoryTerms} from './categoryTerms';
import {buildCategoryTerms} from './categoryTerms';

/** In percent. A device outranks its accessories, and a category of devices shows in its prices. */
const MAX_DEVICE_BOOST = 30;
const TOP_PRODUCT_BOOST = 8;

/** What the searches of one snapshot version share. */
export interface SearchContext {
  database: CatalogueDatabase;
  categoryTerms: CategoryTerms;
  /** By row id, the percentage of its score that a row keeps; at least 100. */
  boosts: Uint8Array;
}

async function readBoosts(database: CatalogueDatabase): Promise<Uint8Array> {
  const boostsByListKey = new Map([['top', TOP_PRODUCT_BOOST]]);
  for (const [id, productCount, deviceCount] of await database.readList(
    'categoryCounts',
  )) {
    if (deviceCount > 0) {
      boostsByListKey.set(
        CATEGORY_LIST_PREFIX + id,
        Math.round((MAX_DEVICE_BOOST * deviceCount) / productCount),
      );
    }
  }
  const lists = await database.indexes.lists.readPostings([
    ...boostsByListKey.keys(),
  ]);
  const boosts = new Uint8Array(database.manifest.rowCount).fill(100);
  [...boostsByListKey.values()].forEach((boost, listIndex) => {
    const rowIds = lists[listIndex] ?? [];
    for (let index = 0, length = rowIds.length; index < length; index++) {
      (boosts[rowIds[index] as number] as number) += boost;
    }
  });
  return boosts;
}

export async function loadSearchContext(
  database: CatalogueDatabase,
  tree: CategoryTree,
): Promise<SearchContext> {
  return {
    database,
    categoryTerms: await buildCategoryTerms(tree),
    boosts: await readBoosts(database),
  };
}
