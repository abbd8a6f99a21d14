import type {ErrorCode} from '@voltagora/domain';

export interface FieldError {
  /** A dotted path such as `lines.0.qty`. */
  field: string;
  message: string;
}

/** An error whose `code`, `message` and `details` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function createValidationError(fields: FieldError[]): ApiError {
  return new ApiError(
    'validation_failed',
    fields.map(({field, message}) => `${field}: ${message}`).join('; '),
    {fields},
  );
}

/** Returns `record`, or throws 404 `not_found` naming `description` when it is undefined. */
export function requireFound<Value>(
  record: Value | undefined,
  description: string,
): Value {
  if (record === undefined) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return record;
}
