import {boolean, integer, pgTable} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';

/** Columns of every table that phones synchronise. */
export const syncColumns = {
  /** The revision that last changed the row. */
  updatedAt: createInstantColumn().notNull(),
  /** A deleted row stays as a tombstone, so that a delta can report it. */
  isDeleted: boolean().notNull().default(false),
};

export const catalogueRevisions = pgTable('catalogue_revisions', {
  updatedAt: createInstantColumn().primaryKey(),
  productCount: integer().notNull(),
});
