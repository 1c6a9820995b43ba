import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { FileSystem } from '../file-system';

const MAX_BUFFERED_MD5_BYTES = 128 * 1024 * 1024;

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

/**
 * `File.md5` reads in blocks, but on the JavaScript thread. The legacy call leaves that thread free,
 * but on iOS it loads the whole file into memory.
 */
async function readMd5(file: File): Promise<string | null | undefined> {
  if (Platform.OS === 'ios' && file.size > MAX_BUFFERED_MD5_BYTES) return file.md5;
  const info = await getInfoAsync(file.uri, { md5: true });
  return info.exists ? info.md5 : null;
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
    const md5 = await readMd5(getFile(path));
    if (!md5) throw new Error(`cannot calculate the MD5 of ${path}`);
    return md5;
  },
  getUri: async (path) => getFile(path).uri,
  getFreeBytes: async () => Paths.availableDiskSpace,
};
