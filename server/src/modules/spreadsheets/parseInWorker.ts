import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {ApiError} from '../../http/ApiError';
import {IMPORT_WORKER_URL} from '../../paths';
import {createLimitError} from './errors';
import {MAX_PARSER_HEAP_MB, PARSER_TIMEOUT_MS} from './limits';
import type {ParsedTable} from './parsedTable';
import type {UploadedFile} from './parseTable';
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

export async function parseInWorker<Name extends keyof ValuesByFormat>(
  formatName: Name,
  file: UploadedFile,
): Promise<ParsedTable<ValuesByFormat[Name]>> {
  const worker = new Worker(IMPORT_WORKER_URL, {
    workerData: {formatName, file} satisfies WorkerInput,
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: MAX_PARSER_HEAP_MB},
  });
  try {
    const [output] = (await once(worker, 'message', {
      signal: AbortSignal.timeout(PARSER_TIMEOUT_MS),
    })) as [WorkerOutput<ValuesByFormat[Name]>];
    if ('refusal' in output) {
      const {code, message, details} = output.refusal;
      throw new ApiError(code, message, details);
    }
    return output.table;
  } catch (error) {
    throw mapWorkerError(error);
  } finally {
    await worker.terminate();
  }
}
