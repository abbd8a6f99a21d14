import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../platform';

export type StorageFailure = 'read' | 'write';

// redux-persist stores a JSON object whose values are JSON strings.
function isParsableState(value: string): boolean {
  try {
    const fields: Record<string, string> = JSON.parse(value);
    Object.values(fields).forEach(field => JSON.parse(field));
    return true;
  } catch {
    return false;
  }
}

/**
 * The storage engine for redux-persist, which by itself overwrites a value that it
 * failed to read, and neither retries nor reports a failed write.
 */
export class StateStorage {
  private readonly unreadKeys = new Set<string>();
  private readonly unwrittenValues = new Map<string, string>();
  private readonly writeMutex = new Mutex();
  private isWriteFailing = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFailure: (failure: StorageFailure) => void,
  ) {}

  async getItem(key: string): Promise<string | null> {
    try {
      const value = await this.storage.getItem(key);
      if (value === null || isParsableState(value)) {
        return value;
      }
      await this.storage.setItem(`unparsable:${key}`, value);
    } catch {
      this.unreadKeys.add(key);
    }
    this.onFailure('read');
    return null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.unreadKeys.has(key)) {
      this.unwrittenValues.set(key, value);
      await this.writeValues();
    }
  }

  removeItem(key: string): Promise<void> {
    this.unwrittenValues.delete(key);
    return this.storage.removeItem(key);
  }

  /** Removes the stored values of `keys` that are outdated, which needs no free space. Their outstanding writes stay queued. */
  removeOutdatedValues(keys: string[]): Promise<void> {
    return this.writeMutex.runExclusive(() =>
      this.storage.removeMany(
        keys.filter(
          key => this.unwrittenValues.has(key) || this.unreadKeys.has(key),
        ),
      ),
    );
  }

  /** Writes every outstanding value, and resolves with whether storage holds the whole state. */
  writeValues(): Promise<boolean> {
    return this.writeMutex.runExclusive(async () => {
      try {
        for (const [key, value] of [...this.unwrittenValues]) {
          await this.storage.setItem(key, value);
          if (this.unwrittenValues.get(key) === value) {
            this.unwrittenValues.delete(key);
          }
        }
        this.isWriteFailing = false;
      } catch {
        if (!this.isWriteFailing) {
          this.onFailure('write');
        }
        this.isWriteFailing = true;
      }
      return !this.isWriteFailing && this.unreadKeys.size === 0;
    });
  }
}
