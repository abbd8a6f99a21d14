import type {Category} from '@voltagora/domain';
import {joinPath} from './cellText';

/** Returns the path of each category by id, as the `category` column writes it. */
export function formatCategoryPaths(
  categories: readonly Category[],
): Map<string, string> {
  const categoriesById = new Map<string | null, Category>(
    categories.map(category => [category.id, category]),
  );

  function listNames(category: Category | undefined): string[] {
    return category
      ? [...listNames(categoriesById.get(category.parentId)), category.name]
      : [];
  }

  return new Map(
    categories.map(category => [category.id, joinPath(listNames(category))]),
  );
}
