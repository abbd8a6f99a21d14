import {Mutex} from 'async-mutex';
import type {DownloadRequest, FileSystem} from '../platform';
import {ApiError, type ApiErrorCode} from './apiError';
import {REQUEST_TIMEOUT_MS} from './httpClient';

const PDF_SIGNATURE = '%PDF-';
const ERROR_CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  404: 'not_found',
  409: 'document_not_ready',
};

// Keeps the clean-up of a cancelled download from removing the file of the next one.
const downloadMutex = new Mutex();

// A large file can take longer than one request may, so the timeout applies to idle time.
async function downloadWithIdleTimeout(
  fileSystem: FileSystem,
  request: DownloadRequest,
): Promise<{status: number}> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let timer = setTimeout(
    abortDownload,
    request.signal.aborted ? 0 : REQUEST_TIMEOUT_MS,
  );
  request.signal.addEventListener('abort', abortDownload);
  try {
    return await fileSystem.downloadFile({
      ...request,
      signal: controller.signal,
      onProgress: (receivedBytes, totalBytes) => {
        clearTimeout(timer);
        timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
        request.onProgress(receivedBytes, totalBytes);
      },
    });
  } catch {
    throw new ApiError(request.signal.aborted ? 'cancelled' : 'network_error');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortDownload);
  }
}

/** Downloads a PDF. Only a complete PDF ever gets `request.path`. */
export function downloadPdf(
  fileSystem: FileSystem,
  request: DownloadRequest,
): Promise<void> {
  return downloadMutex.runExclusive(async () => {
    const partialPath = `${request.path}.partial`;
    try {
      const {status} = await downloadWithIdleTimeout(fileSystem, {
        ...request,
        path: partialPath,
      });
      if (
        status !== 200 ||
        (await fileSystem.readFileHeader(partialPath, PDF_SIGNATURE.length)) !==
          PDF_SIGNATURE
      ) {
        throw new ApiError(
          ERROR_CODES_BY_STATUS[status] ?? 'invalid_response',
          status,
        );
      }
      await fileSystem.moveFile(partialPath, request.path);
    } finally {
      await fileSystem.removePath(partialPath);
    }
  });
}
