import {sql} from 'drizzle-orm';
import {boolean, pgTable, text, uniqueIndex} from 'drizzle-orm/pg-core';

export const couriers = pgTable(
  'couriers',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    trackingUrlTemplate: text().notNull(),
    isDefault: boolean().notNull(),
  },
  table => [
    uniqueIndex('couriers_single_default_index')
      .on(table.isDefault)
      .where(sql`is_default`),
  ],
);
export type Courier = typeof couriers.$inferSelect;
