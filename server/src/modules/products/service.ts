import {
  decodeProduct,
  normalizeBarcode,
  normalizeProductCode,
  type ProductWire,
} from '@voltagora/domain';
import {eq, sql} from 'drizzle-orm';
import {isAnyOf} from '../../db/batches';
import type {Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {
  ApiError,
  createValidationError,
  type FieldError,
} from '../../http/ApiError';
import {deleteRow, deleteRows} from '../catalogue/deleteRows';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {findCategory} from '../categories/service';
import {webOffers} from '../offers/tables';
import {findBarcodeOwners, releaseBarcodes} from './barcodes';
import {getProduct} from './lookup';
import type {ProductRecord} from './productEdits';
import {findStoredProducts, type StoredProduct} from './storedProducts';
import {products} from './tables';
import {upsertProducts} from './upsertProducts';

export type ProductInput = Omit<ProductRecord, 'id' | 'createdAt'>;
type RequiredField = 'code' | 'name' | 'categoryId' | 'priceCents';

export const NEW_PRODUCT_DEFAULTS: Omit<ProductInput, RequiredField> = {
  barcodes: [],
  oldPriceCents: null,
  onlineAvailable: true,
  stockStatus: 'in_stock',
  imageUrls: [],
  pdfUrl: null,
  specs: {},
  relatedIds: [],
  alternativeIds: [],
  isTop: false,
  isNew: false,
};

async function findCodeOwner(
  tx: Transaction,
  code: string,
): Promise<StoredProduct | undefined> {
  const codeKey = normalizeProductCode(code);
  return (await findStoredProducts(tx, 'codeKey', [codeKey])).get(codeKey);
}

/** A link to a deleted product is valid: phones hide it, and it returns with the product. */
async function assertValidReferences(
  write: CatalogueWrite,
  record: ProductRecord,
): Promise<void> {
  const errors: FieldError[] = [];
  if (!(await findCategory(write, record.categoryId))) {
    errors.push({
      field: 'categoryId',
      message: `category ${record.categoryId} does not exist`,
    });
  }
  const linkedRows = await write.tx
    .select({id: products.id})
    .from(products)
    .where(
      isAnyOf(products.id, [...record.relatedIds, ...record.alternativeIds]),
    );
  for (const field of ['relatedIds', 'alternativeIds'] as const) {
    const unknownIds = record[field].filter(
      id => !linkedRows.some(row => row.id === id),
    );
    errors.push(
      ...unknownIds.map(id => ({
        field,
        message: `product ${id} does not exist`,
      })),
    );
  }
  if (errors.length > 0) {
    throw createValidationError(errors);
  }
}

async function assertBarcodesAvailable(
  tx: Transaction,
  {id, barcodes}: ProductRecord,
): Promise<void> {
  const ownersByKey = await findBarcodeOwners(tx, barcodes);
  for (const barcode of barcodes) {
    const productId = ownersByKey.get(normalizeBarcode(barcode))?.id ?? id;
    if (productId !== id) {
      throw new ApiError(
        'conflict',
        `barcode ${barcode} belongs to product ${productId}`,
        {productId},
      );
    }
  }
}

/** Takes `code` from a deleted product; throws 409 `conflict` when a live product has it. */
async function claimCode(
  tx: Transaction,
  {id, code}: ProductRecord,
): Promise<void> {
  const owner = await findCodeOwner(tx, code);
  if (!owner || owner.id === id) {
    return;
  }
  if (!owner.isDeleted) {
    throw new ApiError(
      'conflict',
      `code ${code} belongs to product ${owner.id}`,
      {productId: owner.id},
    );
  }
  // Keys are upper-case, so no code has this one.
  await tx
    .update(products)
    .set({codeKey: sql`'released:' || id`})
    .where(eq(products.id, owner.id));
}

async function saveProduct(
  write: CatalogueWrite,
  record: ProductRecord,
): Promise<ProductWire> {
  await assertValidReferences(write, record);
  await assertBarcodesAvailable(write.tx, record);
  await claimCode(write.tx, record);
  await upsertProducts(write, [record]);
  return getProduct(write.tx, write.config.publicUrl, record.id);
}

/** The code of a deleted product is created with that product's id. */
export async function createProduct(
  write: CatalogueWrite,
  input: Pick<ProductInput, RequiredField> & Partial<ProductInput>,
): Promise<ProductWire> {
  const owner = await findCodeOwner(write.tx, input.code);
  return saveProduct(write, {
    ...NEW_PRODUCT_DEFAULTS,
    ...input,
    id: owner?.isDeleted ? owner.id : generateId(),
  });
}

export async function updateProduct(
  write: CatalogueWrite,
  idOrCode: string,
  changes: Partial<ProductInput>,
): Promise<ProductWire> {
  const {createdAt, updatedAt, ...existing} = decodeProduct(
    await getProduct(write.tx, write.config.publicUrl, idOrCode),
  );
  return saveProduct(write, {...existing, ...changes});
}

/** Also ends the product's offers and frees its barcodes. */
export async function deleteProduct(
  write: CatalogueWrite,
  idOrCode: string,
): Promise<void> {
  const {id, barcodes} = await getProduct(
    write.tx,
    write.config.publicUrl,
    idOrCode,
  );
  await deleteRow(write, products, id);
  await deleteRows(write, webOffers, eq(webOffers.productId, id));
  await releaseBarcodes(write.tx, barcodes);
  write.productCount -= 1;
  write.repricedProductIds.add(id);
}
