import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dependencies } from '@/device/device';
import type { ApiClient } from '@/services/api-client';
import { openPersistedCollection, type RecordsById } from '@/stores/persisted-collection';
import { getFileExtension } from '@server/features/files/files.rules';
import { getNextSequence, sortBySequence } from '../sequence';
import { createTransferScheduler } from '../transfer-scheduler';
import { sendUpload } from './send-upload';
import type { Upload } from './upload';

export type UploadSource = Pick<Upload, 'purpose' | 'name' | 'mime'> & { uri: string };

export interface UploadQueue {
  store: StoreApi<RecordsById<Upload>>;
  /** The sent fraction of each active upload. Not persisted. */
  progressStore: StoreApi<RecordsById<number | undefined>>;
  /** Copies the file into the app's storage and resolves to its file key. */
  enqueueUpload(source: UploadSource): Promise<string>;
  retryUpload(fileKey: string): Promise<void>;
  /** Cancels the uploads and deletes their copies. */
  removeUploads(fileKeys: string[]): Promise<void>;
  close(): Promise<void>;
}

export async function openUploadQueue(
  dependencies: Dependencies,
  api: ApiClient,
  scope: string,
): Promise<UploadQueue> {
  const { connectivity, fileSystem, keyValueStorage } = dependencies.device;
  const uploads = await openPersistedCollection<Upload>(keyValueStorage, scope);
  const progressStore = createStore<RecordsById<number | undefined>>(() => ({}));

  const scheduler = createTransferScheduler({
    connectivity,
    listRunnableIds: () =>
      sortBySequence(uploads.listRecords())
        .filter((upload) => upload.status === 'pending')
        .map((upload) => upload.id),
    async runTransfer(id, { signal }) {
      const upload = uploads.getRecord(id);
      if (!upload) return;
      const onProgress = (sentFraction: number): void =>
        progressStore.setState({ [id]: sentFraction });
      try {
        await api.runAuthorized((headers) =>
          sendUpload(dependencies, upload, { headers, signal, onProgress }),
        );
        await uploads.patchRecord(id, { status: 'uploaded' });
      } finally {
        progressStore.setState({ [id]: undefined });
      }
    },
    markFailed: (id, errorCode) => uploads.patchRecord(id, { status: 'failed', errorCode }),
  });
  uploads.store.subscribe(scheduler.scheduleTransfers);
  scheduler.scheduleTransfers();

  function getPendingFields(): Pick<Upload, 'sequence' | 'status' | 'errorCode'> {
    return { sequence: getNextSequence(uploads.listRecords()), status: 'pending', errorCode: null };
  }

  return {
    store: uploads.store,
    progressStore,
    async enqueueUpload({ uri, purpose, name, mime }) {
      const id = randomUUID();
      const path = `${scope}/${id}.${getFileExtension(mime)}`;
      await fileSystem.importFile(uri, path);
      const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
      await uploads.putRecord({ id, purpose, name, mime, sizeBytes, path, ...getPendingFields() });
      return id;
    },
    async retryUpload(fileKey) {
      if (uploads.getRecord(fileKey)?.status === 'pending') return;
      await uploads.patchRecord(fileKey, getPendingFields());
    },
    async removeUploads(fileKeys) {
      const removedUploads = fileKeys.flatMap((fileKey) => uploads.getRecord(fileKey) ?? []);
      for (const { id, path } of removedUploads) {
        await uploads.removeRecords([id]);
        await fileSystem.deleteFile(path);
      }
    },
    close: scheduler.close,
  };
}
