import type {Product} from '@voltagora/domain';
import {BRAND_SPEC_KEY} from '@voltagora/domain';
import {isAlphabetic, normalizeText, parseToken, splitWords} from './tokenizer';

/** Every weight is an integer from 1 to WEIGHT_RANGE - 1. */
export const WEIGHT_RANGE = 64;

/** The last word of a phrase names the kind of product: `bag` in `Laptop Bag`. */
export const HEAD_WEIGHT = 44;
const BRAND_WEIGHT = 52;
const NAME_WEIGHT = 34;
/** After `for` or `with`, a name describes another product: `laptop` in `Bag for Laptop`. */
const COMPLEMENT_WEIGHT = 20;
const CODE_WEIGHT = 30;
const SPEC_WEIGHT = 22;
/** Each term of a name gains this much, less one for each word of the name. */
const MAX_BREVITY_BONUS = 16;
const FRAGMENT_FACTOR = 0.6;

const PHRASE_SEPARATOR_PATTERN = / [-&/|] | and |, |[():;]/;
export const COMPLEMENT_MARKERS: ReadonlySet<string> = new Set([
  'for',
  'with',
  'για',
  'με',
]);

/** The highest weight of each term. */
export type TermWeights = Map<string, number>;

interface AnalyzedWord {
  /** The whole word and its segments. */
  terms: readonly string[];
  /** Pieces of a segment, which match with a lower weight: `1000` and `xm5` in `1000XM5`. */
  fragments: readonly string[];
  canBeHead: boolean;
}

function analyzeWord(word: string): AnalyzedWord {
  const {term, segments, runs} = parseToken(word);
  const fragments =
    runs.length > segments.length
      ? runs.filter(run => run.length > 1 || !isAlphabetic(run))
      : [];
  if (fragments.length > 0 && runs.length > 2) {
    fragments.push(runs.slice(-2).join(''));
  }
  return {
    terms: segments.length > 1 ? [term].concat(segments) : segments,
    fragments,
    canBeHead: isAlphabetic(term),
  };
}

function raiseWeights(
  weights: TermWeights,
  terms: readonly string[],
  weight: number,
): void {
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index] as string;
    if (weight > (weights.get(term) ?? 0)) {
      weights.set(term, weight);
    }
  }
}

function addWord(
  weights: TermWeights,
  word: AnalyzedWord,
  weight: number,
): void {
  raiseWeights(weights, word.terms, weight);
  if (word.fragments.length > 0) {
    raiseWeights(weights, word.fragments, Math.round(weight * FRAGMENT_FACTOR));
  }
}

/** Turns text into weighted search terms. It memoizes words and spec values, since most recur. */
export class ProductAnalyzer {
  private readonly words = new Map<string, AnalyzedWord>();
  private readonly values = new Map<string, AnalyzedWord[]>();

  weighProductTerms({name, code, specs}: Product): TermWeights {
    const weights = this.weighNameTerms(name);
    this.addValue(weights, code, CODE_WEIGHT);
    Object.keys(specs).forEach(key => {
      const weight = key === BRAND_SPEC_KEY ? BRAND_WEIGHT : SPEC_WEIGHT;
      this.addValue(weights, specs[key] as string, weight);
    });
    return weights;
  }

  weighNameTerms(name: string): TermWeights {
    const weights: TermWeights = new Map();
    const phrases = normalizeText(name)
      .split(PHRASE_SEPARATOR_PATTERN)
      .map(splitWords);
    const wordCount = phrases.reduce((sum, words) => sum + words.length, 0);
    const bonus = Math.max(0, MAX_BREVITY_BONUS - wordCount);
    let isComplement = false;
    phrases.forEach(words => {
      let head: AnalyzedWord | undefined;
      words.forEach(text => {
        const word = this.getWord(text);
        isComplement ||= COMPLEMENT_MARKERS.has(text);
        addWord(
          weights,
          word,
          (isComplement ? COMPLEMENT_WEIGHT : NAME_WEIGHT) + bonus,
        );
        head = word.canBeHead && !isComplement ? word : head;
      });
      if (head) {
        addWord(weights, head, HEAD_WEIGHT + bonus);
      }
    });
    return weights;
  }

  private addValue(weights: TermWeights, value: string, weight: number): void {
    let words = this.values.get(value);
    if (!words) {
      words = splitWords(normalizeText(value)).map(text => this.getWord(text));
      this.values.set(value, words);
    }
    for (let index = 0; index < words.length; index++) {
      addWord(weights, words[index] as AnalyzedWord, weight);
    }
  }

  private getWord(text: string): AnalyzedWord {
    let word = this.words.get(text);
    if (!word) {
      word = analyzeWord(text);
      this.words.set(text, word);
    }
    return word;
  }
}
