import type {Product} from '@voltagora/domain';
import {normalizeBarcode, normalizeProductCode} from '@voltagora/domain';
import {getOrCreateMap} from '../nestedMaps';
import {SearchIndex} from '../search/searchIndex';
import {TimeSlicer} from '../timeSlicing';
import type {PostingIndex} from './postingIndex';
import type {PostingEdits} from './postings';
import {appendEdit} from './postings';
import type {RowChange} from './productTable';

/** The domain schemas reject NUL in any text. */
export const KEY_SEPARATOR = '\0';
export const CATEGORY_LIST_PREFIX = 'category:';

export function formatBarcodeKey(barcode: string): string {
  return `b${normalizeBarcode(barcode)}`;
}

export function formatCodeKey(code: string): string {
  return `c${normalizeProductCode(code)}`;
}

function serializeIndexedFields(product: Product): string {
  const {code, barcodes, name, categoryId, specs, isTop, isNew} = product;
  return JSON.stringify([
    code,
    barcodes,
    name,
    categoryId,
    specs,
    isTop,
    isNew,
  ]);
}

export function affectsIndexes({previous, next}: RowChange): boolean {
  return (
    !previous ||
    !next ||
    serializeIndexedFields(previous) !== serializeIndexedFields(next)
  );
}

/** The indexes derived from the rows, from one checkpoint to the next. A posting is a row id. */
export class ProductIndexes {
  /** By `Product.id`. */
  readonly ids: PostingIndex;
  /** By `formatBarcodeKey` and `formatCodeKey`. */
  readonly codes: PostingIndex;
  /** By `top`, `new`, and CATEGORY_LIST_PREFIX with a category id. */
  readonly lists: PostingIndex;
  /** By category id, spec key and spec value, joined by KEY_SEPARATOR. */
  readonly specs: PostingIndex;
  readonly search: SearchIndex;
  private readonly allIndexes: PostingIndex[] = [];
  private readonly specEdits = new Map<
    string,
    Map<string, Map<string, PostingEdits>>
  >();

  constructor(createIndex: (name: string) => PostingIndex) {
    const addIndex = (name: string): PostingIndex => {
      const index = createIndex(name);
      this.allIndexes.push(index);
      return index;
    };
    this.ids = addIndex('ids');
    this.codes = addIndex('codes');
    this.lists = addIndex('lists');
    this.specs = addIndex('specs');
    this.search = new SearchIndex(addIndex);
  }

  listEditedIndexes(): PostingIndex[] {
    return this.allIndexes.filter(index => index.hasEdits());
  }

  async applyChanges(changes: readonly RowChange[]): Promise<void> {
    await new TimeSlicer().visitItems(changes, ({rowId, previous, next}) => {
      if (previous) {
        this.editProduct(previous, rowId, true);
      }
      if (next) {
        this.editProduct(next, rowId, false);
      }
    });
  }

  private editProduct(
    product: Product,
    rowId: number,
    isRemoval: boolean,
  ): void {
    const {ids, codes, lists, search} = this;
    ids.addEdit(product.id, rowId, isRemoval);
    codes.addEdit(formatCodeKey(product.code), rowId, isRemoval);
    product.barcodes.forEach(barcode =>
      codes.addEdit(formatBarcodeKey(barcode), rowId, isRemoval),
    );
    lists.addEdit(CATEGORY_LIST_PREFIX + product.categoryId, rowId, isRemoval);
    if (product.isTop) {
      lists.addEdit('top', rowId, isRemoval);
    }
    if (product.isNew) {
      lists.addEdit('new', rowId, isRemoval);
    }
    appendEdit(this.getSpecEdits(product), rowId, isRemoval);
    search.editProduct(product, rowId, isRemoval);
  }

  /** Caches by each part of the key, which is several times faster than joining and hashing it. */
  private getSpecEdits({categoryId, specs}: Product): PostingEdits[] {
    const editsByKey = getOrCreateMap(this.specEdits, categoryId);
    return Object.keys(specs).map(key => {
      const value = specs[key] as string;
      let edits = editsByKey.get(key)?.get(value);
      if (!edits) {
        edits = this.specs.getEdits(
          [categoryId, key, value].join(KEY_SEPARATOR),
        );
        getOrCreateMap(editsByKey, key).set(value, edits);
      }
      return edits;
    });
  }
}
