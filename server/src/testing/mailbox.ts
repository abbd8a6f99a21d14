import {expect} from 'vitest';
import {POLL_OPTIONS} from './serverLifecycle';
import type {TestServer} from './testServer';

/** Resolves once no job is due, running or waiting for a retry. */
async function waitForJobs({context: {pool}}: TestServer) {
  const query =
    'select from graphile_worker.jobs where run_at <= now() or attempts > 0';
  await expect
    .poll(async () => (await pool.query(query)).rowCount, POLL_OPTIONS)
    .toBe(0);
}

/** Waits until every queued job has finished, then returns the e-mails sent to `email`. */
export async function readMailbox(server: TestServer, email: string) {
  await waitForJobs(server);
  return server.sentMail.filter(message => message.to === email);
}
