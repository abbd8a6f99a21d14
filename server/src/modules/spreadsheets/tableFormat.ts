import {formatCell, type CellParser} from './cellParsers';
import {toKeyword, unescapeCellText} from './cellText';
import {createFileError, createLimitError, truncateValue} from './errors';
import {MAX_COLUMN_COUNT} from './limits';
import {isEmptyCell, type Cell} from './sheet';

export interface Column<Value = unknown> {
  /** The documented header first, then its synonyms. */
  headers: readonly [string, ...string[]];
  parseCell: CellParser<Value>;
  /** An empty cell is an error. */
  isRequired?: boolean;
  /** The value of an empty cell. Without it, the row has no value for the field. */
  emptyValue?: Value;
  /** The cells show which decimal separator the file uses. */
  isDecimal?: boolean;
}

export type ColumnTable<Values> = {
  [Field in keyof Values]: Column<Values[Field]>;
};

export type FieldColumn = Column & {field: string};

export interface TableFormat {
  /** The fields that identify a record. A header has all of them and at least one other. */
  keyFields: readonly string[];
  maxRowCount: number;
  findColumn(header: string): FieldColumn | undefined;
}

export interface Header {
  columns: (FieldColumn & {index: number; header: string})[];
  unknownColumns: string[];
  /** The number of cells up to the last one that has a name. */
  cellCount: number;
}

/** Returns a `findColumn` that ignores case, accents, spacing, punctuation and a final "EUR". */
export function createColumnFinder(
  columns: Record<string, Column>,
): TableFormat['findColumn'] {
  const columnsByKeyword = new Map(
    Object.entries(columns).flatMap(([field, column]) =>
      column.headers.map(
        header => [toKeyword(header), {...column, field}] as const,
      ),
    ),
  );
  return header =>
    columnsByKeyword.get(toKeyword(header).replace(/(in)?eur(os?)?$/, ''));
}

function readHeaderText(cell: Cell): string {
  return unescapeCellText(truncateValue(formatCell(cell)));
}

export function isHeaderRow(
  format: TableFormat,
  cells: readonly Cell[],
): boolean {
  const fields = cells
    .slice(0, MAX_COLUMN_COUNT)
    .flatMap(cell => format.findColumn(readHeaderText(cell))?.field ?? []);
  return (
    fields.length > format.keyFields.length &&
    format.keyFields.every(field => fields.includes(field))
  );
}

export function parseHeader(
  format: TableFormat,
  cells: readonly Cell[],
): Header {
  const cellCount = cells.findLastIndex(cell => !isEmptyCell(cell)) + 1;
  if (cellCount > MAX_COLUMN_COUNT) {
    throw createLimitError(MAX_COLUMN_COUNT, 'columns');
  }
  const columnsByField = new Map<string, Header['columns'][number]>();
  const unknownColumns: string[] = [];
  for (const [index, cell] of cells.slice(0, cellCount).entries()) {
    const header = readHeaderText(cell);
    const column = format.findColumn(header);
    const duplicate = column && columnsByField.get(column.field);
    if (duplicate) {
      throw createDuplicateColumnError(duplicate.header, header);
    } else if (column) {
      columnsByField.set(column.field, {...column, index, header});
    } else if (header !== '') {
      unknownColumns.push(header);
    }
  }
  return {columns: [...columnsByField.values()], unknownColumns, cellCount};
}

export function createDuplicateColumnError(
  firstHeader: string,
  secondHeader: string,
): Error {
  return createFileError(
    `columns "${firstHeader}" and "${secondHeader}" set the same field; remove or rename one`,
  );
}
