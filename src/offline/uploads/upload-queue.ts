import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dependencies } from '@/device/device';
import { createFailureLogger } from '@/lib/logger';
import type { ApiClient } from '@/services/api-client';
import { openPersistedCollection, type RecordsById } from '@/stores/persisted-collection';
import { getFileExtension } from '@server/features/files/files.rules';
import { getNextSequence, sortBySequence } from '../sequence';
import { createTransferScheduler, type TransferContext } from '../transfer-scheduler';
import type { UserScopes } from '../user-scopes';
import { openDiscardedFiles } from './discarded-files';
import { sendUpload } from './send-upload';
import type { Upload } from './upload';

type UploadSource = Pick<Upload, 'purpose' | 'name' | 'mime'> & { uri: string };

export interface UploadQueue {
  store: StoreApi<RecordsById<Upload>>;
  /** The sent fraction of each active upload. Not persisted. */
  progressStore: StoreApi<RecordsById<number | undefined>>;
  /**
   * Copies the file into the app's storage and resolves to its file key. The next start removes the
   * upload unless a queued edit or a draft names that key.
   */
  enqueueUpload(source: UploadSource): Promise<string>;
  /** Sends a failed or uploaded file again, after the files that are waiting. */
  retryUpload(fileKey: string): Promise<void>;
  /** Deletes the records and copies of uploads that the server has attached. */
  removeUploads(fileKeys: string[]): Promise<void>;
  /** Cancels the uploads, and deletes their files on the phone and, unless attached, on the server. */
  discardUploads(fileKeys: string[]): Promise<void>;
  close(): Promise<void>;
}

export async function openUploadQueue(
  dependencies: Dependencies,
  api: ApiClient,
  scopes: UserScopes,
  /** Runs when the server has a file, while the queue still has its copy. */
  onUploaded: (upload: Upload, signal: AbortSignal) => Promise<void>,
): Promise<UploadQueue> {
  const { connectivity, fileSystem, keyValueStorage } = dependencies.device;
  const uploads = await openPersistedCollection<Upload>(keyValueStorage, scopes.uploads);
  const discardedFiles = await openDiscardedFiles(dependencies.device, api, scopes.discardedFiles);
  const progressStore = createStore<RecordsById<number | undefined>>(() => ({}));
  const offsetsById = new Map<string, number>();
  const listUploads = (): Upload[] => sortBySequence(uploads.listRecords());

  async function runTransfer(
    id: string,
    { signal, resetRetryCount }: TransferContext,
  ): Promise<void> {
    const upload = uploads.getRecord(id);
    if (!upload) return;
    const onProgress = (sentFraction: number): void =>
      progressStore.setState({ [id]: sentFraction });
    function onOffset(offset: number): void {
      if (offset > (offsetsById.get(id) ?? 0)) resetRetryCount();
      offsetsById.set(id, offset);
    }
    try {
      await sendUpload({ ...dependencies, api, signal, onProgress, onOffset }, upload);
      await onUploaded(upload, signal);
      await uploads.patchRecord(id, { status: 'uploaded' });
    } finally {
      progressStore.setState({ [id]: undefined });
    }
  }

  function getPendingFields(): Pick<Upload, 'sequence' | 'status' | 'errorCode'> {
    return { sequence: getNextSequence(uploads.listRecords()), status: 'pending', errorCode: null };
  }

  async function retryUpload(fileKey: string): Promise<void> {
    if (uploads.getRecord(fileKey)?.status === 'pending') return;
    await uploads.patchRecord(fileKey, getPendingFields());
  }

  async function removeUploads(fileKeys: string[]): Promise<void> {
    const removedUploads = fileKeys.flatMap((fileKey) => uploads.getRecord(fileKey) ?? []);
    if (removedUploads.length === 0) return;
    await uploads.removeRecords(removedUploads.map(({ id }) => id));
    // A copy that cannot be deleted now is deleted at the next start.
    for (const { path } of removedUploads)
      await fileSystem.deleteFile(path).catch(createFailureLogger('delete an upload copy'));
  }

  const scheduler = createTransferScheduler({
    api,
    connectivity,
    listRunnableIds: () =>
      listUploads().flatMap(({ id, status }) => (status === 'pending' ? id : [])),
    runTransfer,
    markFailed: (id, errorCode) => uploads.patchRecord(id, { status: 'failed', errorCode }),
    listRecords: listUploads,
    requeueRecord: retryUpload,
  });
  uploads.store.subscribe(scheduler.scheduleTransfers);
  scheduler.restoreTransfers();

  return {
    store: uploads.store,
    progressStore,
    async enqueueUpload({ uri, purpose, name, mime }) {
      const id = randomUUID();
      const path = `${scopes.uploads}/${id}.${getFileExtension(mime)}`;
      try {
        await fileSystem.importFile(uri, path);
        const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
        await uploads.putRecord({
          id,
          purpose,
          name,
          mime,
          sizeBytes,
          path,
          ...getPendingFields(),
        });
      } catch (error) {
        await fileSystem.deleteFile(path);
        throw error;
      }
      return id;
    },
    retryUpload,
    removeUploads,
    async discardUploads(fileKeys) {
      const queuedKeys = fileKeys.filter((fileKey) => uploads.getRecord(fileKey));
      // The requests are aborted first, so that none recreates the file after its deletion.
      await removeUploads(queuedKeys);
      for (const fileKey of queuedKeys)
        await discardedFiles.enqueueDeletion(fileKey).catch(createFailureLogger('discard a file'));
    },
    close() {
      discardedFiles.close();
      return scheduler.close();
    },
  };
}
