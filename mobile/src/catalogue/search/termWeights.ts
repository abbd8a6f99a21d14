import {UNIT_SCALES} from '../units';
import {
  isAlphabetic,
  isNumeric,
  normalizeText,
  parseToken,
  splitWords,
} from './tokenizer';

/** Every weight is an integer from 1 to WEIGHT_RANGE - 1. */
export const WEIGHT_RANGE = 64;

export const BRAND_WEIGHT = 52;
/** For the product code and spec values. */
export const DETAIL_WEIGHT = 22;
/** The last noun of a phrase names the kind of product: `bag` in `Laptop Bag`. */
const HEAD_WEIGHT = 46;
const NAME_WEIGHT = 32;
/** After `for` or `with`, a name describes another product: `laptop` in `Bag for Laptop`. */
const COMPLEMENT_WEIGHT = 20;
const FRAGMENT_WEIGHT = 18;
/** Each word of a name gains this much, less one for each word that the name has. */
const MAX_BREVITY_BONUS = 16;

/** Model numbers rarely recur, and would otherwise fill the memory during a download. */
const MAX_CACHED_CHUNK_COUNT = 20_000;

const DIGITS_PATTERN = /^\d+$/;
/** These apply to a chunk: the text between two spaces. */
const PHRASE_START_PATTERN = /^(\(|and$)/;
const PHRASE_END_PATTERN = /[-,&/|;)]$/;
export const COMPLEMENT_MARKERS: ReadonlySet<string> = new Set([
  'for',
  'with',
  'για',
  'με',
]);

/** A name that ends with one of these describes another product: `laptop` in `Laptop Repair`. */
const SERVICE_NOUNS: ReadonlySet<string | undefined> = new Set([
  'fee',
  'plan',
  'repair',
  'installation',
]);

interface Word {
  role: 'noun' | 'number' | 'unit' | 'model' | 'marker' | 'separator';
  /** The whole word, and then its segments. */
  terms: readonly string[];
  /** Pieces of a segment: `1000`, `xm` and `xm5` in `1000XM5`. */
  fragments: readonly string[];
}

const SEPARATOR: Word = {role: 'separator', terms: [], fragments: []};

function classifySimpleTerm(term: string): Word['role'] {
  if (isNumeric(term)) {
    return 'number';
  }
  if (COMPLEMENT_MARKERS.has(term)) {
    return 'marker';
  }
  return UNIT_SCALES.has(term) ? 'unit' : 'noun';
}

function analyzeWord(text: string): Word {
  const {term, segments, runs} = parseToken(text);
  if (runs.length === 1) {
    return {role: classifySimpleTerm(term), terms: segments, fragments: []};
  }
  const terms = segments.length > 1 ? [term].concat(segments) : segments;
  const fragments = runs.filter(
    (run, index) =>
      !segments.includes(run) &&
      (run.length > 1 || (index === 0 && isNumeric(run))),
  );
  if (runs.length > 2) {
    const ending = `${runs[runs.length - 2]}${runs[runs.length - 1]}`;
    if (!segments.includes(ending)) {
      fragments.push(ending);
    }
  }
  return {role: isAlphabetic(term) ? 'noun' : 'model', terms, fragments};
}

function analyzeChunk(chunk: string): Word[] {
  const text = normalizeText(chunk);
  const words = splitWords(text).map(analyzeWord);
  if (PHRASE_START_PATTERN.test(text)) {
    words.unshift(SEPARATOR);
  }
  if (PHRASE_END_PATTERN.test(text.slice(-1))) {
    words.push(SEPARATOR);
  }
  return words;
}

/** Returns the search terms of a product code or a spec value. */
export function listValueTerms(value: string): readonly string[] {
  if (DIGITS_PATTERN.test(value)) {
    return [value];
  }
  return splitWords(normalizeText(value))
    .map(analyzeWord)
    .reduce<readonly string[]>(
      (all, {terms, fragments}) => all.concat(terms, fragments),
      [],
    );
}

export type TermVisitor = (terms: readonly string[], weight: number) => void;

/** Turns product names into weighted search terms. It memoizes chunks, since most recur. */
export class NameAnalyzer {
  private readonly wordsByChunk = new Map<string, Word[]>();

  /** A term can be visited several times; its highest weight counts. */
  visitTerms(name: string, visitTerms: TermVisitor): void {
    const chunks = name.split(' ');
    const bonus = Math.max(0, MAX_BREVITY_BONUS - chunks.length);
    let weight = SERVICE_NOUNS.has(chunks.at(-1)?.toLowerCase())
      ? COMPLEMENT_WEIGHT
      : NAME_WEIGHT;
    let previousWord = SEPARATOR;
    let head: Word | null = null;
    // The final comma ends the last phrase.
    chunks.push(',');
    for (let chunkIndex = 0; chunkIndex < chunks.length; chunkIndex++) {
      const chunk = chunks[chunkIndex] as string;
      const words = this.wordsByChunk.get(chunk) ?? this.addChunk(chunk);
      for (let index = 0; index < words.length; index++) {
        const word = words[index] as Word;
        const {role, terms, fragments} = word;
        if (role === 'noun' && weight === NAME_WEIGHT) {
          head = word;
        } else if (role === 'separator' && head) {
          visitTerms(head.terms, HEAD_WEIGHT + bonus);
          head = null;
        } else if (role === 'marker') {
          weight = COMPLEMENT_WEIGHT;
        } else if (role === 'unit' && previousWord.role === 'number') {
          visitTerms([`${previousWord.terms[0]}${terms[0]}`], weight + bonus);
        }
        visitTerms(terms, weight + bonus);
        if (fragments.length > 0) {
          visitTerms(fragments, FRAGMENT_WEIGHT + bonus);
        }
        previousWord = word;
      }
    }
  }

  private addChunk(chunk: string): Word[] {
    if (this.wordsByChunk.size >= MAX_CACHED_CHUNK_COUNT) {
      this.wordsByChunk.clear();
    }
    const words = analyzeChunk(chunk);
    this.wordsByChunk.set(chunk, words);
    return words;
  }
}
