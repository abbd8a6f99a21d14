import type {QueryWord} from './queryWords';
import type {SearchContext} from './searchContext';
import type {TermSelector, WordMatches} from './termMatcher';
import {addScore, MATCH_QUALITIES, matchTerms} from './termMatcher';
import {isAlphabetic, isNumeric} from './tokenizer';
import {allowsTypo, createTypoMatcher} from './typos';
import {listInflections, listSynonyms} from './wordForms';

/** A shorter prefix starts some code or spec value of most products. */
const MIN_DETAIL_PREFIX_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 3;
const SPLIT_SCORE_FACTOR = 0.7;

/** Adds to `matches` the other rows that have each of `pieces` as a term. */
async function addSplitMatches(
  context: SearchContext,
  matches: WordMatches,
  pieces: readonly string[],
): Promise<void> {
  const pieceScores: Uint16Array[] = [];
  let candidates: number[] | undefined;
  for (const piece of new Set(pieces)) {
    const {rowIds, scores} = await matchTerms(context, {
      qualities: new Map([[piece, MATCH_QUALITIES.whole]]),
      namePrefix: null,
      detailPrefix: null,
    });
    pieceScores.push(scores);
    candidates = (candidates ?? rowIds).filter(
      rowId => scores[rowId] !== 0 && matches.scores[rowId] === 0,
    );
    if (candidates.length === 0) {
      return;
    }
  }
  candidates?.forEach(rowId => {
    const score = Math.min(
      ...pieceScores.map(scores => scores[rowId] as number),
    );
    addScore(matches, [rowId], Math.ceil(score * SPLIT_SCORE_FACTOR));
  });
}

function selectTerms({term, compounds, isPrefix}: QueryWord): TermSelector {
  const qualities = new Map<string, number>();
  listSynonyms(term).forEach(synonym =>
    qualities.set(synonym, MATCH_QUALITIES.synonym),
  );
  [term, ...compounds]
    .flatMap(listInflections)
    .forEach(form => qualities.set(form, MATCH_QUALITIES.whole));
  const namePrefix = isPrefix ? term : null;
  return {
    qualities,
    namePrefix,
    detailPrefix: term.length >= MIN_DETAIL_PREFIX_LENGTH ? namePrefix : null,
  };
}

async function addCorrections(
  {database, categoryTerms}: SearchContext,
  {qualities, namePrefix}: TermSelector,
  word: QueryWord,
): Promise<void> {
  const matchTypo = createTypoMatcher(word);
  const checkTerm = (term: string): void => {
    const match = matchTypo(term);
    if (
      match &&
      !qualities.has(term) &&
      !(namePrefix && term.startsWith(namePrefix))
    ) {
      qualities.set(term, MATCH_QUALITIES[match]);
    }
  };
  const {words, nameTerms} = database.indexes.search;
  categoryTerms.forEach((_weights, term) => checkTerm(term));
  await words.scanKeys([''], checkTerm);
  if (!isAlphabetic(word.term)) {
    // Model numbers are too many to scan, so each other first letter is tried as an exact term.
    await nameTerms.scanKeys([word.term.charAt(0)], checkTerm);
    [...'abcdefghijklmnopqrstuvwxyz'].forEach(letter =>
      checkTerm(letter + word.term.slice(1)),
    );
    checkTerm(word.term.replace(/^(.)(.)/, '$2$1'));
  }
}

/** Returns two indexed words that together spell `term`, as in `powerbank`, or none. */
async function splitCompound(
  {database}: SearchContext,
  term: string,
): Promise<string[]> {
  for (
    let index = MIN_COMPOUND_PART_LENGTH;
    index <= term.length - MIN_COMPOUND_PART_LENGTH;
    index++
  ) {
    const parts = [term.slice(0, index), term.slice(index)];
    const postings = await database.indexes.search.words.readPostings(parts);
    if (postings.every(({length}) => length > 0)) {
      return parts;
    }
  }
  return [];
}

async function matchSelectedTerms(
  context: SearchContext,
  selector: TermSelector,
  {segments}: QueryWord,
): Promise<WordMatches> {
  const matches = await matchTerms(context, selector);
  if (segments.length > 1) {
    await addSplitMatches(context, matches, segments);
  }
  return matches;
}

/** Matches `word` as typed: whole, inflected, as a synonym or a prefix, or split at its punctuation. */
export function matchWordStrictly(
  context: SearchContext,
  word: QueryWord,
): Promise<WordMatches> {
  return matchSelectedTerms(context, selectTerms(word), word);
}

/** Also matches `word` with one typo, as a short prefix, or split where it has no punctuation. */
export async function matchWordLoosely(
  context: SearchContext,
  word: QueryWord,
): Promise<WordMatches> {
  const selector = selectTerms(word);
  if (!isNumeric(word.term)) {
    selector.detailPrefix = selector.namePrefix;
  }
  if (allowsTypo(word)) {
    await addCorrections(context, selector, word);
  }
  const matches = await matchSelectedTerms(context, selector, word);
  const pieces =
    word.runs.length > 1 ? word.runs : await splitCompound(context, word.term);
  if (pieces.length > word.segments.length) {
    await addSplitMatches(context, matches, pieces);
  }
  return matches;
}
