import {describe, expect, it} from '@jest/globals';
import {buildCategory, buildPage, buildProduct} from '../testing/fixtures';
import {createSyncedRepository, runSearch} from '../testing/testRepository';

const categories = [
  buildCategory('general'),
  buildCategory('computing', {name: 'Computers & Tablets'}),
  buildCategory('laptops', {name: 'Laptops', parentId: 'computing'}),
  buildCategory('tablets', {name: 'Tablets', parentId: 'computing'}),
  buildCategory('bags', {name: 'Laptop Bags', parentId: 'computing'}),
  buildCategory('drives', {name: 'Solid State Drives', parentId: 'computing'}),
];
const products = [
  buildProduct('sleeve', {name: 'Neoprene Sleeve for Laptop'}),
  buildProduct('bag', {name: 'Laptop Bag', categoryId: 'bags'}),
  buildProduct('laptop', {
    name: 'Norvik Aero 14 Laptop, Silver',
    categoryId: 'laptops',
    specs: {Memory: '16 GB', Port: 'USB Type-C'},
  }),
  buildProduct('tablet', {
    name: 'Norvik Slate 16, 8GB',
    categoryId: 'tablets',
    specs: {Battery: '10,000 mAh', Processor: '2.4 GHz'},
  }),
  buildProduct('drive', {name: 'Kestrel Bolt 1 TB', categoryId: 'drives'}),
  buildProduct('headset', {
    name: 'Aural™ WH-1000XM5 Wireless Headset',
    code: '4417',
    barcodes: ['884912129741'],
  }),
  buildProduct('charger', {name: 'Φορτιστής αυτοκινήτου', code: 'CH-20931'}),
  buildProduct('grinder', {name: 'Café Grinder 4417'}),
];

async function searchShop(text: string) {
  const {repository} = await createSyncedRepository({products, categories});
  return runSearch(repository, text);
}

describe('complete matches', () => {
  it.each([
    ['wh1000xm5', 'headset'],
    ['WH-1000XM5', 'headset'],
    ['wh 1000xm5', 'headset'],
    ['xm5', 'headset'],
    ['wh1000mx5', 'headset'],
    ['qh1000xm5', 'headset'],
    ['  HEADSET   aural ', 'headset'],
    ['head set', 'headset'],
    ['haedset', 'headset'],
    ['jeadset', 'headset'],
    ['wirl', undefined],
    ['wirle', 'headset'],
    ['0884912129741', 'headset'],
    ['16gb', 'laptop'],
    ['16 GB', 'laptop'],
    ['16tb', undefined],
    ['usb-c', 'laptop'],
    ['silver notebooks', 'laptop'],
    ['8 gb', 'tablet'],
    ['10000mah', 'tablet'],
    ['2,4 ghz', 'tablet'],
    ['tablet', 'tablet'],
    ['1tb', 'drive'],
    ['ssd', 'drive'],
    ['ΦΟΡΤΙΣ', 'charger'],
    ['φορτιστησ', 'charger'],
    ['φορτηστής', 'charger'],
    ['ch209', 'charger'],
    ['cafe', 'grinder'],
    ['laptopbag', 'bag'],
    ['bags for laptops', 'bag'],
    ['', undefined],
    ['(*[\\\0', undefined],
    ['constructor', undefined],
  ])('answers %j with product %s', async (text, expectedId) => {
    expect(await searchShop(text)).toMatchObject({
      ids: expectedId ? [expectedId] : [],
      isPartialMatch: false,
    });
  });
});

describe('ranking', () => {
  it('lists a device before its accessories', async () => {
    expect((await searchShop('laptop')).ids).toEqual([
      'laptop',
      'bag',
      'sleeve',
    ]);
  });

  it('lists an exact code before a name that contains it', async () => {
    expect((await searchShop('4417')).ids).toEqual(['headset', 'grinder']);
  });

  it.each([
    ['usb stick', ['USB Flash Drive', 'USB Flight Stick']],
    ['slate', ['Slate 16 Wi-Fi Tablet, Silver', 'Slate Service Fee']],
  ])(
    'lists what %j means before what only shares its words',
    async (text, names) => {
      const {repository} = await createSyncedRepository({
        products: names
          .map((name, index) => buildProduct(name, {name, code: String(index)}))
          .reverse(),
      });
      expect((await runSearch(repository, text)).ids).toEqual(names);
    },
  );

  it('ranks partial matches when no product has every word', async () => {
    expect(await searchShop('norvik tablet waterproof')).toMatchObject({
      ids: ['tablet', 'laptop'],
      isPartialMatch: true,
    });
  });

  it('reports a partial match when only a correction of an existing word completes it', async () => {
    const {repository} = await createSyncedRepository({
      products: [
        buildProduct('toy', {name: 'Plush Stitch'}),
        buildProduct('hub', {name: 'Network Switch'}),
      ],
    });
    expect(await runSearch(repository, 'switch plush')).toMatchObject({
      ids: ['toy', 'hub'],
      isPartialMatch: true,
    });
  });

  it('follows the only match of a long query with products that lack one word', async () => {
    const names = ['Red Steel Travel Mug', 'Blue Steel Travel Mug', 'Red Mug'];
    const {repository} = await createSyncedRepository({
      products: names.map(name => buildProduct(name, {name})),
    });
    expect((await runSearch(repository, names[0])).ids).toEqual(
      names.slice(0, 2),
    );
  });

  it('lists the devices of a brand before its cheaper categories', async () => {
    const {repository} = await createSyncedRepository({
      categories,
      products: [
        buildProduct('cable', {name: 'Norvik Cable', priceCents: 900}),
        buildProduct('laptop', {
          name: 'Norvik Aero 14 Pro',
          categoryId: 'laptops',
          priceCents: 90_000,
        }),
      ],
    });
    expect((await runSearch(repository, 'norvik')).ids).toEqual([
      'laptop',
      'cable',
    ]);
  });
});

it('matches the new name of a renamed category', async () => {
  const {repository} = await createSyncedRepository({products, categories});
  await repository.applySyncPage(
    buildPage({categories: [buildCategory('bags', {name: 'Luggage'})]}),
  );
  expect((await runSearch(repository, 'luggage')).ids).toEqual(['bag']);
});

it('uses only the start of a very long query', async () => {
  expect((await searchShop('cafe '.repeat(100_000))).ids).toEqual(['grinder']);
});
