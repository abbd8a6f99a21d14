import assert from 'node:assert';
import {desc, eq, lt} from 'drizzle-orm';
import type {Request} from 'express';
import type {ServerContext} from '../../context';
import type {QueryExecutor} from '../../db/database';
import {auditEntries} from './tables';

const MAX_BODY_LENGTH = 2000;

type AuditEntry = typeof auditEntries.$inferSelect;

function summarizeBody(body: unknown): string | null {
  if (body === undefined) {
    return null;
  }
  return Buffer.isBuffer(body)
    ? `${body.length} bytes`
    : JSON.stringify(body).slice(0, MAX_BODY_LENGTH);
}

/** Writes the audit entry before `applyChange` runs, so that no crash leaves a change without one. */
export async function runAudited<Result>(
  {db, logger, getNow}: ServerContext,
  request: Request,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const [entry] = await db
    .insert(auditEntries)
    .values({
      at: getNow(),
      method: request.method,
      path: request.originalUrl,
      body: summarizeBody(request.body),
      outcome: 'started',
    })
    .returning({id: auditEntries.id});
  assert(entry);
  let outcome: AuditEntry['outcome'] = 'failed';
  try {
    const result = await applyChange();
    outcome = 'succeeded';
    return result;
  } finally {
    // A failure here must not report a committed change as failed.
    await db
      .update(auditEntries)
      .set({outcome})
      .where(eq(auditEntries.id, entry.id))
      .catch((error: unknown) =>
        logger.warn({err: error}, 'audit outcome not stored'),
      );
  }
}

export function listAuditEntries(
  executor: QueryExecutor,
  beforeId: number | undefined,
  limit: number,
): Promise<AuditEntry[]> {
  return executor
    .select()
    .from(auditEntries)
    .where(beforeId === undefined ? undefined : lt(auditEntries.id, beforeId))
    .orderBy(desc(auditEntries.id))
    .limit(limit);
}
