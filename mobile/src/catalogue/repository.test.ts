import {afterEach, describe, expect, it, jest} from '@jest/globals';
import {
  buildCategory,
  buildOffer,
  buildPage,
  buildProduct,
  buildProducts,
  NOW_MS,
} from './testing/fixtures';
import {createSyncedRepository, runQuery} from './testing/testRepository';

afterEach(() => {
  jest.useRealTimers();
});

describe('reads', () => {
  it.each(['884912129741', '0884912129741', ' 8849-1212 9741 ', ' sku-a '])(
    'finds a product by the code %j',
    async code => {
      const {repository} = await createSyncedRepository({
        products: [
          ...buildProducts(3),
          buildProduct('A', {barcodes: ['884912129741']}),
        ],
      });
      expect(await repository.findProductByCode(code)).toMatchObject({id: 'A'});
    },
  );

  it('follows a barcode that moves to another product', async () => {
    const [first, second] = buildProducts(2);
    const {repository} = await createSyncedRepository({
      products: [first, second],
    });
    await repository.applySyncPage(
      buildPage({
        products: [
          {...first, barcodes: second.barcodes},
          {...second, barcodes: []},
        ],
      }),
    );
    expect(
      await repository.findProductByCode(second.barcodes[0]),
    ).toMatchObject({id: first.id});
  });

  it('builds a sorted category tree with counts and without empty categories', async () => {
    const {repository} = await createSyncedRepository({
      categories: [
        buildCategory('audio', {sort: 2}),
        buildCategory('video', {sort: 1}),
        buildCategory('tvs', {parentId: 'video'}),
        buildCategory('empty', {parentId: 'video'}),
      ],
      products: ['audio', 'video', 'tvs'].map(id =>
        buildProduct(id, {categoryId: id}),
      ),
    });
    expect(await repository.getRootCategories()).toMatchObject([
      {id: 'video', productCount: 2, children: [{id: 'tvs', productCount: 1}]},
      {id: 'audio', productCount: 1},
    ]);
    expect(await repository.getCategoryPath('tvs')).toMatchObject([
      {id: 'video'},
      {id: 'tvs'},
    ]);
    expect(await repository.getCategoryPath('unknown')).toEqual([]);
  });

  it('lists top products first in a category', async () => {
    const {repository} = await createSyncedRepository({
      products: [buildProduct('plain'), buildProduct('top', {isTop: true})],
    });
    expect((await runQuery(repository)).ids).toEqual(['top', 'plain']);
  });

  it('lists newsletter issues newest first, without deleted ones', async () => {
    const newsletterIssues = ['2030-01-14', '2030-01-07', '2030-01-21'].map(
      weekOf => ({
        id: weekOf,
        weekOf,
        title: 'News',
        htmlUrl: 'https://example.com',
      }),
    );
    const {repository} = await createSyncedRepository({newsletterIssues});
    await repository.applySyncPage(
      buildPage({}, {newsletterIssues: ['2030-01-14']}),
    );
    expect(await repository.getNewsletterIssues()).toMatchObject([
      {id: '2030-01-21'},
      {id: '2030-01-07'},
    ]);
  });

  it('omits from an earlier result a product that was deleted since', async () => {
    const {repository} = await createSyncedRepository({
      products: buildProducts(2),
    });
    const result = await runQuery(repository);
    await repository.applyProductLookup(
      {products: [buildProduct('new')], webOffers: []},
      ['0'],
    );
    expect(await result.loadProducts(0, 2)).toMatchObject([{id: '1'}]);
  });
});

describe('snapshots', () => {
  it('writes nothing and keeps the snapshot for a refresh without changes', async () => {
    const buildLookup = () => ({
      products: buildProducts(2),
      webOffers: [buildOffer('0')],
    });
    const {repository, storage} = await createSyncedRepository(buildLookup());
    const snapshot = repository.getSnapshot();
    const {bytesWritten} = storage;
    await repository.applyProductLookup(buildLookup(), ['0', '1', 'unknown']);
    expect(repository.getSnapshot()).toBe(snapshot);
    expect(storage.bytesWritten).toBe(bytesWritten);
  });

  it('changes only lastSyncAtMs for a sync without changes', async () => {
    let nowMs = NOW_MS;
    const {repository} = await createSyncedRepository(
      {products: buildProducts(2)},
      () => nowMs,
    );
    const snapshot = repository.getSnapshot();
    nowMs += 1000;
    await repository.applySyncPage(buildPage());
    await repository.completeSync();
    expect(repository.getSnapshot()).toEqual({
      ...snapshot,
      lastSyncAtMs: nowMs,
    });
  });

  it('keeps the identity of other products and of the offers when one product changes', async () => {
    const {repository} = await createSyncedRepository({
      products: buildProducts(2),
      webOffers: [buildOffer('0')],
    });
    const {version, activeOffers} = repository.getSnapshot();
    const [unchangedProduct] = await repository.getProducts(['0']);
    await repository.applySyncPage(
      buildPage({products: [buildProduct('1', {priceCents: 1})]}),
    );
    expect((await repository.getProducts(['0']))[0]).toBe(unchangedProduct);
    expect(repository.getSnapshot().activeOffers).toBe(activeOffers);
    expect(repository.getSnapshot().version).toBe(version + 1);
  });
});

describe('offers', () => {
  const DURATION_MS = 100_000;

  function createOfferRepository() {
    jest.useFakeTimers({now: NOW_MS});
    const expiresAt = new Date(NOW_MS + DURATION_MS).toISOString();
    return createSyncedRepository(
      {products: buildProducts(2), webOffers: [buildOffer('1', {expiresAt})]},
      () => Date.now(),
    );
  }

  it('publishes a version with the regular price at the instant of expiry', async () => {
    const {repository} = await createOfferRepository();
    const listener = jest.fn();
    repository.subscribe(listener);
    jest.advanceTimersByTime(DURATION_MS - 1);
    expect((await runQuery(repository, {sort: 'price_asc'})).ids).toEqual([
      '1',
      '0',
    ]);
    expect(listener).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(repository.getSnapshot().activeOffers).toEqual([]);
    expect(
      (await runQuery(repository, {sort: 'price_asc'})).products,
    ).toMatchObject([
      {id: '0'},
      {id: '1', effectivePrice: {priceCents: 10_000, offer: null}},
    ]);
  });

  it('restores an offer when a device clock that ran ahead is corrected', async () => {
    const {repository} = await createOfferRepository();
    jest.setSystemTime(NOW_MS + 10 * DURATION_MS);
    await repository.applySyncPage(buildPage());
    expect(await repository.getProducts(['1'])).toMatchObject([
      {effectivePrice: {priceCents: 10_000}},
    ]);
    jest.setSystemTime(NOW_MS);
    expect(await repository.getProducts(['1'])).toMatchObject([
      {effectivePrice: {priceCents: 5000}},
    ]);
  });

  it('removes an offer that a refresh of its product omits', async () => {
    const {repository} = await createOfferRepository();
    await repository.applyProductLookup(
      {products: buildProducts(2), webOffers: []},
      ['0', '1'],
    );
    expect(repository.getSnapshot().activeOffers).toEqual([]);
  });
});
