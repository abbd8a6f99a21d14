export function findByProductId<Item extends {productId: string}>(
  items: readonly Item[],
  productId: string,
): Item | undefined {
  return items.find(item => item.productId === productId);
}
