import {eq, sql, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/database';
import {devices} from '../devices/tables';
import type {PushContent} from './tables';

/** The NOTIFY channel. Its payload is `[first, last]`, the range of new sequence numbers. */
export const NOTIFICATION_CHANNEL = 'notifications_queued';

/**
 * Queues one message for each `(device_id, content)` row of the query `messages` and returns
 * their number. Every instance is signalled when `tx` commits.
 */
export async function queueMessages(
  tx: Transaction,
  messages: SQL,
  now: Date,
): Promise<number> {
  // The row lock skips a device that is being deleted, which would violate the foreign key.
  const {rows} = await tx.execute<{messageCount: number}>(sql`
    with queued as (
      insert into notifications (device_id, content, created_at)
      select message.device_id, message.content, ${now}
      from (${messages}) as message (device_id, content)
      join devices recipient on recipient.id = message.device_id
      for key share of recipient
      returning sequence_number
    )
    select count(*)::int as "messageCount", pg_notify(
      ${NOTIFICATION_CHANNEL},
      json_build_array(min(sequence_number), max(sequence_number))::text
    )
    from queued
    having count(*) > 0`);
  return rows[0]?.messageCount ?? 0;
}

function selectForEnabledDevices(content: PushContent): SQL {
  return sql`select id, ${JSON.stringify(content)}::jsonb from devices where push_enabled`;
}

/** Queues `content` for each device of `userId` that has push enabled. */
export async function queueUserMessage(
  tx: Transaction,
  userId: string,
  content: PushContent,
  now: Date,
): Promise<void> {
  await queueMessages(
    tx,
    sql`${selectForEnabledDevices(content)} and ${eq(devices.userId, userId)}`,
    now,
  );
}

/** Queues `content` for every device that has push enabled. */
export function queueBroadcastMessage(
  tx: Transaction,
  content: PushContent,
  now: Date,
): Promise<number> {
  return queueMessages(tx, selectForEnabledDevices(content), now);
}
