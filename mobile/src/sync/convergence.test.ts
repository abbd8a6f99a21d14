import {expect, it, jest} from '@jest/globals';
import fc from 'fast-check';
import {
  buildCategory,
  buildOffer,
  buildProduct,
} from '../catalogue/testing/fixtures';
import {runQuery, runSearch} from '../catalogue/testing/testRepository';
import {ModelServer} from './testing/ModelServer';
import type {TestDevice} from './testing/testDevice';
import {failResponseAfter, launchDevice} from './testing/testDevice';

const IDS = Array.from({length: 20}, (_, index) => String(index));
const WORDS = ['kettle', 'monitor', 'speaker', 'tripod'];
const CATEGORY_IDS = ['general', 'outlet'];

const idArbitrary = fc.constantFrom(...IDS);
const productArbitrary = fc
  .record({
    id: idArbitrary,
    name: fc
      .shuffledSubarray(WORDS, {minLength: 1})
      .map(words => words.join(' ')),
    categoryId: fc.constantFrom(...CATEGORY_IDS),
    priceCents: fc.integer({min: 1, max: 9999}),
    onlineAvailable: fc.boolean(),
    isTop: fc.boolean(),
    specs: fc.constantFrom({}, {Colour: 'Red'}, {Colour: 'Blue'}),
  })
  .map(({id, ...fields}) => buildProduct(id, fields));

const stepArbitrary = fc.oneof(
  {weight: 5, arbitrary: fc.tuple(fc.constant('save'), productArbitrary)},
  {
    weight: 4,
    arbitrary: fc.tuple(
      fc.constantFrom('delete', 'offer', 'refresh', 'scan'),
      idArbitrary,
    ),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(
      fc.constantFrom('networkFailure', 'diskFailure'),
      fc.nat(10),
    ),
  },
  fc.tuple(fc.constant('restart')),
);

async function syncWithDiskFailure(
  {storage, sync}: TestDevice,
  successCount: number,
) {
  const setMany = storage.setMany.bind(storage);
  const spy = jest.spyOn(storage, 'setMany').mockImplementation(entries => {
    storage.shouldFailWrites = spy.mock.calls.length > successCount;
    return setMany(entries);
  });
  await sync.runSync();
  spy.mockRestore();
  storage.shouldFailWrites = false;
}

async function runSteps(server: ModelServer, firstDevice: TestDevice, steps) {
  let device = firstDevice;
  const actions = {
    save: product => server.saveProduct(product),
    delete: id => server.deleteProduct(id),
    offer: id => server.saveOffer(buildOffer(id)),
    refresh: id => device.sync.refreshProducts([id]),
    scan: id => device.sync.lookUpCode(`SKU-${id}`),
    networkFailure: async count => {
      failResponseAfter(server, count % 4);
      await device.sync.runSync();
      failResponseAfter(server, Infinity);
    },
    diskFailure: count => syncWithDiskFailure(device, count),
    restart: async () => {
      await device.repository.close();
      device = await launchDevice(server, device.storage);
    },
  };
  for (const [action, argument] of steps) {
    await actions[action](argument);
  }
  return device;
}

function sortIds(items: readonly {id: string}[]) {
  return items.map(({id}) => id).sort();
}

async function expectEqualToServer(
  {repository}: TestDevice,
  server: ModelServer,
) {
  const products = server.listProducts();
  const expectedProducts = IDS.flatMap(id =>
    products.filter(product => product.id === id),
  );
  expect(await repository.getProducts(IDS)).toMatchObject(expectedProducts);
  expect(repository.getSnapshot().productCount).toBe(products.length);
  expect(sortIds(repository.getSnapshot().activeOffers)).toEqual(
    sortIds(server.listOffers()),
  );
  const scanned = await Promise.all(
    IDS.map(id => repository.findProductByCode(`SKU-${id}`)),
  );
  expect(scanned.filter(Boolean)).toMatchObject(expectedProducts);

  const expectRows = (result, isIncluded) => {
    const expectedIds = sortIds(products.filter(isIncluded));
    expect([result.totalCount, sortIds(result.products)]).toEqual([
      expectedIds.length,
      expectedIds,
    ]);
  };
  expectRows(
    await runQuery(repository, {source: {type: 'top'}}),
    ({isTop}) => isTop,
  );
  for (const word of WORDS) {
    expectRows(await runSearch(repository, word), ({name}) =>
      name.includes(word),
    );
  }
  for (const categoryId of CATEGORY_IDS) {
    const result = await runQuery(repository, {
      source: {type: 'category', categoryId},
      sort: 'price_asc',
    });
    expectRows(result, product => product.categoryId === categoryId);
    const prices = result.products.map(
      product => product.effectivePrice.priceCents,
    );
    expect(prices).toEqual(prices.toSorted((left, right) => left - right));
    expect(await repository.getCategoryPath(categoryId)).toMatchObject([
      {productCount: result.totalCount},
    ]);
    const {facets, onlineCount} = await result.loadFacets();
    expect(onlineCount).toBe(
      result.products.filter(product => product.onlineAvailable).length,
    );
    expect(
      facets.flatMap(({values}) =>
        values.flatMap(({value, count}) => Array(count).fill(value)),
      ),
    ).toEqual(
      result.products.flatMap(({specs}) => Object.values(specs)).sort(),
    );
  }
}

async function expectConvergence(device: TestDevice, server: ModelServer) {
  expect(await device.sync.runSync()).toEqual({phase: 'idle'});
  await expectEqualToServer(device, server);
  await expectEqualToServer(await launchDevice(server, device.storage), server);
}

function createServer(products) {
  const server = new ModelServer(products);
  server.saveCategory(buildCategory('outlet'));
  return server;
}

const productsArbitrary = fc.array(productArbitrary, {
  maxLength: 30,
  size: 'max',
});
const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 50, size: 'max'});

it('equals the server after any sequence of edits, deletions and interrupted syncs', async () => {
  await fc.assert(
    fc.asyncProperty(
      productsArbitrary,
      stepsArbitrary,
      async (products, steps) => {
        const server = createServer(products);
        await expectConvergence(
          await runSteps(server, await launchDevice(server), steps),
          server,
        );
      },
    ),
    {seed: 1, numRuns: 100},
  );
});

it('equals a server that was restored from an older backup', async () => {
  await fc.assert(
    fc.asyncProperty(
      productsArbitrary,
      stepsArbitrary,
      stepsArbitrary,
      async (products, lostSteps, laterSteps) => {
        const server = createServer(products);
        const restoreBackup = server.createBackup();
        const device = await runSteps(
          server,
          await launchDevice(server),
          lostSteps,
        );
        await device.sync.runSync();
        restoreBackup();
        await expectConvergence(
          await runSteps(server, device, laterSteps),
          server,
        );
      },
    ),
    {seed: 2, numRuns: 50},
  );
});
