import {UNIT_SCALES} from '../units';

const NON_ASCII_PATTERN = /[^ -~]/;
const MARK_PATTERN = /\p{M}/gu;
const UNDECOMPOSED_LETTERS: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNDECOMPOSED_LETTER_PATTERN = /[ςßæœøłđı]/g;
const NON_ASCII_SYMBOL_PATTERN = /[^ -~\p{L}]/gu;

// After normalizeText, every character outside ASCII is a letter.
const WORD_PATTERN =
  /(?:\d[.,](?=\d)|[a-z\d\x80-\uffff])+(?:[-_.'&](?:\d[.,](?=\d)|[a-z\d\x80-\uffff])+)*/g;
const SEGMENT_PATTERN = /(?:\d\.(?=\d)|[a-z\d\x80-\uffff])+/g;
const RUN_PATTERN = /\d+(?:\.\d+)*|[a-z\x80-\uffff]+/g;
const NUMBER_PATTERN = /^[\d.,]+$/;
const DIGIT_PATTERN = /\d/;
const SINGLE_RUN_PATTERN = /^(?:\d+|[a-z\x80-\uffff]+)$/;

/** One word, in the forms that people type. The examples are for `WH-1000XM5`. */
export interface Token {
  /** Without punctuation: `wh1000xm5`. */
  term: string;
  /** Split at punctuation: `wh`, `1000xm5`. */
  segments: readonly string[];
  /** Split also between letters and digits: `wh`, `1000`, `xm`, `5`. */
  runs: readonly string[];
}

/** Lower-cases `text`, removes accents, and replaces symbols outside ASCII. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(MARK_PATTERN, '')
    .replace(
      UNDECOMPOSED_LETTER_PATTERN,
      letter => UNDECOMPOSED_LETTERS[letter] ?? letter,
    )
    .replace(/[‐-―]/g, '-')
    .replace(/’/g, "'")
    .replace(NON_ASCII_SYMBOL_PATTERN, ' ');
}

export function isAlphabetic(term: string): boolean {
  return !DIGIT_PATTERN.test(term);
}

export function isNumeric(term: string): boolean {
  return NUMBER_PATTERN.test(term);
}

/** Removes thousands separators from `text` and turns decimal commas into points. */
export function normalizeNumbers(text: string): string {
  return text.includes(',')
    ? text.replace(/(\d),(?=\d{3}(?!\d))/g, '$1').replace(/(\d),(?=\d)/g, '$1.')
    : text;
}

/** Splits `normalizedText` into words. A number and its unit are one word: `16 gb` gives `16gb`. */
export function splitWords(normalizedText: string): string[] {
  const words: string[] = [];
  let previousWord = '';
  normalizedText.match(WORD_PATTERN)?.forEach(word => {
    if (UNIT_SCALES.has(word) && isNumeric(previousWord)) {
      words[words.length - 1] = previousWord + word;
    } else {
      words.push(word);
    }
    previousWord = word;
  });
  return words;
}

export function parseToken(word: string): Token {
  if (SINGLE_RUN_PATTERN.test(word)) {
    const pieces = [word];
    return {term: word, segments: pieces, runs: pieces};
  }
  const text = normalizeNumbers(word);
  const segments = text.match(SEGMENT_PATTERN) ?? [];
  return {
    term: segments.join(''),
    segments,
    runs: text.match(RUN_PATTERN) ?? [],
  };
}

export function tokenizeText(text: string): Token[] {
  return splitWords(normalizeText(text)).map(parseToken);
}
