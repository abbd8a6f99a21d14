import {bigint, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';

export const auditEntries = pgTable('audit_entries', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  at: createInstantColumn().notNull(),
  method: text().notNull(),
  /** Includes the query string. */
  path: text().notNull(),
  /** The start of a JSON body, or the size of an uploaded file. */
  body: text(),
  /** Stays `started` when the server stopped during the request. */
  outcome: text({enum: ['started', 'succeeded', 'failed']}).notNull(),
});
