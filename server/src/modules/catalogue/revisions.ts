import assert from 'node:assert';
import {setImmediate} from 'node:timers/promises';
import {desc, inArray} from 'drizzle-orm';
import type {Database, QueryExecutor} from '../../db/database';
import {definePreparedQuery} from '../../db/preparedQuery';
import {ApiError} from '../../http/ApiError';
import {catalogueRevisions} from './tables';

export type Revision = typeof catalogueRevisions.$inferSelect;

const getRevisionQuery = definePreparedQuery(db =>
  db
    .select()
    .from(catalogueRevisions)
    .orderBy(desc(catalogueRevisions.updatedAt))
    .limit(1)
    .prepare('select_latest_revision'),
);

export async function getLatestRevision(
  executor: QueryExecutor,
): Promise<Revision> {
  const [revision] = await getRevisionQuery(executor).execute();
  assert(
    revision,
    'catalogue_revisions lacks the row that a migration inserts',
  );
  return revision;
}

const pendingReads = new WeakMap<Database, Promise<Revision>>();

/**
 * Shares one query among the callers of one event loop turn. The query starts after all of them
 * have called, so none receives a revision older than its own request.
 */
export function getLatestRevisionBatched(db: Database): Promise<Revision> {
  const read =
    pendingReads.get(db) ??
    setImmediate().then(() => {
      pendingReads.delete(db);
      return getLatestRevision(db);
    });
  pendingReads.set(db, read);
  return read;
}

/** PostgreSQL rejects the ISO form of any other year. */
function isStorableInstant(instant: Date): boolean {
  return instant.getUTCFullYear() >= 1 && instant.getUTCFullYear() <= 9999;
}

/** Returns the revision of the first of `instants`, or throws 410 unless every one was issued. */
export async function requireIssuedRevisions(
  executor: QueryExecutor,
  instants: readonly Date[],
): Promise<Revision> {
  const rows = await executor
    .select()
    .from(catalogueRevisions)
    .where(
      inArray(catalogueRevisions.updatedAt, instants.filter(isStorableInstant)),
    );
  const revisions = instants.map(instant =>
    rows.find(row => row.updatedAt.getTime() === instant.getTime()),
  );
  if (!revisions[0] || revisions.includes(undefined)) {
    throw new ApiError(
      'resync_required',
      'since or cursor names a revision that this database did not issue',
    );
  }
  return revisions[0];
}
