import {isOrderable, type BasketLine, type OrderLine} from '@voltagora/domain';
import {useMemo} from 'react';
import type {PricedProduct} from '../catalogue/types';
import {selectBasketLines} from '../features/basket/basketSelectors';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {useAppSelector} from './useAppStore';
import {useProductRefresh, useProducts} from './useProducts';

export interface BasketItem extends BasketLine, OrderLine {
  product: PricedProduct | undefined;
  /** `unknown` for a product that this device lacks, until the server has answered. */
  status: 'available' | 'unavailable' | 'unknown';
}

export interface BasketItemsRead {
  /** Undefined until the local catalogue has been read. */
  items: BasketItem[] | undefined;
  hasFailed: boolean;
  retryRead(): void;
}

function createItem(
  line: BasketLine,
  product: PricedProduct | undefined,
  placeholderName: string | null,
): BasketItem {
  if (!product) {
    return {
      ...line,
      product,
      name: placeholderName ?? 'Unlisted product',
      unitPriceCents: line.priceAtAddCents,
      status: placeholderName ? 'unknown' : 'unavailable',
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
  const refresh = useProductRefresh(productIds);
  const isUnreachable = useAppSelector(selectIsOffline) || refresh.hasFailed;
  const unreachableName = isUnreachable ? 'Connect to see this product' : null;
  const placeholderName =
    refresh.isPending || isLoading ? 'Loading product…' : unreachableName;
  const items = useMemo(
    () =>
      products &&
      lines.map(line =>
        createItem(line, products.get(line.productId), placeholderName),
      ),
    [lines, placeholderName, products],
  );
  return {items, hasFailed, retryRead};
}
