import {expect, test} from 'vitest';
import {getCataloguePage, getRevision} from '../../testing/catalogueClient';
import {startServerForFile} from '../../testing/serverLifecycle';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {upsertStores} from './service';

const server = await startServerForFile();
const STORE = {
  name: 'Syntagma',
  address: 'Ermou 1',
  city: 'Athens',
  lat: 37.975512,
  lng: 23.734801,
};

test('sends each creation, change and deletion of a store in a delta', async () => {
  const since = await getRevision(server);
  const {body} = await server.admin
    .post('/admin/stores')
    .send(STORE)
    .expect(201);
  const path = `/admin/stores/${body.id}`;
  expect((await getCataloguePage(server, {since})).stores).toMatchObject([
    {...STORE, type: 'store'},
  ]);

  await server.admin.patch(path).send({lat: 91}).expect(400);
  await server.admin.patch(path).send({type: 'pickup_point'}).expect(200);
  expect((await getCataloguePage(server, {since})).stores).toEqual([
    {...body, type: 'pickup_point'},
  ]);

  await server.admin.delete(path).expect(204);
  await server.admin.delete(path).expect(404);
  expect(await getCataloguePage(server, {since})).toMatchObject({
    stores: [],
    deletedIds: {stores: [body.id]},
  });
});

test('counts created, updated and unchanged stores', async () => {
  const [first, second, third] = ['a', 'b', 'c'].map(id => ({
    ...STORE,
    id,
    type: 'store',
    hours: '',
    phone: '',
    imageUrl: null,
  }));
  await writeCatalogue(server.context, write =>
    upsertStores(write, [first, second]),
  );

  const counts = await writeCatalogue(server.context, write =>
    upsertStores(write, [first, {...second, phone: '210'}, third]),
  );

  expect(counts).toEqual({createdCount: 1, updatedCount: 1, unchangedCount: 1});
});
