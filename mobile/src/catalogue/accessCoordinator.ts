import {Mutex, Semaphore} from 'async-mutex';
import {createEmitter} from '../utils/emitter';
import {UnreadableShardError} from './storage/shardStore';

const MAX_READER_COUNT = 64;

/**
 * Orders access to the database, and records when any access meets an unreadable shard. Reads run
 * together. One write at a time prepares beside them, and excludes them only while it commits.
 */
export class AccessCoordinator {
  readonly corruptions = createEmitter();
  /** The first failed read, kept until the stored catalogue is replaced. */
  corruptionError: UnreadableShardError | null = null;
  private readonly readPermits = new Semaphore(MAX_READER_COUNT);
  private readonly writeMutex = new Mutex();

  runRead<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.readPermits.runExclusive(() => this.detectCorruption(task));
  }

  runWrite(task: () => Promise<void>): Promise<void> {
    return this.writeMutex.runExclusive(() => this.detectCorruption(task));
  }

  runCommit(task: () => Promise<void>): Promise<void> {
    return this.readPermits.runExclusive(task, MAX_READER_COUNT);
  }

  private async detectCorruption<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await task();
    } catch (error) {
      if (error instanceof UnreadableShardError && !this.corruptionError) {
        this.corruptionError = error;
        this.corruptions.emit();
      }
      throw error;
    }
  }
}
