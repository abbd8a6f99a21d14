import {bigint, boolean, index, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {users} from '../account/tables';

export const devices = pgTable(
  'devices',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    /** The hex SHA-256 digest of the device token. */
    tokenHash: text().notNull().unique('devices_token_hash_unique'),
    /** Null for a guest. */
    userId: text().references(() => users.id, {onDelete: 'cascade'}),
    /** The session that last registered the device; it can have ended. Null for a guest. */
    sessionId: text(),
    pushEnabled: boolean().notNull().default(false),
    lastSeenAt: createInstantColumn().notNull(),
  },
  table => [index('devices_user_index').on(table.userId)],
);
export type Device = typeof devices.$inferSelect;
