import {sortIndexesByRank} from '../sortByRank';
import type {QueryWord} from './queryWords';
import {parseQuery} from './queryWords';
import type {SearchContext} from './searchContext';
import type {WordMatches} from './termMatcher';
import {isAlphabetic} from './tokenizer';
import {allowsTypo} from './typos';
import {rewordQuery} from './wordForms';
import {matchWordLoosely, matchWordStrictly} from './wordMatcher';

/** Above any boosted score. */
const MAX_RANK = 2 ** 20;
/** A long query with fewer results than this also lists the products that lack one word. */
const MIN_RESULT_COUNT = 3;
const LONG_QUERY_WORD_COUNT = 4;
const HEAD_WORD_FACTOR = 1.5;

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

/** Returns the rows that match at least `minWordCount` words. */
function uniteMatches(
  wordMatches: readonly WordMatches[],
  minWordCount: number,
): number[] {
  const wordCounts = new Uint8Array(wordMatches[0]?.scores.length ?? 0);
  return wordMatches.reduce<number[]>(
    (united, {rowIds}) =>
      united.concat(
        rowIds.filter(
          rowId => ++(wordCounts[rowId] as number) === minWordCount,
        ),
      ),
    [],
  );
}

/**
 * Returns, for each of `rowIds`, the mean of its word scores weighted by the words' rarity (IDF).
 * The mean is of square roots, so matching every word fairly beats matching one of them well.
 */
function combineScores(
  rowIds: readonly number[],
  wordMatches: readonly WordMatches[],
  productCount: number,
): number[] {
  const [firstWord, ...otherWords] = wordMatches;
  if (firstWord && otherWords.length === 0) {
    return rowIds.map(rowId => firstWord.scores[rowId] as number);
  }
  const sums = rowIds.map(() => 0);
  let totalWeight = 0;
  // A short query is a phrase, whose last word names the kind of product.
  const headWord =
    wordMatches.length < LONG_QUERY_WORD_COUNT ? wordMatches.at(-1) : null;
  for (const word of wordMatches) {
    const {scores} = word;
    const rarity = Math.log(1 + productCount / (1 + word.rowIds.length));
    const weight = word === headWord ? rarity * HEAD_WORD_FACTOR : rarity;
    totalWeight += weight;
    for (let index = 0, length = rowIds.length; index < length; index++) {
      const score = scores[rowIds[index] as number];
      if (score) {
        (sums[index] as number) += Math.sqrt(score) * weight;
      }
    }
  }
  return sums.map(sum => Math.round((sum / totalWeight) ** 2));
}

function rankRows(
  {database, boosts}: SearchContext,
  rowIds: readonly number[],
  wordMatches: readonly WordMatches[],
): number[] {
  const ranks = combineScores(
    rowIds,
    wordMatches,
    database.manifest.productCount,
  ).map(
    (score, index) =>
      MAX_RANK - score * (boosts[rowIds[index] as number] as number),
  );
  return sortIndexesByRank(ranks).map(index => rowIds[index] as number);
}

function isCorrectableWord(word: QueryWord): boolean {
  return isAlphabetic(word.term) && allowsTypo(word);
}

/** Rematches the words that match nothing and then, if no row has every word, the others. */
async function loosenMatches(
  context: SearchContext,
  words: readonly QueryWord[],
  strictMatches: readonly WordMatches[],
): Promise<WordMatches[]> {
  const wordMatches = [...strictMatches];
  for (const isKnownWordPass of [false, true]) {
    for (const [index, word] of words.entries()) {
      if (Boolean(strictMatches[index]?.rowIds.length) === isKnownWordPass) {
        wordMatches[index] = await matchWordLoosely(context, word);
      }
    }
    if (intersectMatches(wordMatches).length > 0) {
      break;
    }
  }
  return wordMatches;
}

async function rankMatches(
  context: SearchContext,
  text: string,
  codeRowIds: number[],
): Promise<RankedRows> {
  const words = parseQuery(text);
  let wordMatches: WordMatches[] = [];
  for (const word of words) {
    wordMatches.push(await matchWordStrictly(context, word));
  }
  let completeRowIds = intersectMatches(wordMatches);
  if (completeRowIds.length === 0 && codeRowIds.length === 0) {
    // A product that only resembles a word that exists, as `stitch` does `switch`, lacks that word.
    const requiredMatches = wordMatches.filter(
      ({rowIds}, index) =>
        rowIds.length > 0 && isCorrectableWord(words[index] as QueryWord),
    );
    wordMatches = await loosenMatches(context, words, wordMatches);
    completeRowIds = intersectMatches([...wordMatches, ...requiredMatches]);
  }

  const appendRanked = (listed: number[], candidates: number[]): number[] => {
    const others =
      listed.length > 0
        ? candidates.filter(rowId => !listed.includes(rowId))
        : candidates;
    return listed.concat(rankRows(context, others, wordMatches));
  };
  const rowIds = appendRanked(codeRowIds, completeRowIds);
  if (rowIds.length === 0) {
    const partialRowIds = appendRanked([], uniteMatches(wordMatches, 1));
    return {rowIds: partialRowIds, isPartialMatch: partialRowIds.length > 0};
  }
  const listsNearMatches =
    words.length >= LONG_QUERY_WORD_COUNT && rowIds.length < MIN_RESULT_COUNT;
  return {
    rowIds: listsNearMatches
      ? appendRanked(rowIds, uniteMatches(wordMatches, words.length - 1))
      : rowIds,
    isPartialMatch: false,
  };
}

/** Returns the rows that match `text`, best first, after any exact code or barcode match. */
export async function searchRows(
  context: SearchContext,
  text: string,
): Promise<RankedRows> {
  const codeRowIds = await context.database.findRowsByCode(text);
  const literal = await rankMatches(context, text, codeRowIds);
  const rewordedText = rewordQuery(text);
  // A long query is usually a product's own name, which must stay first.
  if (
    rewordedText === text ||
    parseQuery(text).length >= LONG_QUERY_WORD_COUNT
  ) {
    return literal;
  }
  const reworded = await rankMatches(context, rewordedText, codeRowIds);
  const rowIds = [reworded, literal].flatMap(ranked =>
    ranked.isPartialMatch ? [] : ranked.rowIds,
  );
  return rowIds.length > 0
    ? {rowIds: [...new Set(rowIds)], isPartialMatch: false}
    : literal;
}
