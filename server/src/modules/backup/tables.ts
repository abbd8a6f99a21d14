import type {Backup} from '@voltagora/domain';
import {jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {users} from '../account/tables';

export const backups = pgTable('backups', {
  userId: text()
    .primaryKey()
    .references(() => users.id, {onDelete: 'cascade'}),
  settings: jsonb().$type<Backup['settings']>().notNull(),
  /** Newest first. */
  favourites: jsonb().$type<Backup['favourites']>().notNull(),
  updatedAt: createInstantColumn().notNull(),
});
