import type {PushMessage} from '@voltagora/domain';
import {sql} from 'drizzle-orm';
import {bigint, index, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {devices} from '../devices/tables';

type OmitEnvelope<Message> = Message extends unknown
  ? Omit<Message, 'id' | 'createdAt'>
  : never;
export type PushContent = OmitEnvelope<PushMessage>;

/** The queue of each device. Acknowledging a message deletes its row. */
export const notifications = pgTable(
  'notifications',
  {
    sequenceNumber: bigint({mode: 'number'})
      .primaryKey()
      .generatedAlwaysAsIdentity(),
    /** Random, since phones drop a repeated id and a restored database repeats sequence numbers. */
    id: text()
      .notNull()
      .default(sql`gen_random_uuid()`),
    deviceId: bigint({mode: 'number'})
      .notNull()
      .references(() => devices.id, {onDelete: 'cascade'}),
    content: jsonb().$type<PushContent>().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    index('notifications_device_index').on(
      table.deviceId,
      table.sequenceNumber,
    ),
  ],
);
