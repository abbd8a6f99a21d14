import {expect} from 'vitest';
import {POLL_OPTIONS} from './serverLifecycle';
import type {TestServer} from './testServer';

/** Resolves once exactly `expectedCount` queries on the server's database wait for a lock. */
export async function waitForBlockedQueries(
  server: TestServer,
  expectedCount: number,
) {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(
      async () => (await server.context.pool.query(query)).rowCount,
      POLL_OPTIONS,
    )
    .toBe(expectedCount);
}
