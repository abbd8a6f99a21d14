import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {isTransientError} from '../services/apiError';
import {downloadPdf} from '../services/pdfDownloads';
import {useAppSelector} from './useAppStore';

export interface PdfSource {
  url: string;
  /** The FileSystem path of the offline copy. */
  path: string;
  /** Sends the customer's Bearer token. */
  isAuthorized?: boolean;
}

type PdfFileState =
  | {phase: 'checking' | 'ready' | 'offline'}
  | {phase: 'downloading'; fraction: number}
  | {phase: 'failed'; error: unknown};

/** Makes sure that `path` holds the PDF, and returns the progress and a function that tries again. */
export function usePdfFile({
  url,
  path,
  isAuthorized,
}: PdfSource): [PdfFileState, () => void] {
  const {
    platform: {fileSystem},
    sessionTokens,
    toasts,
  } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const [state, setState] = useState<PdfFileState>({phase: 'checking'});
  const [attemptCount, setAttemptCount] = useState(0);
  const retryDownload = useCallback(() => {
    setState({phase: 'checking'});
    setAttemptCount(count => count + 1);
  }, []);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const updateState = (nextState: PdfFileState): unknown =>
      signal.aborted || setState(nextState);
    const downloadFile = (headers: Record<string, string>): Promise<void> =>
      downloadPdf(fileSystem, {
        url,
        path,
        headers,
        signal,
        onProgress: (receivedBytes, totalBytes) =>
          updateState({
            phase: 'downloading',
            fraction: totalBytes ? receivedBytes / totalBytes : 0,
          }),
      });

    async function loadFile(): Promise<PdfFileState> {
      if (!(await fileSystem.hasFile(path))) {
        if (isOffline) {
          return {phase: 'offline'};
        }
        updateState({phase: 'downloading', fraction: 0});
        await (isAuthorized
          ? sessionTokens.runAuthorized(downloadFile)
          : downloadFile({}));
      }
      return {phase: 'ready'};
    }

    loadFile().then(updateState, (error: unknown) => {
      updateState({phase: 'failed', error});
      if (isTransientError(error)) {
        toasts.showError(error, retryDownload);
      }
    });
    return () => controller.abort();
  }, [
    attemptCount,
    fileSystem,
    isAuthorized,
    isOffline,
    path,
    retryDownload,
    sessionTokens,
    toasts,
    url,
  ]);

  return [state, retryDownload];
}
