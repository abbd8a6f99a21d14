import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';

// Connection exception, invalid authorization, insufficient resources, operator intervention,
// read-only standby, unknown database, a database that refuses connections, and a deadlock.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|53|57|25006|3D000|55000|40P01)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)/;
// pg reports these without a code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  return (
    cause instanceof Error &&
    ('code' in cause
      ? NETWORK_ERROR_CODE_PATTERN.test(String(cause.code))
      : CONNECTION_ERROR_MESSAGE_PATTERN.test(cause.message))
  );
}
