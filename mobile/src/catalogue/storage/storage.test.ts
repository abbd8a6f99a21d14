import {expect, it, jest} from '@jest/globals';
import fc from 'fast-check';
import {FakeKeyValueStorage} from '../../../../dev/fakes/FakeKeyValueStorage';
import {sortStrings} from '../sortedStrings';
import {buildPage, buildProduct, buildProducts} from '../testing/fixtures';
import {
  createSyncedRepository,
  openTestRepository,
} from '../testing/testRepository';
import {TimeSlicer} from '../timeSlicing';
import type {Directory} from './indexLeaves';
import {PostingIndex} from './postingIndex';
import {ShardStore} from './shardStore';

async function measureStorageUse(productCount: number) {
  const storage = new FakeKeyValueStorage();
  const repository = await openTestRepository(storage);
  const products = buildProducts(productCount);
  for (let index = 0; index < productCount; index += 250) {
    await repository.applySyncPage(
      buildPage({products: products.slice(index, index + 250)}),
    );
  }
  await repository.completeSync();
  const downloadBytes = storage.bytesWritten;
  await repository.applySyncPage(
    buildPage({products: [{...products[500], priceCents: 9999}]}),
  );
  await repository.completeSync();

  const getMany = jest.spyOn(storage, 'getMany');
  const reopenedRepository = await openTestRepository(storage);
  await reopenedRepository.findProductByCode(products[500].barcodes[0]);
  return {
    bytesPerProduct: downloadBytes / productCount,
    priceChangeBytes: storage.bytesWritten - downloadBytes,
    lookupKeyCount: getMany.mock.calls.flat(2).length,
  };
}

it('keeps the cost of each product, a price change and a cold scan constant as the catalogue grows', async () => {
  const small = await measureStorageUse(1000);
  const large = await measureStorageUse(6000);
  expect(large.bytesPerProduct).toBeLessThan(small.bytesPerProduct * 1.1);
  expect(large.priceChangeBytes).toBe(small.priceChangeBytes);
  expect(large.lookupKeyCount).toBe(small.lookupKeyCount);
});

it('splits the largest valid products into well-formed values under 500 KB', async () => {
  const products = ['€', '😀', '\u0001'].flatMap(character =>
    [496, 497, 498, 499, 500].map(length => {
      const value = character.repeat(length / character.length);
      const entries = Array.from({length: 100}, (_, index) => [
        `Key ${index}`,
        value,
      ]);
      return buildProduct(`${character}${length}`, {
        specs: Object.fromEntries(entries),
      });
    }),
  );
  const {storage} = await createSyncedRepository({products});
  for (const value of storage.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThanOrEqual(500_000);
    expect(value.isWellFormed()).toBe(true);
  }
  const repository = await openTestRepository(storage);
  expect(
    await repository.getProducts(products.map(({id}) => id)),
  ).toMatchObject(products);
});

it('leaves no obsolete keys after repeated edits', async () => {
  const {repository, storage} = await createSyncedRepository({
    products: buildProducts(20),
  });
  const keyCount = storage.values.size;
  for (const name of ['Kettle', 'Monitor', 'Speaker']) {
    await repository.applySyncPage(
      buildPage({products: [buildProduct('3', {name})]}),
    );
    await repository.completeSync();
  }
  expect(storage.values.size).toBe(keyCount);
});

it('keeps an index of many leaves equal to a map through edits and merges', async () => {
  // Long keys make a leaf hold about five entries.
  const keys = Array.from({length: 60}, (_, index) =>
    `${index}`.padEnd(3000, '.'),
  );
  const editsArbitrary = fc.array(
    fc.tuple(fc.nat(keys.length - 1), fc.nat(2), fc.boolean()),
    {maxLength: 60, size: 'max'},
  );
  await fc.assert(
    fc.asyncProperty(fc.array(editsArbitrary), async batches => {
      const shards = new ShardStore(new FakeKeyValueStorage());
      const model = keys.map(() => new Set<number>());
      let directory: Directory = [];
      for (const edits of [...batches, []]) {
        const index = new PostingIndex('test', shards, async () => directory);
        for (const [keyIndex, posting, isRemoval] of edits) {
          index.addEdit(keys[keyIndex], posting, isRemoval);
          model[keyIndex][isRemoval ? 'delete' : 'add'](posting);
        }
        const scanned = keys.map(() => new Set<number>());
        await index.scanPostings([...'0123456789'], (key, postings) => {
          scanned[keys.indexOf(key)] = new Set(postings);
        });
        expect(scanned).toEqual(model);
        expect(
          (await index.readPostings(keys)).map(postings => new Set(postings)),
        ).toEqual(model);
        directory = await index.writeLeaves();
      }
    }),
    {seed: 1, numRuns: 40},
  );
});

it.each([0, 4096, 4097, 20_000])(
  'sorts %i strings like the native sort',
  async count => {
    const strings = Array.from({length: count}, (_, index) =>
      String((index * 7919) % 10_007),
    );
    expect((await sortStrings(strings, new TimeSlicer())).join()).toBe(
      strings.toSorted().join(),
    );
  },
);
