/** Durable string storage. A value must stay under 500 KB of UTF-8. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export const SECRET_KEYS = [
  'refreshToken',
  'deviceToken',
  'pendingRevocations',
] as const;
export type SecretKey = (typeof SECRET_KEYS)[number];

/** The platform keychain. Items can outlive an uninstall, and a read can reject. */
export interface SecureStorage {
  getSecret(key: SecretKey): Promise<string | null>;
  setSecret(key: SecretKey, value: string): Promise<void>;
  removeSecret(key: SecretKey): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/**
 * Private app files. Each `path` is relative to the app's document directory,
 * and a write creates missing parent directories.
 */
export interface FileSystem {
  hasFile(path: string): Promise<boolean>;
  readTextFile(path: string): Promise<string>;
  /** Returns the first `byteCount` bytes as ASCII. */
  readFileHeader(path: string, byteCount: number): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  /** Replaces `destinationPath` when it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /**
   * Resolves with any HTTP status once the body is complete. Rejects on a network
   * failure, a truncated body or an abort, and can then leave a partial file.
   * The caller applies a timeout through `signal`.
   */
  downloadFile(request: DownloadRequest): Promise<{status: number}>;
}
