import type {RowIssue} from './errors';

export interface ParsedRow<Values> {
  row: number;
  /** Lacks the fields whose column is absent or whose cell is invalid. */
  values: Partial<Values>;
  errors: RowIssue[];
}

/** UTF-8 JSON of `ParsedRow<Values>[]`. It stays off the heap and moves between threads without a copy. */
export type RowBatch<Values> = Uint8Array<ArrayBuffer> & {valuesType?: Values};

export interface TableColumns {
  /** The header of each recognised column as the file spells it, by field. */
  headersByField: Map<string, string>;
  unknownColumns: string[];
}

export interface ParsedTable<Values> extends TableColumns {
  /** Can be iterated once. Batches arrive while later rows are still being parsed. */
  batches: AsyncIterable<RowBatch<Values>>;
}

export function encodeBatch<Values>(
  rows: readonly ParsedRow<Values>[],
): RowBatch<Values> {
  return new TextEncoder().encode(JSON.stringify(rows));
}

export function decodeBatch<Values>(
  batch: RowBatch<Values>,
): ParsedRow<Values>[] {
  return JSON.parse(new TextDecoder().decode(batch));
}
