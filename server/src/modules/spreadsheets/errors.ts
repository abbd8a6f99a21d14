import {z} from 'zod';
import {ApiError, createValidationError} from '../../http/ApiError';

const MAX_REPORTED_VALUE_LENGTH = 200;

export const rowIssueSchema = z.object({
  row: z.int().describe('Counts the header and empty rows'),
  column: z.string(),
  value: z.string(),
  message: z.string(),
});
export type RowIssue = z.output<typeof rowIssueSchema>;

/** Thrown by a cell parser to reject one row. It is not an Error, whose stack trace is slow to capture. */
export class InvalidCell {
  constructor(readonly message: string) {}
}

/** Returns the error that refuses a whole file. */
export function createFileError(message: string): ApiError {
  return createValidationError([{field: 'file', message}]);
}

export function createLimitError(limit: number, unit: string): ApiError {
  return new ApiError(
    'payload_too_large',
    `the file exceeds the limit of ${limit} ${unit}; split it into several files`,
  );
}

export function truncateValue(value: string): string {
  return value.length > MAX_REPORTED_VALUE_LENGTH
    ? `${value.slice(0, MAX_REPORTED_VALUE_LENGTH)}…`
    : value;
}
