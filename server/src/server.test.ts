import {sql} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {createServerContext} from './context';
import {isDatabaseUnavailable} from './db/errors';
import {ADVISORY_LOCK_KEYS} from './db/locks';
import {rateLimits} from './modules/rateLimits/tables';
import {getRevision, setPrice} from './testing/catalogueClient';
import {waitForBlockedQueries} from './testing/databaseLocks';
import {createDeviceClient} from './testing/deviceFixtures';
import {saveProduct} from './testing/productFixtures';
import {POLL_OPTIONS, startServerForTest} from './testing/serverLifecycle';
import {
  createTemporaryDatabase,
  runMaintenanceStatement,
  terminateConnections,
} from './testing/temporaryDatabase';

const SILENT = {config: {logLevel: 'silent'}};

/** Starts a price change that waits inside its transaction until `releaseLock` is called. */
async function startBlockedRequest(server, productId) {
  const client = await server.context.pool.connect();
  await client.query('select pg_advisory_lock($1)', [
    ADVISORY_LOCK_KEYS.alertEvaluation,
  ]);
  const response = Promise.resolve(
    server.admin.patch(`/admin/products/${productId}`).send({price: 1}),
  );
  await waitForBlockedQueries(server, 1);
  return {response, releaseLock: () => client.release(true)};
}

test('migrates once when instances start together', async ({
  onTestFinished,
}) => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());

  const instances = await Promise.all([
    startServerForTest({database}),
    startServerForTest({database}),
  ]);

  expect(await getRevision(instances[0])).toBe(await getRevision(instances[1]));
});

test('returns 503 while the database is unavailable and recovers without a restart', async () => {
  const server = await startServerForTest(SILENT);
  const {name} = server.database;
  const {id} = await saveProduct(server.context);
  const {response, releaseLock} = await startBlockedRequest(server, id);

  await runMaintenanceStatement(
    `alter database ${name} allow_connections false`,
  );
  await runMaintenanceStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and wait_event_type = 'Lock'`);
  expect((await response).status).toBe(503);
  await terminateConnections(name);
  releaseLock();
  for (const path of [
    '/health',
    '/catalogue',
    `/products?ids=${id}`,
    '/admin/stores',
  ]) {
    const {body} = await server.admin
      .get(path)
      .expect(503)
      .expect('Retry-After', '5');
    expect(body.error.code).toBe('service_unavailable');
  }

  await runMaintenanceStatement(
    `alter database ${name} allow_connections true`,
  );
  await expect
    .poll(async () => (await server.api.get('/health')).status, POLL_OPTIONS)
    .toBe(204);
  expect((await server.admin.get(`/admin/products/${id}`)).body.price).toBe(
    100,
  );
  await setPrice(server, id, 2);
});

test('returns a client to the pool when BEGIN fails', async ({
  onTestFinished,
}) => {
  const server = await startServerForTest(SILENT);
  const {db, pool} = createServerContext({config: server.context.config});
  onTestFinished(() => pool.end());
  await pool.query('select 1');
  pool.once('acquire', client =>
    client.query('select pg_terminate_backend(pg_backend_pid())', () => {}),
  );

  await expect(
    db.transaction(tx => tx.execute(sql`select 1`)),
  ).rejects.toSatisfy(isDatabaseUnavailable);

  expect(pool.totalCount).toBe(0);
});

test('answers reads while more devices wait for alert evaluation than the pool has connections', async () => {
  const server = await startServerForTest();
  const {id} = await saveProduct(server.context);
  const {response, releaseLock} = await startBlockedRequest(server, id);
  const deviceCount = server.context.config.databasePoolSize * 2;
  const registrations = Promise.all(
    Array.from({length: deviceCount}, () =>
      createDeviceClient(server).setPushEnabled(true),
    ),
  );
  await expect
    .poll(() => server.context.db.select().from(rateLimits), POLL_OPTIONS)
    .toMatchObject([{points: deviceCount}]);

  await server.api.get('/catalogue').expect(200);

  releaseLock();
  await Promise.all([response, registrations]);
});

test('answers reads while more token revocations wait for alert evaluation than the pool has connections', async () => {
  const server = await startServerForTest();
  const {config, pool} = server.context;
  const {id} = await saveProduct(server.context);
  const {response, releaseLock} = await startBlockedRequest(server, id);
  const connectSpy = vi.spyOn(pool, 'connect');
  const deviceCount = config.databasePoolSize * 2;
  const revocations = Promise.all(
    Array.from({length: deviceCount}, () =>
      createDeviceClient(server).api.delete('/device').expect(204),
    ),
  );
  await expect
    .poll(() => connectSpy.mock.calls.length, POLL_OPTIONS)
    .toBeGreaterThanOrEqual(deviceCount);

  await server.api.get('/catalogue').expect(200);

  releaseLock();
  await Promise.all([response, revocations]);
});

test('finishes a running request before it closes', async () => {
  const server = await startServerForTest();
  const {id} = await saveProduct(server.context);
  const {response, releaseLock} = await startBlockedRequest(server, id);

  const shutdown = server.close();
  releaseLock();
  await shutdown;

  expect((await response).status).toBe(200);
});
