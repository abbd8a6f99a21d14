import {parentPort, workerData} from 'node:worker_threads';
import {ApiError} from '../../http/ApiError';
import {PRODUCT_FORMAT, type ProductValues} from '../productImport/columns';
import {STORE_FORMAT, type StoreValues} from '../storeImport/columns';
import type {TableColumns} from './parsedTable';
import {openTable, type UploadedFile} from './openTable';

const FORMATS = {products: PRODUCT_FORMAT, stores: STORE_FORMAT};

export interface ValuesByFormat {
  products: ProductValues;
  stores: StoreValues;
}

export interface WorkerInput {
  formatName: keyof ValuesByFormat;
  file: UploadedFile;
}

/** The first message. After `columns`, each further message is one RowBatch. */
export type WorkerOutput =
  | {columns: TableColumns}
  | {refusal: Pick<ApiError, 'code' | 'message' | 'details'>};

const {formatName, file}: WorkerInput = workerData;
try {
  const {columns, visitBatches} = await openTable(FORMATS[formatName], file);
  parentPort?.postMessage({columns} satisfies WorkerOutput);
  visitBatches(batch => parentPort?.postMessage(batch, [batch.buffer]));
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const {code, message, details} = error;
  parentPort?.postMessage({
    refusal: {code, message, details},
  } satisfies WorkerOutput);
}
