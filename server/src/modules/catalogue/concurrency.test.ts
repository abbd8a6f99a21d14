import {EventEmitter, once} from 'node:events';
import {expect, test} from 'vitest';
import {
  getCataloguePage,
  getCataloguePages,
  getRevision,
  setPrice,
} from '../../testing/catalogueClient';
import {saveProduct, saveProducts} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import {waitForBlockedQueries} from '../../testing/databaseLocks';
import {updateProduct} from '../products/service';
import {writeCatalogue} from './writeCatalogue';

const server = await startServerForFile();
const secondServer = await startServerForFile({database: server.database});
const instances = [server, secondServer];

/** Changes a price and returns a function that commits the change. */
async function startUncommittedWrite(productId) {
  const events = new EventEmitter();
  const completion = writeCatalogue(server.context, async write => {
    await updateProduct(write, productId, {priceCents: 100});
    const commitRequest = once(events, 'commit');
    events.emit('written');
    await commitRequest;
  });
  await once(events, 'written');
  return () => {
    events.emit('commit');
    return completion;
  };
}

async function syncReplica(instance, replica) {
  for (const page of await getCataloguePages(instance, replica.since)) {
    page.products.forEach(product => replica.products.set(product.id, product));
    page.deletedIds.products.forEach(id => replica.products.delete(id));
    replica.since = page.updatedAt;
    expect(replica.products.size).toBe(page.productCount);
  }
  return replica;
}

test('includes a write that commits after a concurrent sync in the next delta', async () => {
  const [slow, fast] = await saveProducts(server.context, [{}, {}]);
  const commitSlowWrite = await startUncommittedWrite(slow.id);
  const fastWrite = Promise.resolve(setPrice(secondServer, fast.id, 2));
  await waitForBlockedQueries(server, 1);

  const since = await getRevision(secondServer);
  await Promise.all([commitSlowWrite(), fastWrite]);

  expect(
    (await getCataloguePage(secondServer, {since})).products,
  ).toMatchObject([
    {id: slow.id, priceCents: 100},
    {id: fast.id, priceCents: 200},
  ]);
});

test('answers reads while more writes wait than the pool has connections', async () => {
  const {id} = await saveProduct(server.context);
  const commitSlowWrite = await startUncommittedWrite(id);
  const waitingWrites = Array.from(
    {length: server.context.config.databasePoolSize * 2},
    () => saveProduct(server.context),
  );

  const response = await server.api.get('/products').query({ids: id});
  await Promise.all([commitSlowWrite(), ...waitingWrites]);

  expect(response.body.products).toMatchObject([{price: 100}]);
});

test('stores nothing from a write that throws', async () => {
  const {id} = await saveProduct(server.context);
  const expectedPage = await getCataloguePage(server);

  await expect(
    writeCatalogue(server.context, async write => {
      await updateProduct(write, id, {priceCents: 1});
      throw new Error('aborted');
    }),
  ).rejects.toThrow('aborted');

  expect(await getCataloguePage(server)).toEqual(expectedPage);
});

test('converges five syncing clients under twenty writers on two instances', async () => {
  const sharedProduct = await saveProduct(server.context);
  const events = new EventEmitter();
  let isWriting = true;
  const writers = Array.from({length: 20}, async (_, writerIndex) => {
    const instance = instances[writerIndex % 2];
    for (let step = 1; step <= 2; step += 1) {
      const {id} = await saveProduct(instance.context);
      await setPrice(instance, sharedProduct.id, writerIndex * 10 + step);
      events.emit('progress');
      await (step === 1
        ? instance.admin.delete(`/admin/products/${id}`).expect(204)
        : setPrice(instance, id, step));
    }
  });
  const clients = Array.from({length: 5}, async (_, clientIndex) => {
    const replica = {products: new Map()};
    for (let syncIndex = clientIndex; isWriting; syncIndex += 1) {
      await Promise.all([
        once(events, 'progress'),
        syncReplica(instances[syncIndex % 2], replica),
      ]);
    }
    return syncReplica(server, replica);
  });

  const [replicas] = await Promise.all([
    Promise.all(clients),
    Promise.all(writers).finally(() => {
      isWriting = false;
      events.emit('progress');
    }),
  ]);

  expect(replicas).toEqual(
    Array(5).fill(await syncReplica(server, {products: new Map()})),
  );
});
