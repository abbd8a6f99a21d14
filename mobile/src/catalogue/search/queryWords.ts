import {COMPLEMENT_MARKERS} from './termWeights';
import type {Token} from './tokenizer';
import {isNumeric, tokenizeText} from './tokenizer';

const MAX_QUERY_LENGTH = 500;
const MAX_WORD_COUNT = 32;
const MIN_PREFIX_LENGTH = 3;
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
