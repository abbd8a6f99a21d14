import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createLogger} from './logger';
import {saveProduct} from './testing/productFixtures';
import {
  startServerForFile,
  startServerForTest,
} from './testing/serverLifecycle';
import {TEST_ADMIN_API_KEY} from './testing/testServer';

const {api, admin, context} = await startServerForFile();

test.each([
  ['malformed JSON', '{"terms":', {}, 400, 'validation_failed'],
  ['a JSON scalar', '7', {}, 400, 'validation_failed'],
  [
    'deep nesting',
    `${'['.repeat(200_000)}${']'.repeat(200_000)}`,
    {},
    400,
    'validation_failed',
  ],
  ['a NUL character', '{"terms":"a\\u0000b"}', {}, 400, 'validation_failed'],
  [
    'an unpaired surrogate',
    '{"terms":"\\ud800"}',
    {},
    400,
    'validation_failed',
  ],
  [
    'corrupt gzip',
    '{}',
    {'Content-Encoding': 'gzip'},
    400,
    'validation_failed',
  ],
  [
    'a body over the limit',
    `{"terms":"${'a'.repeat(1_100_000)}"}`,
    {},
    413,
    'payload_too_large',
  ],
  [
    'an unknown charset',
    '{}',
    {'Content-Type': 'application/json; charset=ebcdic'},
    415,
    'unsupported_media_type',
  ],
])(
  'refuses %s',
  async (_description, content, headers, expectedStatus, expectedCode) => {
    const {body} = await admin
      .patch('/admin/retailer')
      .type('json')
      .set(headers)
      .send(content)
      .expect(expectedStatus);
    expect(body.error.code).toBe(expectedCode);
  },
);

test('answers bad percent-encoding and an unknown route in the error format, with security headers', async () => {
  const malformed = await api
    .get('/products/%E0%A4%A/price-history')
    .expect(400);
  const unknown = await api
    .get('/unknown')
    .expect(404)
    .expect('X-Content-Type-Options', 'nosniff');

  expect(malformed.body.error.details.fields).toMatchObject([{field: 'path'}]);
  expect(unknown.body.error.code).toBe('not_found');
});

test('checks the admin key before it reads the body', async () => {
  const {body} = await api
    .patch('/admin/retailer')
    .type('json')
    .send('{')
    .expect(401);
  expect(body.error.code).toBe('unauthorized');
});

test('audits each admin change with its outcome, and no read', async () => {
  const {id} = await saveProduct(context);
  await admin.patch(`/admin/products/${id}`).send({price: 5}).expect(200);
  await admin.get(`/admin/products/${id}`).expect(200);
  await admin.delete('/admin/products/unknown').expect(404);

  const firstPage = await admin.get('/admin/audit-entries').query({limit: 1});
  const secondPage = await admin
    .get('/admin/audit-entries')
    .query({limit: 1, cursor: firstPage.body.nextCursor});

  expect([...firstPage.body.entries, ...secondPage.body.entries]).toMatchObject(
    [
      {
        method: 'DELETE',
        path: '/admin/products/unknown',
        body: null,
        outcome: 'failed',
      },
      {
        method: 'PATCH',
        path: `/admin/products/${id}`,
        body: '{"price":5}',
        outcome: 'succeeded',
      },
    ],
  );
});

test('blocks only the network that sent incorrect admin keys, on every instance', async () => {
  const options = {getRateLimitPoints: () => 2, config: {trustProxy: 1}};
  const first = await startServerForTest(options);
  const second = await startServerForTest({
    ...options,
    database: first.database,
  });

  async function getStatus(instance, address, key) {
    return (
      await instance.api
        .get('/admin/stores')
        .set('X-Forwarded-For', address)
        .auth(key, {type: 'bearer'})
    ).status;
  }

  expect(await getStatus(first, '2001:db8::1', 'incorrect')).toBe(401);
  expect(await getStatus(second, '2001:db8::2', 'incorrect')).toBe(401);
  expect(await getStatus(first, '2001:db8::3', TEST_ADMIN_API_KEY)).toBe(429);
  expect(await getStatus(first, '2001:db8:0:1::1', TEST_ADMIN_API_KEY)).toBe(
    200,
  );
});

test('logs route templates and error codes without request or query values', async () => {
  const lines = [];
  const server = await startServerForTest({
    logger: createLogger('info', {write: line => lines.push(line)}),
  });
  await server.context.db.execute(
    sql`alter table retailer_details add check ((sections ->> 'terms')::int > 0)`,
  );

  await server.admin
    .get('/admin/products/private-path?search=private-query')
    .expect(404);
  const failure = await server.admin
    .patch('/admin/retailer')
    .send({terms: 'private-body'})
    .expect(500);
  await server.close();

  expect(lines.map(line => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        method: 'GET',
        route: '/admin/products/:id',
        status: 404,
        durationMs: expect.any(Number),
      }),
      expect.objectContaining({
        route: '/admin/retailer',
        err: expect.objectContaining({code: '22P02'}),
      }),
    ]),
  );
  expect(lines.join() + failure.text).not.toMatch(
    new RegExp(
      `private-(path|query|body)|127\\.0\\.0\\.1|${TEST_ADMIN_API_KEY}`,
    ),
  );
});
