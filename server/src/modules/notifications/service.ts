import type {PushMessage} from '@voltagora/domain';
import {and, between, eq, lt, type SQL} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {isAnyOf} from '../../db/batches';
import type {Database} from '../../db/database';
import {subtractDays} from '../../time';
import {devices} from '../devices/tables';
import {notifications} from './tables';

/** The most messages that one read returns or one acknowledgement names. */
export const MAX_MESSAGE_BATCH_SIZE = 1000;
const RETENTION_DAY_COUNT = 30;

export interface AddressedMessage {
  tokenHash: string;
  message: PushMessage;
}

async function selectMessages(
  db: Database,
  condition: SQL,
): Promise<AddressedMessage[]> {
  const rows = await db
    .select({notification: notifications, tokenHash: devices.tokenHash})
    .from(notifications)
    .innerJoin(devices, eq(devices.id, notifications.deviceId))
    .where(condition)
    .orderBy(notifications.sequenceNumber)
    .limit(MAX_MESSAGE_BATCH_SIZE);
  return rows.map(({notification: {id, content, createdAt}, tokenHash}) => ({
    tokenHash,
    message: {id, ...content, createdAt: createdAt.toISOString()},
  }));
}

/** Returns the unacknowledged messages of one device, oldest first. */
export function listPendingMessages(
  db: Database,
  tokenHash: string,
): Promise<AddressedMessage[]> {
  return selectMessages(db, eq(devices.tokenHash, tokenHash));
}

/** Yields, in batches, the messages with a sequence number from `first` to `last`. */
export async function* readMessageRange(
  db: Database,
  first: number,
  last: number,
): AsyncGenerator<AddressedMessage[]> {
  for (let start = first; start <= last; start += MAX_MESSAGE_BATCH_SIZE) {
    const end = Math.min(last, start + MAX_MESSAGE_BATCH_SIZE - 1);
    yield await selectMessages(
      db,
      between(notifications.sequenceNumber, start, end),
    );
  }
}

/** Ignores ids that are unknown or belong to another device. */
export async function acknowledgeMessages(
  {db, getNow}: ServerContext,
  tokenHash: string,
  ids: readonly string[],
): Promise<void> {
  const [device] = await db
    .update(devices)
    .set({lastSeenAt: getNow()})
    .where(eq(devices.tokenHash, tokenHash))
    .returning({id: devices.id});
  if (device) {
    await db
      .delete(notifications)
      .where(
        and(
          eq(notifications.deviceId, device.id),
          isAnyOf(notifications.id, ids),
        ),
      );
  }
}

export async function deleteOldMessages({
  db,
  getNow,
}: ServerContext): Promise<void> {
  await db
    .delete(notifications)
    .where(
      lt(notifications.createdAt, subtractDays(getNow(), RETENTION_DAY_COUNT)),
    );
}
