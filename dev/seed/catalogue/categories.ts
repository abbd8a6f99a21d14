import type {Category} from '@voltagora/domain';
import {getImageUrl} from '../media/mediaUrls';
import {DEMO_PRODUCTS, getMainImage, type DemoProduct} from './demoProducts';

const PATH_SEPARATOR = ' > ';

/** Category names are unique in the demo shop, so a name alone determines the id. */
export function getCategoryId(name: string): string {
  return name.toLowerCase().replace(/\W+/g, '-');
}

export function getLeafCategoryName({range}: DemoProduct): string {
  return range.categoryPath.replace(/.* > /, '');
}

/** Each category shows its first product that is not white, which stands out better on a tile. */
export function buildCategories(): Category[] {
  const categoriesById = new Map<string, Category>();
  for (const product of DEMO_PRODUCTS.filter(
    ({colour}) => colour !== 'White',
  )) {
    let parentId: string | null = null;
    for (const name of product.range.categoryPath.split(PATH_SEPARATOR)) {
      const id = getCategoryId(name);
      if (!categoriesById.has(id)) {
        categoriesById.set(id, {
          id,
          name,
          parentId,
          sort: categoriesById.size,
          imageUrl: getImageUrl(getMainImage(product)),
        });
      }
      parentId = id;
    }
  }
  return [...categoriesById.values()];
}
