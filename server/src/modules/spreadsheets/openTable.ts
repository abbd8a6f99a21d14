import {unescapeCellText} from './cellText';
import {openCsvSheet} from './csvSheet';
import {createFileError, createLimitError} from './errors';
import {MAX_HEADER_ROW_NUMBER} from './limits';
import {inferDecimalSeparator, type DecimalSeparator} from './numbers';
import {
  encodeBatch,
  type ParsedRow,
  type RowBatch,
  type TableColumns,
} from './parsedTable';
import {createRowParser, type TableLayout} from './parseRow';
import {isEmptyCell, type Cell, type Sheet} from './sheet';
import {isHeaderRow, parseHeader, type TableFormat} from './tableFormat';
import {openXlsxSheet} from './xlsxSheet';

// Small enough that the main thread handles one batch between other requests.
const BATCH_ROW_COUNT = 500;

export interface UploadedFile {
  bytes: Uint8Array;
  isWorkbook: boolean;
  charset: string;
  sheetName?: string;
}

type BatchVisitor = (batch: RowBatch<unknown>) => void;

interface OpenedTable {
  columns: TableColumns;
  visitBatches(visit: BatchVisitor): void;
}

function createMissingHeaderError({keyFields}: TableFormat): Error {
  return createFileError(
    `has no header in its first ${MAX_HEADER_ROW_NUMBER} rows. A header names ${keyFields.join(', ')} ` +
      'and at least one other known column, separated by commas, semicolons or tabs',
  );
}

/** Reads the whole sheet once, so that a file past a limit is refused before any row is parsed. */
function scanLayout(format: TableFormat, sheet: Sheet): TableLayout {
  let layout: TableLayout | undefined;
  let rowCount = 0;
  const separators = new Set<DecimalSeparator | null>();
  sheet.visitRows((cells, rowNumber) => {
    if (layout) {
      rowCount += cells.every(isEmptyCell) ? 0 : 1;
      if (rowCount > format.maxRowCount) {
        throw createLimitError(format.maxRowCount, 'rows');
      }
      for (const {isDecimal, index} of layout.columns) {
        const cell = cells[index];
        if (isDecimal && cell && typeof cell === 'string') {
          separators.add(inferDecimalSeparator(unescapeCellText(cell)));
        }
      }
    } else if (
      rowNumber <= MAX_HEADER_ROW_NUMBER &&
      isHeaderRow(format, cells)
    ) {
      layout = {
        ...parseHeader(format, cells),
        headerRowNumber: rowNumber,
        isDelimited: sheet.isDelimited,
        decimalSeparator: null,
      };
    }
  });
  if (!layout) {
    throw createMissingHeaderError(format);
  }
  if (separators.has('.') !== separators.has(',')) {
    layout.decimalSeparator = separators.has('.') ? '.' : ',';
  }
  return layout;
}

function parseBatches(
  sheet: Sheet,
  layout: TableLayout,
  visit: BatchVisitor,
): void {
  const parseRow = createRowParser(layout);
  const pendingRows: ParsedRow<unknown>[] = [];
  sheet.visitRows((cells, rowNumber) => {
    if (rowNumber > layout.headerRowNumber && !cells.every(isEmptyCell)) {
      if (pendingRows.length === BATCH_ROW_COUNT) {
        visit(encodeBatch(pendingRows.splice(0)));
      }
      pendingRows.push(parseRow(cells, rowNumber));
    }
  });
  visit(encodeBatch(pendingRows));
}

/** Throws an ApiError to refuse the file. Blocks for seconds, so it runs in a worker thread. */
export async function openTable(
  format: TableFormat,
  file: UploadedFile,
): Promise<OpenedTable> {
  function isHeader(cells: readonly Cell[]): boolean {
    return isHeaderRow(format, cells);
  }

  const sheet = file.isWorkbook
    ? await openXlsxSheet(file.bytes, file.sheetName, isHeader)
    : openCsvSheet(file.bytes, file.charset, isHeader);
  if (!sheet) {
    throw createMissingHeaderError(format);
  }
  const layout = scanLayout(format, sheet);
  return {
    columns: {
      headersByField: new Map(
        layout.columns.map(({field, header}) => [field, header]),
      ),
      unknownColumns: layout.unknownColumns,
    },
    visitBatches: visit => parseBatches(sheet, layout, visit),
  };
}
