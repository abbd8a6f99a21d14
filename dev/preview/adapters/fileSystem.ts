import {createStore, del, delMany, get, keys, set} from 'idb-keyval';
import type {DownloadRequest, FileSystem} from '../../../mobile/src/platform';
import {isWithinPath} from '../../fakes/FakeFileSystem';
import {getDeviceState} from '../device/deviceStore';

export const fileStore = createStore('voltagora-files', 'files');

export async function readFileBytes(path: string): Promise<Uint8Array> {
  const bytes = await get<Uint8Array>(path, fileStore);
  if (!bytes) {
    throw new Error(`ENOENT: no file at path ${path}`);
  }
  return bytes;
}

async function writeFileBytes(path: string, bytes: Uint8Array): Promise<void> {
  if (getDeviceState().isDiskFull) {
    throw new Error(`ENOSPC: no space left on device for path ${path}`);
  }
  await set(path, bytes, fileStore);
}

async function downloadFile({
  url,
  path,
  headers,
  signal,
  onProgress,
}: DownloadRequest): Promise<{status: number}> {
  const response = await fetch(url, {headers, signal, cache: 'no-store'});
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes, totalBytes);
      controller.enqueue(chunk);
    },
  });
  const body = response.body?.pipeThrough(progressStream);
  await writeFileBytes(path, await new Response(body).bytes());
  return {status: response.status};
}

export const fileSystem: FileSystem = {
  hasFile: async path => (await keys(fileStore)).includes(path),
  readTextFile: async path =>
    new TextDecoder().decode(await readFileBytes(path)),
  readFileHeader: async (path, byteCount) =>
    String.fromCharCode(...(await readFileBytes(path)).subarray(0, byteCount)),
  writeTextFile: (path, text) =>
    writeFileBytes(path, new TextEncoder().encode(text)),
  async moveFile(sourcePath, destinationPath) {
    await set(destinationPath, await readFileBytes(sourcePath), fileStore);
    await del(sourcePath, fileStore);
  },
  async removePath(path) {
    const filePaths = await keys<string>(fileStore);
    await delMany(
      filePaths.filter(filePath => isWithinPath(filePath, path)),
      fileStore,
    );
  },
  downloadFile,
};
