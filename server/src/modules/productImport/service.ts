import {setImmediate} from 'node:timers/promises';
import {normalizeProductCode} from '@voltagora/domain';
import {eq} from 'drizzle-orm';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {ensureCategoryPaths} from '../categories/paths';
import {
  applyProductEdits,
  createProductEdit,
  type ProductEdit,
} from '../products/productEdits';
import {
  findStoredProducts,
  type StoredProduct,
} from '../products/storedProducts';
import {products} from '../products/tables';
import {createLimitError} from '../spreadsheets/errors';
import {
  decodeBatch,
  type ParsedRow,
  type ParsedTable,
} from '../spreadsheets/parsedTable';
import {describeChange, selectReportedChanges} from './changes';
import type {ProductValues} from './columns';
import type {ImportPlan} from './ImportPlan';
import {planImport} from './planImport';
import {buildProductRecord, type RecordSources} from './productRecord';
import type {ProductImportReport} from './report';

const MAX_CATEGORY_PATH_COUNT = 10_000;

type RowOutcomes = Omit<
  ProductImportReport,
  'errors' | 'warnings' | 'unknownColumns'
>;

async function prepareSources(
  write: CatalogueWrite,
  plan: ImportPlan,
): Promise<RecordSources> {
  const deletedRows = await write.tx
    .select({id: products.id})
    .from(products)
    .where(eq(products.isDeleted, true));
  const deletedIds = new Set(deletedRows.map(({id}) => id));
  const paths = new Set<string[]>();
  for (const {
    id,
    isRejected,
    categoryPath,
  } of plan.productsByCodeKey.values()) {
    if (!isRejected && categoryPath) {
      paths.add(categoryPath);
      deletedIds.delete(id);
    }
  }
  if (paths.size > MAX_CATEGORY_PATH_COUNT) {
    throw createLimitError(MAX_CATEGORY_PATH_COUNT, 'different categories');
  }
  const categoryIds = await ensureCategoryPaths(write, [...paths]);
  return {
    plan,
    publicUrl: write.config.publicUrl,
    categoryIdsByPath: new Map(
      [...paths].map((path, index) => [path, categoryIds[index]]),
    ),
    deletedIds,
  };
}

/** Counts each of `rows` in `report`, and returns the edits of those that differ from the catalogue. */
function collectEdits(
  sources: RecordSources,
  rows: readonly ParsedRow<ProductValues>[],
  storedRows: ReadonlyMap<string, StoredProduct>,
  report: RowOutcomes,
): ProductEdit[] {
  const {plan} = sources;
  const edits: ProductEdit[] = [];
  for (const {row, values, errors} of rows) {
    const {code = ''} = values;
    const product = plan.findProduct(code);
    if (!product || product.isRejected) {
      report.rejectedCount += 1;
      if (product && row !== product.row && errors.length === 0) {
        const message = `repeats the code of row ${product.row}, which was rejected`;
        plan.errors.addIssue({
          row,
          column: plan.getHeader('code'),
          value: code,
          message,
        });
      }
      continue;
    }
    const stored = storedRows.get(normalizeProductCode(code));
    const edit =
      row === product.row &&
      createProductEdit(
        buildProductRecord(sources, product, values, stored),
        stored,
      );
    if (edit) {
      report[stored ? 'updatedCount' : 'createdCount'] += 1;
      report.changes.push(describeChange(row, edit));
      edits.push(edit);
    } else {
      report.unchangedCount += 1;
    }
  }
  report.changes = selectReportedChanges(report.changes);
  return edits;
}

/** Runs `computeResult` while the database is busy. Waits for both, so no statement outlives a rollback. */
async function computeDuringWrite<Result>(
  pendingWrite: Promise<unknown>,
  computeResult: () => Result,
): Promise<Result> {
  const result = setImmediate().then(computeResult);
  await Promise.allSettled([pendingWrite, result]);
  await pendingWrite;
  return result;
}

/** Holds one batch of whole products at a time; only the plan grows with the file. */
export async function importProducts(
  write: CatalogueWrite,
  table: ParsedTable<ProductValues>,
  isDryRun: boolean,
): Promise<ProductImportReport> {
  const plan = await planImport(write.tx, table);
  const sources = await prepareSources(write, plan);
  const report: RowOutcomes = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    rejectedCount: 0,
    changes: [],
  };
  const deferredEdits: ProductEdit[] = [];
  let pendingEdits: ProductEdit[] = [];
  for (const {rows, liveCodes} of plan.batches) {
    const storedRows = await findStoredProducts(write.tx, 'codeKey', liveCodes);
    const edits = await computeDuringWrite(
      applyProductEdits(write, pendingEdits),
      () => collectEdits(sources, decodeBatch(rows), storedRows, report),
    );
    pendingEdits = [];
    for (const edit of isDryRun ? [] : edits) {
      // A product that takes another's barcode is written last, after that barcode is released.
      const isDeferred = plan.barcodeReceiverIds.has(edit.record.id);
      (isDeferred ? deferredEdits : pendingEdits).push(edit);
    }
  }
  await applyProductEdits(write, [...pendingEdits, ...deferredEdits]);
  return {
    ...report,
    errors: plan.errors.listIssues(),
    unknownColumns: table.unknownColumns,
    warnings: plan.warnings.listIssues(),
  };
}
