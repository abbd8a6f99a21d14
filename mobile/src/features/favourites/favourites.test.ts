import {expect, it} from '@jest/globals';
import {MAX_FAVOURITE_COUNT} from '@voltagora/domain';
import fc from 'fast-check';
import {buildFavourites, listFavouriteIds} from '../testing/backupFixtures';
import {launchTestApp} from '../testing/launchTestApp';
import {favouritesReplaced} from './favouritesSlice';
import {toggleFavourite} from './favouritesThunks';
import {mergeFavourites} from './mergeFavourites';

const favouritesArbitrary = fc.uniqueArray(
  fc.record({
    productId: fc.nat(400).map(String),
    addedAt: fc.nat(1e6).map(timeMs => new Date(timeMs).toISOString()),
  }),
  {
    selector: item => item.productId,
    maxLength: MAX_FAVOURITE_COUNT,
    size: 'max',
  },
);

it('merges to the union within the limit, newest first, and keeps each saved favourite unchanged', () => {
  fc.assert(
    fc.property(
      favouritesArbitrary,
      favouritesArbitrary,
      (saved, additions) => {
        const merged = mergeFavourites(saved, additions);
        const unionIds = new Set(
          [...saved, ...additions].map(item => item.productId),
        );
        const expectedCount = Math.min(unionIds.size, MAX_FAVOURITE_COUNT);
        const times = merged.map(item => item.addedAt);

        expect(merged).toHaveLength(expectedCount);
        expect(new Set(merged.map(item => item.productId)).size).toBe(
          expectedCount,
        );
        expect(saved.filter(item => !merged.includes(item))).toEqual([]);
        expect(times).toEqual([...times].sort().reverse());
        expect(mergeFavourites(merged, additions)).toEqual(merged);
      },
    ),
    {seed: 6, numRuns: 60},
  );
});

it('refuses favourite 201 with a message, and accepts it after a removal', async () => {
  const app = await launchTestApp();
  await app.runAction(
    favouritesReplaced(buildFavourites(MAX_FAVOURITE_COUNT, 'tv')),
  );
  await app.runAction(toggleFavourite('cable'));
  expect(listFavouriteIds(app)).not.toContain('cable');
  expect(app.getToastMessage()).toMatch(/up to 200 favourites/);

  await app.runAction(toggleFavourite('tv0'));
  await app.runAction(toggleFavourite('cable'));
  expect(listFavouriteIds(app)).toContain('cable');
});
