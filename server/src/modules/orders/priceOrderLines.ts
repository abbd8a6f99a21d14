import {
  encodeMoneyFields,
  isOrderable,
  type ChangedPriceLine,
  type OrderRequest,
} from '@voltagora/domain';
import type {QueryExecutor} from '../../db/database';
import {ApiError} from '../../http/ApiError';
import {findPricedProducts} from '../products/queries';
import type {StoredOrderLine} from './tables';

/**
 * Returns `requestedLines` at their effective prices. Throws 409 `product_unavailable`, or else
 * 409 `price_changed` when a price differs in either direction, listing every affected line.
 */
export async function priceOrderLines(
  executor: QueryExecutor,
  requestedLines: OrderRequest['lines'],
  now: Date,
): Promise<StoredOrderLine[]> {
  const productIds = requestedLines.map(line => line.productId);
  const productsById = await findPricedProducts(executor, productIds, now);
  const lines: StoredOrderLine[] = [];
  const unavailableLines: {productId: string}[] = [];
  const changedLines: ChangedPriceLine[] = [];
  for (const {productId, qty, unitPriceCents} of requestedLines) {
    const product = productsById.get(productId);
    if (!product || !isOrderable(product)) {
      unavailableLines.push({productId});
    } else if (product.effectivePriceCents !== unitPriceCents) {
      changedLines.push({
        productId,
        expectedPriceCents: unitPriceCents,
        currentPriceCents: product.effectivePriceCents,
      });
    } else {
      const {code, name} = product;
      lines.push({productId, code, name, qty, unitPriceCents});
    }
  }
  if (unavailableLines.length > 0) {
    throw new ApiError(
      'product_unavailable',
      'the products in details.lines are not orderable',
      {lines: unavailableLines},
    );
  }
  if (changedLines.length > 0) {
    throw new ApiError(
      'price_changed',
      'unitPrice differs from the effective price for the products in details.lines',
      {lines: changedLines.map(encodeMoneyFields)},
    );
  }
  return lines;
}
