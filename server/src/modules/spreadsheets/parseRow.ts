import {formatCell} from './cellParsers';
import {unescapeCellText} from './cellText';
import {InvalidCell, truncateValue, type RowIssue} from './errors';
import type {DecimalSeparator} from './numbers';
import type {ParsedRow} from './parsedTable';
import {isEmptyCell, type Cell} from './sheet';
import type {Column, Header} from './tableFormat';

const MAX_ERRORS_PER_ROW = 5;
const MAX_CACHED_VALUE_COUNT = 2000;
// #N/A, #REF!, #DIV/0!, #NAME? and their translations, or the #### of a narrow column.
const FORMULA_ERROR_PATTERN = /^#(N\/A|Δ\/Υ|[\p{Lu}/0.]{3,12}[!?]|#{3,})$/u;

export interface TableLayout extends Header {
  headerRowNumber: number;
  isDelimited: boolean;
  decimalSeparator: DecimalSeparator | null;
}

function parseValue(
  column: Column,
  rawCell: Cell,
  decimalSeparator: DecimalSeparator | null,
): unknown {
  const cell =
    typeof rawCell === 'string' && rawCell !== ''
      ? unescapeCellText(rawCell)
      : rawCell;
  if (cell === '') {
    if (column.isRequired) {
      throw new InvalidCell('must not be empty');
    }
    return column.emptyValue;
  }
  if (typeof cell === 'string' && FORMULA_ERROR_PATTERN.test(cell)) {
    throw new InvalidCell(
      'is a formula that failed or was never calculated; correct it in the spreadsheet and save again',
    );
  }
  return column.parseCell(cell, decimalSeparator);
}

/** Reports a row whose cells may have moved, as `A1,12,50` has under `code,price`. */
function findCellCountError(
  {columns, cellCount}: Header,
  cells: readonly Cell[],
): Omit<RowIssue, 'row'> | null {
  if (cells.length >= cellCount && cells.slice(cellCount).every(isEmptyCell)) {
    return null;
  }
  const column =
    columns.find(({index}) => index >= cells.length) ?? columns.at(-1);
  return {
    column: column?.header ?? '',
    value: truncateValue(cells.slice(column?.index).join(',')),
    message:
      `the row has ${cells.length} cells but the header has ${cellCount}; ` +
      (cells.length > cellCount
        ? 'enclose a value that contains the delimiter in quotes'
        : 'add a delimiter for each empty cell'),
  };
}

/** Categories, flags and specs repeat, so the first values of a column are parsed only once. */
function createValueParser(
  column: Column,
  decimalSeparator: DecimalSeparator | null,
): (cell: Cell) => unknown {
  const valuesByCell = new Map<Cell, unknown>();
  return cell => {
    let value = valuesByCell.get(cell);
    if (value === undefined) {
      value = parseValue(column, cell, decimalSeparator);
      if (valuesByCell.size < MAX_CACHED_VALUE_COUNT) {
        valuesByCell.set(cell, value);
      }
    }
    return value;
  };
}

export function createRowParser(
  layout: TableLayout,
): (cells: readonly Cell[], row: number) => ParsedRow<unknown> {
  const columns = layout.columns.map(column => ({
    ...column,
    parseCachedValue: createValueParser(column, layout.decimalSeparator),
  }));
  return (cells, row) => {
    const values: Record<string, unknown> = {};
    const errors: RowIssue[] = [];
    for (const column of columns) {
      const cell = cells[column.index] ?? '';
      try {
        const value = column.parseCachedValue(cell);
        if (value !== undefined) {
          values[column.field] = value;
        }
      } catch (error) {
        if (!(error instanceof InvalidCell)) {
          throw error;
        }
        errors.push({
          row,
          column: column.header,
          value: truncateValue(formatCell(cell)),
          message: error.message,
        });
      }
    }
    const cellCountError =
      layout.isDelimited && findCellCountError(layout, cells);
    return {
      row,
      values,
      errors: cellCountError
        ? [{row, ...cellCountError}]
        : errors.slice(0, MAX_ERRORS_PER_ROW),
    };
  };
}
