import {sql, type Placeholder, type SQL, type SQLWrapper} from 'drizzle-orm';

const BATCH_SIZE = 2000;

/** Splits `items` so that neither a statement nor its result blocks the event loop for long. */
export function* splitIntoBatches<Item>(
  items: readonly Item[],
): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    yield items.slice(offset, offset + BATCH_SIZE);
  }
}

/** Like `inArray`, but binds `values` as one parameter, so their number is not limited. */
export function isAnyOf(
  column: SQLWrapper,
  values: readonly (string | number)[] | Placeholder,
): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
