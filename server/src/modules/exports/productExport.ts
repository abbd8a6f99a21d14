import {and, gt, not} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {isAnyOf} from '../../db/batches';
import type {Database} from '../../db/database';
import {listCategories} from '../categories/service';
import {toAbsoluteUrl} from '../media/urls';
import {
  PRODUCT_COLUMNS,
  SPEC_PREFIX,
  type FixedValues,
} from '../productImport/columns';
import {listSpecKeys} from '../productImport/specColumns';
import {products, type ProductRow} from '../products/tables';
import {formatCategoryPaths} from '../spreadsheets/categoryPaths';
import {joinList} from '../spreadsheets/cellText';
import {
  EXPORT_PAGE_SIZE,
  formatAmount,
  type CsvCell,
  type CsvExport,
} from './csvReply';

const FIXED_FIELDS = Object.keys(PRODUCT_COLUMNS) as (keyof FixedValues)[];

interface References {
  publicUrl: string;
  pathsByCategoryId: ReadonlyMap<string, string>;
  codesById: ReadonlyMap<string, string>;
}

function formatFixedCells(
  product: ProductRow,
  {publicUrl, pathsByCategoryId, codesById}: References,
): Record<keyof FixedValues, CsvCell> {
  function joinCodes(ids: readonly string[]): string {
    return joinList(ids.flatMap(id => codesById.get(id) ?? []));
  }

  return {
    ...product,
    categoryPath: pathsByCategoryId.get(product.categoryId),
    priceCents: formatAmount(product.priceCents),
    oldPriceCents: product.oldPriceCents && formatAmount(product.oldPriceCents),
    barcodes: joinList(product.barcodes),
    imageUrls: joinList(
      product.imageUrls.map(url => toAbsoluteUrl(url, publicUrl)),
    ),
    pdfUrl: product.pdfUrl && toAbsoluteUrl(product.pdfUrl, publicUrl),
    relatedCodes: joinCodes(product.relatedIds),
    alternativeCodes: joinCodes(product.alternativeIds),
  };
}

async function findLinkedCodes(
  db: Database,
  page: readonly ProductRow[],
): Promise<Map<string, string>> {
  const ids = page.flatMap(product => [
    ...product.relatedIds,
    ...product.alternativeIds,
  ]);
  const rows = await db
    .select({id: products.id, code: products.code})
    .from(products)
    .where(and(isAnyOf(products.id, ids), not(products.isDeleted)));
  return new Map(rows.map(({id, code}) => [id, code]));
}

async function* generatePages(
  db: Database,
  references: Omit<References, 'codesById'>,
  specKeys: readonly string[],
): AsyncGenerator<CsvCell[][]> {
  function selectPage(previousCodeKey = ''): Promise<ProductRow[]> {
    return db
      .select()
      .from(products)
      .where(
        and(gt(products.codeKey, previousCodeKey), not(products.isDeleted)),
      )
      .orderBy(products.codeKey)
      .limit(EXPORT_PAGE_SIZE);
  }

  let page = await selectPage();
  while (page.length > 0) {
    const codesById = await findLinkedCodes(db, page);
    yield page.map(product => {
      const cells = formatFixedCells(product, {...references, codesById});
      const specs = new Map(Object.entries(product.specs));
      return [
        ...FIXED_FIELDS.map(field => cells[field]),
        ...specKeys.map(key => specs.get(key)),
      ];
    });
    page = await selectPage(page.at(-1)?.codeKey);
  }
}

/** Lists every product by code, in the columns that the import reads. */
export async function exportProducts({
  db,
  config: {publicUrl},
}: ServerContext): Promise<CsvExport> {
  const specKeys = await listSpecKeys(db);
  const pathsByCategoryId = formatCategoryPaths(
    await listCategories(db, publicUrl),
  );
  return {
    headers: [
      ...FIXED_FIELDS.map(field => PRODUCT_COLUMNS[field].headers[0]),
      ...specKeys.map(key => SPEC_PREFIX + key),
    ],
    pages: generatePages(db, {publicUrl, pathsByCategoryId}, specKeys),
  };
}
