import {parseCronItems, run, type Runner, type Task} from 'graphile-worker';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {CronItem, ServerModule} from '../modules/serverModule';
import {defineJob} from './job';
import {createWorkerLogger} from './workerLogger';

const JOB_CONCURRENCY = 3;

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

export function startJobWorker(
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
