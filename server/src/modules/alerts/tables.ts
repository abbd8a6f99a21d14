import {sql} from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {users} from '../account/tables';
import {devices} from '../devices/tables';

/** An alert belongs to either an account or a guest's device. */
export const priceAlerts = pgTable(
  'price_alerts',
  {
    id: text().primaryKey(),
    userId: text().references(() => users.id, {onDelete: 'cascade'}),
    deviceId: bigint({mode: 'number'}).references(() => devices.id, {
      onDelete: 'cascade',
    }),
    productId: text().notNull(),
    baselinePriceCents: integer().notNull(),
    lastNotifiedPriceCents: integer(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    unique('price_alerts_user_product_unique').on(
      table.userId,
      table.productId,
    ),
    unique('price_alerts_device_product_unique').on(
      table.deviceId,
      table.productId,
    ),
    index('price_alerts_product_index').on(table.productId),
    check(
      'price_alerts_single_owner',
      sql`num_nonnulls(user_id, device_id) = 1`,
    ),
  ],
);
