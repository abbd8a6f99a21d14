import type {CategoryTree} from '../categoryTree';
import type {CategoryNode} from '../types';
import {tokenizeText} from './tokenizer';

/** The word names what the category holds: `laptops` in `Gaming Laptops`. */
const HEAD_WEIGHT = 40;
/** The word only qualifies it: `laptop` in `Laptop Bags`. */
const MODIFIER_WEIGHT = 10;
/** Applied for each level between a product's category and the ancestor that matches. */
const INHERITANCE_FACTOR = 0.7;
const PHRASE_SEPARATOR_PATTERN = / & | and |, /;

/** For each term, its weight in each category whose own name has it. */
type CategoryTerms = Map<string, Map<CategoryNode, number>>;

const termsByTree = new WeakMap<CategoryTree, CategoryTerms>();

export function getCategoryTerms(tree: CategoryTree): CategoryTerms {
  let terms = termsByTree.get(tree);
  if (!terms) {
    terms = new Map();
    for (const node of tree.nodesById.values()) {
      addCategoryTerms(terms, node);
    }
    termsByTree.set(tree, terms);
  }
  return terms;
}

function addCategoryTerms(terms: CategoryTerms, node: CategoryNode): void {
  for (const phrase of node.name.split(PHRASE_SEPARATOR_PATTERN)) {
    tokenizeText(phrase).forEach((token, index, tokens) => {
      const weight =
        index === tokens.length - 1 ? HEAD_WEIGHT : MODIFIER_WEIGHT;
      for (const term of new Set([token.term, ...token.segments])) {
        const weights = terms.get(term) ?? new Map<CategoryNode, number>();
        weights.set(node, Math.max(weight, weights.get(node) ?? 0));
        terms.set(term, weights);
      }
    });
  }
}

/**
 * Scores, by category id, the categories that match one word. `getQuality` rates a term from 0
 * to 1. A category without a match of its own inherits from its nearest matching ancestor.
 */
export function scoreCategories(
  tree: CategoryTree,
  getQuality: (term: string) => number,
): Map<string, number> {
  const ownScores = new Map<CategoryNode, number>();
  getCategoryTerms(tree).forEach((weights, term) => {
    const quality = getQuality(term);
    if (quality > 0) {
      weights.forEach((weight, node) =>
        ownScores.set(
          node,
          Math.max(weight * quality, ownScores.get(node) ?? 0),
        ),
      );
    }
  });
  const scores = new Map<string, number>();
  const assignScore = (score: number, node: CategoryNode): void => {
    scores.set(node.id, score);
    node.children
      .filter(child => !ownScores.has(child))
      .forEach(child => assignScore(score * INHERITANCE_FACTOR, child));
  };
  ownScores.forEach(assignScore);
  return scores;
}
