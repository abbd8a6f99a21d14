import {randomUUID} from 'node:crypto';
import {tmpdir} from 'node:os';
import {Client} from 'pg';
import supertest from 'supertest';
import {beforeEach, expect, it, onTestFinished} from 'vitest';
import {registerCustomer} from './testing/customerFixtures';
import {buildOrderRequest, placeTestOrder} from './testing/orderFixtures';
import {startServerProcess, type ServerProcess} from './testing/serverProcess';
import {startSmtpServer, type TestSmtpServer} from './testing/smtpServer';
import {createTemporaryDatabase} from './testing/temporaryDatabase';
import {TEST_ADMIN_API_KEY} from './testing/testServer';

const POLL_OPTIONS = {timeout: 90_000, interval: 500};
const HEADER = 'code,name,category,price';

let databaseUrl: string;
let client: Client;
let smtpServer: TestSmtpServer;
let server: ServerProcess;
let products;

function startServer() {
  return startServerProcess(
    [process.execPath, '--import', 'tsx', 'server/src/main.ts'],
    {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      MEDIA_DIRECTORY: tmpdir(),
    },
  );
}

function importLines(lines: string[]) {
  return supertest(server.url)
    .post('/admin/products/import')
    .auth(TEST_ADMIN_API_KEY, {type: 'bearer'})
    .type('csv')
    .send([HEADER, ...lines].join('\n'));
}

async function queryRows(statement: string) {
  return (await client.query(statement)).rows;
}

beforeEach(async () => {
  const database = await createTemporaryDatabase();
  databaseUrl = database.url;
  client = new Client(databaseUrl);
  await client.connect();
  smtpServer = await startSmtpServer();
  onTestFinished(async () => {
    await client.end();
    await database.drop();
  });
  server = await startServer();
  await importLines(['P0,Cable,Audio,10.70', 'P1,Mouse,Audio,17.90']).expect(
    200,
  );
  products = await queryRows(
    'select id, price_cents as "priceCents" from products order by code',
  );
});

it('takes orders during an import, and keeps none of that import after SIGKILL', async () => {
  const lines = Array.from(
    {length: 2000},
    (_, index) => `P${index},Renamed,New > Category,1`,
  );
  const {body: catalogue} = await supertest(server.url).get('/catalogue');
  // The import writes price points after every product row, and then waits for this lock.
  await client.query('begin; lock table price_points in share mode');
  const outcome = importLines(lines).then(
    ({status}) => status,
    ({code}) => code,
  );
  await expect
    .poll(
      () =>
        queryRows(
          'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        ),
      POLL_OPTIONS,
    )
    .not.toEqual([]);
  expect(
    await placeTestOrder(await registerCustomer(server), products),
  ).toMatchObject({subtotal: 28.6});

  await server.stop('SIGKILL');
  await client.query('rollback');
  expect(await outcome).toBe('ECONNRESET');

  server = await startServer();
  await supertest(server.url).get('/catalogue').expect(200, catalogue);
  expect((await importLines(lines)).body).toMatchObject({
    createdCount: 1998,
    updatedCount: 2,
  });
  await server.stop('SIGKILL');
  expect(
    await queryRows('select from products where price_cents = 100'),
  ).toHaveLength(2000);
});

it('stores each of 500 retried orders once, whole and with its e-mail, across two SIGKILLs', async () => {
  const customers = await Promise.all(
    Array.from({length: 10}, () => registerCustomer(server)),
  );
  const request = buildOrderRequest([{...products[0], qty: 3}, products[1]]);
  const acknowledgedOrders = [];
  let runningServer = Promise.resolve(server);
  let retryCount = 0;

  async function placeOrder(accessToken: string, key: string) {
    const attemptedServer = runningServer;
    const response = await supertest((await attemptedServer).url)
      .post('/orders')
      .auth(accessToken, {type: 'bearer'})
      .set('Idempotency-Key', key)
      .send(request)
      .catch(error =>
        attemptedServer === runningServer ? Promise.reject(error) : null,
      );
    if (!response) {
      retryCount += 1;
      return placeOrder(accessToken, key);
    }
    expect(response.status).toBeOneOf([200, 201]);
    return response.body;
  }

  await Promise.all(
    customers.map(async ({accessToken, user}) => {
      for (let index = 0; index < 50; index += 1) {
        const key = randomUUID();
        const {id, number} = await placeOrder(accessToken, key);
        if (
          acknowledgedOrders.push({id, key, number, email: user.email}) %
            200 ===
          0
        ) {
          runningServer = runningServer
            .then(({stop}) => stop('SIGKILL'))
            .then(startServer);
        }
      }
    }),
  );

  expect(retryCount).toBeGreaterThan(0);
  const storedOrders = await queryRows(`
    select concat_ws(' ', id, idempotency_key, jsonb_array_length(lines), total_cents, status) as summary from orders`);
  expect(storedOrders.map(({summary}) => summary).sort()).toEqual(
    acknowledgedOrders.map(({id, key}) => `${id} ${key} 2 5200 placed`).sort(),
  );
  // A message that was being sent at the SIGKILL is sent again, so this asserts at least one.
  await expect
    .poll(
      () =>
        acknowledgedOrders.filter(
          ({number, email}) =>
            !smtpServer.messages.some(
              source => source.includes(email) && source.includes(number),
            ),
        ).length,
      POLL_OPTIONS,
    )
    .toBe(0);
}, 240_000);
