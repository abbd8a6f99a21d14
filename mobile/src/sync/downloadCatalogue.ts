import type {Mutex} from 'async-mutex';
import {UnreadableShardError} from '../catalogue/storage/shardStore';
import {TimeSlicer} from '../catalogue/timeSlicing';
import type {CatalogueRepository, SyncCursor} from '../catalogue/types';
import {ApiError, hasErrorCode} from '../services/apiError';
import type {CatalogueRemote, SyncStatus} from './types';

const FULL_DOWNLOAD_START: SyncCursor = {since: null, cursor: null};

export interface DownloadOptions {
  repository: CatalogueRepository;
  remote: CatalogueRemote;
  /** Held from each request until its response is stored. */
  queue: Mutex;
  signal: AbortSignal;
  onProgress(status: SyncStatus): void;
}

interface PageOutcome {
  totalCount: number;
  /** True when the page was a whole response, and so one snapshot of the server. */
  isConsistent: boolean;
}

async function downloadPage(
  options: DownloadOptions,
  request: SyncCursor,
): Promise<PageOutcome> {
  const {repository, remote, signal} = options;
  if (signal.aborted) {
    throw new ApiError('cancelled');
  }
  const slicer = new TimeSlicer();
  const page = await remote.fetchPage(request, signal);
  if (slicer.isSliceOver()) {
    // Parsing the response has used the current task.
    await slicer.yieldToEventLoop();
  }
  if (page.nextCursor !== null && page.nextCursor === request.cursor) {
    throw new ApiError('invalid_response');
  }
  await repository.applySyncPage(page, request);
  const totalCount = page.productCount;
  const isConsistent = request.cursor === null && page.nextCursor === null;
  options.onProgress({
    phase: 'downloading',
    completedCount:
      page.nextCursor === null
        ? totalCount
        : Math.min(repository.getReceivedCount(), totalCount),
    totalCount,
  });
  return {totalCount, isConsistent};
}

/** The pages of one response come from different moments, so deltas follow until one fits in a page. */
async function downloadFrom(
  options: DownloadOptions,
  firstRequest: SyncCursor,
): Promise<void> {
  const {repository, queue, onProgress} = options;
  let outcome = await queue.runExclusive(() =>
    downloadPage(options, firstRequest),
  );
  while (!outcome.isConsistent) {
    outcome = await queue.runExclusive(() =>
      downloadPage(options, repository.getSyncCursor()),
    );
  }
  const {totalCount} = outcome;
  onProgress({phase: 'indexing', completedCount: totalCount, totalCount});
  await queue.runExclusive(() => repository.completeSync());
}

/**
 * Brings the repository up to date from its stored cursor. Starts again from nothing, once, when
 * the server rejects that cursor or a stored shard is unreadable.
 */
export async function downloadCatalogue(
  options: DownloadOptions,
): Promise<void> {
  try {
    await downloadFrom(options, options.repository.getSyncCursor());
  } catch (error) {
    const needsFullDownload =
      error instanceof UnreadableShardError ||
      hasErrorCode(error, 'resync_required', 'validation_failed');
    if (!needsFullDownload) {
      throw error;
    }
    await downloadFrom(options, FULL_DOWNLOAD_START);
  }
}
