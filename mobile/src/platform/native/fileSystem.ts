import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  readFile,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../storagePorts';
import {downloadToFile} from './downloadToFile';

/** Returns the absolute form of a FileSystem path. */
export function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

async function createParentDirectory(path: string): Promise<void> {
  // The files are copies of downloads, which Apple requires to stay out of iCloud backups.
  await mkdir(resolvePath(path).replace(/\/[^/]*$/, ''), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

async function removePath(path: string): Promise<void> {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path));
  }
}

export const fileSystem: FileSystem = {
  hasFile: path => exists(resolvePath(path)),
  readTextFile: path => readFile(resolvePath(path), 'utf8'),
  readFileHeader: (path, byteCount) =>
    read(resolvePath(path), byteCount, 0, 'ascii'),
  async writeTextFile(path, text) {
    await createParentDirectory(path);
    await writeFile(resolvePath(path), text, 'utf8');
  },
  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    // iOS refuses to move onto an existing file.
    await removePath(destinationPath);
    await moveFile(resolvePath(sourcePath), resolvePath(destinationPath));
  },
  removePath,
  async downloadFile(request) {
    await createParentDirectory(request.path);
    return downloadToFile(
      {...request, path: resolvePath(request.path)},
      {downloadFile, stopDownload},
    );
  },
};
