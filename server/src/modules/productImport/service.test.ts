import fc from 'fast-check';
import {beforeEach, describe, expect, it} from 'vitest';
import {clearCatalogue, importProductLines} from '../../testing/importFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const HEADER = 'code,name,category,price';

const server = await startServerForFile();
beforeEach(async () => {
  await clearCatalogue(server.context);
  await importLines(
    `${HEADER},old_price,barcodes,is_top,stock_status,related_codes,spec:Colour,spec:RAM`,
    'A,Laptop,PC,10,12,041333424019,yes,limited,B,Red,8 GB',
    'B,Mouse,PC,20,,BAR-B,,,,,',
    'C,Cable,PC,30,,BAR-C,,,,,',
  );
});

function importLines(...lines: string[]) {
  return importProductLines(server.context, ...lines);
}

async function fetchProduct(code: string) {
  return (await server.admin.get(`/admin/products/${code}`).expect(200)).body;
}

describe('an existing product', () => {
  it('keeps every field whose column is absent', async () => {
    const {updatedAt, ...product} = await fetchProduct('A');
    expect(await importLines('code,price', ' a ,9.5')).toMatchObject({
      updatedCount: 1,
    });
    expect(await fetchProduct('A')).toMatchObject({...product, price: 9.5});
  });

  it('is cleared by an empty cell, except for booleans and stock_status', async () => {
    await importLines(
      'code,old_price,barcodes,is_top,stock_status,related_codes,spec:Colour',
      'A,,,,,,',
    );
    const product = await fetchProduct('A');
    expect(product).toMatchObject({
      oldPrice: null,
      barcodes: [],
      relatedIds: [],
      isTop: true,
      stockStatus: 'limited',
    });
    expect(product.specs).toEqual({RAM: '8 GB'});
  });

  it('is untouched by a row with one invalid cell', async () => {
    const product = await fetchProduct('A');
    await importLines('code;price;barcodes', 'A;5;5,20123E+12');
    expect(await fetchProduct('A')).toEqual(product);
  });

  it('returns after deletion as a new product with its old id', async () => {
    const {id} = await fetchProduct('A');
    await server.admin.delete('/admin/products/A').expect(204);
    expect((await importLines('code,price', 'A,5')).errors).toMatchObject([
      {row: 2, column: 'name'},
    ]);
    expect(await importLines(HEADER, 'A,Again,PC,5')).toMatchObject({
      createdCount: 1,
    });
    expect(await fetchProduct('A')).toMatchObject({
      id,
      isTop: false,
      barcodes: [],
      oldPrice: null,
    });
  });
});

describe('a repeated code', () => {
  it.each([
    ['A,1', 'a,2'],
    ['A,1', 'A,x'],
    ['A,x', 'A,1'],
  ])('rejects both of %s and %s', async (first, second) => {
    const report = await importLines('code,price', first, 'B,3', second);
    expect(report).toMatchObject({
      updatedCount: 1,
      rejectedCount: 2,
      errors: [{row: 2}, {row: 4}],
    });
    expect((await fetchProduct('A')).price).toBe(10);
  });

  it('imports equal rows once', async () => {
    expect(
      await importLines(HEADER, 'N,New,PC,1', 'N,New,PC,1.00'),
    ).toMatchObject({createdCount: 1, unchangedCount: 1, errors: []});
  });
});

describe('barcodes', () => {
  it("rejects another product's barcode in its EAN-13 form", async () => {
    expect(
      (await importLines('code,barcodes', 'B,0041333424019')).errors,
    ).toEqual([
      {
        row: 2,
        column: 'barcodes',
        value: '0041333424019',
        message: 'belongs to the product with code A',
      },
    ]);
  });

  it('rejects both rows that claim one new barcode', async () => {
    expect(await importLines('code,barcodes', 'B,NEW', 'C,new')).toMatchObject({
      rejectedCount: 2,
    });
  });

  it('swaps barcodes between rows in different batches', async () => {
    const fillerLines = Array.from(
      {length: 1200},
      (_, index) => `F${index},Filler,PC,1,`,
    );
    const report = await importLines(
      `${HEADER},barcodes`,
      'B,Mouse,PC,20,BAR-C',
      ...fillerLines,
      'C,Cable,PC,30,BAR-B',
    );
    expect(report).toMatchObject({updatedCount: 2, errors: []});
    for (const [barcode, code] of [
      ['BAR-C', 'B'],
      ['BAR-B', 'C'],
    ]) {
      const response = await server.api.get('/products').query({code: barcode});
      expect(response.body.products).toMatchObject([{code}]);
    }
  });

  it('rejects a chain of moves whose first release is rejected', async () => {
    const report = await importLines(
      'code,price,barcodes',
      'A,1,BAR-B',
      'B,1,BAR-C',
      'C,x,',
    );
    expect(report).toMatchObject({updatedCount: 0, rejectedCount: 3});
  });

  it('keeps a leading zero that a spreadsheet removed', async () => {
    expect(await importLines('code,barcodes', 'A,41333424019')).toMatchObject({
      unchangedCount: 1,
    });
  });

  it('keeps each barcode on one product, and any file is idempotent', async () => {
    const lineArbitrary = fc
      .tuple(
        fc.constantFrom(...'ABCDEFGH'),
        fc.constantFrom('1', '2', '3', 'x'),
        fc.subarray(
          [...'BCDEFGHI'].map(letter => `BAR-${letter}`),
          {maxLength: 2},
        ),
        fc.constantFrom('', ...'ADH'),
      )
      .map(
        ([code, price, barcodes, link]) =>
          `${code},Name,PC,${price},${barcodes.join('|')},${link}`,
      );
    const header = `${HEADER},barcodes,related_codes`;
    await importLines('code,barcodes', 'A,');
    await fc.assert(
      fc.asyncProperty(fc.array(lineArbitrary, {maxLength: 6}), async lines => {
        const report = await importLines(header, ...lines);
        expect(new Set(report.errors.map(({row}) => row)).size).toBe(
          report.rejectedCount,
        );
        expect(await importLines(header, ...lines)).toMatchObject({
          unchangedCount: lines.length - report.rejectedCount,
          rejectedCount: report.rejectedCount,
        });
        const {pool} = server.context;
        const listed = await pool.query(
          'select unnest(barcodes) as barcode_key, id as product_id from products order by 1',
        );
        const indexed = await pool.query(
          'select * from product_barcodes order by 1',
        );
        expect(indexed.rows).toEqual(listed.rows);
      }),
      {seed: 7, numRuns: 150},
    );
  });
});

describe('links', () => {
  it('resolves codes that are stored or come later in the file', async () => {
    await importLines(
      `${HEADER},alternative_codes`,
      'M,New,PC,1,n|C',
      'N,New,PC,1,M',
    );
    const linkedProducts = await Promise.all(['N', 'C'].map(fetchProduct));
    expect((await fetchProduct('M')).alternativeIds).toEqual(
      linkedProducts.map(({id}) => id),
    );
  });

  it('rejects a code that is nowhere', async () => {
    expect(
      (await importLines('code,related_codes', 'A,B|TYPO')).errors,
    ).toMatchObject([{row: 2, column: 'related_codes', value: 'TYPO'}]);
  });

  it('warns of a link to a rejected new product', async () => {
    expect(
      await importLines(
        `${HEADER},related_codes`,
        'M,New,PC,1,N|A',
        'N,,PC,1,',
      ),
    ).toMatchObject({
      createdCount: 1,
      errors: [{row: 3}],
      warnings: [{row: 2, value: 'N'}],
    });
    expect((await fetchProduct('M')).relatedIds).toHaveLength(1);
  });
});

describe('specs', () => {
  it("uses the catalogue's spelling of a key", async () => {
    await importLines(
      'code,SPEC:COLOUR,Spec : ram,SPEC:BRAND',
      'A,Blue,,Acme',
      'B,Black,1 GB,',
    );
    expect((await fetchProduct('A')).specs).toEqual({
      Colour: 'Blue',
      Brand: 'Acme',
    });
    expect((await fetchProduct('B')).specs).toEqual({
      Colour: 'Black',
      RAM: '1 GB',
    });
  });

  it('treats constructor and toString as keys', async () => {
    const lines = [
      'code,spec:constructor,spec:toString,constructor',
      'B,Acme,,x',
    ];
    expect(await importLines(...lines)).toMatchObject({
      updatedCount: 1,
      unknownColumns: ['constructor'],
    });
    expect(Object.entries((await fetchProduct('B')).specs)).toEqual([
      ['constructor', 'Acme'],
    ]);
    expect(await importLines(...lines)).toMatchObject({unchangedCount: 1});
  });

  it.each(['spec:__proto__', 'spec:', 'spec:Size,spec:SIZE'])(
    'refuses the header %s',
    async header => {
      await expect(importLines(`code,${header}`)).rejects.toMatchObject({
        code: 'validation_failed',
      });
    },
  );

  it('counts stored specs towards the limit', async () => {
    const headers = Array.from({length: 99}, (_, index) => `spec:K${index}`);
    const report = await importLines(
      `code,${headers}`,
      `A${',x'.repeat(99)}`,
      `B${',x'.repeat(99)}`,
    );
    expect(report).toMatchObject({
      updatedCount: 1,
      errors: [{row: 2, value: 'A'}],
    });
  });
});
