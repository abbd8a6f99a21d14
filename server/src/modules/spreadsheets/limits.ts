const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 200 * MEBIBYTE;
export const MAX_UNPACKED_BYTES = 400 * MEBIBYTE;
export const MAX_ROW_COUNT = 250_000;
export const MAX_COLUMN_COUNT = 2000;
/** Of one XLSX sheet, counting the empty cells up to its last row and column. */
export const MAX_CELL_COUNT = 100_000_000;
/** The header must be among this many first rows. */
export const MAX_HEADER_ROW_NUMBER = 50;
export const MAX_PARSER_HEAP_MB = 2048;
export const PARSER_TIMEOUT_MS = 180_000;
export const MAX_REPORTED_ISSUE_COUNT = 10_000;
