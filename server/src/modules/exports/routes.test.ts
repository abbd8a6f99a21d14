import fc from 'fast-check';
import Papa from 'papaparse';
import {beforeEach, expect, it} from 'vitest';
import {registerCustomer} from '../../testing/customerFixtures';
import {clearCatalogue, importProductLines} from '../../testing/importFixtures';
import {placeTestOrder} from '../../testing/orderFixtures';
import {saveProducts} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile();
beforeEach(() => clearCatalogue(server.context));

async function fetchCsv(resource: string, query = {}) {
  const response = await server.admin
    .get(`/admin/${resource}/export`)
    .query(query)
    .expect(200)
    .expect('Content-Type', /text\/csv/);
  return response.text;
}

function parseRecords(csv: string) {
  return Papa.parse(csv, {header: true, skipEmptyLines: true}).data;
}

function listFormulaCells(csv: string) {
  return Papa.parse<string[]>(csv)
    .data.flat()
    .filter(cell => /^\s*[=+\-@]/.test(cell));
}

it('exports products that import back unchanged, with no formula in any cell', async () => {
  const text = fc
    .array(
      fc.constantFrom(...'=+-@\'",;|>\\ \t\n\u00a0aΩ1', '\r\n', 'e\u0301'),
      {minLength: 1, maxLength: 8},
    )
    .map(characters => characters.join('').trim() || 'x');
  const samples = fc.sample(
    fc.record({
      text,
      name: text,
      priceCents: fc.integer({min: 1, max: 100_000_000}),
      oldPriceCents: fc.option(fc.integer({min: 1, max: 999_999})),
      isTop: fc.boolean(),
      specs: fc.dictionary(
        fc.constantFrom(
          'Colour',
          'colour',
          'constructor',
          'Size; "mm", max',
          '=1',
        ),
        text,
      ),
    }),
    {seed: 3, numRuns: 1100},
  );
  await saveProducts(
    server.context,
    samples.map(({text: sample, ...fields}, index) => ({
      ...fields,
      id: `id${index}`,
      code: `${sample.replace(/[^!-~]/g, '')}x${index}`,
      barcodes: [
        `${index}x${sample.replace(/[^!-~]/g, '')}`,
        String(52_000_000 + index),
      ],
      imageUrls: [
        `${server.url}/media/a-detail.webp`,
        'https://cdn.example/a|b,c.jpg',
      ],
      relatedIds: ['id0', `id${(index + 700) % samples.length}`],
    })),
  );
  await server.admin.delete('/admin/products/id0').expect(204);

  const csv = await fetchCsv('products');
  expect(listFormulaCells(csv)).toEqual([]);
  expect(await importProductLines(server.context, csv)).toMatchObject({
    unchangedCount: samples.length - 1,
    changes: [],
    errors: [],
    unknownColumns: [],
  });
});

it('recreates the catalogue in an empty database', async () => {
  await importProductLines(
    server.context,
    'code,name,category,price,related_codes,spec:Zoom,spec:Angle',
    'B,Camera,Photo > Lenses >50 mm,1299,007,-2x,90',
    '007,Strap,Photo,2.4,B,,',
  );
  const csv = await fetchCsv('products');
  expect(csv).toMatch(
    /^\ufeffcode,name,category,price,.*,spec:Zoom,spec:Angle\r\n007,Strap,Photo,2.40,/,
  );
  await clearCatalogue(server.context);
  expect(await importProductLines(server.context, csv)).toMatchObject({
    createdCount: 2,
  });
  expect(await fetchCsv('products')).toBe(csv);
});

it('exports order lines by status and by day in the time zone of the retailer', async () => {
  server.setNow('2030-06-30T21:30:00Z');
  const customer = await registerCustomer(server, {
    name: '=HYPERLINK("x")\nEve',
  });
  const [cable, mouse] = await saveProducts(server.context, [
    {priceCents: 1070},
    {priceCents: 1790},
  ]);
  const order = await placeTestOrder(customer, [{...cable!, qty: 3}, mouse!]);

  const csv = await fetchCsv('orders', {
    status: 'placed',
    from: '2030-07-01',
    to: '2030-07-01',
  });
  expect(listFormulaCells(csv)).toEqual([]);
  expect(parseRecords(csv)).toMatchObject([
    {
      number: order.number,
      created_at: '2030-07-01T00:30:00+03:00',
      product_code: cable!.code,
      qty: '3',
      unit_price: '10.70',
      total: '52.00',
      city: 'Αθήνα',
    },
    {number: order.number, unit_price: '17.90', total: ''},
  ]);
  for (const query of [
    {to: '2030-06-30'},
    {from: '2030-07-02'},
    {status: 'shipped'},
  ]) {
    expect(parseRecords(await fetchCsv('orders', query))).toEqual([]);
  }
});
