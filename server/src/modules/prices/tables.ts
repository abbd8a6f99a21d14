import {integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';

/** One row for each change of a product's effective price. */
export const pricePoints = pgTable(
  'price_points',
  {
    productId: text().notNull(),
    at: createInstantColumn().notNull(),
    priceCents: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'price_points_pkey',
      columns: [table.productId, table.at],
    }),
  ],
);
