import type {CatalogueReader, CategoryNode} from '../catalogue/types';
import {useAppNavigation} from './useAppNavigation';
import {useCatalogueRead} from './useCatalogue';

function readRootCategories(
  catalogue: CatalogueReader,
): Promise<readonly CategoryNode[]> {
  return catalogue.getRootCategories();
}

/** Returns up to `maxCount` top-level categories with the most products, in the retailer's order. */
export function useMainCategories(maxCount: number): readonly CategoryNode[] {
  const {data: categories = []} = useCatalogueRead(readRootCategories);
  const largestCategories = new Set(
    [...categories]
      .sort((left, right) => right.productCount - left.productCount)
      .slice(0, maxCount),
  );
  return categories.filter(category => largestCategories.has(category));
}

interface CategoryNavigation {
  /** Opens the subcategories of `category`, or its products when it has none. */
  openCategory(category: CategoryNode): void;
  openProducts(category: CategoryNode): void;
}

export function useCategoryNavigation(): CategoryNavigation {
  const navigation = useAppNavigation();
  const openProducts = ({id, name}: CategoryNode): void =>
    navigation.push('ProductList', {
      source: {type: 'category', categoryId: id},
      title: name,
    });
  return {
    openProducts,
    openCategory: category =>
      category.children.length > 0
        ? navigation.push('Categories', {categoryId: category.id})
        : openProducts(category),
  };
}
