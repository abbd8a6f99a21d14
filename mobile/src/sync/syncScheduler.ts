import type {Mutex} from 'async-mutex';
import type {Unsubscribe} from '../platform';
import {ApiError} from '../services/apiError';
import {createEmitter} from '../utils/emitter';
import {downloadCatalogue} from './downloadCatalogue';
import type {CatalogueSyncOptions, SyncStatus} from './types';

export const SYNC_INTERVAL_MS = 12 * 60 * 60 * 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 30 * 60 * 1000;

/** Returns 0 before the first failure, and then doubles. */
function calculateBackoffMs(failureCount: number): number {
  return failureCount === 0
    ? 0
    : Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        MAX_RETRY_DELAY_MS,
      );
}

interface Run {
  controller: AbortController;
  result: Promise<SyncStatus>;
}

/** Decides when the catalogue downloads, runs one download at a time, and reports its status. */
export class SyncScheduler {
  readonly statusChanges = createEmitter();
  status: SyncStatus = {phase: 'idle'};
  private readonly options: CatalogueSyncOptions;
  private readonly queue: Mutex;
  private run: Run | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private isMobileDataAllowed = false;
  private failureCount = 0;
  private corruptionCount = 0;

  constructor(options: CatalogueSyncOptions, queue: Mutex) {
    this.options = options;
    this.queue = queue;
  }

  startSchedule(): Unsubscribe {
    this.isStarted = true;
    const unsubscribe = this.options.repository.subscribeToCorruption(() =>
      this.scheduleRecovery(),
    );
    void this.runSync();
    return () => {
      this.isStarted = false;
      unsubscribe();
      clearTimeout(this.timer);
      this.run?.controller.abort();
    };
  }

  checkSchedule(): void {
    if (this.run) {
      if (this.getWaitingStatus()) {
        this.run.controller.abort();
      }
    } else if (this.status.phase !== 'idle' || this.isSyncDue()) {
      void this.runSync();
    }
  }

  runSync(allowMobileData = false): Promise<SyncStatus> {
    this.isMobileDataAllowed ||= allowMobileData;
    if (this.run) {
      return this.run.result;
    }
    clearTimeout(this.timer);
    const waitingStatus = this.getWaitingStatus();
    if (waitingStatus) {
      return Promise.resolve(this.setStatus(waitingStatus));
    }
    const controller = new AbortController();
    const {signal} = controller;
    const result = downloadCatalogue({
      ...this.options,
      queue: this.queue,
      signal,
      onProgress: status => this.setStatus(status),
    }).then(
      () => this.handleSuccess(),
      (error: unknown) =>
        signal.aborted ? this.handleAbort() : this.handleFailure(error),
    );
    this.run = {controller, result};
    this.setStatus({phase: 'downloading', completedCount: 0, totalCount: 0});
    return result;
  }

  private handleSuccess(): SyncStatus {
    this.run = null;
    this.failureCount = 0;
    this.isMobileDataAllowed = false;
    this.scheduleRun(SYNC_INTERVAL_MS);
    return this.setStatus({phase: 'idle'});
  }

  private handleAbort(): SyncStatus | Promise<SyncStatus> {
    this.run = null;
    // An allowed network can return before the aborted request settles.
    return this.isStarted
      ? this.runSync()
      : this.setStatus(this.getWaitingStatus() ?? {phase: 'idle'});
  }

  private handleFailure(error: unknown): SyncStatus {
    this.run = null;
    this.scheduleRun(calculateBackoffMs(++this.failureCount));
    const reason = error instanceof ApiError ? 'network' : 'storage';
    return this.setStatus(this.getWaitingStatus() ?? {phase: 'failed', reason});
  }

  /** Backs off, so that storage which corrupts every copy cannot cause a download loop. */
  private async scheduleRecovery(): Promise<void> {
    await this.run?.result;
    if (this.status.phase === 'idle' && this.isSyncDue()) {
      this.scheduleRun(calculateBackoffMs(this.corruptionCount++));
    }
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) {
      this.timer = setTimeout(() => this.runSync(), delayMs);
    }
  }

  private isSyncDue(): boolean {
    const {repository, getNowMs = Date.now} = this.options;
    const {lastSyncAtMs} = repository.getSnapshot();
    const elapsedMs = getNowMs() - (lastSyncAtMs ?? -Infinity);
    // A negative interval means that the device clock changed, so the real one is unknown.
    const isOutdated = elapsedMs < 0 || elapsedMs >= SYNC_INTERVAL_MS;
    return isOutdated || repository.getSyncCursor().since === null;
  }

  /** Returns null when the conditions allow a download. */
  private getWaitingStatus(): SyncStatus | null {
    const {connectionType, mobileDataSync} = this.options.getConditions();
    if (connectionType === 'offline') {
      return {phase: 'waiting', reason: 'offline'};
    }
    return connectionType === 'wifi' ||
      mobileDataSync ||
      this.isMobileDataAllowed
      ? null
      : {phase: 'waiting', reason: 'wifi_required'};
  }

  private setStatus(status: SyncStatus): SyncStatus {
    if (JSON.stringify(status) !== JSON.stringify(this.status)) {
      this.status = status;
      this.statusChanges.emit();
    }
    return status;
  }
}
