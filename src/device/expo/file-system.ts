import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';
import type { FileSystem } from '../file-system';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareTargetFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/**
 * On a full disk a handle throws, whereas `File.write` can silently write only part of `bytes` on
 * Android, and with `append` raises an Objective-C exception on iOS.
 */
function writeBytes(path: string, bytes: Uint8Array, mode: FileMode): void {
  const file = prepareTargetFile(path);
  if (!file.exists) file.create();
  const handle = file.open(mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const expoFileSystem: FileSystem = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  async writeFile(path, content) {
    if (typeof content === 'string') prepareTargetFile(path).write(content);
    else writeBytes(path, content, FileMode.Truncate);
  },
  appendBytes: async (path, bytes) => writeBytes(path, bytes, FileMode.Append),
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareTargetFile(path), { overwrite: true });
  },
  async moveFile(sourcePath, targetPath) {
    await getFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async calculateMd5(path) {
    // `File.md5` would run on the JavaScript thread.
    const info = await getInfoAsync(getFile(path).uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error(`cannot calculate the MD5 of ${path}`);
    return info.md5;
  },
  getUri: async (path) => getFile(path).uri,
  // `Paths.availableDiskSpace` excludes the space that iOS frees on demand.
  getFreeBytes: () => getFreeDiskStorageAsync(),
};
