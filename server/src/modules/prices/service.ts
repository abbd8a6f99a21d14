import {PRICE_HISTORY_DAY_COUNT, type PricePoint} from '@voltagora/domain';
import {sql, type SQL} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {QueryExecutor, Transaction} from '../../db/database';
import {subtractDays} from '../../time';
import {assertProductLive} from '../products/queries';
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

/** The condition on `price_points` for the point in force at `start` and every later one. */
export function matchPricePointsFrom(
  productId: string | SQL,
  start: Date | SQL,
): SQL {
  return sql`price_points.product_id = ${productId} and price_points.at >= coalesce(
    (select max(at) from price_points where product_id = ${productId} and at <= ${start}),
    '-infinity'
  )`;
}

/** Returns the effective prices of the history period, oldest first. */
export async function getPriceHistory(
  executor: QueryExecutor,
  productId: string,
  now: Date,
): Promise<PricePoint[]> {
  await assertProductLive(executor, productId);
  const start = subtractDays(now, PRICE_HISTORY_DAY_COUNT);
  const rows = await executor
    .select()
    .from(pricePoints)
    .where(matchPricePointsFrom(productId, start))
    .orderBy(pricePoints.at);
  return rows.map(({at, priceCents}) => ({
    at: (at < start ? start : at).toISOString(),
    priceCents,
  }));
}
