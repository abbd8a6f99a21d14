import type {Category} from '@voltagora/domain';
import {ApiError, createValidationError} from '../../http/ApiError';

/** Returns a key that is equal for siblings whose names differ only in case or spacing. */
export function getSiblingKey({
  parentId,
  name,
}: Pick<Category, 'parentId' | 'name'>): string {
  return `${parentId ?? ''}/${name.normalize().trim().replace(/\s+/g, ' ').toLowerCase()}`;
}

/** Throws unless `category` has an existing parent outside its own subtree and a unique name there. */
export function assertValidPosition(
  category: Category,
  existingCategories: readonly Category[],
): void {
  const categoriesById = new Map(
    existingCategories.map(existing => [existing.id, existing]),
  );
  let ancestorId = category.parentId;
  while (ancestorId !== null) {
    const ancestor = categoriesById.get(ancestorId);
    if (!ancestor || ancestor.id === category.id) {
      const message = ancestor
        ? 'must not be the category itself or one of its descendants'
        : `category ${ancestorId} does not exist`;
      throw createValidationError([{field: 'parentId', message}]);
    }
    ancestorId = ancestor.parentId;
  }
  const key = getSiblingKey(category);
  if (
    existingCategories.some(
      other => other.id !== category.id && getSiblingKey(other) === key,
    )
  ) {
    throw new ApiError(
      'conflict',
      `the parent already has a category named ${category.name}`,
    );
  }
}
