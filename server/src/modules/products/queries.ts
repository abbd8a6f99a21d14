import {and, eq, not, sql} from 'drizzle-orm';
import {isAnyOf} from '../../db/batches';
import type {QueryExecutor} from '../../db/database';
import {definePreparedQuery} from '../../db/preparedQuery';
import {ApiError} from '../../http/ApiError';
import {selectEffectivePriceCents} from '../prices/effectivePrice';
import {products, type ProductRow} from './tables';

export type PricedProduct = Pick<
  ProductRow,
  'id' | 'code' | 'name' | 'onlineAvailable' | 'stockStatus'
> & {
  effectivePriceCents: number;
};

const getPricingQuery = definePreparedQuery(db =>
  db
    .select({
      id: products.id,
      code: products.code,
      name: products.name,
      onlineAvailable: products.onlineAvailable,
      stockStatus: products.stockStatus,
      effectivePriceCents: selectEffectivePriceCents(sql.placeholder('now')),
    })
    .from(products)
    .where(
      and(
        isAnyOf(products.id, sql.placeholder('ids')),
        not(products.isDeleted),
      ),
    )
    .prepare('select_priced_products'),
);

/** Returns the products of `ids` by id, without deleted ones. */
export async function findPricedProducts(
  executor: QueryExecutor,
  ids: readonly string[],
  now: Date,
): Promise<Map<string, PricedProduct>> {
  const rows = await getPricingQuery(executor).execute({ids, now});
  return new Map(rows.map(row => [row.id, row]));
}

export async function isProductLive(
  executor: QueryExecutor,
  id: string,
): Promise<boolean> {
  return (
    (await executor.$count(
      products,
      and(eq(products.id, id), not(products.isDeleted)),
    )) > 0
  );
}

/** Throws 404 `not_found` when `id` is unknown or deleted. */
export async function assertProductLive(
  executor: QueryExecutor,
  id: string,
): Promise<void> {
  if (!(await isProductLive(executor, id))) {
    throw new ApiError('not_found', `product ${id} does not exist`);
  }
}
