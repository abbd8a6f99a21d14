/** An empty cell is the empty string. Only XLSX has numbers and dates. */
export type Cell = string | number | Date;

export type HeaderPredicate = (cells: readonly Cell[]) => boolean;

export interface Sheet {
  /** True when a stray or missing delimiter can move a cell into another column. */
  isDelimited: boolean;
  /** Visits empty rows too, and can be called again. `rowNumber` starts at 1. */
  visitRows(visit: (cells: Cell[], rowNumber: number) => void): void;
}

export function isEmptyCell(cell: Cell): boolean {
  return typeof cell === 'string' && cell.trim() === '';
}
