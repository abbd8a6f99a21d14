import {strFromU8, unzipSync, zipSync} from 'fflate';
import {createLimitError} from './errors';
import {
  MAX_CELL_COUNT,
  MAX_HEADER_ROW_NUMBER,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from './limits';
import {
  convertCellsToText,
  listNumberFormatters,
  type NumberFormatter,
} from './xlsxCells';

const FILLED_CELL_PATTERN = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

function isXmlPart(name: string): boolean {
  return /\.(xml|rels)$/.test(name);
}

function assertUnpackedSize(archive: Uint8Array): void {
  let byteCount = 0;
  unzipSync(archive, {
    filter({name, size, originalSize}) {
      byteCount += isXmlPart(name) ? Math.max(size, originalSize) : 0;
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw createLimitError(MAX_UNPACKED_BYTES, 'unpacked bytes');
  }
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** The reader builds the whole grid before it returns a row, so the grid is measured first. */
function assertSheetSize(sheetXml: string): void {
  const columnNames = new Set<string>();
  let lastRowName = '0';
  let rowCount = 0;
  for (const [, columnName = '', rowName = ''] of sheetXml.matchAll(
    FILLED_CELL_PATTERN,
  )) {
    columnNames.add(columnName);
    rowCount += rowName === lastRowName ? 0 : 1;
    lastRowName = rowName;
    if (rowCount > MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER) {
      throw createLimitError(MAX_ROW_COUNT, 'rows');
    }
  }
  const columnCount = Math.max(0, ...[...columnNames].map(parseColumnNumber));
  if (columnCount * Number(lastRowName) > MAX_CELL_COUNT) {
    throw createLimitError(
      MAX_CELL_COUNT,
      'cells in a sheet, empty ones included',
    );
  }
}

function prepareSheet(
  part: Uint8Array<ArrayBuffer>,
  formatters: readonly NumberFormatter[],
): Uint8Array<ArrayBuffer> {
  // latin1 maps each byte to one character and back, so the UTF-8 text is untouched.
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString(
    'latin1',
  );
  assertSheetSize(xml);
  const convertedXml = convertCellsToText(xml, formatters);
  return convertedXml === xml ? part : Buffer.from(convertedXml, 'latin1');
}

/**
 * Returns an uncompressed copy of the XML parts of `archive`. No part is unpacked past its declared
 * size, so the copy is within MAX_UNPACKED_BYTES even when `archive` understates its sizes.
 */
export function repackWorkbook(archive: Uint8Array): Uint8Array {
  assertUnpackedSize(archive);
  const parts = unzipSync(archive, {filter: ({name}) => isXmlPart(name)});
  const formatters = listNumberFormatters(
    strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()),
  );
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes('worksheets/')) {
      parts[name] = prepareSheet(part, formatters);
    }
  }
  return zipSync(parts, {level: 0});
}
