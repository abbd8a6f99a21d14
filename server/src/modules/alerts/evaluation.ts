import {setTimeout} from 'node:timers/promises';
import {convertCentsToEuros, formatPrice} from '@voltagora/domain';
import {sql, type SQL} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {Database, Transaction} from '../../db/database';
import {ADVISORY_LOCK_KEYS} from '../../db/locks';
import {queueMessages} from '../notifications/queue';
import type {PushContent} from '../notifications/tables';
import {selectEffectivePriceCents} from '../prices/effectivePrice';
import {priceAlerts} from './tables';

const LOCK_POLL_INTERVAL_MS = 100;

type PriceDrop = {
  productId: string;
  name: string;
  priceCents: number;
  deviceIds: number[];
};

function buildPriceDropContent({
  productId,
  name,
  priceCents,
}: PriceDrop): PushContent {
  return {
    type: 'price_drop',
    title: `Price drop: now ${formatPrice(priceCents)}`,
    body: name,
    data: {productId, price: convertCentsToEuros(priceCents)},
  };
}

/**
 * Sets `lastNotifiedPrice` on each alert in `scope` whose product is strictly below both that and
 * the baseline, provided that its owner has a device with push enabled.
 */
async function claimPriceDrops(
  tx: Transaction,
  scope: SQL,
  now: Date,
): Promise<PriceDrop[]> {
  const priceCents = selectEffectivePriceCents(now);
  const {rows} = await tx.execute<PriceDrop>(sql`
    with claimed as (
      update price_alerts set last_notified_price_cents = ${priceCents}
      from products
      where ${scope}
        and products.id = price_alerts.product_id
        and not products.is_deleted
        and ${priceCents} < least(baseline_price_cents, last_notified_price_cents)
        and exists (${selectRecipients(sql`price_alerts`)})
      returning product_id, products.name, last_notified_price_cents, user_id, device_id
    )
    select product_id as "productId", name, last_notified_price_cents as "priceCents",
      json_agg(recipient.id) as "deviceIds"
    from claimed, lateral (${selectRecipients(sql`claimed`)}) recipient
    group by product_id, name, last_notified_price_cents`);
  return rows;
}

function selectRecipients(alert: SQL): SQL {
  return sql`
    select id from devices where push_enabled and devices.id = ${alert}.device_id
    union all
    select id from devices where push_enabled and devices.user_id = ${alert}.user_id`;
}

/** Queues the price drops of the alerts that match `scope`, a condition on `price_alerts`. */
export async function evaluateAlerts(
  tx: Transaction,
  scope: SQL,
  now: Date,
): Promise<void> {
  const drops = await claimPriceDrops(tx, scope, now);
  if (drops.length === 0) {
    return;
  }
  const messages = drops.map(drop => ({
    device_ids: drop.deviceIds,
    content: buildPriceDropContent(drop),
  }));
  await queueMessages(
    tx,
    sql`select unnest(device_ids), content
      from jsonb_to_recordset(${JSON.stringify(messages)}) as (device_ids bigint[], content jsonb)`,
    now,
  );
}

/**
 * Runs a transaction that changes alerts or devices. Without the lock, an alert and a price drop
 * that commit at the same time would each miss the other.
 */
export async function runWithEvaluationLock<Result>(
  db: Database,
  applyChanges: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const lockKey = ADVISORY_LOCK_KEYS.alertEvaluation;
  // Polling first keeps the requests that wait for a large import from holding every pooled connection.
  const probe = sql`select where pg_try_advisory_xact_lock_shared(${lockKey})`;
  while ((await db.execute(probe)).rowCount === 0) {
    await setTimeout(LOCK_POLL_INTERVAL_MS);
  }
  return db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock_shared(${lockKey})`);
    return applyChanges(tx);
  });
}

/** Evaluates every alert on `productIds`. Changes to alerts wait until `tx` ends. */
export async function evaluateProductAlerts(
  tx: Transaction,
  productIds: readonly string[],
  now: Date,
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.alertEvaluation})`,
  );
  for (const batch of splitIntoBatches(productIds)) {
    await evaluateAlerts(tx, isAnyOf(priceAlerts.productId, batch), now);
  }
}
