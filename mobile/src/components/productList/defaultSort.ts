import type {ProductSort, ProductSource} from '../../catalogue/types';

/** Shared by a carousel and its full list, so that both start with the same products. */
export function getDefaultSort(source: ProductSource): ProductSort {
  return source.type === 'new' ? 'newest' : 'relevance';
}
