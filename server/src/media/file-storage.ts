import { mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** `upload` is the file as received, and exists only until processing has written the others. */
export type StoragePaths = Record<'upload' | 'original' | 'thumbnail' | 'text', string>;

/** An entry is one directory that holds a file's variants, named by a random `storageId`. */
export interface FileStorage {
  getPaths(storageId: string): StoragePaths;
  createEntry(storageId: string): Promise<void>;
  /** Removes `upload` and flushes the variants, so that they survive a power loss. */
  finalizeEntry(storageId: string): Promise<void>;
  deleteEntry(storageId: string): Promise<void>;
  listStorageIds(): Promise<string[]>;
  getLastWriteTime(storageId: string): Promise<Date>;
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStorage(mediaDirectory: string): FileStorage {
  const rootDirectory = resolve(mediaDirectory, 'files');
  mkdirSync(rootDirectory, { recursive: true });

  const getPaths = (storageId: string): StoragePaths => ({
    upload: join(rootDirectory, storageId, 'upload'),
    original: join(rootDirectory, storageId, 'original'),
    thumbnail: join(rootDirectory, storageId, 'thumbnail'),
    text: join(rootDirectory, storageId, 'text'),
  });

  async function listEntryPaths(storageId: string): Promise<string[]> {
    const directory = join(rootDirectory, storageId);
    const fileNames = await readdir(directory);
    return [directory, ...fileNames.map((fileName) => join(directory, fileName))];
  }

  return {
    getPaths,
    createEntry: (storageId) => mkdir(join(rootDirectory, storageId)),
    async finalizeEntry(storageId) {
      await rm(getPaths(storageId).upload, { force: true });
      await Promise.all([rootDirectory, ...(await listEntryPaths(storageId))].map(flushToDisk));
    },
    deleteEntry: (storageId) =>
      rm(join(rootDirectory, storageId), { recursive: true, force: true, maxRetries: 3 }),
    listStorageIds: () => readdir(rootDirectory),
    async getLastWriteTime(storageId) {
      const paths = await listEntryPaths(storageId);
      const stats = await Promise.all(paths.map((path) => stat(path)));
      return new Date(Math.max(...stats.map(({ mtimeMs }) => mtimeMs)));
    },
  };
}
