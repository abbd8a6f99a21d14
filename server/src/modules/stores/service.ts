import type {Store} from '@voltagora/domain';
import {and, eq, not, type SQL} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {generateId} from '../../db/ids';
import {requireFound} from '../../http/ApiError';
import {deleteRow} from '../catalogue/deleteRows';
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

export async function createStore(
  write: CatalogueWrite,
  input: Omit<Store, 'id'>,
): Promise<Store> {
  const store = {id: generateId(), ...input};
  await upsertStores(write, [store]);
  return store;
}

export async function updateStore(
  write: CatalogueWrite,
  id: string,
  changes: Partial<Omit<Store, 'id'>>,
): Promise<Store> {
  const [existing] = await listStores(
    write.tx,
    write.config.publicUrl,
    eq(stores.id, id),
  );
  const store = {...requireFound(existing, `store ${id}`), ...changes};
  await upsertStores(write, [store]);
  return store;
}

export function deleteStore(write: CatalogueWrite, id: string): Promise<void> {
  return deleteRow(write, stores, id);
}
