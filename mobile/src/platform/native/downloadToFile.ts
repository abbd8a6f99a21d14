import type * as NativeFileSystem from '@dr.pogodin/react-native-fs';
import type {DownloadRequest} from '../storagePorts';

const PROGRESS_INTERVAL_MS = 100;

type Downloader = Pick<
  typeof NativeFileSystem,
  'downloadFile' | 'stopDownload'
>;

/** Implements `FileSystem.downloadFile` for an absolute `path` whose directory exists. */
export async function downloadToFile(
  {url, path, headers, signal, onProgress}: DownloadRequest,
  {downloadFile, stopDownload}: Downloader,
): Promise<{status: number}> {
  if (signal.aborted) {
    throw new Error('Download was aborted');
  }
  // On iOS the job's own promise stays pending after a resumable failure or a stop.
  let interruptDownload: (reason: string) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    interruptDownload = reason => reject(new Error(`Download was ${reason}`));
  });
  const handleAbort = (): void => interruptDownload('aborted');
  let isSettled = false;
  let totalBytes: number | null = null;

  function reportProgress(receivedBytes: number, contentLength: number): void {
    if (!isSettled) {
      totalBytes = contentLength > 0 ? contentLength : null;
      onProgress(receivedBytes, totalBytes);
    }
  }

  const job = downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: event => reportProgress(0, event.contentLength),
    progress: event => reportProgress(event.bytesWritten, event.contentLength),
    resumable: () => interruptDownload('interrupted'),
  });
  signal.addEventListener('abort', handleAbort);
  try {
    const {statusCode, bytesWritten} = await Promise.race([
      job.promise,
      interruption,
    ]);
    if (statusCode === 200 && bytesWritten < (totalBytes ?? 0)) {
      throw new Error(
        `Download ended at ${bytesWritten} of ${totalBytes} bytes`,
      );
    }
    return {status: statusCode};
  } catch (error) {
    stopDownload(job.jobId);
    throw error;
  } finally {
    isSettled = true;
    signal.removeEventListener('abort', handleAbort);
  }
}
