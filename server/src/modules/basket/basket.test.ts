import {basketSchema, MAX_BASKET_LINE_COUNT} from '@voltagora/domain';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile();
let customer: TestCustomer;

beforeAll(() => server.setNow('2030-01-01T00:00:00Z'));
beforeEach(async () => {
  customer = await registerCustomer(server);
});

function putLine(productId: string, qty: number, overrides: object = {}) {
  return customer.api
    .put(`/basket/lines/${productId}`)
    .send({qty, priceAtAdd: 10.7, ...overrides});
}

function postMerge(
  key: string,
  quantities: Record<string, number>,
  {api} = customer,
) {
  const lines = Object.entries(quantities).map(([productId, qty]) => ({
    productId,
    qty,
    priceAtAdd: 5,
  }));
  return api.post('/basket/merge').set('Idempotency-Key', key).send({lines});
}

async function getQuantities({api} = customer) {
  const {lines} = basketSchema.parse((await api.get('/basket')).body);
  return Object.fromEntries(lines.map(line => [line.productId, line.qty]));
}

describe('lines', () => {
  it('keeps positions, and advances updatedAt with each write under a fixed clock', async () => {
    await putLine('b', 1).expect(200);
    await putLine('a', 2).expect(200);
    await putLine('b', 3, {priceAtAdd: 9.99}).expect(200, {
      lines: [
        {
          productId: 'b',
          qty: 3,
          priceAtAdd: 9.99,
          updatedAt: '2030-01-01T00:00:00.002Z',
        },
        {
          productId: 'a',
          qty: 2,
          priceAtAdd: 10.7,
          updatedAt: '2030-01-01T00:00:00.001Z',
        },
      ],
      updatedAt: '2030-01-01T00:00:00.002Z',
      syncedToAccount: true,
    });
  });

  it('does not create a removed line again with existingOnly', async () => {
    await putLine('a', 1).expect(200);
    await putLine('a', 2, {existingOnly: true}).expect(200);
    expect(await getQuantities()).toEqual({a: 2});

    const {body: emptyBasket} = await customer.api.delete('/basket/lines/a');
    expect(emptyBasket.lines).toEqual([]);
    await putLine('a', 3, {existingOnly: true}).expect(200, emptyBasket);
    await customer.api.delete('/basket/lines/a').expect(200, emptyBasket);
  });

  it('loses none of several concurrent writes', async () => {
    await Promise.all(
      ['a', 'b', 'c', 'd'].map(productId => putLine(productId, 1).expect(200)),
    );
    expect(await getQuantities()).toEqual({a: 1, b: 1, c: 1, d: 1});
  });

  it.each([0, 11, 1.5])('returns 400 for qty %d', async qty => {
    const {body} = await putLine('a', qty).expect(400);
    expect(body.error.details.fields).toMatchObject([{field: 'qty'}]);
  });
});

describe('merge', () => {
  it('caps account 7 + guest 6 at 10, and leaves other lines untouched', async () => {
    await putLine('a', 7).expect(200);
    const {body: before} = await putLine('b', 1).expect(200);
    const {body: after} = await postMerge('key', {a: 6, c: 2}).expect(200);
    expect(await getQuantities()).toEqual({a: 10, b: 1, c: 2});
    expect(after.lines[1]).toEqual(before.lines[1]);
  });

  it('applies one key once, concurrently and after later edits', async () => {
    await Promise.all(
      Array.from({length: 10}, () =>
        postMerge('key', {a: 2, b: 1}).expect(200),
      ),
    );
    await customer.api.delete('/basket/lines/b').expect(200);
    await postMerge('key', {a: 2, b: 1}).expect(200);
    expect(await getQuantities()).toEqual({a: 2});

    await postMerge('another-key', {a: 2}).expect(200);
    expect(await getQuantities()).toEqual({a: 4});
  });
});

it('refuses a line past the limit without storing the edit or its key', async () => {
  const quantities = Object.fromEntries(
    Array.from({length: MAX_BASKET_LINE_COUNT}, (_, index) => [`p${index}`, 1]),
  );
  await postMerge('first-key', quantities).expect(200);
  await putLine('extra', 1).expect(409);
  const {body} = await postMerge('key', {p1: 1, extra: 1}).expect(409);
  expect(body.error.code).toBe('basket_limit_reached');
  expect(await getQuantities()).toEqual(quantities);

  await customer.api.delete('/basket/lines/p0').expect(200);
  await postMerge('key', {p1: 1, extra: 1}).expect(200);
  expect(await getQuantities()).toMatchObject({p1: 2, extra: 1});
});

it('keeps the baskets and merge keys of two customers apart', async () => {
  const other = await registerCustomer(server);
  await postMerge('key', {a: 1}).expect(200);
  await postMerge('key', {b: 2}, other).expect(200);
  await other.api.delete('/basket/lines/a').expect(200);
  expect(await getQuantities()).toEqual({a: 1});
  expect(await getQuantities(other)).toEqual({b: 2});
});
