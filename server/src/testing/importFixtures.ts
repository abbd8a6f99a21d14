import {Readable} from 'node:stream';
import type {ServerContext} from '../context';
import {writeCatalogue} from '../modules/catalogue/writeCatalogue';
import {PRODUCT_FORMAT} from '../modules/productImport/columns';
import {importProducts} from '../modules/productImport/service';
import {openTable, type UploadedFile} from '../modules/spreadsheets/openTable';
import {decodeBatch} from '../modules/spreadsheets/parsedTable';

async function parseProductTable(
  content: string | Uint8Array,
  options: Partial<UploadedFile> = {},
) {
  const {columns, visitBatches} = await openTable(PRODUCT_FORMAT, {
    bytes: Buffer.from(content),
    isWorkbook: false,
    charset: 'utf-8',
    ...options,
  });
  const batches = [];
  visitBatches(batch => batches.push(batch));
  return {columns, batches};
}

export async function parseProductRows(
  content: string | Uint8Array,
  options?: Partial<UploadedFile>,
) {
  return (await parseProductTable(content, options)).batches.flatMap(
    decodeBatch,
  );
}

/** Imports as the route does, but without the start-up time of a worker thread. */
export async function importProductLines(
  context: ServerContext,
  ...lines: string[]
) {
  const {columns, batches} = await parseProductTable(lines.join('\n'));
  return writeCatalogue(context, write =>
    importProducts(write, {...columns, batches: Readable.from(batches)}, false),
  );
}

export async function clearCatalogue({pool}: ServerContext) {
  await pool.query(
    'delete from products; delete from product_barcodes; delete from categories; delete from stores',
  );
}
