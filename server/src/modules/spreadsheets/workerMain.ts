import {parentPort, workerData} from 'node:worker_threads';
import {ApiError} from '../../http/ApiError';
import {PRODUCT_FORMAT, type ProductValues} from '../productImport/columns';
import {STORE_FORMAT, type StoreValues} from '../storeImport/columns';
import type {ParsedTable} from './parsedTable';
import {parseTable, type UploadedFile} from './parseTable';

const FORMATS = {products: PRODUCT_FORMAT, stores: STORE_FORMAT};

export interface ValuesByFormat {
  products: ProductValues;
  stores: StoreValues;
}

export interface WorkerInput {
  formatName: keyof ValuesByFormat;
  file: UploadedFile;
}

export type WorkerOutput<Values> =
  | {table: ParsedTable<Values>}
  | {refusal: Pick<ApiError, 'code' | 'message' | 'details'>};

function postOutput(
  output: WorkerOutput<unknown>,
  transferList: ArrayBuffer[] = [],
): void {
  parentPort?.postMessage(output, transferList);
}

const {formatName, file}: WorkerInput = workerData;
try {
  const table = await parseTable(FORMATS[formatName], file);
  postOutput(
    {table},
    table.batches.map(batch => batch.buffer),
  );
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const {code, message, details} = error;
  postOutput({refusal: {code, message, details}});
}
