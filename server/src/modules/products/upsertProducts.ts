import {isDeepStrictEqual} from 'node:util';
import {
  normalizeBarcode,
  normalizeProductCode,
  type Product,
} from '@voltagora/domain';
import {sql, type SQL} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {Transaction} from '../../db/database';
import type {CatalogueWrite, UpsertCounts} from '../catalogue/writeCatalogue';
import {toStoredUrl} from '../media/urls';
import {productBarcodes} from './tables';

/** `createdAt` applies only to a new product and defaults to the time of the write. */
export type ProductRecord = Omit<Product, 'createdAt' | 'updatedAt'> & {
  createdAt?: Date;
};

/** The previous values are null for a product that was absent or deleted. */
type ChangedRow = {
  id: string;
  previousPriceCents: number | null;
  previousBarcodes: string[] | null;
};

const COMPARED_COLUMNS = [
  'code',
  'code_key',
  'barcodes',
  'name',
  'category_id',
  'price_cents',
  'old_price_cents',
  'online_available',
  'stock_status',
  'image_urls',
  'pdf_url',
  'related_ids',
  'alternative_ids',
  'is_top',
  'is_new',
] as const;

type InputColumn =
  (typeof COMPARED_COLUMNS)[number] | 'id' | 'specs' | 'created_at';

function listComparedColumns(prefix = ''): SQL {
  return sql.raw(COMPARED_COLUMNS.map(column => prefix + column).join(', '));
}

function encodeRecord(
  record: ProductRecord,
  publicUrl: string,
): Record<InputColumn, unknown> {
  return {
    id: record.id,
    code: record.code,
    code_key: normalizeProductCode(record.code),
    barcodes: record.barcodes,
    name: record.name,
    category_id: record.categoryId,
    price_cents: record.priceCents,
    old_price_cents: record.oldPriceCents,
    online_available: record.onlineAvailable,
    stock_status: record.stockStatus,
    image_urls: record.imageUrls.map(url => toStoredUrl(url, publicUrl)),
    pdf_url: record.pdfUrl && toStoredUrl(record.pdfUrl, publicUrl),
    specs: record.specs,
    related_ids: record.relatedIds,
    alternative_ids: record.alternativeIds,
    is_top: record.isTop,
    is_new: record.isNew,
    created_at: record.createdAt,
  };
}

async function upsertBatch(
  {tx, config, revision}: CatalogueWrite,
  records: readonly ProductRecord[],
): Promise<Map<string, ChangedRow>> {
  const input = JSON.stringify(
    records.map(record => encodeRecord(record, config.publicUrl)),
  );
  // The outer query reads the snapshot from before the insert, and so the previous values.
  const {rows} = await tx.execute<ChangedRow>(sql`
    with changed as (
      insert into products (id, ${listComparedColumns()}, specs, created_at, updated_at)
      select id, ${listComparedColumns()}, specs, coalesce(created_at, ${revision}), ${revision}
      from json_populate_recordset(null::products, ${input})
      on conflict (id) do update set
        (${listComparedColumns()}) = (${listComparedColumns('excluded.')}),
        specs = excluded.specs,
        created_at = case when products.is_deleted then excluded.created_at else products.created_at end,
        updated_at = excluded.updated_at,
        is_deleted = false
      where products.is_deleted
        or (${listComparedColumns('products.')}) is distinct from (${listComparedColumns('excluded.')})
        or (products.specs::text <> excluded.specs::text and products.specs::jsonb <> excluded.specs::jsonb)
      returning id
    )
    select changed.id, previous.price_cents as "previousPriceCents", previous.barcodes as "previousBarcodes"
    from changed
    left join products previous on previous.id = changed.id and not previous.is_deleted`);
  return new Map(rows.map(row => [row.id, row]));
}

export async function releaseBarcodes(
  tx: Transaction,
  barcodes: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(barcodes)) {
    await tx
      .delete(productBarcodes)
      .where(isAnyOf(productBarcodes.barcodeKey, batch.map(normalizeBarcode)));
  }
}

async function assignBarcodes(
  tx: Transaction,
  records: readonly ProductRecord[],
): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    const rows = batch.flatMap(({id, barcodes}) =>
      barcodes.map(barcode => ({
        barcode_key: normalizeBarcode(barcode),
        product_id: id,
      })),
    );
    await tx.execute(sql`
      insert into product_barcodes
      select distinct * from json_populate_recordset(null::product_barcodes, ${JSON.stringify(rows)})`);
  }
}

/**
 * Inserts or replaces `records` by id; a record with a deleted product's id counts as created.
 * The caller guarantees distinct ids, live categories, and that no two products end up with the
 * same code or barcode. Barcodes may move between the products of one call.
 */
export async function upsertProducts(
  write: CatalogueWrite,
  records: readonly ProductRecord[],
): Promise<UpsertCounts> {
  const counts = {createdCount: 0, updatedCount: 0, unchangedCount: 0};
  const releasedBarcodes: string[] = [];
  const recordsWithNewBarcodes: ProductRecord[] = [];
  for (const batch of splitIntoBatches(records)) {
    const changedRows = await upsertBatch(write, batch);
    for (const record of batch) {
      const change = changedRows.get(record.id);
      if (!change) {
        counts.unchangedCount += 1;
        continue;
      }
      counts[
        change.previousPriceCents === null ? 'createdCount' : 'updatedCount'
      ] += 1;
      if (change.previousPriceCents !== record.priceCents) {
        write.repricedProductIds.add(record.id);
      }
      if (!isDeepStrictEqual(change.previousBarcodes, record.barcodes)) {
        releasedBarcodes.push(...(change.previousBarcodes ?? []));
        recordsWithNewBarcodes.push(record);
      }
    }
  }
  await releaseBarcodes(write.tx, releasedBarcodes);
  await assignBarcodes(write.tx, recordsWithNewBarcodes);
  write.productCount += counts.createdCount;
  write.changedRowCount += counts.createdCount + counts.updatedCount;
  return counts;
}
