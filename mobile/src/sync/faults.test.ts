import {describe, expect, it, jest} from '@jest/globals';
import {FakeKeyValueStorage} from '../../../dev/fakes/FakeKeyValueStorage';
import {
  buildOffer,
  buildProduct,
  buildProducts,
} from '../catalogue/testing/fixtures';
import {runQuery, runSearch} from '../catalogue/testing/testRepository';
import {ApiError} from '../services/apiError';
import {ModelServer} from './testing/ModelServer';
import type {TestDevice} from './testing/testDevice';
import {failResponseAfter, launchDevice} from './testing/testDevice';

async function createSyncedDevice(productCount = 10) {
  const server = new ModelServer(buildProducts(productCount));
  server.saveOffer(buildOffer('0'));
  const device = await launchDevice(server);
  await device.sync.runSync();
  server.requests.length = 0;
  return {server, ...device};
}

/** Reads through every kind of shard. */
async function readCatalogue({repository}: Pick<TestDevice, 'repository'>) {
  const result = await runQuery(repository, {sort: 'newest'});
  return {
    products: result.products,
    facets: await result.loadFacets(),
    searchIds: (await runSearch(repository, 'prodcut')).ids,
    scanned: await repository.findProductByCode('SKU-1'),
  };
}

describe('network faults', () => {
  it.each(['network_error', 'invalid_response'] as const)(
    'is browsable after %s and resumes after a restart',
    async code => {
      const server = new ModelServer(buildProducts(10));
      const {sync, storage} = await launchDevice(server);
      failResponseAfter(server, 2, code);
      expect(await sync.runSync()).toEqual({
        phase: 'failed',
        reason: 'network',
      });
      const failedRequest = server.requests.splice(0).at(-1);

      const device = await launchDevice(server, storage);
      expect((await runSearch(device.repository, 'product')).totalCount).toBe(
        6,
      );
      expect(device.repository.getSnapshot().lastSyncAtMs).toBeNull();
      await device.sync.runSync();
      expect(server.requests[0]).toEqual(failedRequest);
      expect((await runQuery(device.repository)).totalCount).toBe(10);
    },
  );

  it('includes a write made during a download of several pages', async () => {
    const server = new ModelServer(buildProducts(10));
    const {sync, repository} = await launchDevice(server);
    server.interceptResponse = () => {
      if (server.requests.length === 2) {
        server.deleteProduct('0');
        server.saveOffer(buildOffer('1'));
      }
    };
    await sync.runSync();
    expect(await repository.getProducts(['0', '1'])).toMatchObject([
      {id: '1', effectivePrice: {priceCents: 5000}},
    ]);
  });

  it('keeps the catalogue readable during a resync, and then drops what the server lost', async () => {
    const {server, sync, repository} = await createSyncedDevice();
    const restoreBackup = server.createBackup();
    server.saveProduct(buildProduct('lost'));
    await sync.runSync();
    restoreBackup();

    failResponseAfter(server, 1);
    await sync.runSync();
    expect((await runQuery(repository)).totalCount).toBe(11);
    expect(await sync.runSync()).toEqual({phase: 'idle'});
    expect((await runQuery(repository)).ids).toEqual(
      buildProducts(10).map(({id}) => id),
    );
  });

  it('fails when the server also refuses the full download', async () => {
    const {server, sync} = await createSyncedDevice();
    server.interceptResponse = () => {
      throw new ApiError('resync_required', 410);
    };
    expect(await sync.runSync()).toEqual({phase: 'failed', reason: 'network'});
    expect(server.requests).toHaveLength(2);
  });

  it('never lets a slow page replace the newer row of a refresh', async () => {
    const {server, sync, repository} = await createSyncedDevice();
    server.saveProduct(buildProduct('1', {priceCents: 200}));
    let refresh;
    server.interceptResponse = async () => {
      server.saveProduct(buildProduct('1', {priceCents: 100}));
      refresh = sync.refreshProducts(['1']);
      await new Promise(resolve => setTimeout(resolve, 0));
    };
    await sync.runSync();
    await refresh;
    expect(await repository.getProducts(['1'])).toMatchObject([
      {priceCents: 100},
    ]);
  });
});

describe('storage faults', () => {
  it('keeps the last good catalogue on a full disk', async () => {
    const {server, sync, repository, storage} = await createSyncedDevice();
    const expectedContent = await readCatalogue({repository});
    server.deleteProduct('1');
    storage.shouldFailWrites = true;
    expect(await sync.runSync()).toEqual({phase: 'failed', reason: 'storage'});
    expect(await readCatalogue({repository})).toEqual(expectedContent);
    expect(await readCatalogue(await launchDevice(server, storage))).toEqual(
      expectedContent,
    );
  });

  it.each([
    [
      'truncated',
      (values, key) => values.set(key, values.get(key).slice(0, -2)),
    ],
    ['replaced', (values, key) => values.set(key, '[]')],
    ['missing', (values, key) => values.delete(key)],
  ])(
    'downloads again when any shard is %s, and keeps other keys',
    async (_name, corruptShard) => {
      const {
        server,
        storage: original,
        repository,
      } = await createSyncedDevice(3);
      const expectedContent = await readCatalogue({repository});
      for (const key of original.values.keys()) {
        const storage = new FakeKeyValueStorage();
        await storage.setMany({
          ...Object.fromEntries(original.values),
          'persist:basket': 'lines',
        });
        corruptShard(storage.values, key);
        const device = await launchDevice(server, storage);
        await readCatalogue(device).catch(() => undefined);

        expect(await device.sync.runSync()).toEqual({phase: 'idle'});
        expect(await readCatalogue(device)).toEqual(expectedContent);
        expect(storage.values.get('persist:basket')).toBe('lines');
      }
    },
  );

  it('recovers within the run when the sync itself meets a corrupt shard', async () => {
    const {server, storage} = await createSyncedDevice();
    storage.values.set('catalogue:v1:products:0', '<html>');
    server.deleteProduct('1');
    const {sync, repository} = await launchDevice(server, storage);
    expect(await sync.runSync()).toEqual({phase: 'idle'});
    expect((await runQuery(repository)).products).toHaveLength(9);
  });

  it('removes the keys of another format version', async () => {
    const {sync, storage} = await launchDevice(new ModelServer());
    storage.values.set('catalogue:v0:manifest', '{}');
    await sync.runSync();
    expect(storage.values.has('catalogue:v0:manifest')).toBe(false);
  });

  it('keeps the catalogue after one failed read', async () => {
    const {server, storage} = await createSyncedDevice();
    jest
      .spyOn(storage, 'getMany')
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    const {repository} = await launchDevice(server, storage);
    expect(repository.getSnapshot().productCount).toBe(10);
  });
});

describe('lookups', () => {
  it('refreshes in batches on mobile data, without moving the cursor', async () => {
    const {server, sync, repository, conditions} = await createSyncedDevice();
    const cursor = repository.getSyncCursor();
    const fetchProducts = jest.spyOn(server, 'fetchProductsByIds');
    conditions.connectionType = 'cellular';
    server.deleteProduct('0');
    await sync.refreshProducts(buildProducts(150).map(({id}) => id));
    expect(fetchProducts.mock.calls.map(([ids]) => ids.length)).toEqual([
      100, 50,
    ]);
    expect(repository.getSnapshot()).toMatchObject({
      productCount: 9,
      activeOffers: [],
    });
    expect(repository.getSyncCursor()).toEqual(cursor);
  });

  it('asks the server for a code only after a local miss and while online', async () => {
    const {server, sync, conditions} = await createSyncedDevice();
    const fetchProducts = jest.spyOn(server, 'fetchProductsByCode');
    server.saveProduct(buildProduct('new'));
    conditions.connectionType = 'offline';
    expect(await sync.lookUpCode('SKU-new')).toBeNull();
    conditions.connectionType = 'cellular';
    expect(await sync.lookUpCode('SKU-new')).toMatchObject({id: 'new'});
    expect(await sync.lookUpCode('SKU-new')).toMatchObject({id: 'new'});
    expect(await sync.lookUpCode('9'.repeat(200))).toBeNull();
    expect(fetchProducts).toHaveBeenCalledTimes(1);
  });
});
