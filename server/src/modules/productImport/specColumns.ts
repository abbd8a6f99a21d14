import {
  BRAND_SPEC_KEY,
  MAX_SPEC_COUNT,
  productWireSchema,
} from '@voltagora/domain';
import {sql} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {normalizeText} from '../spreadsheets/cellText';
import {createFileError} from '../spreadsheets/errors';
import {createDuplicateColumnError} from '../spreadsheets/tableFormat';
import {SPEC_PREFIX, type ProductValues, type SpecField} from './columns';

type Specs = Record<string, string>;

/** Relates a file's spec columns to the catalogue's spec keys, which they match in any case. */
export interface SpecColumns {
  /** The key under which a product gains the column's value. */
  keysByField: Map<string, string>;
  /** The column that sets a stored key. */
  fieldsByKey: Map<string, SpecField>;
}

/** Returns every spec key in use, in the order in which products usually list them. */
export async function listSpecKeys(executor: QueryExecutor): Promise<string[]> {
  const {rows} = await executor.execute<{key: string}>(sql`
    select key from products, json_object_keys(specs) with ordinality as spec(key, position)
    where not is_deleted group by key order by avg(position), key`);
  return rows.map(({key}) => key);
}

/** Also removes accents, because Greek drops them in capitals. */
function foldKey(key: string): string {
  return key
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_]/g, '')
    .toUpperCase();
}

function assertValidKey(key: string, header: string): void {
  if (
    key === '__proto__' ||
    !productWireSchema.shape.specs.keyType.safeParse(key).success
  ) {
    throw createFileError(
      `column "${header}" must name a spec key of 1 to 100 characters other than __proto__`,
    );
  }
}

export async function matchSpecColumns(
  executor: QueryExecutor,
  headersByField: ReadonlyMap<string, string>,
): Promise<SpecColumns> {
  const columns = [...headersByField]
    .filter(([field]) => field.startsWith(SPEC_PREFIX))
    .map(([field, header]) => ({
      field: field as SpecField,
      header,
      key: field.slice(SPEC_PREFIX.length),
    }));
  const storedKeys = columns.length > 0 ? await listSpecKeys(executor) : [];
  const spellings = new Map(
    [...storedKeys, BRAND_SPEC_KEY].map(key => [foldKey(key), key]),
  );
  const columnsByFoldedKey = new Map<string, (typeof columns)[number]>();
  const keysByField = new Map<string, string>();
  for (const column of columns) {
    const {field, header, key} = column;
    assertValidKey(key, header);
    const isStored = storedKeys.includes(key);
    const other = columnsByFoldedKey.get(foldKey(key));
    // An export has a column for each stored spelling.
    if (other && !(isStored && storedKeys.includes(other.key))) {
      throw createDuplicateColumnError(other.header, header);
    }
    columnsByFoldedKey.set(foldKey(key), column);
    keysByField.set(
      field,
      isStored ? key : (spellings.get(foldKey(key)) ?? key),
    );
  }
  const fieldsByKey = new Map<string, SpecField>();
  for (const key of storedKeys) {
    const exactField: SpecField = `${SPEC_PREFIX}${key}`;
    const field = keysByField.has(exactField)
      ? exactField
      : columnsByFoldedKey.get(foldKey(key))?.field;
    if (field) {
      fieldsByKey.set(key, field);
    }
  }
  return {keysByField, fieldsByKey};
}

/** Returns `stored` when `imported` is only its normalised form, so that the product stays unchanged. */
export function mergeText(
  stored: string | undefined,
  imported: string,
): string {
  return stored && stored !== imported && normalizeText(stored) === imported
    ? stored
    : imported;
}

/** A key without a column keeps its value, and a key whose cell is empty is removed. */
export function mergeSpecs(
  {keysByField, fieldsByKey}: SpecColumns,
  storedSpecs: Specs,
  values: Partial<ProductValues>,
): Specs {
  if (keysByField.size === 0) {
    return storedSpecs;
  }
  const specs: Specs = {};
  const mergedFields = new Set<string | undefined>();
  for (const [key, storedValue] of Object.entries(storedSpecs)) {
    const field = fieldsByKey.get(key);
    const value = field ? values[field] : storedValue;
    mergedFields.add(field);
    if (value !== undefined) {
      specs[key] = mergeText(storedValue, value);
    }
  }
  for (const [field, value] of Object.entries(values)) {
    const key = keysByField.get(field);
    if (key !== undefined && !mergedFields.has(field)) {
      specs[key] = String(value);
    }
  }
  return specs;
}

export function hasTooManySpecs(
  columns: SpecColumns,
  storedSpecs: Specs,
  values: Partial<ProductValues>,
): boolean {
  const upperBound =
    Object.keys(storedSpecs).length + Object.keys(values).length;
  return (
    upperBound > MAX_SPEC_COUNT &&
    Object.keys(mergeSpecs(columns, storedSpecs, values)).length >
      MAX_SPEC_COUNT
  );
}
