import type {ErrorCode} from '@voltagora/domain';

/**
 * A server error code, or a failure detected on the device: `network_error` (no response,
 * including a timeout), `invalid_response` (a body outside the contract) or `cancelled`.
 */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'invalid_response' | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly details: unknown;

  constructor(
    code: ApiErrorCode,
    status: number | null = null,
    details?: unknown,
  ) {
    super(`API call failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns whether repeating the call that raised `error` can succeed without any change. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_error',
    'invalid_response',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  );
}
