import {convertCentsToEuros, euroPriceSchema} from '@voltagora/domain';
import {z} from 'zod';
import type {ProductEdit} from '../products/productEdits';

export const MAX_REPORTED_CHANGE_COUNT = 1000;

export const productChangeSchema = z.object({
  row: z.int(),
  code: z.string(),
  name: z.string(),
  previousPrice: euroPriceSchema.nullable().describe('Null for a new product'),
  price: euroPriceSchema,
  fields: z
    .array(z.string())
    .describe('The changed fields of an existing product'),
});
export type ProductChange = z.output<typeof productChangeSchema>;

export function describeChange(
  row: number,
  {record, stored, changedFields}: ProductEdit,
): ProductChange {
  return {
    row,
    code: record.code,
    name: record.name,
    previousPrice: stored ? convertCentsToEuros(stored.priceCents) : null,
    price: convertCentsToEuros(record.priceCents),
    fields: changedFields.map(field => field.replace(/Cents$/, '')),
  };
}

/** Ranks price drops by percentage, then price rises, then other updates, then new products. */
function calculateRank({previousPrice, price}: ProductChange): number {
  if (previousPrice === null) {
    return 3;
  }
  return price < previousPrice
    ? price / previousPrice
    : 1 + previousPrice / price;
}

export function selectReportedChanges(
  changes: readonly ProductChange[],
): ProductChange[] {
  return changes
    .toSorted((left, right) => calculateRank(left) - calculateRank(right))
    .slice(0, MAX_REPORTED_CHANGE_COUNT);
}
