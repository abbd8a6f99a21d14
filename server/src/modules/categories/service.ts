import type {Category} from '@voltagora/domain';
import {and, eq, not, type SQL} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {generateId} from '../../db/ids';
import {ApiError, requireFound} from '../../http/ApiError';
import {deleteRow} from '../catalogue/deleteRows';
import {upsertRows} from '../catalogue/upsertRows';
import type {CatalogueWrite, UpsertCounts} from '../catalogue/writeCatalogue';
import {toAbsoluteUrl} from '../media/urls';
import {products} from '../products/tables';
import {categories} from './tables';
import {assertValidPosition} from './tree';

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

async function saveCategory(
  write: CatalogueWrite,
  category: Category,
): Promise<Category> {
  assertValidPosition(
    category,
    await listCategories(write.tx, write.config.publicUrl),
  );
  await upsertCategories(write, [category]);
  return category;
}

export async function findCategory(
  {tx, config}: CatalogueWrite,
  id: string,
): Promise<Category | undefined> {
  const [category] = await listCategories(
    tx,
    config.publicUrl,
    eq(categories.id, id),
  );
  return category;
}

export function createCategory(
  write: CatalogueWrite,
  input: Omit<Category, 'id'>,
): Promise<Category> {
  return saveCategory(write, {id: generateId(), ...input});
}

export async function updateCategory(
  write: CatalogueWrite,
  id: string,
  changes: Partial<Omit<Category, 'id'>>,
): Promise<Category> {
  const existing = requireFound(
    await findCategory(write, id),
    `category ${id}`,
  );
  return saveCategory(write, {...existing, ...changes});
}

/** Throws 409 `conflict` while the category has a product or a subcategory. */
export async function deleteCategory(
  write: CatalogueWrite,
  id: string,
): Promise<void> {
  const {tx} = write;
  const productCount = await tx.$count(
    products,
    and(eq(products.categoryId, id), not(products.isDeleted)),
  );
  const subcategoryCount = await tx.$count(
    categories,
    and(eq(categories.parentId, id), not(categories.isDeleted)),
  );
  if (productCount + subcategoryCount > 0) {
    throw new ApiError(
      'conflict',
      `category ${id} still has ${productCount} products and ${subcategoryCount} subcategories`,
      {productCount, subcategoryCount},
    );
  }
  await deleteRow(write, categories, id);
}
