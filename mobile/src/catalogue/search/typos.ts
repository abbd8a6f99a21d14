import calculateEditDistance from 'damerau-levenshtein';
import {UNIT_SCALES} from '../units';
import type {QueryWord} from './queryWords';
import {isAlphabetic, isNumeric} from './tokenizer';

const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;

/** A number or a quantity is never corrected: `16tb` is not a typo of `16gb`. */
export function allowsTypo({term, runs}: QueryWord): boolean {
  const isQuantity =
    runs.length === 2 && !isAlphabetic(term) && UNIT_SCALES.has(runs[1] ?? '');
  return term.length >= MIN_TYPO_LENGTH && !isNumeric(term) && !isQuantity;
}

function extractDigits(term: string): string {
  return term.replace(/\D/g, '');
}

export type TypoMatch = 'typo' | 'typoPrefix' | null;

/**
 * Returns a function that tells whether a term, or its start, is one edit from `word`. A swap is
 * one edit. The digits of a model number are never corrected, since they name another product.
 */
export function createTypoMatcher({
  term: typed,
  isPrefix,
}: QueryWord): (term: string) => TypoMatch {
  // One edit leaves either the start or the end intact, which rejects most terms cheaply.
  const middleIndex = Math.floor(typed.length / 2);
  const start = typed.slice(0, middleIndex);
  const end = typed.slice(middleIndex + 1);
  const prefixLengths =
    isPrefix && typed.length >= MIN_TYPO_PREFIX_LENGTH
      ? [typed.length, typed.length + 1, typed.length - 1]
      : [];
  const isOneEditAway = (text: string): boolean =>
    Math.abs(text.length - typed.length) <= 1 &&
    (text.startsWith(start) || text.endsWith(end)) &&
    calculateEditDistance(typed, text).steps <= 1 &&
    (isAlphabetic(text) || extractDigits(text) === extractDigits(typed));

  return term => {
    if (!term.startsWith(start) && !term.includes(end)) {
      return null;
    }
    if (isOneEditAway(term)) {
      return 'typo';
    }
    return prefixLengths.some(
      length => length < term.length && isOneEditAway(term.slice(0, length)),
    )
      ? 'typoPrefix'
      : null;
  };
}
