import {sql} from 'drizzle-orm';
import type {z} from 'zod';
import type {ServerContext} from '../context';
import type {QueryExecutor} from '../db/database';

/** A job runs at least once: a failure is retried with exponential backoff, up to 25 attempts. */
export interface Job<Schema extends z.ZodType = z.ZodType> {
  name: string;
  payloadSchema: Schema;
  run(context: ServerContext, payload: z.output<Schema>): Promise<void>;
}

export interface EnqueueOptions {
  /** Compared with the database's clock. */
  runAt?: Date;
  /** Replaces a pending job that has the same key. */
  jobKey?: string;
}

export function defineJob<Schema extends z.ZodType>(
  job: Job<Schema>,
): Job<Schema> {
  return job;
}

/** Pass the transaction that causes the job as `executor`, so that both commit or neither does. */
export async function enqueueJob<Schema extends z.ZodType>(
  executor: QueryExecutor,
  job: Pick<Job<Schema>, 'name' | 'payloadSchema'>,
  payload: z.input<Schema>,
  {runAt, jobKey}: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null},
      job_key => ${jobKey ?? null}
    )`);
}
