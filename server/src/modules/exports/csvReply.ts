import {Readable} from 'node:stream';
import {convertCentsToEuros} from '@voltagora/domain';
import Papa from 'papaparse';
import {ContentReply} from '../../http/replies';
import {FORMULA_PATTERN} from '../spreadsheets/cellText';

export const EXPORT_PAGE_SIZE = 500;

export type CsvCell = string | number | boolean | null | undefined;

export interface CsvExport {
  headers: string[];
  /** Each page is one query, so a slow client holds no database connection. */
  pages: AsyncIterable<CsvCell[][]>;
}

export function formatAmount(cents: number): string {
  return convertCentsToEuros(cents).toFixed(2);
}

function formatRows(rows: CsvCell[][]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may also split at these, and what follows one could start a formula.
    quotes: (cell: CsvCell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return `${text}\r\n`;
}

async function* generateCsv({
  headers,
  pages,
}: CsvExport): AsyncGenerator<string> {
  // Without the BOM, Excel reads the file in the system's code page.
  yield Papa.BYTE_ORDER_MARK + formatRows([headers]);
  for await (const rows of pages) {
    yield formatRows(rows);
  }
}

export function createCsvReply(
  fileName: string,
  content: CsvExport,
): ContentReply {
  return new ContentReply(
    'text/csv',
    Readable.from(generateCsv(content), {highWaterMark: 1}),
    {'Content-Disposition': `attachment; filename="${fileName}"`},
  );
}
