import type {Product} from '@voltagora/domain';
import {BRAND_SPEC_KEY} from '@voltagora/domain';
import type {PostingIndex} from '../storage/postingIndex';
import type {PostingEdits} from '../storage/postings';
import {appendEdit} from '../storage/postings';
import {
  BRAND_WEIGHT,
  DETAIL_WEIGHT,
  listValueTerms,
  NameAnalyzer,
  WEIGHT_RANGE,
} from './termWeights';
import {isAlphabetic} from './tokenizer';

/** The indexes by search term, from one checkpoint to the next. A posting is `rowId * WEIGHT_RANGE + weight`. */
export class SearchIndex {
  /** The terms of names and brands. */
  readonly nameTerms: PostingIndex;
  /** The terms of product codes and spec values. */
  readonly detailTerms: PostingIndex;
  /** The alphabetic terms of both, as keys only: a short list to scan for typo corrections. */
  readonly words: PostingIndex;
  private readonly nameAnalyzer = new NameAnalyzer();
  private readonly editsByBrand = new Map<string, PostingEdits[]>();
  private readonly editsBySpecValue = new Map<string, PostingEdits[]>();

  constructor(createIndex: (name: string) => PostingIndex) {
    this.nameTerms = createIndex('nameTerms');
    this.detailTerms = createIndex('detailTerms');
    this.words = createIndex('words');
  }

  editProduct(
    {name, code, specs}: Product,
    rowId: number,
    isRemoval: boolean,
  ): void {
    const {nameTerms, detailTerms, editsByBrand, editsBySpecValue} = this;
    const firstPosting = rowId * WEIGHT_RANGE;
    const editTerms = (
      terms: readonly string[],
      weight: number,
      index = nameTerms,
    ): void => {
      for (let offset = 0; offset < terms.length; offset++) {
        const term = terms[offset] as string;
        if (index.addEdit(term, firstPosting + weight, isRemoval)) {
          this.addWord(term);
        }
      }
    };
    this.nameAnalyzer.visitTerms(name, editTerms);
    editTerms(listValueTerms(code), DETAIL_WEIGHT, detailTerms);

    const brand = specs[BRAND_SPEC_KEY] ?? '';
    const brandEdits =
      editsByBrand.get(brand) ??
      this.resolveValue(brand, nameTerms, editsByBrand);
    appendEdit(brandEdits, firstPosting + BRAND_WEIGHT, isRemoval);
    const detailPosting = firstPosting + DETAIL_WEIGHT;
    Object.values(specs).forEach(value => {
      const edits =
        editsBySpecValue.get(value) ??
        this.resolveValue(value, detailTerms, editsBySpecValue);
      appendEdit(edits, detailPosting, isRemoval);
    });
  }

  /** Finds the edit lists of the terms of `value` once, because many products share it. */
  private resolveValue(
    value: string,
    index: PostingIndex,
    cache: Map<string, PostingEdits[]>,
  ): PostingEdits[] {
    const editLists = listValueTerms(value).map(term => {
      const edits = index.getEdits(term);
      if (edits.length === 0) {
        this.addWord(term);
      }
      return edits;
    });
    cache.set(value, editLists);
    return editLists;
  }

  private addWord(term: string): void {
    if (isAlphabetic(term)) {
      // The removal keeps a word that is already stored at one posting.
      this.words.addEdit(term, 0, true);
      this.words.addEdit(term, 0, false);
    }
  }
}
