import type {Category} from '@voltagora/domain';
import type {CategoryNode} from './types';

export interface CategoryTree {
  /** The top-level categories that have products. */
  roots: readonly CategoryNode[];
  /** Every category that descends from a top-level one, including those without products. */
  nodesById: ReadonlyMap<string, CategoryNode>;
}

function compareCategories(left: Category, right: Category): number {
  // localeCompare crosses into platform code on Hermes, which is too slow for a large tree.
  const leftName = left.name.toLowerCase();
  const rightName = right.name.toLowerCase();
  return (
    left.sort - right.sort ||
    Number(leftName > rightName) - Number(leftName < rightName)
  );
}

/** `productCounts` holds the number of products directly in each category. */
export function buildCategoryTree(
  categories: readonly Category[],
  productCounts: ReadonlyMap<string, number>,
): CategoryTree {
  const categoriesByParentId = new Map<string | null, Category[]>();
  for (const category of categories) {
    const siblings = categoriesByParentId.get(category.parentId) ?? [];
    siblings.push(category);
    categoriesByParentId.set(category.parentId, siblings);
  }
  const nodesById = new Map<string, CategoryNode>();
  const buildNodes = (parentId: string | null): CategoryNode[] =>
    (categoriesByParentId.get(parentId) ?? [])
      .map(category => {
        const children = buildNodes(category.id);
        const productCount = children.reduce(
          (sum, child) => sum + child.productCount,
          productCounts.get(category.id) ?? 0,
        );
        const node = {...category, productCount, children};
        nodesById.set(node.id, node);
        return node;
      })
      .filter(node => node.productCount > 0)
      .sort(compareCategories);
  return {roots: buildNodes(null), nodesById};
}

export function findCategoryPath(
  tree: CategoryTree,
  categoryId: string | null,
): CategoryNode[] {
  const node = categoryId === null ? undefined : tree.nodesById.get(categoryId);
  return node ? [...findCategoryPath(tree, node.parentId), node] : [];
}

/** Returns `categoryId` and the ids of its descendants that have products. */
export function listSubtreeIds(
  tree: CategoryTree,
  categoryId: string,
): string[] {
  const children = tree.nodesById.get(categoryId)?.children ?? [];
  return [
    categoryId,
    ...children.flatMap(child => listSubtreeIds(tree, child.id)),
  ];
}
