import {hash} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {MAX_SPEC_COUNT, normalizeProductCode} from '@voltagora/domain';
import {sql} from 'drizzle-orm';
import {isAnyOf, splitIntoBatches} from '../../db/batches';
import type {Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {products, type ProductRow} from '../products/tables';
import {
  decodeBatch,
  type ParsedRow,
  type ParsedTable,
} from '../spreadsheets/parsedTable';
import {BarcodeClaims} from './BarcodeClaims';
import type {ProductValues} from './columns';
import {ImportPlan, LINK_FIELDS, type PlannedProduct} from './ImportPlan';
import {hasTooManySpecs, matchSpecColumns} from './specColumns';

const NEW_PRODUCT_FIELDS = ['name', 'categoryPath', 'priceCents'] as const;

type ProductSummary = Pick<ProductRow, 'id' | 'isDeleted' | 'specs'>;

/** Reads only what the plan needs, which takes a fraction of the time of whole rows. */
async function findProductSummaries(
  tx: Transaction,
  {specColumns}: ImportPlan,
  codes: readonly string[],
): Promise<Map<string, ProductSummary>> {
  const {id, codeKey, isDeleted} = products;
  const specs =
    specColumns.keysByField.size > 0
      ? products.specs
      : sql<ProductRow['specs']>`'{}'::json`;
  const rows = await tx
    .select({id, codeKey, isDeleted, specs})
    .from(products)
    .where(isAnyOf(codeKey, codes.map(normalizeProductCode)));
  return new Map(rows.map(row => [row.codeKey, row]));
}

function planProduct(
  plan: ImportPlan,
  {row, values, errors}: ParsedRow<ProductValues>,
  stored: ProductSummary | undefined,
): PlannedProduct {
  const {code = '', barcodes, relatedCodes, alternativeCodes} = values;
  const live = stored?.isDeleted ? undefined : stored;
  const product: PlannedProduct = {
    row,
    id: stored?.id ?? generateId(),
    isStored: stored !== undefined,
    categoryPath: values.categoryPath && plan.internPath(values.categoryPath),
    barcodes,
    relatedCodes,
    alternativeCodes,
    isRejected: errors.length > 0,
  };
  if (product.isRejected) {
    return product;
  }
  const missingField = NEW_PRODUCT_FIELDS.find(field => !(field in values));
  if (!live && missingField) {
    const message = `no product has the code ${code}, and a new product needs name, category and price`;
    plan.rejectProduct(product, missingField, '', message);
  }
  if (hasTooManySpecs(plan.specColumns, live?.specs ?? {}, values)) {
    const message = `a product can have at most ${MAX_SPEC_COUNT} specs`;
    plan.rejectProduct(product, 'code', code, message);
  }
  return product;
}

/** Rows that repeat a code are imported once when they are equal, and all rejected when they differ. */
async function rejectConflictingRows(
  plan: ImportPlan,
  repeatedProducts: ReadonlySet<PlannedProduct>,
): Promise<void> {
  const firstDigests = new Map<PlannedProduct, string>();
  for (const batch of repeatedProducts.size > 0 ? plan.batches : []) {
    for (const {row, values, errors} of decodeBatch(batch.rows)) {
      const product = plan.findProduct(values.code);
      if (product && !product.isRejected && repeatedProducts.has(product)) {
        const digest = hash('sha256', JSON.stringify([values, errors]));
        if (row === product.row) {
          firstDigests.set(product, digest);
        } else if (digest !== firstDigests.get(product)) {
          const message = `is repeated in row ${row} with other values`;
          plan.rejectProduct(product, 'code', values.code ?? '', message);
        }
      }
    }
    await setImmediate();
  }
}

async function rejectUnknownLinks(
  tx: Transaction,
  plan: ImportPlan,
): Promise<void> {
  const linkingProducts = [...plan.productsByCodeKey.values()].filter(product =>
    LINK_FIELDS.some(field => product[field]?.length),
  );
  for (const batch of splitIntoBatches(linkingProducts)) {
    const externalLinks = batch
      .flatMap(product =>
        LINK_FIELDS.flatMap(field =>
          (product[field] ?? [])
            .filter(code => !plan.findProduct(code))
            .map(code => ({
              product,
              field,
              code,
              key: normalizeProductCode(code),
            })),
        ),
      )
      .filter(({key}) => !plan.linkedIdsByCodeKey.has(key));
    const storedRows = await findProductSummaries(
      tx,
      plan,
      externalLinks.map(({code}) => code),
    );
    for (const {product, field, code, key} of externalLinks) {
      const id = storedRows.get(key)?.id;
      if (id === undefined) {
        plan.rejectProduct(
          product,
          field,
          code,
          'no product in the catalogue or in the file has this code',
        );
      } else {
        plan.linkedIdsByCodeKey.set(key, id);
      }
    }
  }
}

/** Checks the rows of `table` against each other and against the catalogue. Writes nothing. */
export async function planImport(
  tx: Transaction,
  table: ParsedTable<ProductValues>,
): Promise<ImportPlan> {
  const plan = new ImportPlan(
    table.headersByField,
    await matchSpecColumns(tx, table.headersByField),
  );
  const barcodeClaims = new BarcodeClaims(plan);
  const repeatedProducts = new Set<PlannedProduct>();
  for await (const batch of table.batches) {
    const rows = decodeBatch(batch);
    const storedRows = await findProductSummaries(
      tx,
      plan,
      rows.flatMap(({values}) => values.code ?? []),
    );
    plan.batches.push({
      rows: batch,
      liveCodes: [...storedRows]
        .filter(([, {isDeleted}]) => !isDeleted)
        .map(([codeKey]) => codeKey),
    });
    const batchProducts: PlannedProduct[] = [];
    for (const row of rows) {
      row.errors.forEach(error => plan.errors.addIssue(error));
      const codeKey = normalizeProductCode(row.values.code ?? '');
      const earlierProduct = plan.productsByCodeKey.get(codeKey);
      if (earlierProduct) {
        repeatedProducts.add(earlierProduct);
      } else if (codeKey !== '') {
        const product = planProduct(plan, row, storedRows.get(codeKey));
        plan.productsByCodeKey.set(codeKey, product);
        batchProducts.push(product);
      }
    }
    await barcodeClaims.addProducts(tx, batchProducts);
  }
  await rejectConflictingRows(plan, repeatedProducts);
  await rejectUnknownLinks(tx, plan);
  barcodeClaims.rejectConflicts();
  return plan;
}
