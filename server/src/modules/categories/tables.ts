import {index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {syncColumns} from '../catalogue/tables';

export const categories = pgTable(
  'categories',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    parentId: text(),
    sort: integer().notNull(),
    imageUrl: text(),
    ...syncColumns,
  },
  table => [index('categories_updated_at_index').on(table.updatedAt)],
);
