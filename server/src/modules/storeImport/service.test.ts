import {beforeEach, expect, it} from 'vitest';
import {clearCatalogue} from '../../testing/importFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const FILE = `Name;Address;City;Latitude;Longitude;Type;Hours
Σύνταγμα;Ερμού 1;Αθήνα;37,975;23.735;;"Mon: 9-5; Sun: Closed"
Airport;Terminal 1;Spata;37.9;23.9;Pickup point;Day
Airport;Terminal 1;Spata;37.9;23.9;Pickup point;Night
Airport;Terminal 1;Spata;37.9;23.9;Pickup point;Night
Nowhere;Sea 1;Atlantis;91;0;;`;

const server = await startServerForFile();
beforeEach(() => clearCatalogue(server.context));

async function postFile(content: string, query = {}) {
  const response = await server.admin
    .post('/admin/stores/import')
    .query(query)
    .type('csv')
    .send(content)
    .expect(200);
  return response.body;
}

async function fetchCatalogue() {
  return (await server.api.get('/catalogue')).body;
}

it('creates a store for each valid row, and changes nothing the second time', async () => {
  const preview = await postFile(FILE, {dryRun: true});
  expect(preview).toMatchObject({
    createdCount: 4,
    rejectedCount: 1,
    errors: [{row: 6, column: 'Latitude', value: '91'}],
  });
  expect(await postFile(FILE)).toEqual(preview);
  const catalogue = await fetchCatalogue();
  expect(catalogue.stores.find(({city}) => city === 'Αθήνα')).toMatchObject({
    type: 'store',
    lat: 37.975,
    lng: 23.735,
    hours: 'Mon: 9-5; Sun: Closed',
  });

  expect(await postFile(FILE)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 4,
  });
  expect(await fetchCatalogue()).toEqual(catalogue);
});

it('updates the given columns of a store matched in any case', async () => {
  await postFile(FILE);
  const store = (await fetchCatalogue()).stores.find(
    ({city}) => city === 'Αθήνα',
  );
  const report = await postFile(
    'name,address,city,phone\nΣΥΝΤΑΓΜΑ,ΕΡΜΟΥ 1,ΑΘΗΝΑ,+30 210 5550100\nNew,Road 1,Patra,',
  );
  expect(report).toMatchObject({
    createdCount: 0,
    updatedCount: 1,
    errors: [{row: 3, column: 'lat'}],
  });
  expect(
    (await fetchCatalogue()).stores.find(({id}) => id === store.id),
  ).toMatchObject({
    hours: store.hours,
    lat: store.lat,
    phone: '+30 210 5550100',
  });
});
