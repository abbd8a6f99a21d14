import {isOrderable, type BasketLine, type OrderLine} from '@voltagora/domain';
import {useMemo} from 'react';
import type {PricedProduct} from '../catalogue/types';
import {selectBasketLines} from '../features/basket/basketSelectors';
import {useAppSelector} from './useAppStore';
import {useProductRefresh, useProducts} from './useProducts';

export interface BasketItem extends BasketLine, OrderLine {
  product: PricedProduct | undefined;
  /** `loading` while a product that this device lacks is being fetched. */
  status: 'available' | 'unavailable' | 'loading';
}

interface BasketItemsRead {
  /** Undefined until the local catalogue has been read. */
  items: BasketItem[] | undefined;
  hasFailed: boolean;
  retryRead(): void;
}

function createItem(
  line: BasketLine,
  product: PricedProduct | undefined,
  isPending: boolean,
): BasketItem {
  if (!product) {
    return {
      ...line,
      product,
      name: isPending ? 'Loading product…' : 'Unlisted product',
      unitPriceCents: line.priceAtAddCents,
      status: isPending ? 'loading' : 'unavailable',
    };
  }
  return {
    ...line,
    product,
    name: product.name,
    unitPriceCents: product.effectivePrice.priceCents,
    status: isOrderable(product) ? 'available' : 'unavailable',
  };
}

/** Joins the basket's lines with their products, which it refreshes while the screen is focused. */
export function useBasketItems(): BasketItemsRead {
  const lines = useAppSelector(selectBasketLines);
  const productIds = lines.map(line => line.productId);
  const {
    data: products,
    isLoading,
    hasFailed,
    retryRead,
  } = useProducts(productIds);
  const isPending = useProductRefresh(productIds) || isLoading;
  const items = useMemo(
    () =>
      products &&
      lines.map(line =>
        createItem(line, products.get(line.productId), isPending),
      ),
    [isPending, lines, products],
  );
  return {items, hasFailed, retryRead};
}
