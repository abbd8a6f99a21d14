import {and, asc, eq, gte, sql} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {QueryExecutor, Transaction} from '../../db/database';
import {products} from '../products/tables';
import {selectEffectivePriceCents} from './effectivePrice';
import {pricePoints} from './tables';

/** Adds a point for each of `productIds` whose effective price at `at` differs from its last point. */
export async function recordPricePoints(
  tx: Transaction,
  productIds: readonly string[],
  at: Date,
): Promise<void> {
  for (const batch of splitIntoBatches(productIds)) {
    await tx.execute(sql`
      insert into price_points (product_id, at, price_cents)
      select current.id, greatest(${at}, latest.at + interval '1 millisecond'), current.price_cents
      from (
        select id, ${selectEffectivePriceCents(at)} as price_cents
        from products where ${isAnyOf(products.id, batch)}
      ) current
      left join lateral (
        select at, price_cents from price_points
        where product_id = current.id order by at desc limit 1
      ) latest on true
      where current.price_cents is distinct from latest.price_cents`);
  }
}

/** Returns the points from `start` on, oldest first, beginning with the one in force at `start`. */
export function listPricePoints(
  executor: QueryExecutor,
  productId: string,
  start: Date,
): Promise<{at: Date; priceCents: number}[]> {
  const firstInstant = sql`coalesce(
    (select max(at) from price_points where product_id = ${productId} and at <= ${start}),
    ${start}
  )`;
  return executor
    .select({at: pricePoints.at, priceCents: pricePoints.priceCents})
    .from(pricePoints)
    .where(
      and(
        eq(pricePoints.productId, productId),
        gte(pricePoints.at, firstInstant),
      ),
    )
    .orderBy(asc(pricePoints.at));
}
