import type {KeyValueStorage} from '../../mobile/src/platform';
import {createDiskFullError, measureEntries} from './storageLimits';

export class FakeKeyValueStorage implements KeyValueStorage {
  /** The stored values. Edit them directly to simulate corruption. */
  readonly values = new Map<string, string>();
  /** UTF-8 bytes of the values of all successful writes. */
  bytesWritten = 0;
  shouldFailReads = false;
  /** Simulates a full disk: `setItem` and `setMany` reject, and removals succeed. */
  shouldFailWrites = false;

  async getItem(key: string): Promise<string | null> {
    this.assertReadable();
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({[key]: value});
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.assertReadable();
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.shouldFailWrites) {
      throw createDiskFullError();
    }
    this.bytesWritten += measureEntries(entries);
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.values.keys()];
  }

  private assertReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    }
  }
}
