import {sortIndexesByRank} from '../sortByRank';
import {parseQuery} from './queryWords';
import type {SearchContext, WordMatches} from './wordMatcher';
import {matchWordLoosely, matchWordStrictly} from './wordMatcher';

const TOP_PRODUCT_FACTOR = 1.05;
const SCORE_PRECISION = 100;
/** Above any score multiplied by SCORE_PRECISION. */
const MAX_RANK = 2 ** 28;

export interface RankedRows {
  rowIds: readonly number[];
  isPartialMatch: boolean;
}

function intersectMatches(wordMatches: readonly WordMatches[]): number[] {
  const [rarest, ...others] = [...wordMatches].sort(
    (left, right) => left.rowIds.length - right.rowIds.length,
  );
  return others.reduce(
    (rowIds, {scores}) => rowIds.filter(rowId => scores[rowId] !== 0),
    rarest?.rowIds ?? [],
  );
}

function uniteMatches(wordMatches: readonly WordMatches[]): number[] {
  const rowIdLists = wordMatches.map(({rowIds}) => rowIds);
  return Array.from(new Set(([] as number[]).concat(...rowIdLists)));
}

/** Orders `rowIds` by the sum of their word scores, each multiplied by the word's rarity (IDF). */
async function rankRows(
  {database}: SearchContext,
  rowIds: readonly number[],
  wordMatches: readonly WordMatches[],
): Promise<number[]> {
  const {rowCount, productCount} = database.manifest;
  const totals = new Float32Array(rowCount);
  for (const {rowIds: wordRowIds, scores} of wordMatches) {
    const factor =
      SCORE_PRECISION * Math.log(1 + productCount / wordRowIds.length);
    const scoredRowIds =
      wordRowIds.length < rowIds.length ? wordRowIds : rowIds;
    for (let index = 0, length = scoredRowIds.length; index < length; index++) {
      const rowId = scoredRowIds[index] as number;
      (totals[rowId] as number) += (scores[rowId] as number) * factor;
    }
  }
  const [topRowIds = []] = await database.indexes.lists.readPostings(['top']);
  topRowIds.forEach(rowId => ((totals[rowId] as number) *= TOP_PRODUCT_FACTOR));
  const integerTotals = new Int32Array(totals);
  const ranks = rowIds.map(
    rowId => MAX_RANK - (integerTotals[rowId] as number),
  );
  return sortIndexesByRank(ranks).map(index => rowIds[index] as number);
}

/**
 * Returns the rows that match `text`, best first, after any exact code or barcode match. The
 * search widens only while no product has every word: first the words that match nothing are
 * matched loosely, then all words are, and last a product needs only some of them.
 */
export async function searchRows(
  context: SearchContext,
  text: string,
): Promise<RankedRows> {
  const codeRowIds = await context.database.findRowsByCode(text);
  const words = parseQuery(text);
  const wordMatches: WordMatches[] = [];
  for (const word of words) {
    wordMatches.push(await matchWordStrictly(context, word));
  }
  let rowIds = intersectMatches(wordMatches);
  if (codeRowIds.length > 0) {
    const otherRowIds = rowIds.filter(rowId => !codeRowIds.includes(rowId));
    return {
      rowIds: codeRowIds.concat(
        await rankRows(context, otherRowIds, wordMatches),
      ),
      isPartialMatch: false,
    };
  }

  const unknownWords = words.filter(
    (_, index) => wordMatches[index]?.rowIds.length === 0,
  );
  const knownWords = words.filter(word => !unknownWords.includes(word));
  for (const looseWords of [unknownWords, knownWords]) {
    if (rowIds.length === 0) {
      for (const word of looseWords) {
        wordMatches[words.indexOf(word)] = await matchWordLoosely(
          context,
          word,
        );
      }
      rowIds = intersectMatches(wordMatches);
    }
  }
  const matchingRowIds = rowIds.length > 0 ? rowIds : uniteMatches(wordMatches);
  return {
    rowIds: await rankRows(context, matchingRowIds, wordMatches),
    isPartialMatch: matchingRowIds.length > rowIds.length,
  };
}
