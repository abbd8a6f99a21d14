import {boolean, date, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {syncColumns} from '../catalogue/tables';

export const newsletterIssues = pgTable('newsletter_issues', {
  id: text().primaryKey(),
  weekOf: date().notNull(),
  title: text().notNull(),
  html: text().notNull(),
  startsAt: createInstantColumn().notNull(),
  /** False while the issue is scheduled. Publishing it also announces it. */
  isPublished: boolean().notNull().default(false),
  ...syncColumns,
});
