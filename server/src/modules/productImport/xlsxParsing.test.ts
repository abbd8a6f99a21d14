import {randomBytes} from 'node:crypto';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, it} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {parseProductRows} from '../../testing/importFixtures';
import {MAX_UNPACKED_BYTES} from '../spreadsheets/limits';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const DATE_CELL = {value: new Date('2024-03-01T00:00:00Z'), format: 'd-mmm'};

function parseWorkbook(bytes, sheetName?) {
  return parseProductRows(bytes, {isWorkbook: true, sheetName});
}

async function parseCells(rows) {
  return parseWorkbook(await writeExcelFile(rows).toBuffer());
}

it('reads typed cells under a title', async () => {
  const rows = await parseCells([
    ['Τιμοκατάλογος'],
    [],
    [null, 'SKU', 'Name', 'Price', 'EAN', 'Top', 'spec:Released'],
    [
      null,
      43900,
      'Φορτιστής',
      0.1 + 0.2,
      5201234567899,
      true,
      DATE_CELL,
      'a note',
    ],
  ]);
  expect(rows).toEqual([
    {
      row: 4,
      errors: [],
      values: {
        code: '43900',
        name: 'Φορτιστής',
        priceCents: 30,
        barcodes: ['5201234567899'],
        isTop: true,
        'spec:Released': '2024-03-01',
      },
    },
  ]);
});

it('reads zero-padded numbers and percentages as the sheet shows them', async () => {
  const [row] = await parseCells([
    ['code', 'price', 'spec:sRGB'],
    [
      {value: 123, format: '00000'},
      {value: 1299.5, format: '#,##0.00'},
      {value: 0.995, format: '0.0%'},
    ],
  ]);
  expect(row!.values).toEqual({
    code: '00123',
    priceCents: 129_950,
    'spec:sRGB': '99.5%',
  });
});

it('rejects a cell that the spreadsheet converted', async () => {
  const rows = await parseCells([
    ['code', 'price', 'barcodes'],
    [DATE_CELL, 1],
    ['B', DATE_CELL],
    ['C', 1, 1234567890123450000],
    ['D', 1.299],
  ]);
  expect(rows.flatMap(row => row.errors)).toMatchObject([
    {row: 2, column: 'code', value: '2024-03-01'},
    {row: 3, column: 'price'},
    {row: 4, column: 'barcodes'},
    {row: 5, column: 'price', message: 'must have at most 2 decimals'},
  ]);
});

it.each([
  ['<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>', undefined, 1],
  ['<c r="B2"><f>A1*2</f><v></v></c>', undefined, 1],
  ['<c r="B2"><f>2*3</f><v>6</v></c>', 600, 0],
  ['<c r="B2" t="str"><f>""</f><v></v></c>', null, 0],
])('reads the formula cell %s', async (cellXml, expectedCents, errorCount) => {
  const parts = unzipSync(
    await writeExcelFile([
      ['code', 'old_price'],
      ['A', 1],
    ]).toBuffer(),
  );
  parts[SHEET_PATH] = strToU8(
    strFromU8(parts[SHEET_PATH]).replace(/<c r="B2".*?<\/c>/, cellXml),
  );
  const [row] = await parseWorkbook(zipSync(parts));
  expect(row!.values.oldPriceCents).toBe(expectedCents);
  expect(row!.errors).toHaveLength(errorCount);
});

it('reads the only sheet with a header, and otherwise needs its name', async () => {
  const sheets = [
    {sheet: 'Notes', data: [['Read me']]},
    {
      sheet: 'January',
      data: [
        ['code', 'price'],
        ['A', 1],
      ],
    },
    {
      sheet: 'February',
      data: [
        ['code', 'price'],
        ['A', 2],
      ],
    },
  ];
  const [januaryRow] = await parseCells(sheets.slice(0, 2));
  expect(januaryRow!.values.priceCents).toBe(100);

  const workbook = await writeExcelFile(sheets).toBuffer();
  await expect(parseWorkbook(workbook)).rejects.toThrow(
    '"January", "February"',
  );
  await expect(parseWorkbook(workbook, 'March')).rejects.toThrow(
    'no sheet "March"',
  );
  const [februaryRow] = await parseWorkbook(workbook, 'february');
  expect(februaryRow!.values.priceCents).toBe(200);
});

it.each([
  ['rows', Array.from({length: 260_000}, (_, index) => `A${index + 1}`)],
  ['cells', ['XFD1048576']],
])(
  'refuses a sheet with too many %s before reading it',
  async (unit, addresses) => {
    const xml = addresses
      .map(address => `<c r="${address}"><v>1</v></c>`)
      .join('');
    await expect(
      parseWorkbook(zipSync({[SHEET_PATH]: strToU8(xml)}, {level: 0})),
    ).rejects.toThrow(unit);
  },
);

it('refuses a truncated workbook', async () => {
  const workbook = await writeExcelFile([['code', 'price']]).toBuffer();
  await expect(parseWorkbook(workbook.subarray(0, 500))).rejects.toThrow(
    'not a readable XLSX',
  );
});

it('refuses a workbook that unpacks past the limit', async () => {
  const archive = Buffer.from(zipSync({[SHEET_PATH]: randomBytes(500_000)}));
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(MAX_UNPACKED_BYTES + 1, unpackedSizeOffset);
  await expect(parseWorkbook(archive)).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});
