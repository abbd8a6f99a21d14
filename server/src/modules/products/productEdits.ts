import {isDeepStrictEqual} from 'node:util';
import {normalizeProductCode, type Product} from '@voltagora/domain';
import {sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {splitIntoBatches} from '../../db/batches';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {assignBarcodes, releaseBarcodes} from './barcodes';
import {
  EDITABLE_FIELDS,
  type EditableField,
  type StoredProduct,
} from './storedProducts';
import {products} from './tables';

/** `createdAt` applies only to a new product and defaults to the time of the write. */
export type ProductRecord = Omit<Product, 'createdAt' | 'updatedAt'> & {
  createdAt?: Date;
};

export interface ProductEdit {
  /** Its URLs are in the form that `toStoredUrl` returns. */
  record: ProductRecord;
  /** Undefined when the product is absent or deleted. */
  stored: StoredProduct | undefined;
  /** Empty when `stored` is undefined. */
  changedFields: EditableField[];
}

type InputField = keyof ProductRecord | 'codeKey';

/** Returns null when `record` equals `stored`. The order of spec keys is not a difference. */
export function createProductEdit(
  record: ProductRecord,
  stored: StoredProduct | undefined,
): ProductEdit | null {
  const changedFields = EDITABLE_FIELDS.filter(
    field => stored && !isDeepStrictEqual(record[field], stored[field]),
  );
  return stored && changedFields.length === 0
    ? null
    : {record, stored, changedFields};
}

function listColumns(fields: readonly InputField[], prefix = ''): SQL {
  return sql.raw(fields.map(field => prefix + toSnakeCase(field)).join(', '));
}

/** Returns the table `input`, which has the id and the columns of `fields` for each of `edits`. */
function selectInput(
  edits: readonly ProductEdit[],
  fields: readonly InputField[],
): SQL {
  const inputFields = ['id', ...fields] as const;
  const rows = edits.map(({record}) => {
    const row: Partial<Record<InputField, unknown>> = {};
    for (const field of inputFields) {
      row[field] =
        field === 'codeKey' ? normalizeProductCode(record.code) : record[field];
    }
    return row;
  });
  const definitions = inputFields.map(
    field => `"${field}" ${products[field].getSQLType()}`,
  );
  return sql`(
    select * from json_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(definitions.join(', '))})
  ) as input (${listColumns(inputFields)})`;
}

/** A conflict is with the tombstone of a deleted product, which the record replaces. */
async function insertProducts(
  {tx, revision}: CatalogueWrite,
  edits: readonly ProductEdit[],
): Promise<void> {
  const fields = [...EDITABLE_FIELDS, 'codeKey'] as const;
  await tx.execute(sql`
    insert into products (id, ${listColumns(fields)}, created_at, updated_at)
    select id, ${listColumns(fields)}, coalesce(created_at, ${revision}), ${revision}
    from ${selectInput(edits, [...fields, 'createdAt'])}
    on conflict (id) do update set (${listColumns(fields)}, created_at, updated_at, is_deleted) =
      (${listColumns(fields, 'excluded.')}, excluded.created_at, excluded.updated_at, false)`);
}

/** Sends only the fields that one of `edits` changes, so a price list does not resend every spec. */
async function updateProducts(
  {tx, revision}: CatalogueWrite,
  edits: readonly ProductEdit[],
): Promise<void> {
  const fields: InputField[] = [
    ...new Set(edits.flatMap(edit => edit.changedFields)),
  ];
  if (fields.includes('code')) {
    fields.push('codeKey');
  }
  await tx.execute(sql`
    update products set (${listColumns(fields)}, updated_at) = (${listColumns(fields, 'input.')}, ${revision})
    from ${selectInput(edits, fields)}
    where products.id = input.id`);
}

function filterByField(
  edits: readonly ProductEdit[],
  field: EditableField,
): ProductEdit[] {
  return edits.filter(
    edit => !edit.stored || edit.changedFields.includes(field),
  );
}

/**
 * The caller guarantees distinct ids, live categories, and that no two products end up with the
 * same code or barcode. Barcodes may move between the products of one call.
 */
export async function applyProductEdits(
  write: CatalogueWrite,
  edits: readonly ProductEdit[],
): Promise<void> {
  const creations = edits.filter(edit => !edit.stored);
  for (const batch of splitIntoBatches(edits.filter(edit => edit.stored))) {
    await updateProducts(write, batch);
  }
  for (const batch of splitIntoBatches(creations)) {
    await insertProducts(write, batch);
  }
  const barcodeEdits = filterByField(edits, 'barcodes');
  await releaseBarcodes(
    write.tx,
    barcodeEdits.flatMap(edit => edit.stored?.barcodes ?? []),
  );
  await assignBarcodes(
    write.tx,
    barcodeEdits.map(edit => edit.record),
  );
  for (const {record} of filterByField(edits, 'priceCents')) {
    write.repricedProductIds.add(record.id);
  }
  write.productCount += creations.length;
  write.changedRowCount += edits.length;
}
