import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {describe, expect, it} from 'vitest';
import {parseProductRows} from '../../testing/importFixtures';
import {MAX_COLUMN_COUNT} from '../spreadsheets/limits';
import {PRODUCT_FORMAT} from './columns';

const HEADER =
  'code,name,category,price,barcodes,online_available,stock_status';
const CLEAN_FILE = `${HEADER}
00123,Φορτιστής 20W,Phones > Chargers,2.40,041333424019,true,in_stock
TV-55,Lumen 55" TV,TV,1299.00,5201234567899|96385074,false,out_of_stock
`;
const SEMICOLON_FILE = CLEAN_FILE.replaceAll(',', ';').replace('2.40', '2,4');
const EXPECTED_VALUES = [
  {
    code: '00123',
    name: 'Φορτιστής 20W',
    categoryPath: ['Phones', 'Chargers'],
    priceCents: 240,
    barcodes: ['041333424019'],
    onlineAvailable: true,
    stockStatus: 'in_stock',
  },
  {
    code: 'TV-55',
    name: 'Lumen 55" TV',
    categoryPath: ['TV'],
    priceCents: 129_900,
    barcodes: ['5201234567899', '96385074'],
    onlineAvailable: false,
    stockStatus: 'out_of_stock',
  },
];
const GREEK_CODE_PAGE_FILE = createSinglebyteEncoder('windows-1253')(
  CLEAN_FILE.replace('2.40', '€2.40'),
);

describe('a file as people save it', () => {
  it.each(
    Object.entries({
      'no change': CLEAN_FILE,
      'a BOM': `\ufeff${CLEAN_FILE}`,
      'UTF-16LE and tabs': Buffer.from(
        `\ufeff${CLEAN_FILE.replaceAll(',', '\t')}`,
        'utf16le',
      ),
      'UTF-16BE': Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le').swap16(),
      'CR line ends': CLEAN_FILE.replaceAll('\n', '\r'),
      'mixed line ends': CLEAN_FILE.replace('\n', '\r\n'),
      'decomposed accents': CLEAN_FILE.normalize('NFD'),
      'no-break spaces': CLEAN_FILE.replaceAll(' ', '\u00a0'),
      'spaces after delimiters': CLEAN_FILE.replace(
        ',TV,',
        ',"TV",',
      ).replaceAll(',', ', '),
      'a delimiter after each row': CLEAN_FILE.replaceAll('\n', ',\n'),
      'a currency sign': SEMICOLON_FILE.replace('1299.00', '1.299,00 €'),
      'a thousands point that another price settles': SEMICOLON_FILE.replace(
        '1299.00',
        '1.299',
      ),
      'a sep line': `sep=;\n${SEMICOLON_FILE}`,
      'title and empty rows': `Prices, January\n\n${SEMICOLON_FILE}\n  \n;;;;;;\n`,
      'header synonyms': CLEAN_FILE.replace(
        HEADER,
        ' SKU ,Title,ΚΑΤΗΓΟΡΙΑ,Price (EUR),EAN,Online Available,stockStatus',
      ),
      'other spellings': CLEAN_FILE.replace('true,in_stock', 'Yes,In Stock')
        .replace('false', 'ΟΧΙ')
        .replace(' > ', '>')
        .replace('|', '; '),
      'a code written as a formula': CLEAN_FILE.replace('00123', '="00123"'),
    }),
  )('gives the same values with %s', async (_title, content) => {
    const rows = await parseProductRows(content);
    expect(rows.flatMap(row => row.errors)).toEqual([]);
    expect(rows.map(row => row.values)).toEqual(EXPECTED_VALUES);
  });

  it('reads a code page that charset names', async () => {
    const rows = await parseProductRows(GREEK_CODE_PAGE_FILE, {
      charset: 'windows-1253',
    });
    expect(rows.map(row => row.values)).toEqual(EXPECTED_VALUES);
  });

  it('reads two columns with decimal commas under a title', async () => {
    expect(await parseProductRows('New prices\ncode;price\nA;2,4')).toEqual([
      {row: 3, values: {code: 'A', priceCents: 240}, errors: []},
    ]);
  });

  it('converts a decimal comma in a spec only when the prices have one', async () => {
    const header = 'code;price;spec:Weight;spec:Bands';
    expect(await parseProductRows(`${header}\nA;2,4;1,4;1,3,7`)).toMatchObject([
      {values: {'spec:Weight': '1.4', 'spec:Bands': '1,3,7'}},
    ]);
    expect(await parseProductRows(`${header}\nA;2.4;1.4;1,3`)).toMatchObject([
      {values: {'spec:Weight': '1.4', 'spec:Bands': '1,3'}},
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const rows = await parseProductRows(
      'sep=,\nTitle\ncode,name\nA,"two\nlines"\n\nB,x',
    );
    expect(rows.map(({row}) => row)).toEqual([3, 5]);
  });

  it('keeps text that only resembles syntax', async () => {
    const [row] = await parseProductRows(
      `code,name,category\n2E10,'90s \ufffd mix,TV > Screens >55"`,
    );
    expect(row!.values).toEqual({
      code: '2E10',
      name: "'90s \ufffd mix",
      categoryPath: ['TV', 'Screens >55"'],
    });
  });
});

describe('an invalid row', () => {
  it.each([
    ['price', '1.299', 'ambiguous'],
    ['price', '0', '>0'],
    ['price', '-5', '>=0'],
    ['price', '1.2345', '2 decimals'],
    ['price', '', 'empty'],
    ['EAN', '5,20123E+12', 'lost digits'],
    ['barcodes', '96385074|5.20123E+12', 'lost digits'],
    ['barcodes', '5201234567899.0', 'lost digits'],
    ['name', 'a\0b', 'NUL'],
    ['category', 'TV > > OLED', 'empty level'],
    ['is_top', 'maybe', 'yes, no'],
    ['is_top', '-1', 'yes, no'],
    ['stock_status', '5', 'in_stock'],
    ['image_urls', 'photo.jpg', 'URL'],
    ['spec:Colour', '#N/A', 'formula'],
  ])(
    'names row, column and value for %s "%s"',
    async (column, value, message) => {
      const [row] = await parseProductRows(`code;${column}\nA;${value}`);
      expect(row!.errors).toEqual([
        {row: 2, column, value, message: expect.stringContaining(message)},
      ]);
    },
  );

  it('leaves 1.299 ambiguous when the file uses both separators', async () => {
    const rows = await parseProductRows('code;price\nA;1.299\nB;2,4\nC;2.4');
    expect(rows.map(({values}) => values.priceCents)).toEqual([
      undefined,
      240,
      240,
    ]);
  });

  it.each(['A,x,12,50', 'A,12'])(
    'rejects the cell count of "%s"',
    async line => {
      const [row] = await parseProductRows(`code,name,price\n${line}`);
      expect(row!.errors).toMatchObject([
        {column: 'price', message: expect.stringContaining('the header has 3')},
      ]);
    },
  );
});

it.each([
  ['a code page without charset', GREEK_CODE_PAGE_FILE, 'CSV UTF-8 or XLSX'],
  [
    'UTF-16 without a BOM',
    Buffer.from('code,price\nA,1', 'utf16le'),
    'encoding',
  ],
  ['an unclosed quote', 'code,name\nA,x\nB,"y\nC,z', 'row 3 has an unclosed'],
  [
    'a quote that merges rows',
    'code,name\nA,"x\nB,"y"\nC,z',
    'row 2 has an unclosed',
  ],
  ['no header', 'A,x,1', 'no header'],
  ['two columns for one field', 'code,EAN,UPC', '"EAN" and "UPC"'],
  ['too many columns', `code,price${',x'.repeat(MAX_COLUMN_COUNT)}`, 'columns'],
  [
    'too many rows',
    `code,name${'\nA,x'.repeat(PRODUCT_FORMAT.maxRowCount + 1)}`,
    '250000 rows',
  ],
])('refuses a file with %s', async (_title, content, message) => {
  await expect(parseProductRows(content)).rejects.toThrow(message);
});
