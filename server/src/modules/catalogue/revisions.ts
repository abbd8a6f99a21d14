import assert from 'node:assert';
import {desc} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {catalogueRevisions} from './tables';

export type Revision = typeof catalogueRevisions.$inferSelect;

export async function getLatestRevision(
  executor: QueryExecutor,
): Promise<Revision> {
  const [revision] = await executor
    .select()
    .from(catalogueRevisions)
    .orderBy(desc(catalogueRevisions.updatedAt))
    .limit(1);
  assert(
    revision,
    'catalogue_revisions lacks the row that a migration inserts',
  );
  return revision;
}
