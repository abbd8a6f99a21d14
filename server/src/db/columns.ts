import {timestamp, type PgTimestampBuilderInitial} from 'drizzle-orm/pg-core';

/** Returns a `timestamptz` column with the millisecond precision of a Date. */
export function createInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({withTimezone: true, precision: 3});
}
