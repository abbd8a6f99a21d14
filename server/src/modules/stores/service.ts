import type {Store} from '@voltagora/domain';
import {and, not, type SQL} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {upsertRows} from '../catalogue/upsertRows';
import type {CatalogueWrite, UpsertCounts} from '../catalogue/writeCatalogue';
import {toAbsoluteUrl} from '../media/urls';
import {stores} from './tables';

export async function listStores(
  executor: QueryExecutor,
  publicUrl: string,
  condition?: SQL,
): Promise<Store[]> {
  const rows = await executor
    .select()
    .from(stores)
    .where(and(not(stores.isDeleted), condition))
    .orderBy(stores.city, stores.name, stores.id);
  return rows.map(({updatedAt, isDeleted, imageUrl, ...store}) => ({
    ...store,
    imageUrl: imageUrl && toAbsoluteUrl(imageUrl, publicUrl),
  }));
}

/** Inserts or replaces `records`, whose ids must be distinct. */
export function upsertStores(
  write: CatalogueWrite,
  records: readonly Store[],
): Promise<UpsertCounts> {
  return upsertRows(write, stores, records);
}
