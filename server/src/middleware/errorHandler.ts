import {HTTP_STATUS_BY_ERROR_CODE} from '@voltagora/domain';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isDatabaseUnavailable} from '../db/errors';
import {ApiError, createValidationError} from '../http/ApiError';

/** Maps the errors that Express and its body parsers raise for a malformed request. */
function mapRequestError(error: Error & {status: unknown}): ApiError | null {
  switch (error.status) {
    case 400:
      return createValidationError([
        {
          field: error instanceof URIError ? 'path' : 'body',
          message: error.message,
        },
      ]);
    case 404:
      return new ApiError('not_found', 'the file does not exist');
    case 412:
    case 416:
      return createValidationError([
        {field: 'headers', message: error.message},
      ]);
    case 413: {
      const maxBytes = 'limit' in error ? error.limit : undefined;
      return new ApiError(
        'payload_too_large',
        `the request body must be at most ${maxBytes} bytes`,
        {maxBytes},
      );
    }
    case 415:
      return new ApiError('unsupported_media_type', error.message);
    default:
      return null;
  }
}

function mapError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const requestError =
    error instanceof Error && 'status' in error ? mapRequestError(error) : null;
  if (requestError) {
    return requestError;
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'the database is unavailable', {
        retryAfterSeconds: 5,
      })
    : new ApiError('internal_error', 'the request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const {code, message, details} = mapError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      logger.error(
        {err: error, route: response.locals.routePath},
        'request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .type('json')
      .json({error: {code, message, details}});
  };
}
