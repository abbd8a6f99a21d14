import assert from 'node:assert';
import type {Category} from '@voltagora/domain';
import {generateId} from '../../db/ids';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {listCategories, upsertCategories} from './service';
import {getSiblingKey} from './tree';

/**
 * Returns the id of the last category of each of `paths`, creating the missing ones. A path
 * lists one or more names from the root down.
 */
export async function ensureCategoryPaths(
  write: CatalogueWrite,
  paths: readonly (readonly string[])[],
): Promise<string[]> {
  const existingCategories = await listCategories(
    write.tx,
    write.config.publicUrl,
  );
  const idsByKey = new Map(
    existingCategories.map(category => [getSiblingKey(category), category.id]),
  );
  const newCategories: Category[] = [];

  function ensureCategory(parentId: string | null, name: string): string {
    const key = getSiblingKey({parentId, name});
    let id = idsByKey.get(key);
    if (id === undefined) {
      id = generateId();
      idsByKey.set(key, id);
      newCategories.push({id, name, parentId, sort: 0, imageUrl: null});
    }
    return id;
  }

  const leafIds = paths.map(path => {
    const leafId = path.reduce<string | null>(ensureCategory, null);
    assert(leafId !== null, 'a category path must not be empty');
    return leafId;
  });
  await upsertCategories(write, newCategories);
  return leafIds;
}
