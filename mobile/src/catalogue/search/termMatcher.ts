import type {Postings} from '../storage/postings';
import {CATEGORY_LIST_PREFIX} from '../storage/productIndexes';
import {scoreCategories} from './categoryTerms';
import type {SearchContext} from './searchContext';
import {WEIGHT_RANGE} from './termWeights';

/** The quality of a match multiplies the weight of the term. Integers keep the loops free of allocation. */
export const MATCH_QUALITIES = {
  whole: 10,
  synonym: 8,
  typo: 5,
  prefix: 4,
  typoPrefix: 2,
};

export interface WordMatches {
  rowIds: number[];
  /** By row id; 0 for a row that does not match. */
  scores: Uint16Array;
}

/** The terms that count as one word. */
export interface TermSelector {
  qualities: Map<string, number>;
  /** Also selects the terms of names and categories that start with it. */
  namePrefix: string | null;
  /** The same for the terms of codes and spec values. */
  detailPrefix: string | null;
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
    if (weight * quality > previousScore) {
      scores[rowId] = weight * quality;
      if (previousScore === 0) {
        rowIds.push(rowId);
      }
    }
  }
}

export function addScore(
  {rowIds, scores}: WordMatches,
  matchingRowIds: Postings,
  score: number,
): void {
  for (let index = 0, length = matchingRowIds.length; index < length; index++) {
    const rowId = matchingRowIds[index] as number;
    const previousScore = scores[rowId] as number;
    scores[rowId] = previousScore + score;
    if (previousScore === 0) {
      rowIds.push(rowId);
    }
  }
}

/** Scores each row by its best selected term, plus the score of its category. */
export async function matchTerms(
  {database, categoryTerms}: SearchContext,
  {qualities, namePrefix, detailPrefix}: TermSelector,
): Promise<WordMatches> {
  const {search, lists} = database.indexes;
  const matches: WordMatches = {
    rowIds: [],
    scores: new Uint16Array(database.manifest.rowCount),
  };
  const addTerm = (term: string, postings: Postings): void =>
    addPostings(
      matches,
      postings,
      qualities.get(term) ?? MATCH_QUALITIES.prefix,
    );

  for (const [index, prefix] of [
    [search.nameTerms, namePrefix],
    [search.detailTerms, detailPrefix],
  ] as const) {
    const terms = [...qualities.keys()].filter(
      term => prefix === null || !term.startsWith(prefix),
    );
    const postings = await index.readPostings(terms);
    terms.forEach((term, offset) => addTerm(term, postings[offset] ?? []));
    if (prefix !== null) {
      await index.scanPostings([prefix], addTerm);
    }
  }

  const categoryScores = scoreCategories(
    categoryTerms,
    term =>
      qualities.get(term) ??
      (namePrefix !== null && term.startsWith(namePrefix)
        ? MATCH_QUALITIES.prefix
        : 0),
  );
  const categoryRows = await lists.readPostings(
    [...categoryScores.keys()].map(id => CATEGORY_LIST_PREFIX + id),
  );
  [...categoryScores.values()].forEach((score, index) =>
    addScore(matches, categoryRows[index] ?? [], score),
  );
  return matches;
}
