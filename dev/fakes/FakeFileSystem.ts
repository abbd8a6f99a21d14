import type {DownloadRequest, FileSystem} from '../../mobile/src/platform';

interface FakeResponse {
  status: number;
  body: string;
  /** Writes `body` and then rejects, as a connection that is cut does. */
  isTruncated?: boolean;
}

export function isWithinPath(filePath: string, parentPath: string): boolean {
  return filePath === parentPath || filePath.startsWith(`${parentPath}/`);
}

export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, string>();
  /** Download responses by URL. Any other URL rejects as a network failure. */
  readonly responses = new Map<string, FakeResponse>();
  readonly downloadRequests: DownloadRequest[] = [];

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readTextFile(path: string): Promise<string> {
    const text = this.files.get(path);
    if (text === undefined) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return text;
  }

  async readFileHeader(path: string, byteCount: number): Promise<string> {
    return (await this.readTextFile(path)).slice(0, byteCount);
  }

  async writeTextFile(path: string, text: string): Promise<void> {
    this.files.set(path, text);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.files.set(destinationPath, await this.readTextFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    [...this.files.keys()]
      .filter(filePath => isWithinPath(filePath, path))
      .forEach(filePath => this.files.delete(filePath));
  }

  async downloadFile(request: DownloadRequest): Promise<{status: number}> {
    this.downloadRequests.push(request);
    const response = this.responses.get(request.url);
    if (!response || request.signal.aborted) {
      throw new Error(`download of ${request.url} failed`);
    }
    this.files.set(request.path, response.body);
    request.onProgress(response.body.length, response.body.length);
    if (response.isTruncated) {
      throw new Error(`response body of ${request.url} is truncated`);
    }
    return {status: response.status};
  }
}
