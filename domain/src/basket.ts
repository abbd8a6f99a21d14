import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import {decodeMoneyFields, euroPriceSchema} from './money';

export const MIN_LINE_QTY = 1;
export const MAX_LINE_QTY = 10;
export const MAX_BASKET_LINE_COUNT = 100;

export const qtySchema = z.int().min(MIN_LINE_QTY).max(MAX_LINE_QTY);

export const basketLineWireSchema = z.object({
  productId: idSchema,
  qty: qtySchema,
  priceAtAdd: euroPriceSchema,
});
export const basketLineSchema = basketLineWireSchema.transform(wire =>
  decodeMoneyFields(wire, ['priceAtAdd']),
);
export type BasketLine = z.output<typeof basketLineSchema>;

/** The account basket. Each line carries the basket's `updatedAt` at its last write. */
export const basketSchema = z.object({
  lines: z.array(
    basketLineWireSchema
      .extend({updatedAt: instantSchema})
      .transform(wire => decodeMoneyFields(wire, ['priceAtAdd'])),
  ),
  updatedAt: instantSchema,
  syncedToAccount: z.boolean(),
});
export type Basket = z.output<typeof basketSchema>;

/**
 * Adds the quantities of `addedLines` to `existingLines`, up to MAX_LINE_QTY for each product.
 * An existing line keeps its position and `priceAtAddCents`.
 */
export function mergeBasketLines(
  existingLines: readonly BasketLine[],
  addedLines: readonly BasketLine[],
): BasketLine[] {
  const linesByProductId = new Map<string, BasketLine>();
  for (const {productId, qty, priceAtAddCents} of [
    ...existingLines,
    ...addedLines,
  ]) {
    const existing = linesByProductId.get(productId);
    linesByProductId.set(productId, {
      productId,
      qty: Math.min(MAX_LINE_QTY, qty + (existing?.qty ?? 0)),
      priceAtAddCents: existing?.priceAtAddCents ?? priceAtAddCents,
    });
  }
  return [...linesByProductId.values()];
}
