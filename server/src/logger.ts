import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type DestinationStream, type Logger} from 'pino';
import type {ServerConfig} from './config';

/**
 * Keeps the type, code and call stack of `error`. The message of an error that has a `code` is
 * omitted, since PostgreSQL and SMTP servers quote values and recipients in theirs.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  if (error instanceof DrizzleQueryError) {
    // Its message and stack list the query's parameters.
    return {...serializeError(error.cause), query: error.query.slice(0, 500)};
  }
  return {
    type: error.constructor.name,
    ...('code' in error ? {code: error.code} : {message: error.message}),
    ...('constraint' in error && {constraint: error.constraint}),
    ...('responseCode' in error && {responseCode: error.responseCode}),
    stack: error.stack?.replace(error.message, ''),
  };
}

/** Log an error under the key `err`, so that personal data is removed from it. */
export function createLogger(
  level: ServerConfig['logLevel'],
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
