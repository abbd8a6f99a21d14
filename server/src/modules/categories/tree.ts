import type {Category} from '@voltagora/domain';

/** Returns a key that is equal for siblings whose names differ only in case or spacing. */
export function getSiblingKey({
  parentId,
  name,
}: Pick<Category, 'parentId' | 'name'>): string {
  return `${parentId ?? ''}/${name.normalize().trim().replace(/\s+/g, ' ').toLowerCase()}`;
}
