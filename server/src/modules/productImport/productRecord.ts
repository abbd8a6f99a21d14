import assert from 'node:assert';
import {isDeepStrictEqual} from 'node:util';
import {normalizeBarcode, normalizeProductCode} from '@voltagora/domain';
import {toStoredUrl} from '../media/urls';
import {NEW_PRODUCT_DEFAULTS} from '../products/service';
import type {StoredProduct} from '../products/storedProducts';
import type {ProductRecord} from '../products/productEdits';
import type {ProductValues} from './columns';
import type {ImportPlan, LinkField, PlannedProduct} from './ImportPlan';
import {mergeSpecs, mergeText} from './specColumns';

export interface RecordSources {
  plan: ImportPlan;
  publicUrl: string;
  categoryIdsByPath: ReadonlyMap<string[] | undefined, string | undefined>;
  deletedIds: ReadonlySet<string>;
}

/** Keeps the stored spelling of a barcode from which a spreadsheet removed the leading zeros. */
function mergeBarcodes(stored: string[], imported: string[]): string[] {
  return imported.map(barcode =>
    stored.includes(barcode)
      ? barcode
      : (stored.find(
          other =>
            other.length > barcode.length &&
            normalizeBarcode(other) === normalizeBarcode(barcode),
        ) ?? barcode),
  );
}

function resolveLinkedId(
  plan: ImportPlan,
  product: PlannedProduct,
  field: LinkField,
  code: string,
): string | undefined {
  const target = plan.findProduct(code);
  // Rejecting this row too would let one invalid row reject every product connected to it.
  if (target?.isRejected && !target.isStored) {
    plan.warnings.addIssue({
      row: product.row,
      column: plan.getHeader(field),
      value: code,
      message: `imported without this link, because row ${target.row} was rejected`,
    });
    return undefined;
  }
  return target?.id ?? plan.linkedIdsByCodeKey.get(normalizeProductCode(code));
}

function mergeLinks(
  {plan, deletedIds}: RecordSources,
  product: PlannedProduct,
  field: LinkField,
  storedIds: string[],
): string[] {
  const ids = product[field]?.flatMap(
    code => resolveLinkedId(plan, product, field, code) ?? [],
  );
  if (!ids) {
    return storedIds;
  }
  const distinctIds = [...new Set(ids)];
  // An export leaves out links to deleted products, and must import back unchanged.
  const exportedIds = [...new Set(storedIds)].filter(id => !deletedIds.has(id));
  return isDeepStrictEqual(distinctIds, exportedIds) ? storedIds : distinctIds;
}

/** Applies the `values` of an accepted row to the `stored` product, or to a new product's defaults. */
export function buildProductRecord(
  sources: RecordSources,
  product: PlannedProduct,
  values: Partial<ProductValues>,
  stored: StoredProduct | undefined,
): ProductRecord {
  const {plan, publicUrl, categoryIdsByPath} = sources;
  const base = stored ?? NEW_PRODUCT_DEFAULTS;
  const code = stored?.code ?? values.code;
  const categoryId =
    categoryIdsByPath.get(product.categoryPath) ?? stored?.categoryId;
  const {
    name = stored?.name,
    priceCents = stored?.priceCents,
    oldPriceCents = base.oldPriceCents,
    barcodes = base.barcodes,
    imageUrls = base.imageUrls,
    pdfUrl = base.pdfUrl,
  } = values;
  assert(
    code && name && categoryId && priceCents,
    'planImport accepted an incomplete row',
  );
  return {
    id: product.id,
    code,
    name: mergeText(stored?.name, name),
    categoryId,
    priceCents,
    oldPriceCents,
    barcodes: mergeBarcodes(base.barcodes, barcodes),
    onlineAvailable: values.onlineAvailable ?? base.onlineAvailable,
    stockStatus: values.stockStatus ?? base.stockStatus,
    imageUrls: imageUrls.map(url => toStoredUrl(url, publicUrl)),
    pdfUrl: pdfUrl && toStoredUrl(pdfUrl, publicUrl),
    specs: mergeSpecs(plan.specColumns, base.specs, values),
    relatedIds: mergeLinks(sources, product, 'relatedCodes', base.relatedIds),
    alternativeIds: mergeLinks(
      sources,
      product,
      'alternativeCodes',
      base.alternativeIds,
    ),
    isTop: values.isTop ?? base.isTop,
    isNew: values.isNew ?? base.isNew,
  };
}
