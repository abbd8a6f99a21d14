import {setTimeout} from 'node:timers/promises';
import {parseCronItems, run, type Runner, type Task} from 'graphile-worker';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {CronItem, ServerModule} from '../modules/serverModule';
import {createLivenessEvents, unlockAbandonedJobs} from './abandonedJobs';
import {defineJob} from './job';
import {createWorkerLogger} from './workerLogger';

const JOB_CONCURRENCY = 3;
const SUPERVISION_INTERVAL_MS = 3000;

function createCleanUpItem(modules: readonly ServerModule[]): CronItem {
  return {
    schedule: '17 * * * *',
    job: defineJob({
      name: 'deleteExpiredRows',
      payloadSchema: z.unknown(),
      async run(context) {
        for (const module of modules) {
          await module.deleteExpiredRows?.(context);
        }
      },
    }),
  };
}

function startRunner(
  context: ServerContext,
  modules: readonly ServerModule[],
): Promise<Runner> {
  const cronItems = [
    createCleanUpItem(modules),
    ...modules.flatMap(module => module.cronItems ?? []),
  ];
  const jobs = [
    ...modules.flatMap(module => module.jobs ?? []),
    ...cronItems.map(item => item.job),
  ];
  return run({
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    events: createLivenessEvents(context.logger),
    // Unbatched, a database error while a job is being finished is an unhandled rejection.
    // Batched, it only stops the runner.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    taskList: Object.fromEntries(
      jobs.map((job): [string, Task] => [
        job.name,
        payload => job.run(context, job.payloadSchema.parse(payload)),
      ]),
    ),
    parsedCronItems: parseCronItems(
      cronItems.map(({job, schedule}) => ({
        task: job.name,
        match: schedule,
        options: {backfillPeriod: 0, maxAttempts: 1},
      })),
    ),
  });
}

/** Restarts the runner after a database error has stopped it, until `signal` aborts. */
async function superviseRunner(
  context: ServerContext,
  modules: readonly ServerModule[],
  signal: AbortSignal,
): Promise<void> {
  let runner: Runner | undefined;

  function logError(error: unknown): void {
    context.logger.warn({err: error}, 'job runner interrupted');
  }

  while (!signal.aborted) {
    try {
      if (!runner) {
        runner = await startRunner(context, modules);
        void runner.promise.catch(logError).finally(() => {
          context.logger.info('job runner stopped');
          runner = undefined;
        });
      }
      await unlockAbandonedJobs(context.db);
    } catch (error) {
      logError(error);
    }
    // An abort rejects the timer.
    await Promise.allSettled([
      setTimeout(SUPERVISION_INTERVAL_MS, undefined, {signal}),
    ]);
  }
  await runner?.stop().catch(logError);
}

/** Runs the jobs and cron items of `modules`. The returned function waits for running jobs. */
export function startJobWorker(
  context: ServerContext,
  modules: readonly ServerModule[],
): () => Promise<void> {
  const controller = new AbortController();
  const supervision = superviseRunner(context, modules, controller.signal);
  return () => {
    controller.abort();
    return supervision;
  };
}
