import {Piscina} from 'piscina';
import {DOCUMENT_WORKER_URL} from '../../../paths';
import type {DocumentInput} from './renderDocument';

// Threads start on demand, and an idle one does not keep the process running.
const workerPool = new Piscina<DocumentInput, Uint8Array>({
  filename: DOCUMENT_WORKER_URL.href,
  name: 'renderOrderDocument',
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 600_000,
});

/** pdfkit parses its fonts for every document, which would block the event loop. */
export async function renderInWorker(input: DocumentInput): Promise<Buffer> {
  return Buffer.from(await workerPool.run(input));
}
