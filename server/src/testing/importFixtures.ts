import type {ServerContext} from '../context';
import {writeCatalogue} from '../modules/catalogue/writeCatalogue';
import {
  PRODUCT_FORMAT,
  type ProductValues,
} from '../modules/productImport/columns';
import {importProducts} from '../modules/productImport/service';
import {
  decodeBatch,
  type ParsedTable,
} from '../modules/spreadsheets/parsedTable';
import {
  parseTable,
  type UploadedFile,
} from '../modules/spreadsheets/parseTable';

function parseProductTable(
  content: string | Uint8Array,
  options: Partial<UploadedFile> = {},
) {
  return parseTable(PRODUCT_FORMAT, {
    bytes: Buffer.from(content),
    isWorkbook: false,
    charset: 'utf-8',
    ...options,
  }) as Promise<ParsedTable<ProductValues>>;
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
  const table = await parseProductTable(lines.join('\n'));
  return writeCatalogue(context, write => importProducts(write, table, false));
}

export async function clearCatalogue({pool}: ServerContext) {
  await pool.query(
    'delete from products; delete from product_barcodes; delete from categories; delete from stores',
  );
}
