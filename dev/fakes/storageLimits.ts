const MAX_VALUE_BYTES = 500 * 1024;
const textEncoder = new TextEncoder();

/** Returns the total UTF-8 size of the values. Throws when one exceeds the KeyValueStorage limit. */
export function measureEntries(entries: Record<string, string>): number {
  let totalBytes = 0;
  for (const [key, value] of Object.entries(entries)) {
    const byteCount = textEncoder.encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(
        `value of key ${key} must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
      );
    }
    totalBytes += byteCount;
  }
  return totalBytes;
}

/** Has the message that AsyncStorage's SQLite database reports. */
export function createDiskFullError(): Error {
  return new Error('database or disk is full (code 13 SQLITE_FULL)');
}
