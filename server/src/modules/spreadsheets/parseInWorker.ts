import {on} from 'node:events';
import {Worker} from 'node:worker_threads';
import {ApiError} from '../../http/ApiError';
import {IMPORT_WORKER_URL} from '../../paths';
import {createLimitError} from './errors';
import {MAX_PARSER_HEAP_MB, PARSER_TIMEOUT_MS} from './limits';
import type {ParsedTable, RowBatch} from './parsedTable';
import type {UploadedFile} from './openTable';
import type {ValuesByFormat, WorkerInput, WorkerOutput} from './workerMain';

function mapWorkerError(error: unknown): unknown {
  switch (error instanceof Error && 'code' in error && error.code) {
    case 'ERR_WORKER_OUT_OF_MEMORY':
      return createLimitError(MAX_PARSER_HEAP_MB, 'MB of parser memory');
    case 'ABORT_ERR':
      return createLimitError(PARSER_TIMEOUT_MS / 1000, 'seconds of parsing');
    default:
      return error;
  }
}

/** Resolves with the result of `consumeTable`, which starts as soon as the header is known. */
export async function parseInWorker<Name extends keyof ValuesByFormat, Result>(
  formatName: Name,
  file: UploadedFile,
  consumeTable: (table: ParsedTable<ValuesByFormat[Name]>) => Promise<Result>,
): Promise<Result> {
  const worker = new Worker(IMPORT_WORKER_URL, {
    workerData: {formatName, file} satisfies WorkerInput,
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: MAX_PARSER_HEAP_MB},
  });
  const messages = on(worker, 'message', {
    close: ['exit'],
    signal: AbortSignal.timeout(PARSER_TIMEOUT_MS),
  });

  async function* readBatches(): AsyncGenerator<
    RowBatch<ValuesByFormat[Name]>
  > {
    for await (const [batch] of messages) {
      yield batch;
    }
  }

  try {
    const output: WorkerOutput = (await messages.next()).value?.[0];
    if ('refusal' in output) {
      const {code, message, details} = output.refusal;
      throw new ApiError(code, message, details);
    }
    return await consumeTable({...output.columns, batches: readBatches()});
  } catch (error) {
    throw mapWorkerError(error);
  } finally {
    await worker.terminate();
  }
}
