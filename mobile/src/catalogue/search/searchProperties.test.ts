import {expect, it} from '@jest/globals';
import type {Product} from '@voltagora/domain';
import fc from 'fast-check';
import {buildCategory, buildPage, buildProduct} from '../testing/fixtures';
import {createSyncedRepository, runSearch} from '../testing/testRepository';

// No two words share their first three letters, or are within two edits of each other.
const WORDS = [
  'Blender',
  'monitor',
  'SPEAKER',
  'tripod',
  'Crème',
  'Φορτιστής',
  'keyboard',
  'vacuum',
  'granite',
  'walnut',
];
const categories = WORDS.slice(-3).map(word => buildCategory(word));

const wordArbitrary = fc.constantFrom(...WORDS);
const productsArbitrary = fc.array(
  fc
    .record({
      id: fc.nat(40).map(String),
      name: fc
        .array(wordArbitrary, {minLength: 1, maxLength: 3})
        .map(words => words.join(' ')),
      categoryId: fc.constantFrom(...categories.map(({id}) => id)),
      specs: fc.dictionary(fc.constantFrom('Brand', 'Finish'), wordArbitrary),
    })
    .map(({id, ...fields}) => buildProduct(id, fields)),
  {maxLength: 30, size: 'max'},
);

function foldText(text: string) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase();
}

function searchByBruteForce(products: Product[], queryWords: string[]) {
  const hasWord = ({name, categoryId, specs}: Product, queryWord: string) =>
    [...name.split(' '), categoryId, ...Object.values(specs)].some(word =>
      foldText(word).startsWith(foldText(queryWord)),
    );
  const complete = products.filter(product =>
    queryWords.every(word => hasWord(product, word)),
  );
  const partial = products.filter(product =>
    queryWords.some(word => hasWord(product, word)),
  );
  return {
    ids: (complete.length > 0 ? complete : partial).map(({id}) => id).sort(),
    isPartialMatch: complete.length === 0 && partial.length > 0,
  };
}

/** `storedProducts` are in the stored indexes, and `journalProducts` only in their edits. */
async function expectReferenceResult(
  storedProducts: Product[],
  journalProducts: Product[],
  words: {typed: string; intended: string}[],
) {
  const {repository} = await createSyncedRepository({
    products: storedProducts,
    categories,
  });
  await repository.applySyncPage(buildPage({products: journalProducts}));
  const productsById = new Map(
    [...storedProducts, ...journalProducts].map(product => [
      product.id,
      product,
    ]),
  );
  const {ids, isPartialMatch} = await runSearch(
    repository,
    words.map(({typed}) => typed).join(' '),
  );
  expect({ids: ids.sort(), isPartialMatch}).toEqual(
    searchByBruteForce(
      [...productsById.values()],
      words.map(({intended}) => intended),
    ),
  );
}

function assertProperty(queryWordArbitrary) {
  const queryArbitrary = fc.array(queryWordArbitrary, {
    minLength: 1,
    maxLength: 3,
  });
  return fc.assert(
    fc.asyncProperty(
      productsArbitrary,
      productsArbitrary,
      queryArbitrary,
      expectReferenceResult,
    ),
    {seed: 1, numRuns: 150},
  );
}

it('equals a brute-force search for words and prefixes in any order and case', async () => {
  await assertProperty(
    fc
      .tuple(wordArbitrary, fc.integer({min: 3, max: 9}), fc.boolean())
      .map(([word, length, isFolded]) => {
        const intended = word.slice(0, length);
        return {typed: isFolded ? foldText(intended) : intended, intended};
      }),
  );
});

it('gives the result of the intended words after one typo in each', async () => {
  const editArbitrary = fc.constantFrom(
    (tail: string) => `z${tail}`,
    (tail: string) => `z${tail.slice(1)}`,
    (tail: string) => tail.slice(1),
    (tail: string) => tail.charAt(1) + tail.charAt(0) + tail.slice(2),
  );
  await assertProperty(
    fc
      .tuple(wordArbitrary, fc.nat(), editArbitrary)
      .map(([intended, offset, editTail]) => {
        const index = offset % intended.length;
        return {
          typed: intended.slice(0, index) + editTail(intended.slice(index)),
          intended,
        };
      }),
  );
});
