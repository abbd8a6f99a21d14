import {EventEmitter, once} from 'node:events';
import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {z} from 'zod';
import {createServerContext} from '../context';
import {createLogger} from '../logger';
import {POLL_OPTIONS, startServerForFile} from '../testing/serverLifecycle';
import {
  runMaintenanceStatement,
  terminateConnections,
} from '../testing/temporaryDatabase';
import {unlockAbandonedJobs} from './abandonedJobs';
import {defineJob, enqueueJob} from './job';
import {startJobWorker} from './worker';

const server = await startServerForFile({config: {logLevel: 'silent'}});
const {db} = server.context;

/** Starts a worker for one job, which records its payloads and then calls `onRun`. */
function startRecordingWorker(name, onRun = async () => {}) {
  const payloads = [];
  const job = defineJob({
    name,
    payloadSchema: z.object({index: z.int()}),
    async run(_context, payload) {
      payloads.push(payload);
      await onRun(payloads.length);
    },
  });
  const logLines = [];
  const context = createServerContext({
    config: server.context.config,
    logger: createLogger('info', {write: line => logLines.push(line)}),
  });
  const stopWorker = startJobWorker(context, [{jobs: [job]}]);
  onTestFinished(async () => {
    await stopWorker();
    await context.pool.end();
  });
  return {job, payloads, logLines};
}

function countJobs(name, condition = sql`true`) {
  return Promise.resolve(
    db.$count(
      sql`graphile_worker.jobs`,
      sql`task_identifier = ${name} and ${condition}`,
    ),
  );
}

test('runs a job only when its transaction commits', async () => {
  const {job, payloads} = startRecordingWorker('transactional');

  await expect(
    db.transaction(async tx => {
      await enqueueJob(tx, job, {index: 1});
      tx.rollback();
    }),
  ).rejects.toThrow();
  await db.transaction(tx => enqueueJob(tx, job, {index: 2}));

  await expect.poll(() => countJobs(job.name), POLL_OPTIONS).toBe(0);
  expect(payloads).toEqual([{index: 2}]);
});

test('leaves a long job of a live worker locked', async () => {
  const events = new EventEmitter();
  const finishRequest = once(events, 'finish');
  const {job, payloads} = startRecordingWorker('long', () => finishRequest);
  onTestFinished(() => events.emit('finish'));
  const hasOldLock = sql`locked_at < now() - interval '3.1 seconds'`;
  await enqueueJob(db, job, {index: 1});
  await expect
    .poll(() => countJobs(job.name, hasOldLock), POLL_OPTIONS)
    .toBe(1);

  await unlockAbandonedJobs(db);

  expect(await countJobs(job.name, hasOldLock)).toBe(1);
  expect(payloads).toHaveLength(1);
});

test('restarts and reruns a job when the database is lost as the job finishes', async () => {
  const {name} = server.database;
  const {job, payloads, logLines} = startRecordingWorker(
    'interrupted',
    async runCount => {
      if (runCount === 1) {
        await runMaintenanceStatement(
          `alter database ${name} allow_connections false`,
        );
        await terminateConnections(name);
      }
    },
  );
  await enqueueJob(db, job, {index: 1});
  await expect
    .poll(() => logLines.join(), POLL_OPTIONS)
    .toContain('job runner stopped');

  await runMaintenanceStatement(
    `alter database ${name} allow_connections true`,
  );

  await expect.poll(() => countJobs(job.name), POLL_OPTIONS).toBe(0);
  expect(payloads).toHaveLength(2);
});
