import { createStore, del, delMany, get, keys, promisifyRequest, set, update } from 'idb-keyval';
import { md5 } from 'js-md5';
import type { FileSystem } from '@/device/file-system';

/** Opens a transaction on idb-keyval's default store. */
const runTransaction = createStore('keyval-store', 'keyval');

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`file ${path} does not exist`);
  return blob;
}

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Stores each file as a blob in IndexedDB, under its path. */
export const browserFileSystem: FileSystem = {
  readText: async (path) => (await get<Blob>(path))?.text() ?? null,
  writeFile: (path, content) => set(path, new Blob([content as BlobPart])),
  appendBytes: (path, bytes) =>
    update<Blob>(path, (blob) => new Blob([blob ?? '', bytes as BlobPart])),
  importFile: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob()),
  async moveFile(sourcePath, targetPath) {
    const blob = await readBlob(sourcePath);
    await runTransaction('readwrite', (store) => {
      store.delete(sourcePath);
      store.put(blob, targetPath);
      return promisifyRequest(store.transaction);
    });
  },
  deleteFile: (path) => del(path),
  deleteDirectory: async (path) => delMany(await listPaths(path)),
  listFileNames: async (directoryPath) =>
    (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
  getFileSize: async (path) => (await get<Blob>(path))?.size ?? null,
  calculateMd5: async (path) => md5(await (await readBlob(path)).arrayBuffer()),
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
