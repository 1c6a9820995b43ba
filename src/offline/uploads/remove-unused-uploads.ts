import type { StoreApi } from 'zustand/vanilla';
import type { FileSystem } from '@/device/file-system';
import type { UploadQueue } from './upload-queue';

interface CleanupOptions {
  fileSystem: FileSystem;
  scope: string;
  /** A file key anywhere in these stores keeps its upload, also inside a lesson's Markdown. */
  referenceStores: Pick<StoreApi<unknown>, 'getState'>[];
}

/**
 * Removes the uploads that nothing names, and the copies that have no upload. Call it only while a
 * session opens: later, either can belong to a file that is being added.
 */
export async function removeUnusedUploads(
  uploadQueue: UploadQueue,
  { fileSystem, scope, referenceStores }: CleanupOptions,
): Promise<void> {
  const referenceText = JSON.stringify(referenceStores.map((store) => store.getState()));
  const fileKeys = Object.keys(uploadQueue.store.getState());
  await uploadQueue.removeUploads(fileKeys.filter((fileKey) => !referenceText.includes(fileKey)));

  const usedPaths = new Set(Object.values(uploadQueue.store.getState()).map(({ path }) => path));
  for (const fileName of await fileSystem.listFileNames(scope)) {
    const path = `${scope}/${fileName}`;
    if (!usedPaths.has(path)) await fileSystem.deleteFile(path);
  }
}
