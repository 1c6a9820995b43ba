import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import type { FileSystem } from '../file-system';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareTargetFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFileSystem: FileSystem = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  async writeFile(path, content) {
    prepareTargetFile(path).write(content);
  },
  async appendBytes(path, bytes) {
    const file = prepareTargetFile(path);
    file.write(bytes, { append: file.exists });
  },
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
    // `File.md5` blocks the JavaScript thread; the legacy call does not.
    const info = await getInfoAsync(getFile(path).uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error(`cannot calculate the MD5 of ${path}`);
    return info.md5;
  },
  getUri: async (path) => getFile(path).uri,
  getFreeBytes: async () => Paths.availableDiskSpace,
};
