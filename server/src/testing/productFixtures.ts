import type {ServerContext} from '../context';
import {generateId} from '../db/ids';
import {writeCatalogue} from '../modules/catalogue/writeCatalogue';
import {ensureCategoryPaths} from '../modules/categories/paths';
import {NEW_PRODUCT_DEFAULTS} from '../modules/products/service';
import type {ProductRecord} from '../modules/products/productEdits';
import {upsertProducts} from '../modules/products/upsertProducts';

/** Returns an orderable product that costs €100.00 unless `overrides` says otherwise. */
function buildProduct(
  overrides: Partial<ProductRecord> & Pick<ProductRecord, 'categoryId'>,
): ProductRecord {
  const id = generateId();
  return {
    ...NEW_PRODUCT_DEFAULTS,
    id,
    code: `SKU-${id}`,
    name: `Product ${id}`,
    priceCents: 10_000,
    ...overrides,
  };
}

/** Stores one product for each of `overridesList`; an existing `id` replaces that product. */
export function saveProducts(
  context: ServerContext,
  overridesList: readonly Partial<ProductRecord>[],
): Promise<ProductRecord[]> {
  return writeCatalogue(context, async write => {
    const [categoryId] = await ensureCategoryPaths(write, [['Fixtures']]);
    const records = overridesList.map(overrides =>
      buildProduct({categoryId: categoryId!, ...overrides}),
    );
    await upsertProducts(write, records);
    return records;
  });
}

export async function saveProduct(
  context: ServerContext,
  overrides: Partial<ProductRecord> = {},
): Promise<ProductRecord> {
  const [record] = await saveProducts(context, [overrides]);
  return record!;
}
