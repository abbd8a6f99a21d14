import {and, eq, not, type SQL} from 'drizzle-orm';
import {ApiError} from '../../http/ApiError';
import type {categories} from '../categories/tables';
import type {newsletterIssues} from '../newsletter/tables';
import type {webOffers} from '../offers/tables';
import type {products} from '../products/tables';
import type {stores} from '../stores/tables';
import type {CatalogueWrite} from './writeCatalogue';

export type SyncedTable =
  | typeof products
  | typeof categories
  | typeof stores
  | typeof webOffers
  | typeof newsletterIssues;

/** Turns the rows that match `condition` into tombstones and returns their number. */
export async function deleteRows(
  write: CatalogueWrite,
  table: SyncedTable,
  condition: SQL,
): Promise<number> {
  const {rowCount} = await write.tx
    .update(table)
    .set({isDeleted: true, updatedAt: write.revision})
    .where(and(not(table.isDeleted), condition));
  write.changedRowCount += rowCount ?? 0;
  return rowCount ?? 0;
}

/** Throws 404 `not_found` when `id` is unknown or already deleted. */
export async function deleteRow(
  write: CatalogueWrite,
  table: SyncedTable,
  id: string,
): Promise<void> {
  if ((await deleteRows(write, table, eq(table.id, id))) === 0) {
    throw new ApiError('not_found', `id ${id} does not exist`);
  }
}
