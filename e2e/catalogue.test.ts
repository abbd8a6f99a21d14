import {
  calculateEffectivePrice,
  isOrderable,
  type Product,
} from '@voltagora/domain';
import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {
  getProductButtons,
  openCategory,
  readProductNames,
  searchProducts,
  waitForCatalogue,
} from './support/browsing';
import {expect, test, type App} from './support/fixtures';

async function openLaptops(app: App) {
  await waitForCatalogue(app);
  await openCategory(app, ['Computing', 'Computers', 'Laptops']);
  const {products, categories, webOffers} = await app.admin.getCataloguePage();
  const categoryId = categories.find(({name}) => name === 'Laptops')!.id;
  const laptops = products
    .filter(product => product.categoryId === categoryId)
    .map(product => {
      const offers = webOffers.filter(offer => offer.productId === product.id);
      return {
        ...product,
        priceCents: calculateEffectivePrice(product, offers, Date.now())
          .priceCents,
      };
    });
  await expect(
    app.getByText(`${laptops.length} products`, {exact: true}),
  ).toBeVisible();
  return laptops;
}

function listNames(products: Product[]) {
  return products.map(product => product.name).sort();
}

test('Home lists top products and new arrivals, and leads to the full lists and categories', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await app.expectAccessible();
  await app.saveScreenshots('home');
  const {products} = await app.admin.getCataloguePage();

  for (const [title, flag] of [
    ['Top Products', 'isTop'],
    ['New Arrivals', 'isNew'],
  ] as const) {
    const expectedNames = listNames(products.filter(product => product[flag]));
    const [firstName] = await readProductNames(
      app.getByRole('group', {name: title}),
    );
    expect(expectedNames).toContain(firstName);
    await app.pressButton(`See all ${title}`);
    await expect(
      app.getByText(`${expectedNames.length} products`),
    ).toBeVisible();
    await app.pressButton('Back');
  }
  await app
    .getByRole('button', {name: 'Computing', exact: true})
    .scrollIntoViewIfNeeded();
  await app.saveScreenshots('home-categories');
  await app.pressButton('See all categories');
  await expect(
    app.getByRole('button', {name: /^Computing, \d+ products$/}),
  ).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('categories');
  await openCategory(app, ['Computing']);
  await app.saveScreenshots('subcategories');
});

test('acceptance check 4: the online toggle and a spec facet combine, and the count updates', async ({
  openApp,
}) => {
  const app = await openApp();
  const laptops = await openLaptops(app);
  const orderable = laptops.filter(isOrderable);
  const expected = orderable.filter(laptop => laptop.specs.Memory === '32 GB');
  expect(orderable.length).toBeLessThan(laptops.length);

  await app.pressButton('Filters');
  await app.getByRole('switch', {name: 'Available online'}).click();
  await expect(
    app.getByRole('button', {name: `Show ${orderable.length} products`}),
  ).toBeVisible();
  const memoryFacet = app.getByRole('group', {name: 'Memory', exact: true});
  await expect(memoryFacet).toHaveText(/8 GB.*16 GB.*32 GB/);
  await memoryFacet
    .getByRole('checkbox', {name: `32 GB, ${expected.length} products`})
    .click();
  await app.expectAccessible();
  await app.saveScreenshots('filters');
  await app.pressButton(`Show ${expected.length} products`);

  await expect(
    app.getByText(`${expected.length} products`, {exact: true}),
  ).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('product-list');
  await app.page.setViewportSize({width: 390, height: 3000});
  await expect
    .poll(async () => (await readProductNames(app)).sort())
    .toEqual(listNames(expected));
  await app.pressButton('Remove filter 32 GB');
  await expect(
    app.getByText(`${orderable.length} products`, {exact: true}),
  ).toBeVisible();
});

test('sorts by the effective price, and clears filters that match nothing', async ({
  openApp,
}) => {
  const app = await openApp();
  const laptops = await openLaptops(app);
  laptops.sort((left, right) => left.priceCents - right.priceCents);

  for (const [label, laptop] of [
    ['Price: low to high', laptops[0]!],
    ['Price: high to low', laptops.at(-1)!],
  ] as const) {
    await app.getByRole('button', {name: /^Sort:/}).click();
    await app.getByRole('radio', {name: label}).click();
    await expect
      .poll(async () => (await readProductNames(app))[0])
      .toBe(laptop.name);
  }

  await app.pressButton('Filters');
  await app.getByLabel('Highest price').fill('9,99');
  await app.pressButton('Show 0 products');
  await expect(
    app.getByRole('heading', {name: 'No products match'}),
  ).toBeVisible();
  await expect(
    app.getByRole('button', {name: 'Remove filter Up to €9.99'}),
  ).toBeVisible();
  await app.pressButton('Clear filters');
  await expect(
    app.getByText(`${laptops.length} products`, {exact: true}),
  ).toBeVisible();
});

test('scrolls through every product of a parent category and back to the first', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await openCategory(app, ['Computing']);
  const allButton = app.getByRole('button', {name: /^All Computing/});
  const expectedCount = Number(
    /(\d+) products/.exec(await allButton.innerText())![1],
  );
  await allButton.click();
  await getProductButtons(app).first().hover();
  const [firstName] = await readProductNames(app);

  const seenNames = new Set<string>();
  await expect
    .poll(
      async () => {
        (await readProductNames(app)).forEach(name => seenNames.add(name));
        await app.page.mouse.wheel(0, 400);
        return seenNames.size;
      },
      {intervals: [100]},
    )
    .toBe(expectedCount);
  await app.page.mouse.wheel(0, -100_000);
  await expect
    .poll(async () => (await readProductNames(app))[0])
    .toBe(firstName);
});

test('lists every value of a large facet, and keeps the selection under a deep link', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await searchProducts(app, '2 years');
  await app.pressButton('Filters');
  await app
    .getByRole('group', {name: 'Brand'})
    .getByRole('button', {name: /^Show all/})
    .click();
  await app.saveScreenshots('facet-values');
  await app.getByRole('searchbox', {name: 'Search Brand'}).fill('NORV');
  await app.getByRole('dialog').getByRole('checkbox').click();
  await app.expectAccessible();

  await app.openProduct(KNOWN_PRODUCTS.flagship.code);
  await expect(app.getByRole('dialog')).toBeHidden();
  await app.pressButton('Back');
  await app.pressButton(/^Show \d+ products$/);
  await expect(
    app.getByRole('button', {name: 'Remove filter Norvik'}),
  ).toBeVisible();
});

// Must be the last test of this file, because it changes the shared shop.
test('Home lists the largest categories when no product is top or new', async ({
  openApp,
  shop: {admin},
}) => {
  const {products} = await admin.getCataloguePage();
  for (const {id} of products.filter(({isTop, isNew}) => isTop || isNew)) {
    await admin.updateProduct(id, {isTop: false, isNew: false});
  }
  const app = await openApp();
  await expect(
    getProductButtons(app.getByRole('group', {name: 'Computing'})).first(),
  ).toBeVisible();
  await expect(app.getByRole('heading', {name: 'Top Products'})).toBeHidden();
  await app.pressButton('See all Computing');
  await expect(app.getByText(/^\d+ products$/)).toBeVisible();
});
