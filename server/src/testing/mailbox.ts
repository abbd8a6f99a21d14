import {expect} from 'vitest';
import type {TestServer} from './testServer';

/** Waits until every queued job has finished, then returns the e-mails sent to `email`. */
export async function readMailbox(server: TestServer, email: string) {
  await expect
    .poll(
      async () => {
        const {rowCount} = await server.context.pool.query(
          'select from graphile_worker.jobs where run_at <= now() or attempts > 0',
        );
        return rowCount;
      },
      {timeout: 60_000, interval: 20},
    )
    .toBe(0);
  return server.sentMail.filter(message => message.to === email);
}
