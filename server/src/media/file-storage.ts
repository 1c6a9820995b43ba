import { mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { hasErrorCode } from '../system-errors.ts';

/** `upload` is the file as received, and exists only until processing has written the others. */
export type StoragePaths = Record<'upload' | 'original' | 'thumbnail' | 'text', string>;

/**
 * An entry is one directory that holds a file's variants, named by a random `storageId`. It is
 * pending from its creation until it is committed. Clean-up considers only pending entries, so a
 * server that starts on an empty or outdated database deletes no stored file.
 */
export interface FileStorage {
  getPaths(storageId: string): StoragePaths;
  createEntry(storageId: string): Promise<void>;
  /** Removes `upload` and flushes the variants, so that they survive a power loss. */
  flushEntry(storageId: string): Promise<void>;
  commitEntry(storageId: string): Promise<void>;
  deleteEntry(storageId: string): Promise<void>;
  listPendingIds(createdBefore: Date): Promise<string[]>;
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

async function isModifiedBefore(path: string, time: Date): Promise<boolean> {
  try {
    return (await stat(path)).mtime < time;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return false;
    throw error;
  }
}

export function createDiskFileStorage(mediaDirectory: string): FileStorage {
  const entriesDirectory = resolve(mediaDirectory, 'files');
  const markersDirectory = resolve(mediaDirectory, 'pending');
  mkdirSync(entriesDirectory, { recursive: true });
  mkdirSync(markersDirectory, { recursive: true });

  const getEntryPath = (storageId: string): string => join(entriesDirectory, storageId);
  const getMarkerPath = (storageId: string): string => join(markersDirectory, storageId);
  const getPaths = (storageId: string): StoragePaths => ({
    upload: join(getEntryPath(storageId), 'upload'),
    original: join(getEntryPath(storageId), 'original'),
    thumbnail: join(getEntryPath(storageId), 'thumbnail'),
    text: join(getEntryPath(storageId), 'text'),
  });

  return {
    getPaths,
    async createEntry(storageId) {
      await writeFile(getMarkerPath(storageId), '');
      await mkdir(getEntryPath(storageId));
    },
    async flushEntry(storageId) {
      await rm(getPaths(storageId).upload, { force: true });
      const entryPath = getEntryPath(storageId);
      const variantPaths = (await readdir(entryPath)).map((name) => join(entryPath, name));
      await Promise.all([...variantPaths, entryPath, entriesDirectory].map(flushToDisk));
    },
    commitEntry: (storageId) => rm(getMarkerPath(storageId), { force: true }),
    async deleteEntry(storageId) {
      await rm(getEntryPath(storageId), { recursive: true, force: true, maxRetries: 3 });
      await rm(getMarkerPath(storageId), { force: true });
    },
    async listPendingIds(createdBefore) {
      const storageIds: string[] = [];
      for (const id of await readdir(markersDirectory)) {
        if (await isModifiedBefore(getMarkerPath(id), createdBefore)) storageIds.push(id);
      }
      return storageIds;
    },
  };
}
