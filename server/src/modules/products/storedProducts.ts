import {getTableColumns, sql} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {QueryExecutor} from '../../db/database';
import {products, type ProductRow} from './tables';

const {createdAt, updatedAt, ...STORED_COLUMNS} = getTableColumns(products);
const {id, codeKey, isDeleted, ...EDITABLE_COLUMNS} = STORED_COLUMNS;

export type StoredProduct = Pick<ProductRow, keyof typeof STORED_COLUMNS>;
export type EditableField = keyof typeof EDITABLE_COLUMNS;
export const EDITABLE_FIELDS = Object.keys(EDITABLE_COLUMNS) as EditableField[];

const SELECTION = sql.join(
  Object.entries(STORED_COLUMNS).map(
    ([field, column]) => sql`${column} as ${sql.identifier(field)}`,
  ),
  sql`, `,
);

/** Returns the products whose `field` is one of `keys`, tombstones included, by that key. */
export async function findStoredProducts(
  executor: QueryExecutor,
  field: 'id' | 'codeKey',
  keys: readonly string[],
): Promise<Map<string, StoredProduct>> {
  const productsByKey = new Map<string, StoredProduct>();
  for (const batch of splitIntoBatches(keys)) {
    // Parsing one JSON value for each row is faster than decoding and mapping every column.
    const {rows} = await executor.execute<{product: StoredProduct}>(sql`
      select to_json(stored) as product
      from (select ${SELECTION} from products where ${isAnyOf(products[field], batch)}) stored`);
    rows.forEach(({product}) => productsByKey.set(product[field], product));
  }
  return productsByKey;
}
