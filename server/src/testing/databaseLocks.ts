import {expect} from 'vitest';
import {countLockWaiters} from './locks';
import {POLL_OPTIONS} from './serverLifecycle';
import type {TestServer} from './testServer';

/** Resolves once exactly `expectedCount` queries on the server's database wait for a lock. */
export async function waitForBlockedQueries(
  server: TestServer,
  expectedCount: number,
) {
  await expect
    .poll(() => countLockWaiters(server.context), POLL_OPTIONS)
    .toBe(expectedCount);
}
