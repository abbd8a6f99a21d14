import {normalizeBarcode, type Product} from '@voltagora/domain';
import {eq, sql} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {Transaction} from '../../db/database';
import {productBarcodes, products} from './tables';

/** Returns the product that has each of `barcodes`, keyed by `normalizeBarcode`. */
export async function findBarcodeOwners(
  tx: Transaction,
  barcodes: readonly string[],
): Promise<Map<string, Pick<Product, 'id' | 'code'>>> {
  const {barcodeKey, productId} = productBarcodes;
  const rows = await tx
    .select({barcodeKey, id: products.id, code: products.code})
    .from(productBarcodes)
    .innerJoin(products, eq(products.id, productId))
    .where(isAnyOf(barcodeKey, barcodes.map(normalizeBarcode)));
  return new Map(rows.map(row => [row.barcodeKey, row]));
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

export async function assignBarcodes(
  tx: Transaction,
  records: readonly Pick<Product, 'id' | 'barcodes'>[],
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
