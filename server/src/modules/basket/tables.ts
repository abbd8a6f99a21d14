import type {Basket} from '@voltagora/domain';
import {jsonb, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {users} from '../account/tables';

export const baskets = pgTable('baskets', {
  userId: text()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  /** In the order in which they were added. */
  lines: jsonb().$type<Basket['lines']>().notNull(),
  /** Increases with every write, even when the clock does not. */
  updatedAt: createInstantColumn().notNull(),
});

/** The merges that were applied. A phone can retry one at any later time, so none expires. */
export const basketMerges = pgTable(
  'basket_merges',
  {
    userId: text()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    idempotencyKey: text().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.idempotencyKey]})],
);
