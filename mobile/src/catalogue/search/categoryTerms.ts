import type {CategoryTree} from '../categoryTree';
import {getOrCreateMap} from '../nestedMaps';
import {TimeSlicer} from '../timeSlicing';
import type {CategoryNode} from '../types';
import type {Token} from './tokenizer';
import {tokenizeText} from './tokenizer';
import {isPlural} from './wordForms';

/** The word names what the category holds: `laptops` in `Gaming Laptops`. */
const HEAD_WEIGHT = 40;
/** The word only qualifies it: `laptop` in `Laptop Bags`. */
const MODIFIER_WEIGHT = 10;
/** The initials stand for the whole name, which product names spell out: `ssd` for `Solid State Drives`. */
const ACRONYM_WEIGHT = 2 * HEAD_WEIGHT;
const MIN_ACRONYM_LENGTH = 3;
/** Applied for each level between a product's category and the ancestor that matches. */
const INHERITANCE_FACTOR = 0.7;
const LIST_SEPARATOR_PATTERN = / & | and |, /;

/** For each term, its weight in each category whose own name has it. */
export type CategoryTerms = Map<string, Map<CategoryNode, number>>;

/** Returns null when the initials of `tokens` could be read as an ordinary word. */
function formatAcronym(tokens: readonly Token[]): string | null {
  const initials = tokens.map(({term}) => term.charAt(0)).join('');
  return initials.length >= MIN_ACRONYM_LENGTH &&
    /^[b-df-hj-np-tv-xz]+$/.test(initials)
    ? initials
    : null;
}

function addCategoryTerms(terms: CategoryTerms, node: CategoryNode): void {
  const addTerm = (term: string, weight: number): void => {
    const weights = getOrCreateMap(terms, term);
    weights.set(node, Math.max(weight, weights.get(node) ?? 0));
  };
  const phrases = node.name.split(LIST_SEPARATOR_PATTERN).map(tokenizeText);
  const endsWithPlural = isPlural(phrases.at(-1)?.at(-1)?.term ?? '');
  for (const tokens of phrases) {
    tokens.forEach(({term, segments}, index) => {
      // In `Mouse & Wrist Pads`, the singular qualifies the final plural.
      const isHead =
        index === tokens.length - 1 && (!endsWithPlural || isPlural(term));
      for (const form of new Set([term, ...segments])) {
        addTerm(form, isHead ? HEAD_WEIGHT : MODIFIER_WEIGHT);
      }
    });
  }
  const acronym = phrases.length === 1 && formatAcronym(phrases.flat());
  if (acronym) {
    addTerm(acronym, ACRONYM_WEIGHT);
  }
}

/** Category names are matched at query time, so renaming or moving one reindexes nothing. */
export async function buildCategoryTerms(
  tree: CategoryTree,
): Promise<CategoryTerms> {
  const terms: CategoryTerms = new Map();
  await new TimeSlicer().visitItems([...tree.nodesById.values()], node =>
    addCategoryTerms(terms, node),
  );
  return terms;
}

/**
 * Scores, by category id, the categories that match one word; `getQuality` returns 0 for any other
 * term. A category without a match of its own inherits from its nearest matching ancestor.
 */
export function scoreCategories(
  terms: CategoryTerms,
  getQuality: (term: string) => number,
): Map<string, number> {
  const ownScores = new Map<CategoryNode, number>();
  const headMatches = new Set<CategoryNode>();
  terms.forEach((weights, term) => {
    const quality = getQuality(term);
    if (quality > 0) {
      weights.forEach((weight, node) => {
        ownScores.set(
          node,
          Math.max(weight * quality, ownScores.get(node) ?? 0),
        );
        if (weight >= HEAD_WEIGHT) {
          headMatches.add(node);
        }
      });
    }
  });
  const scores = new Map<string, number>();
  const assignScore = (score: number, node: CategoryNode): void => {
    scores.set(node.id, Math.ceil(score));
    // When `Computers & Tablets` has a child `Tablets`, its other children hold no tablets.
    const isNarrowedByChild =
      headMatches.has(node) &&
      LIST_SEPARATOR_PATTERN.test(node.name) &&
      node.children.some(child => headMatches.has(child));
    node.children
      .filter(child => !isNarrowedByChild && !ownScores.has(child))
      .forEach(child => assignScore(score * INHERITANCE_FACTOR, child));
  };
  ownScores.forEach(assignScore);
  return scores;
}
