import type {Category} from '@voltagora/domain';
import {and, not, type SQL} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {upsertRows} from '../catalogue/upsertRows';
import type {CatalogueWrite, UpsertCounts} from '../catalogue/writeCatalogue';
import {toAbsoluteUrl} from '../media/urls';
import {categories} from './tables';

export async function listCategories(
  executor: QueryExecutor,
  publicUrl: string,
  condition?: SQL,
): Promise<Category[]> {
  const rows = await executor
    .select()
    .from(categories)
    .where(and(not(categories.isDeleted), condition))
    .orderBy(categories.sort, categories.name, categories.id);
  return rows.map(({id, name, parentId, sort, imageUrl}) => ({
    id,
    name,
    parentId,
    sort,
    imageUrl: imageUrl && toAbsoluteUrl(imageUrl, publicUrl),
  }));
}

/** Inserts or replaces `records`. The caller guarantees that the result is a tree. */
export function upsertCategories(
  write: CatalogueWrite,
  records: readonly Category[],
): Promise<UpsertCounts> {
  return upsertRows(write, categories, records);
}
