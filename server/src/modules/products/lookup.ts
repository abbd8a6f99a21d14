import {
  normalizeBarcode,
  normalizeProductCode,
  type productLookupSchema,
  type ProductWire,
} from '@voltagora/domain';
import {and, eq, gt, not, or, sql, type SQL} from 'drizzle-orm';
import type {z} from 'zod';
import type {ServerContext} from '../../context';
import {isAnyOf} from '../../db/batches';
import {READ_SNAPSHOT, type QueryExecutor} from '../../db/database';
import {createPage} from '../../db/paging';
import {requireFound} from '../../http/ApiError';
import {listRunningOffers} from '../offers/queries';
import {webOffers} from '../offers/tables';
import {selectProductJson} from './productJson';
import {products} from './tables';

export interface ProductSearch {
  search?: string;
  categoryId?: string;
  /** The last `code` of the previous page. */
  cursor?: string;
  limit: number;
}

async function listProducts(
  executor: QueryExecutor,
  publicUrl: string,
  condition: SQL | undefined,
  limit?: number,
): Promise<ProductWire[]> {
  const query = executor
    .select({product: selectProductJson(publicUrl)})
    .from(products)
    .where(and(not(products.isDeleted), condition))
    .orderBy(products.codeKey);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(row => row.product);
}

function matchCode(code: string): SQL {
  return eq(products.codeKey, normalizeProductCode(code));
}

function matchBarcode(barcode: string): SQL {
  return sql`products.id = (select product_id from product_barcodes where barcode_key = ${normalizeBarcode(barcode)})`;
}

function matchSearchText(text: string): SQL | undefined {
  const wordConditions = text
    .split(/\s+/)
    .map(word => sql`strpos(lower(code || ' ' || name), lower(${word})) > 0`);
  return or(matchBarcode(text), and(...wordConditions));
}

/** Returns the products of `ids`, or those whose code or barcode is `code`, with their offers. */
export function lookUpProducts(
  {db, config, getNow}: ServerContext,
  {ids = [], code}: {ids?: string[]; code?: string},
): Promise<z.input<typeof productLookupSchema>> {
  const condition =
    code === undefined
      ? isAnyOf(products.id, ids)
      : or(matchBarcode(code), matchCode(code));
  return db.transaction(async tx => {
    const matches = await listProducts(tx, config.publicUrl, condition);
    const productIds = matches.map(product => product.id);
    return {
      products: matches,
      webOffers: await listRunningOffers(
        tx,
        getNow(),
        isAnyOf(webOffers.productId, productIds),
      ),
    };
  }, READ_SNAPSHOT);
}

/** An id takes precedence over another product's equal code. */
export async function getProduct(
  executor: QueryExecutor,
  publicUrl: string,
  idOrCode: string,
): Promise<ProductWire> {
  const matches = await listProducts(
    executor,
    publicUrl,
    or(eq(products.id, idOrCode), matchCode(idOrCode)),
  );
  return requireFound(
    matches.find(product => product.id === idOrCode) ?? matches[0],
    `product ${idOrCode}`,
  );
}

/** Returns one page of products in the order of their codes. */
export async function searchProducts(
  {db, config}: ServerContext,
  {search, categoryId, cursor, limit}: ProductSearch,
): Promise<{products: ProductWire[]; nextCursor: string | null}> {
  const condition = and(
    search ? matchSearchText(search) : undefined,
    categoryId ? eq(products.categoryId, categoryId) : undefined,
    cursor ? gt(products.codeKey, normalizeProductCode(cursor)) : undefined,
  );
  const matches = await listProducts(
    db,
    config.publicUrl,
    condition,
    limit + 1,
  );
  const {rows, nextCursor} = createPage(
    matches,
    limit,
    product => product.code,
  );
  return {products: rows, nextCursor};
}
