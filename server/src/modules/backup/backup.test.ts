import {MAX_FAVOURITE_COUNT} from '@voltagora/domain';
import {beforeEach, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile();
let customer: TestCustomer;

beforeEach(async () => {
  customer = await registerCustomer(server);
});

function buildFavourite(index: number) {
  return {
    productId: `product-${index}`,
    addedAt: new Date(Date.UTC(2030, 0, 1, index)).toISOString(),
  };
}

async function patchBackup(update: object) {
  return (await customer.api.patch('/account/backup').send(update).expect(200))
    .body.backup;
}

it('combines concurrent changes from several devices', async () => {
  await patchBackup({addedFavourites: [0, 1].map(buildFavourite)});
  await Promise.all([
    patchBackup({settings: {theme: 'dark'}}),
    patchBackup({settings: {mobileDataSync: true, lastCatalogueSync: 'x'}}),
    patchBackup({addedFavourites: [buildFavourite(2)]}),
    patchBackup({addedFavourites: [buildFavourite(3)]}),
    patchBackup({removedProductIds: ['product-0', 'unknown']}),
  ]);
  expect((await customer.api.get('/account/backup')).body.backup).toEqual({
    settings: {theme: 'dark', mobileDataSync: true},
    favourites: [3, 2, 1].map(buildFavourite),
    updatedAt: expect.any(String),
  });
});

it('is unchanged by an empty update and by a repeated favourite', async () => {
  const favourite = buildFavourite(1);
  await patchBackup({settings: {theme: 'dark'}, addedFavourites: [favourite]});
  await patchBackup({
    addedFavourites: [{...favourite, addedAt: buildFavourite(2).addedAt}],
  });
  expect(await patchBackup({})).toMatchObject({
    settings: {theme: 'dark'},
    favourites: [favourite],
  });
});

it('keeps the newest favourites past the limit', async () => {
  const favourites = Array.from({length: MAX_FAVOURITE_COUNT + 5}, (_, index) =>
    buildFavourite(index),
  );
  await patchBackup({addedFavourites: favourites.slice(100)});
  const backup = await patchBackup({addedFavourites: favourites.slice(0, 100)});
  expect(backup.favourites).toEqual(favourites.slice(5).reverse());
});

it("reads and deletes only the customer's own backup", async () => {
  const backup = await patchBackup({settings: {theme: 'dark'}});
  const other = await registerCustomer(server);
  await other.api.get('/account/backup').expect(200, {backup: null});
  await other.api.delete('/account/backup').expect(204);
  await customer.api.get('/account/backup').expect(200, {backup});

  await customer.api.delete('/account/backup').expect(204);
  await customer.api.get('/account/backup').expect(200, {backup: null});
});
