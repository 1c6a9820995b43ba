import type { FileSystem } from '@/device/file-system';
import type { UploadQueue } from './upload-queue';

interface CleanupOptions {
  fileSystem: FileSystem;
  scope: string;
  /** Every stored record that can refer to an upload. */
  records: { fileKeys?: string[] }[];
}

/**
 * Removes the uploads that no record declares, and the copies that have no upload. Call it only while a
 * session opens: later, either can belong to a file that is being added.
 */
export async function removeUnusedUploads(
  uploadQueue: UploadQueue,
  { fileSystem, scope, records }: CleanupOptions,
): Promise<void> {
  const usedKeys = new Set(records.flatMap(({ fileKeys = [] }) => fileKeys));
  const fileKeys = Object.keys(uploadQueue.store.getState());
  await uploadQueue.discardUploads(fileKeys.filter((fileKey) => !usedKeys.has(fileKey)));

  const usedPaths = new Set(Object.values(uploadQueue.store.getState()).map(({ path }) => path));
  for (const fileName of await fileSystem.listFileNames(scope)) {
    const path = `${scope}/${fileName}`;
    if (!usedPaths.has(path)) await fileSystem.deleteFile(path);
  }
}
