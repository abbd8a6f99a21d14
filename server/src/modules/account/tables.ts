import type {Address, InvoiceDetails} from '@voltagora/domain';
import {boolean, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  /** Trimmed and in lower case, as `emailSchema` returns it. */
  email: text().notNull().unique('users_email_unique'),
  passwordHash: text().notNull(),
  name: text().notNull(),
  phone: text().notNull(),
  addresses: jsonb().$type<Address[]>().notNull().default([]),
  invoiceDetails: jsonb().$type<InvoiceDetails>(),
  autoSignIn: boolean().notNull().default(true),
  createdAt: createInstantColumn().notNull(),
});
export type UserRow = typeof users.$inferSelect;
