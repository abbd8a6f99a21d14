import readExcelFile, {
  type Row,
  type Sheet as Worksheet,
} from 'read-excel-file/universal';
import {ApiError} from '../../http/ApiError';
import {createFileError} from './errors';
import {MAX_HEADER_ROW_NUMBER} from './limits';
import {removeRoundingNoise} from './numbers';
import type {Cell, HeaderPredicate, Sheet} from './sheet';
import {repackWorkbook} from './xlsxArchive';

function convertCell(value: Row[number]): Cell {
  if (typeof value === 'number') {
    return removeRoundingNoise(value);
  }
  if (typeof value === 'boolean') {
    return value ? 'TRUE' : 'FALSE';
  }
  return value instanceof Date ? value : String(value ?? '');
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    return await readExcelFile(repackWorkbook(bytes));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createFileError(
          'is not a readable XLSX workbook: it is damaged, has a password, or has another format such as XLS or ODS. ' +
            'Save it as XLSX or CSV UTF-8',
        );
  }
}

function listNames(worksheets: readonly Worksheet[]): string {
  return worksheets.map(({sheet}) => `"${sheet}"`).join(', ');
}

/** Opens the one worksheet that has a header, or returns null when none has. */
export async function openXlsxSheet(
  bytes: Uint8Array,
  sheetName: string | undefined,
  isHeader: HeaderPredicate,
): Promise<Sheet | null> {
  const worksheets = await readWorksheets(bytes);
  const namedWorksheets = worksheets.filter(
    ({sheet}) => sheet.toLowerCase() === (sheetName ?? sheet).toLowerCase(),
  );
  if (sheetName !== undefined && namedWorksheets.length === 0) {
    throw createFileError(
      `has no sheet "${sheetName}"; its sheets are ${listNames(worksheets)}`,
    );
  }
  const candidates = namedWorksheets.filter(({data}) =>
    data
      .slice(0, MAX_HEADER_ROW_NUMBER)
      .some(row => isHeader(row.map(convertCell))),
  );
  if (candidates.length > 1) {
    throw createFileError(
      `has several sheets with a header: ${listNames(candidates)}. Name one with sheet (--sheet in the CLI)`,
    );
  }
  const rows = candidates[0]?.data;
  return rows
    ? {
        isDelimited: false,
        visitRows: visit =>
          rows.forEach((row, index) => visit(row.map(convertCell), index + 1)),
      }
    : null;
}
