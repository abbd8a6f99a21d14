import {index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {users} from '../account/tables';

/** Deleting a row ends the session, for its access tokens too. */
export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    /** The generation of the newest tokens. Each rotation adds one. */
    generation: integer().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** Rotated tokens are kept so that their reuse is detected. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    generation: integer().notNull(),
    rotatedAt: createInstantColumn(),
  },
  table => [index('refresh_tokens_session_index').on(table.sessionId)],
);
export type RefreshTokenRow = typeof refreshTokens.$inferSelect;

/** The newest code of each e-mail address. */
export const resetCodes = pgTable('reset_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
