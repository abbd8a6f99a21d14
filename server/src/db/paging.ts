interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** `selectedRows` comes from a query for `limit + 1` rows; the extra row shows that a page follows. */
export function createPage<Row>(
  selectedRows: readonly Row[],
  limit: number,
  getCursor: (row: Row) => string | number,
): Page<Row> {
  const rows = selectedRows.slice(0, limit);
  const lastRow = rows.at(-1);
  return {
    rows,
    nextCursor:
      lastRow && selectedRows.length > limit
        ? String(getCursor(lastRow))
        : null,
  };
}
