import type {Category, Store} from '@voltagora/domain';
import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {splitIntoBatches} from '../../db/batches';
import type {categories} from '../categories/tables';
import {toStoredUrl} from '../media/urls';
import type {stores} from '../stores/tables';
import type {CatalogueWrite, UpsertCounts} from './writeCatalogue';

/** Inserts or replaces `records` by id. A record that equals its row keeps its `updatedAt`. */
export async function upsertRows(
  write: CatalogueWrite,
  table: typeof categories | typeof stores,
  records: readonly (Category | Store)[],
): Promise<UpsertCounts> {
  const fields = Object.entries(getTableColumns(table)).map(
    ([name, column]) => ({
      name,
      column,
      newValue: sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    }),
  );
  const differences = fields
    .filter(({name}) => name !== 'updatedAt')
    .map(({column, newValue}) => sql`${column} is distinct from ${newValue}`);
  const counts = {createdCount: 0, updatedCount: 0, unchangedCount: 0};
  for (const batch of splitIntoBatches(records)) {
    const changedRows = await write.tx
      .insert(table)
      .values(
        batch.map(record => ({
          ...record,
          imageUrl:
            record.imageUrl &&
            toStoredUrl(record.imageUrl, write.config.publicUrl),
          updatedAt: write.revision,
          isDeleted: false,
        })),
      )
      .onConflictDoUpdate({
        target: table.id,
        set: Object.fromEntries(
          fields.map(({name, newValue}) => [name, newValue]),
        ),
        setWhere: sql.join(differences, sql` or `),
      })
      // xmax is zero in an inserted row and set in an updated one.
      .returning({isCreated: sql<boolean>`xmax = 0`});
    for (const {isCreated} of changedRows) {
      counts[isCreated ? 'createdCount' : 'updatedCount'] += 1;
    }
    counts.unchangedCount += batch.length - changedRows.length;
    write.changedRowCount += changedRows.length;
  }
  return counts;
}
