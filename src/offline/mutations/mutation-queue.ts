import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import { getErrorCode, isTransientErrorCode } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import { openPersistedCollection, type RecordsById } from '@/stores/persisted-collection';
import type { PersistedCache } from '../cache/persisted-cache';
import type { UploadQueue } from '../uploads/upload-queue';
import type { MutationDefinition, QueuedMutation } from './mutation';
import { createMutationLog } from './mutation-log';
import { createRetryLoop } from './retry-loop';

const MAX_SERVER_ERROR_COUNT = 3;

export interface MutationQueue {
  store: StoreApi<RecordsById<QueuedMutation>>;
  getDefinition(mutation: QueuedMutation): MutationDefinition<unknown>;
  /** Resolves when the edit is persisted and visible. It is sent in the background. */
  enqueueMutation<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void>;
  retryMutation(mutation: QueuedMutation): Promise<void>;
  discardMutation(mutation: QueuedMutation): Promise<void>;
  /** Sends waiting edits now instead of after the backoff delay. */
  flushMutations(): void;
  close(): void;
}

interface MutationQueueOptions {
  device: Device;
  scope: string;
  api: ApiClient;
  cache: PersistedCache;
  uploadQueue: UploadQueue;
  definitions: MutationDefinition<unknown>[];
}

export async function openMutationQueue(options: MutationQueueOptions): Promise<MutationQueue> {
  const { device, scope, api, cache, uploadQueue, definitions } = options;
  const entries = await openPersistedCollection<QueuedMutation>(device.keyValueStorage, scope);
  const log = createMutationLog(entries, uploadQueue);
  const retryLoop = createRetryLoop(device.connectivity, sendMutations);
  const changedQueryKeys: QueryKey[] = [];

  function getDefinition({ type }: QueuedMutation): MutationDefinition<unknown> {
    const definition = definitions.find((candidate) => candidate.type === type);
    if (!definition) throw new Error(`mutation type ${type} is not in mutationDefinitions`);
    return definition;
  }

  /** Marks a refused edit as failed. Rethrows `error` when the edit should be sent again. */
  async function handleFailure(mutation: QueuedMutation, error: unknown): Promise<void> {
    const errorCode = getErrorCode(error);
    if (errorCode === 'internal_error') {
      const serverErrorCount = mutation.serverErrorCount + 1;
      await entries.patchRecord(mutation.id, { serverErrorCount });
      if (serverErrorCount < MAX_SERVER_ERROR_COUNT) throw error;
    } else if (isTransientErrorCode(errorCode) || errorCode === 'session_ended') {
      throw error;
    }
    if (getDefinition(mutation).isBackground) await log.removeMutation(mutation);
    else await entries.patchRecord(mutation.id, { errorCode });
  }

  async function sendMutation(mutation: QueuedMutation, closeSignal: AbortSignal): Promise<void> {
    const definition = getDefinition(mutation);
    try {
      await definition.sendRequest(api, mutation.payload);
    } catch (error) {
      const isAlreadyDeleted =
        definition.operation === 'delete' && getErrorCode(error) === 'not_found';
      if (!isAlreadyDeleted && !closeSignal.aborted) return handleFailure(mutation, error);
    }
    // The storage of a closed queue may already be deleted, or in use by the user's next session.
    if (closeSignal.aborted) return;

    const updates = definition.getCacheUpdates(mutation.payload);
    await cache.commitUpdates(updates);
    await log.removeMutation(mutation);
    if (!definition.isBackground)
      changedQueryKeys.push(...updates.map((update) => update.queryKey));
  }

  async function sendMutations(closeSignal: AbortSignal): Promise<void> {
    while (!closeSignal.aborted) {
      const mutation = await log.claimMutation();
      if (!mutation) break;
      await sendMutation(mutation, closeSignal).finally(log.releaseClaim);
      retryLoop.resetBackoff();
    }
    // One refetch for the whole batch replaces the phone's figures with the server's.
    const queryKeys = changedQueryKeys.splice(0);
    void cache.queryClient.invalidateQueries({
      predicate: (query) => queryKeys.some((queryKey) => partialMatchKey(query.queryKey, queryKey)),
    });
  }

  uploadQueue.store.subscribe(retryLoop.requestRun);
  retryLoop.requestRun();

  return {
    store: entries.store,
    getDefinition,
    async enqueueMutation(definition, payload) {
      await log.appendMutation(definition, payload);
      retryLoop.requestRun();
    },
    async retryMutation({ id, fileKeys }) {
      // The server deletes a file that stays unattached, so an uploaded one is sent again too.
      for (const fileKey of fileKeys) await uploadQueue.retryUpload(fileKey);
      await entries.patchRecord(id, { errorCode: null, serverErrorCount: 0 });
      retryLoop.requestRun();
    },
    async discardMutation(mutation) {
      if (getDefinition(mutation).operation === 'create')
        await log.removeOwnedMutations(mutation.recordId);
      else await log.removeMutation(mutation);
      retryLoop.requestRun();
    },
    flushMutations: retryLoop.requestRun,
    close: retryLoop.close,
  };
}
