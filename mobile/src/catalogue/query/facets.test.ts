import {expect, it} from '@jest/globals';
import {isOrderable} from '@voltagora/domain';
import fc from 'fast-check';
import {
  buildCategory,
  buildOffer,
  buildPage,
  buildProduct,
  NOW_MS,
} from '../testing/fixtures';
import {createSyncedRepository, runQuery} from '../testing/testRepository';
import type {ProductFilters} from '../types';

const categories = [
  buildCategory('general'),
  buildCategory('child', {parentId: 'general'}),
  buildCategory('other'),
];
const KEYS = ['Brand', '__proto__', 'constructor', 'valueOf'];
const VALUES = ['8 GB', '16 GB', '1 TB', 'toString'];
const SOURCES = [
  [
    {type: 'category', categoryId: 'general'},
    row => row.categoryId !== 'other',
  ],
  [{type: 'category', categoryId: 'child'}, row => row.categoryId === 'child'],
  [{type: 'new'}, row => row.isNew],
  [{type: 'search', text: 'kettle'}, row => row.name === 'Kettle'],
] as const;
const SORT_KEYS = {
  price_asc: row => row.effectiveCents,
  price_desc: row => -row.effectiveCents,
  newest: row => -Date.parse(row.createdAt),
};

const priceArbitrary = fc.integer({min: 1, max: 50});
const selectionsArbitrary = fc.array(
  fc.record({key: fc.constantFrom(...KEYS), value: fc.constantFrom(...VALUES)}),
  {maxLength: 4},
);
const rowsArbitrary = fc
  .array(
    fc.record({
      name: fc.constantFrom('Kettle', 'Monitor'),
      categoryId: fc.constantFrom(...categories.map(({id}) => id)),
      priceCents: priceArbitrary,
      offerPriceCents: fc.option(priceArbitrary, {freq: 2}),
      onlineAvailable: fc.boolean(),
      stockStatus: fc.constantFrom('in_stock', 'limited', 'out_of_stock'),
      isNew: fc.boolean(),
      createdAt: fc
        .nat(2000)
        .map(ageMs => new Date(NOW_MS - ageMs).toISOString()),
      specs: selectionsArbitrary.map(specs =>
        Object.fromEntries(specs.map(({key, value}) => [key, value])),
      ),
    }),
    {maxLength: 80, size: 'max'},
  )
  .map(rows =>
    rows.map((row, index) => ({
      ...row,
      id: String(index),
      effectiveCents: Math.min(row.priceCents, row.offerPriceCents ?? Infinity),
    })),
  );
const filtersArbitrary = fc.record({
  onlineOnly: fc.boolean(),
  minPriceCents: fc.option(fc.integer({min: 1, max: 25}), {freq: 2}),
  maxPriceCents: fc.option(priceArbitrary, {freq: 2}),
  specs: selectionsArbitrary,
});

function filterRows(
  rows,
  {onlineOnly, minPriceCents, maxPriceCents, specs}: ProductFilters,
) {
  return rows.filter(
    row =>
      (!onlineOnly || isOrderable(row)) &&
      row.effectiveCents >= (minPriceCents ?? 0) &&
      row.effectiveCents <= (maxPriceCents ?? Infinity) &&
      specs.every(({key}) =>
        specs.some(spec => spec.key === key && row.specs[key] === spec.value),
      ),
  );
}

function countFacets(rows, filters: ProductFilters) {
  return KEYS.map(key => ({
    key,
    values: VALUES.filter(value =>
      rows.some(row => row.specs[key] === value),
    ).map(value => {
      const specs = [
        ...filters.specs.filter(spec => spec.key !== key),
        {key, value},
      ];
      return {value, count: filterRows(rows, {...filters, specs}).length};
    }),
  })).filter(({values}) => values.length > 0);
}

async function storeRows(rows) {
  const products = rows.map(
    ({id, offerPriceCents, effectiveCents, ...fields}) =>
      buildProduct(id, fields),
  );
  const webOffers = rows.flatMap(({id, offerPriceCents}) =>
    offerPriceCents ? buildOffer(id, {offerPriceCents}) : [],
  );
  const {repository} = await createSyncedRepository({
    products: products.slice(0, 30),
    categories,
    webOffers,
  });
  await repository.applySyncPage(buildPage({products: products.slice(30)}));
  return repository;
}

it('equals a brute-force filter, sort and count at effective prices', async () => {
  await fc.assert(
    fc.asyncProperty(
      rowsArbitrary,
      fc.constantFrom(...SOURCES),
      fc.constantFrom('price_asc', 'price_desc', 'newest'),
      filtersArbitrary,
      async (rows, [source, isInSource], sort, filters) => {
        const result = await runQuery(await storeRows(rows), {
          source,
          sort,
          filters,
        });
        const {facets, onlineCount, priceRange} = await result.loadFacets();

        const sourceRows = rows.filter(isInSource);
        const prices = sourceRows.map(row => row.effectiveCents);
        const sortKeys = result.ids.map(id => SORT_KEYS[sort](rows[id]));
        expect(result.ids.toSorted()).toEqual(
          filterRows(sourceRows, filters)
            .map(({id}) => id)
            .sort(),
        );
        expect(sortKeys).toEqual(
          sortKeys.toSorted((left, right) => left - right),
        );
        expect(
          facets.toSorted((left, right) => (left.key < right.key ? -1 : 1)),
        ).toEqual(countFacets(sourceRows, filters));
        expect(onlineCount).toBe(
          filterRows(sourceRows, {...filters, onlineOnly: true}).length,
        );
        expect(priceRange).toEqual(
          prices.length > 0
            ? {minCents: Math.min(...prices), maxCents: Math.max(...prices)}
            : null,
        );
      },
    ),
    {seed: 1, numRuns: 150},
  );
});

async function loadFacets(specsList: Record<string, string>[]) {
  const products = specsList.map((specs, index) =>
    buildProduct(String(index), {specs}),
  );
  const {repository} = await createSyncedRepository({products});
  return (await (await runQuery(repository)).loadFacets()).facets;
}

it.each([
  [['8 GB', '16GB', '512 GB', '1 TB']],
  [['900 g', '1.25 kg', '1,5 kg', '2,000 g']],
  [['6.1"', '13.3"', '14"']],
  [['6 months', '1 year', '18 months']],
  [['black', 'Écru', 'Wi-Fi 6', 'Wi-Fi 6E', 'Wi-Fi 10']],
])('orders the values %j naturally', async expectedValues => {
  const [facet] = await loadFacets(
    expectedValues.toReversed().map(Size => ({Size})),
  );
  expect(facet.values.map(({value}) => value)).toEqual(expectedValues);
});

it('lists the brand first, and keys that do not group products last', async () => {
  const facets = await loadFacets(
    Array.from({length: 40}, (_, index) => ({
      Kind: 'Kettle',
      Model: `M${index}`,
      Power: `${index % 3} kW`,
      Brand: `Brand ${index % 20}`,
    })),
  );
  expect(facets.map(({key}) => key)).toEqual([
    'Brand',
    'Power',
    'Model',
    'Kind',
  ]);
});

it('keeps the spec order of the retailer among equally useful keys', async () => {
  const facets = await loadFacets(
    ['1', '2'].map(value => ({Screen: value, Memory: value, Battery: value})),
  );
  expect(facets.map(({key}) => key)).toEqual(['Screen', 'Memory', 'Battery']);
});
