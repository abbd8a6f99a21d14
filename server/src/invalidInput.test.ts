import {randomUUID} from 'node:crypto';
import {HTTP_STATUS_BY_ERROR_CODE} from '@voltagora/domain';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {listRoutes} from './modules/registry';
import {createSampleRequest} from './testing/sampleRequests';
import {startServerForFile} from './testing/serverLifecycle';

const PLACEHOLDER = '<value>';
// Node answers 431 itself when the request line and headers exceed 16 KB.
const MAX_URL_VALUE_LENGTH = 1500;

/** JSON texts that no field of a body accepts. */
const INVALID_VALUES = [
  '[[]]',
  '1e999',
  '{"__proto__":{"a":1}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `${'{"a":'.repeat(100)}1${'}'.repeat(100)}`,
  `"${'x'.repeat(600_000)}"`,
  `"${'x'.repeat(1_100_000)}"`,
  '{"unclosed":',
];

/** JSON texts that some fields accept. */
const UNUSUAL_VALUES = [
  [null, true, [], {}, {constructor: 'x'}, {'\0': 'x'}, Array(5000).fill('1')],
  [0, -1, 0.001, 1e-320, 2 ** 31, 2 ** 53, 1e308],
  [
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀'.repeat(40),
    'constructor',
    "' or 1=1 --",
    '%',
    '\\',
    '{"}',
    '$1',
  ],
  ['9'.repeat(15), '9'.repeat(19), '9'.repeat(30), '-1', '1e30'],
  [
    '0000-01-01',
    '9999-12-31',
    '2030-02-30',
    '0000-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999999999Z',
  ],
]
  .flat()
  .map(value => JSON.stringify(value));

const routes = listRoutes();

const server = await startServerForFile();

function listPaths(value, path: string[] = []): string[][] {
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, child]) =>
      child === undefined
        ? []
        : [[...path, key], ...listPaths(child, [...path, key])],
  );
}

/** Sends `sample` with the JSON text `valueJson` in place of the value at `path`. */
function sendMutatedRequest(route, sample, path: string[], valueJson: string) {
  // The query holds only the mutated parameter, since some parameters exclude each other.
  const request = {...structuredClone(sample), query: {}};
  request.headers['idempotency-key'] = randomUUID();
  const text = valueJson.startsWith('"') ? JSON.parse(valueJson) : valueJson;
  path.slice(0, -1).reduce((parent, key) => parent[key], request)[path.at(-1)] =
    path[0] === 'body'
      ? PLACEHOLDER
      : encodeURIComponent(text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed());
  return server.api[route.method](
    route.path.replace(/:(\w+)/g, (_match, name) => request.params[name]),
  )
    .query(Object.entries(request.query).flat().join('='))
    .set(request.headers)
    .send(
      JSON.stringify(request.body)?.replace(
        `"${PLACEHOLDER}"`,
        () => valueJson,
      ),
    );
}

function expectClientError({status, body}) {
  expect(status).toBeGreaterThanOrEqual(400);
  expect(status).toBeLessThan(500);
  expect(HTTP_STATUS_BY_ERROR_CODE[body.error.code]).toBe(status);
  expect(body.error.message).not.toBe('');
}

it.each(routes)(
  '$method $path answers malformed input with a 4xx, never a 5xx',
  async route => {
    const sample = await createSampleRequest(server, route, routes);
    const paths = listPaths(sample).filter(
      path => path.length > 1 || path[0] === 'body',
    );
    const bodyPaths = paths.filter(([part]) => part === 'body');
    if (bodyPaths.length > 0) {
      expect(
        (route.body ?? route.deferredBody)!.safeParse(sample.body).error,
      ).toBeUndefined();
      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...bodyPaths),
          fc.nat(INVALID_VALUES.length - 1),
          async (path, index) =>
            expectClientError(
              await sendMutatedRequest(
                route,
                sample,
                path,
                INVALID_VALUES[index]!,
              ),
            ),
        ),
        {seed: 8, numRuns: 2 * bodyPaths.length},
      );
    }
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        fc.constantFrom(...UNUSUAL_VALUES),
        async (path, valueJson) => {
          const response = await sendMutatedRequest(
            route,
            sample,
            path,
            valueJson,
          );
          if (!response.ok) {
            expectClientError(response);
          }
        },
      ),
      {
        seed: 8,
        numRuns: 6 * paths.length,
        examples: paths.map(path => [path, '"a\\u0000b"']),
      },
    );
  },
);

it.each(routes.filter(route => route.rawBody))(
  '$method $path refuses damaged files with a 4xx',
  async route => {
    const [bytes] = fc.sample(
      fc.uint8Array({minLength: 500, maxLength: 1000}),
      {seed: 8, numRuns: 1},
    );
    for (const signature of ['', '504b0304', 'ffd8ffe0']) {
      const content = Buffer.concat([Buffer.from(signature, 'hex'), bytes!]);
      expectClientError(
        await server.admin.post(route.path).type('bin').send(content),
      );
    }
  },
);
