import {Logger as WorkerLogger} from 'graphile-worker';
import type {Logger} from 'pino';

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message, meta) => {
    const error = meta?.error ?? meta?.fatalError;
    if (error) {
      // `message` quotes the error's text, which can hold a recipient or query parameters.
      const job = meta?.job as {task_identifier: string} | undefined;
      logger.warn({err: error, job: job?.task_identifier}, 'job worker error');
    } else {
      logger[level === 'error' ? 'warn' : 'debug'](message);
    }
  });
}
