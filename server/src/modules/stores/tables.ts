import type {StoreType} from '@voltagora/domain';
import {doublePrecision, index, pgTable, text} from 'drizzle-orm/pg-core';
import {syncColumns} from '../catalogue/tables';

export const stores = pgTable(
  'stores',
  {
    id: text().primaryKey(),
    type: text().$type<StoreType>().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    hours: text().notNull(),
    phone: text().notNull(),
    imageUrl: text(),
    ...syncColumns,
  },
  table => [index('stores_updated_at_index').on(table.updatedAt)],
);
