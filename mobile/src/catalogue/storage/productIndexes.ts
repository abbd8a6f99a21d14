import type {Product} from '@voltagora/domain';
import {normalizeBarcode, normalizeProductCode} from '@voltagora/domain';
import {ProductAnalyzer, WEIGHT_RANGE} from '../search/termWeights';
import {isAlphabetic} from '../search/tokenizer';
import {TimeSlicer} from '../timeSlicing';
import type {PostingIndex} from './postingIndex';
import {encodeRemoval} from './postings';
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

/** The indexes derived from the product rows. A posting is a row id unless stated otherwise. */
export class ProductIndexes {
  /** By `Product.id`. */
  readonly ids: PostingIndex;
  /** By `formatBarcodeKey` and `formatCodeKey`. */
  readonly codes: PostingIndex;
  /** By `top`, `new`, and CATEGORY_LIST_PREFIX with a category id. */
  readonly lists: PostingIndex;
  /** By category id, spec key and spec value, joined by KEY_SEPARATOR. */
  readonly specs: PostingIndex;
  /** By search term. A posting is `rowId * WEIGHT_RANGE + weight`. */
  readonly terms: PostingIndex;
  /** The alphabetic search terms, as keys only: a small list to scan for typo corrections. */
  readonly words: PostingIndex;
  private analyzer = new ProductAnalyzer();

  constructor(createIndex: (name: string) => PostingIndex) {
    this.ids = createIndex('ids');
    this.codes = createIndex('codes');
    this.lists = createIndex('lists');
    this.specs = createIndex('specs');
    this.terms = createIndex('terms');
    this.words = createIndex('words');
  }

  listEditedIndexes(): PostingIndex[] {
    const {ids, codes, lists, specs, terms, words} = this;
    return [ids, codes, lists, specs, terms, words].filter(index =>
      index.hasEdits(),
    );
  }

  clearEdits(): void {
    this.listEditedIndexes().forEach(index => index.clearEdits());
    this.analyzer = new ProductAnalyzer();
  }

  async applyChanges(changes: readonly RowChange[]): Promise<void> {
    await new TimeSlicer().visitItems(changes, ({rowId, previous, next}) => {
      if (previous) {
        this.editKeys(previous, encodeRemoval(rowId));
        this.editTerms(previous, rowId, true);
      }
      if (next) {
        this.editKeys(next, rowId);
        this.editTerms(next, rowId, false);
      }
    });
  }

  private editKeys(product: Product, edit: number): void {
    this.ids.addEdit(product.id, edit);
    this.codes.addEdit(formatCodeKey(product.code), edit);
    for (const barcode of product.barcodes) {
      this.codes.addEdit(formatBarcodeKey(barcode), edit);
    }
    this.lists.addEdit(CATEGORY_LIST_PREFIX + product.categoryId, edit);
    if (product.isTop) {
      this.lists.addEdit('top', edit);
    }
    if (product.isNew) {
      this.lists.addEdit('new', edit);
    }
    const prefix = product.categoryId + KEY_SEPARATOR;
    Object.keys(product.specs).forEach(key =>
      this.specs.addEdit(
        prefix + key + KEY_SEPARATOR + product.specs[key],
        edit,
      ),
    );
  }

  private editTerms(product: Product, rowId: number, isRemoval: boolean): void {
    const {terms, words} = this;
    const firstPosting = rowId * WEIGHT_RANGE;
    this.analyzer.weighProductTerms(product).forEach((weight, term) => {
      const posting = firstPosting + weight;
      const edit = isRemoval ? encodeRemoval(posting) : posting;
      if (terms.addEdit(term, edit) && isAlphabetic(term)) {
        words.addEdit(term, 0);
      }
    });
  }
}
