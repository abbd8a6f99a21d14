import {eq, sql, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/database';
import {ADVISORY_LOCK_KEYS} from '../../db/locks';
import type {Device} from '../devices/tables';
import {priceAlerts} from './tables';

/** The condition for the alerts of the account of `device`, or for its own when it has none. */
export function matchOwnedAlerts({id, userId}: Device): SQL {
  return userId === null
    ? eq(priceAlerts.deviceId, id)
    : eq(priceAlerts.userId, userId);
}

/** Serialises the changes that the devices of one account make to its alerts. */
export async function lockAccountAlerts(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.accountAlerts}, hashtext(${userId}))`,
  );
}

/**
 * Moves every alert of `deviceId` to `userId`, even past the limit. Of two alerts on one product,
 * the one with the lower threshold remains.
 */
export async function moveGuestAlerts(
  tx: Transaction,
  deviceId: number,
  userId: string,
): Promise<void> {
  await tx.execute(sql`
    delete from price_alerts using (
      select id, row_number() over (
        partition by product_id
        order by least(baseline_price_cents, last_notified_price_cents), user_id nulls last
      ) as rank
      from price_alerts where device_id = ${deviceId} or user_id = ${userId}
    ) ranked
    where price_alerts.id = ranked.id and ranked.rank > 1`);
  await tx
    .update(priceAlerts)
    .set({userId, deviceId: null})
    .where(eq(priceAlerts.deviceId, deviceId));
}
