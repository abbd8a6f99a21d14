import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {toStoredUrl} from '../media/urls';
import {
  applyProductEdits,
  createProductEdit,
  type ProductRecord,
} from './productEdits';
import {findStoredProducts} from './storedProducts';

/** Inserts or replaces `records` by id, under the conditions of `applyProductEdits`. */
export async function upsertProducts(
  write: CatalogueWrite,
  records: readonly ProductRecord[],
): Promise<void> {
  const {publicUrl} = write.config;
  const productsById = await findStoredProducts(
    write.tx,
    'id',
    records.map(record => record.id),
  );
  const edits = records.map(record => {
    const stored = productsById.get(record.id);
    return createProductEdit(
      {
        ...record,
        imageUrls: record.imageUrls.map(url => toStoredUrl(url, publicUrl)),
        pdfUrl: record.pdfUrl && toStoredUrl(record.pdfUrl, publicUrl),
      },
      stored?.isDeleted ? undefined : stored,
    );
  });
  await applyProductEdits(
    write,
    edits.filter(edit => edit !== null),
  );
}
