import type {CataloguePage, ProductLookup} from '@voltagora/domain';
import {isOfferActive} from '@voltagora/domain';
import type {SyncCursor} from '../types';
import type {CatalogueDatabase, Lists, Transaction} from './database';
import {listShardNames} from './database';
import {diffProducts, mergeList} from './diff';
import {serializeShard} from './shardStore';

const SWEEP_BATCH_SIZE = 500;

type EntityListName = Exclude<keyof Lists, 'categoryCounts'>;

export function isFullDownloadStart({since, cursor}: SyncCursor): boolean {
  return since === null && cursor === null;
}

async function diffList<Name extends EntityListName>(
  database: CatalogueDatabase,
  name: Name,
  received: Lists[Name],
  isObsolete: (item: Lists[Name][number]) => boolean,
): Promise<Partial<Lists>> {
  const stored = await database.readList(name);
  const merged = mergeList<Lists[Name][number]>(stored, received, isObsolete);
  return merged ? {[name]: merged} : {};
}

/** `isComplete` means that the lists of `page` replace the stored ones. */
async function diffPageLists(
  database: CatalogueDatabase,
  page: CataloguePage,
  isComplete: boolean,
): Promise<Partial<Lists>> {
  const deletedOfferIds = new Set(page.deletedIds.webOffers);
  const deletedProductIds = new Set(page.deletedIds.products);
  // Only the server's clock removes an expired offer from storage; the device's can be wrong.
  const revisionMs = Date.parse(page.updatedAt);
  const lists = await diffList(
    database,
    'webOffers',
    page.webOffers,
    offer =>
      isComplete ||
      deletedOfferIds.has(offer.id) ||
      deletedProductIds.has(offer.productId) ||
      !isOfferActive(offer, revisionMs),
  );
  for (const name of ['categories', 'stores', 'newsletterIssues'] as const) {
    const deletedIds = new Set(page.deletedIds[name]);
    if (isComplete || deletedIds.size > 0 || page[name].length > 0) {
      const isObsolete = ({id}: {id: string}): boolean =>
        isComplete || deletedIds.has(id);
      Object.assign(
        lists,
        await diffList(database, name, page[name], isObsolete),
      );
    }
  }
  return lists;
}

/** Returns the transaction that stores `page`, the response to `request`, with its cursor. */
export async function createPageTransaction(
  database: CatalogueDatabase,
  page: CataloguePage,
  request: SyncCursor,
): Promise<Transaction> {
  const {rowCount, receivedCount} = database.manifest;
  const {products, deletedIds, nextCursor} = page;
  const isComplete = isFullDownloadStart(request);
  const transaction = await diffProducts(
    database,
    products,
    deletedIds.products,
  );
  Object.assign(
    transaction.lists,
    await diffPageLists(database, page, isComplete),
  );
  transaction.manifest = {
    ...transaction.manifest,
    since: nextCursor === null ? page.updatedAt : request.since,
    cursor: nextCursor,
    receivedCount:
      (request.cursor === null ? 0 : receivedCount) + products.length,
  };

  const sweep = isComplete ? {rowCount, pageCount: 0} : database.manifest.sweep;
  if (sweep && sweep.rowCount > 0) {
    const rowIds = await database.findRowsByIds(products.map(({id}) => id));
    transaction.extraShards = [
      serializeShard(`seen:${sweep.pageCount}`, rowIds),
    ];
    transaction.manifest.sweep = {...sweep, pageCount: sweep.pageCount + 1};
  }
  return transaction;
}

export async function createLookupTransaction(
  database: CatalogueDatabase,
  {products, webOffers}: ProductLookup,
  requestedIds: readonly string[],
): Promise<Transaction> {
  const productIds = new Set([...requestedIds, ...products.map(({id}) => id)]);
  const transaction = await diffProducts(database, products, requestedIds);
  const offerLists = await diffList(database, 'webOffers', webOffers, offer =>
    productIds.has(offer.productId),
  );
  return {...transaction, lists: {...transaction.lists, ...offerLists}};
}

/** Deletes the rows that a finished full download did not include. Safe to repeat after a failure. */
export async function sweepUnseenRows(
  database: CatalogueDatabase,
  runTransaction: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const {sweep} = database.manifest;
  if (!sweep) {
    return;
  }
  const shardNames = listShardNames('seen', sweep.pageCount);
  const seenFlags = new Uint8Array(sweep.rowCount);
  for (const rowIds of await database.shards.readShards<number[]>(shardNames)) {
    rowIds.forEach(rowId => (seenFlags[rowId] = 1));
  }
  const unseenRowIds = [...seenFlags.keys()].filter(rowId => !seenFlags[rowId]);
  while (unseenRowIds.length > 0) {
    const rowIds = unseenRowIds.splice(0, SWEEP_BATCH_SIZE);
    const products = await database.readProducts(rowIds);
    const productIds = products.flatMap(product => product?.id ?? []);
    await runTransaction(await diffProducts(database, [], productIds));
  }
  await runTransaction({rowChanges: [], lists: {}, manifest: {sweep: null}});
  await database.shards.discardShards(shardNames);
}
