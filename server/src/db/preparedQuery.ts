import {sql, type Placeholder} from 'drizzle-orm';
import {memoizeByOwner} from '../memoize';
import {getOwningDatabase, type Database, type QueryExecutor} from './database';

/**
 * Returns a getter that calls `prepareQuery` once for the pool and once for each connection that
 * runs transactions. Building a query costs Drizzle more time than sending it.
 */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (db: Database) => Query,
): (executor: QueryExecutor) => Query {
  const getQuery = memoizeByOwner(prepareQuery);
  return executor => getQuery(getOwningDatabase(executor));
}

/** Returns the `values` of an insert in which each of `fields` is a placeholder of the same name. */
export function createPlaceholders<const Fields extends readonly string[]>(
  fields: Fields,
): Record<Fields[number], Placeholder> {
  return Object.fromEntries(
    fields.map(field => [field, sql.placeholder(field)]),
  ) as Record<Fields[number], Placeholder>;
}
