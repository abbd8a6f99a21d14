import calculateEditDistance from 'damerau-levenshtein';
import {COMPLEMENT_MARKERS} from './termWeights';
import type {Token} from './tokenizer';
import {isAlphabetic, isNumeric, tokenizeText} from './tokenizer';

const MAX_QUERY_LENGTH = 500;
const MAX_WORD_COUNT = 32;
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;
const STOP_WORDS = new Set([...COMPLEMENT_MARKERS, 'and', 'the', 'of', 'και']);

export interface QueryWord extends Token {
  /** Whether the word also matches the terms that it starts. */
  isPrefix: boolean;
  /** The word joined to each neighbour: `headset` for both words of `head set`. */
  compounds: readonly string[];
}

/** Returns the words that a product must match. The last one is treated as unfinished. */
export function parseQuery(text: string): QueryWord[] {
  const tokens = tokenizeText(text.slice(0, MAX_QUERY_LENGTH))
    .filter(
      ({term}, index, all) => index === all.length - 1 || !STOP_WORDS.has(term),
    )
    .slice(0, MAX_WORD_COUNT);
  return tokens.map((token, index) => {
    const {term} = token;
    const pairs = [
      [tokens[index - 1]?.term, term],
      [term, tokens[index + 1]?.term],
    ];
    return {
      ...token,
      isPrefix:
        index === tokens.length - 1 ||
        (term.length >= MIN_PREFIX_LENGTH && !isNumeric(term)),
      compounds: pairs
        .flatMap(([left, right]) => (left && right ? left + right : []))
        .filter(compound => !isNumeric(compound)),
    };
  });
}

function pluralizeTerm(term: string): string {
  if (/[^aeiou]y$/.test(term)) {
    return `${term.slice(0, -1)}ies`;
  }
  return /(s|x|ch|sh)$/.test(term) ? `${term}es` : `${term}s`;
}

/** Returns `term` with its regular English plural and singular forms. */
export function listInflections(term: string): string[] {
  if (!/^[a-z]{2,}$/.test(term)) {
    return [term];
  }
  const singulars = [
    term.slice(0, -1),
    term.slice(0, -2),
    `${term.slice(0, -3)}y`,
  ].filter(singular => singular.length > 1 && pluralizeTerm(singular) === term);
  return [term, pluralizeTerm(term), ...singulars];
}

export function allowsTypo(term: string): boolean {
  return term.length >= MIN_TYPO_LENGTH && !isNumeric(term);
}

function extractDigits(term: string): string {
  return term.replace(/\D/g, '');
}

export type TypoMatch = 'word' | 'prefix' | null;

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
      return 'word';
    }
    return prefixLengths.some(
      length => length < term.length && isOneEditAway(term.slice(0, length)),
    )
      ? 'prefix'
      : null;
  };
}
