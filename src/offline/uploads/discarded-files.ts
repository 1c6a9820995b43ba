import type { Device } from '@/device/device';
import { getErrorCode, isTransientErrorCode } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import { openPersistedCollection } from '@/stores/persisted-collection';
import { createRetryLoop } from '../mutations/retry-loop';

interface DiscardedFiles {
  /** Deletes the server's file or partial upload of `fileKey`, now or at the next connection. */
  enqueueDeletion(fileKey: string): Promise<void>;
  close(): void;
}

async function deleteServerFile(api: ApiClient, key: string, signal: AbortSignal): Promise<void> {
  try {
    await api.DELETE('/files/{key}', { params: { path: { key } }, signal });
  } catch (error) {
    // A refusal means that the server has no such file, or that a record refers to it.
    const errorCode = getErrorCode(error);
    if (isTransientErrorCode(errorCode) || errorCode === 'session_ended') throw error;
  }
}

export async function openDiscardedFiles(
  { connectivity, keyValueStorage }: Device,
  api: ApiClient,
  scope: string,
): Promise<DiscardedFiles> {
  const files = await openPersistedCollection<{ id: string }>(keyValueStorage, scope);
  const retryLoop = createRetryLoop(connectivity, async (closeSignal) => {
    for (const { id } of files.listRecords()) {
      await deleteServerFile(api, id, closeSignal);
      await files.removeRecords([id]);
    }
  });
  retryLoop.requestRun();

  return {
    async enqueueDeletion(fileKey) {
      await files.putRecord({ id: fileKey });
      retryLoop.requestRun();
    },
    close: retryLoop.close,
  };
}
