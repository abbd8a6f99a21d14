import {EventEmitter} from 'node:events';
import {sql} from 'drizzle-orm';
import type {WorkerEvents} from 'graphile-worker';
import type {Logger} from 'pino';
import type {Database} from '../db/database';
import {ADVISORY_LOCK_KEYS} from '../db/locks';

// A worker pool can take a job just before it takes its lock.
const MIN_LOCK_AGE_SECONDS = 3;

/** Makes a worker pool hold an advisory lock for as long as it listens for jobs. */
export function createLivenessEvents(logger: Logger): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  // The client drains once the worker's own LISTEN or UNLISTEN has finished.
  events.on('pool:listen:success', ({client, workerPool}) =>
    client.once('drain', () =>
      client
        .query('select pg_advisory_lock($1, hashtext($2))', [
          ADVISORY_LOCK_KEYS.jobWorker,
          workerPool.id,
        ])
        .catch((error: unknown) =>
          logger.warn({err: error}, 'job worker lock failed'),
        ),
    ),
  );
  // Closing the session releases the lock.
  events.on('pool:listen:release', ({client}) =>
    client.removeAllListeners('drain').once('drain', () => client.end()),
  );
  return events;
}

/** Frees the jobs of worker pools that have died, which would otherwise stay locked for 4 hours. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${MIN_LOCK_AGE_SECONDS})
    group by locked_by
    having pg_try_advisory_xact_lock(${ADVISORY_LOCK_KEYS.jobWorker}, hashtext(locked_by))`);
}
