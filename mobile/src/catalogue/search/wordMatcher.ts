import type {CategoryTree} from '../categoryTree';
import type {CatalogueDatabase} from '../storage/database';
import type {Postings} from '../storage/postings';
import {CATEGORY_LIST_PREFIX} from '../storage/productIndexes';
import {getCategoryTerms, scoreCategories} from './categoryTerms';
import type {QueryWord} from './queryWords';
import {allowsTypo, createTypoMatcher, listInflections} from './queryWords';
import {WEIGHT_RANGE} from './termWeights';
import {isAlphabetic} from './tokenizer';

// The quality of a match multiplies the weight of the term. A whole word has quality 1.
const PREFIX_QUALITY = 0.5;
const TYPO_QUALITIES = {word: 0.45, prefix: 0.25};
const SPLIT_QUALITY = 0.7;

export interface SearchContext {
  database: CatalogueDatabase;
  tree: CategoryTree;
}

export interface WordMatches {
  rowIds: number[];
  /** By row id; 0 for a row that does not match. */
  scores: Float32Array;
}

/** The terms that count as one word: those in `qualities`, and those that start with `prefix`. */
interface TermSelector {
  qualities: Map<string, number>;
  prefix: string | null;
}

function addPostings(
  {rowIds, scores}: WordMatches,
  postings: Postings,
  quality: number,
): void {
  const weightRange = WEIGHT_RANGE;
  for (let index = 0, length = postings.length; index < length; index++) {
    const posting = postings[index] as number;
    const weight = posting % weightRange;
    const rowId = (posting - weight) / weightRange;
    const previousScore = scores[rowId] as number;
    if (previousScore === 0) {
      rowIds.push(rowId);
    }
    if (weight * quality > previousScore) {
      scores[rowId] = weight * quality;
    }
  }
}

function addScore(
  {rowIds, scores}: WordMatches,
  matchingRowIds: Postings,
  score: number,
): void {
  for (let index = 0, length = matchingRowIds.length; index < length; index++) {
    const rowId = matchingRowIds[index] as number;
    if (scores[rowId] === 0) {
      rowIds.push(rowId);
    }
    (scores[rowId] as number) += score;
  }
}

/** Scores each row by its best selected term, plus the score of its category. */
async function matchTerms(
  {database, tree}: SearchContext,
  {qualities, prefix}: TermSelector,
): Promise<WordMatches> {
  const {terms, lists} = database.indexes;
  const matches: WordMatches = {
    rowIds: [],
    scores: new Float32Array(database.manifest.rowCount),
  };
  const hasPrefix = (term: string): boolean =>
    prefix !== null && term.startsWith(prefix);
  const getQuality = (term: string): number =>
    qualities.get(term) ?? (hasPrefix(term) ? PREFIX_QUALITY : 0);

  const otherTerms = [...qualities.keys()].filter(term => !hasPrefix(term));
  (await terms.readPostings(otherTerms)).forEach((postings, index) =>
    addPostings(matches, postings, getQuality(otherTerms[index] as string)),
  );
  if (prefix !== null) {
    await terms.scanPostings([prefix], (term, postings) =>
      addPostings(matches, postings, qualities.get(term) ?? PREFIX_QUALITY),
    );
  }

  const categoryScores = scoreCategories(tree, getQuality);
  const categoryRows = await lists.readPostings(
    [...categoryScores.keys()].map(id => CATEGORY_LIST_PREFIX + id),
  );
  [...categoryScores.values()].forEach((score, index) =>
    addScore(matches, categoryRows[index] ?? [], score),
  );
  return matches;
}

/** Adds to `matches` the other rows that have each of `pieces` as a term. */
async function addSplitMatches(
  context: SearchContext,
  matches: WordMatches,
  pieces: readonly string[],
): Promise<void> {
  if (pieces.length < 2) {
    return;
  }
  let candidates: Map<number, number> | undefined;
  for (const piece of new Set(pieces)) {
    const {rowIds, scores} = await matchTerms(context, {
      qualities: new Map([[piece, 1]]),
      prefix: null,
    });
    const remaining = new Map<number, number>();
    for (const rowId of candidates?.keys() ?? rowIds) {
      const score = Math.min(
        scores[rowId] as number,
        candidates?.get(rowId) ?? Infinity,
      );
      if (score > 0 && matches.scores[rowId] === 0) {
        remaining.set(rowId, score);
      }
    }
    if (remaining.size === 0) {
      return;
    }
    candidates = remaining;
  }
  candidates?.forEach((score, rowId) =>
    addScore(matches, [rowId], score * SPLIT_QUALITY),
  );
}

function selectTerms({term, compounds, isPrefix}: QueryWord): TermSelector {
  const wholeTerms = [term, ...compounds].flatMap(listInflections);
  return {
    qualities: new Map(wholeTerms.map(wholeTerm => [wholeTerm, 1])),
    prefix: isPrefix ? term : null,
  };
}

async function addCorrections(
  {database, tree}: SearchContext,
  {qualities, prefix}: TermSelector,
  word: QueryWord,
): Promise<void> {
  const matchTypo = createTypoMatcher(word);
  const checkTerm = (term: string): void => {
    const match = matchTypo(term);
    if (match && !qualities.has(term) && !(prefix && term.startsWith(prefix))) {
      qualities.set(term, TYPO_QUALITIES[match]);
    }
  };
  getCategoryTerms(tree).forEach((_weights, term) => checkTerm(term));
  await database.indexes.words.scanKeys([''], checkTerm);
  if (!isAlphabetic(word.term)) {
    await database.indexes.terms.scanKeys([word.term.charAt(0)], checkTerm);
  }
}

/** Matches `word` as typed: whole, inflected, as a prefix, or split at its punctuation. */
export async function matchWordStrictly(
  context: SearchContext,
  word: QueryWord,
): Promise<WordMatches> {
  const matches = await matchTerms(context, selectTerms(word));
  await addSplitMatches(context, matches, word.segments);
  return matches;
}

/** Also matches `word` with one typo, or split between its letters and digits. */
export async function matchWordLoosely(
  context: SearchContext,
  word: QueryWord,
): Promise<WordMatches> {
  const selector = selectTerms(word);
  if (allowsTypo(word.term)) {
    await addCorrections(context, selector, word);
  }
  const matches = await matchTerms(context, selector);
  await addSplitMatches(context, matches, word.segments);
  if (word.runs.length > word.segments.length) {
    await addSplitMatches(context, matches, word.runs);
  }
  return matches;
}
