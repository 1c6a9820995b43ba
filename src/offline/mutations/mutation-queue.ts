import { partialMatchKey } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import { isTransientErrorCode, type AppErrorCode } from '@/lib/app-error';
import { calculateRetryDelayMs, waitForDelay } from '@/lib/backoff';
import { memoizeByReference } from '@/lib/memoize-by-reference';
import type { ApiClient } from '@/services/api-client';
import { openPersistedCollection, type RecordsById } from '@/stores/persisted-collection';
import type { CacheUpdate } from '../cache/cache-update';
import type { PersistedCache } from '../cache/persisted-cache';
import { includeOwnEdits } from '../conflicts/deletion-conflicts';
import type { UploadQueue } from '../uploads/upload-queue';
import type { MutationDefinition, QueuedMutation, UnsentMutation } from './mutation';
import { createMutationLog } from './mutation-log';
import { omitRefusedChange } from './refused-mutation';
import { createRetryLoop } from './retry-loop';
import { sendMutation } from './send-mutation';
import { unknownMutation } from './unknown-mutation';

export interface MutationQueue {
  store: StoreApi<RecordsById<QueuedMutation>>;
  /** The id of the edit whose request is in flight. */
  sendingIdStore: StoreApi<string | null>;
  /** Why the queue waits to try again, such as an unreachable server. */
  errorStore: StoreApi<AppErrorCode | null>;
  /** The same array until an edit or an upload changes. */
  listMutations(): UnsentMutation[];
  /** The effects of all queued edits, in order. An unchanged edit keeps the identity of its effects. */
  listCacheUpdates(): CacheUpdate[];
  getDefinition(mutation: QueuedMutation): MutationDefinition<unknown>;
  /** Resolves when the edit is persisted and visible. It is sent in the background. */
  enqueueMutation<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void>;
  /** Replaces a record's unsent creation and its later edits, at the creation's index in the queue. */
  replaceCreation<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void>;
  retryMutation(mutation: QueuedMutation): Promise<void>;
  /** Sends a conflicting edit again, with the `payload` that its author decided on. */
  resolveConflict(mutation: QueuedMutation, payload: unknown): Promise<void>;
  /** Does nothing while the edit's request is in flight. */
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
  const updatesToRefetch: CacheUpdate[] = [];
  const definitionsByType = new Map(definitions.map((definition) => [definition.type, definition]));

  function getDefinition({ type }: QueuedMutation): MutationDefinition<unknown> {
    return definitionsByType.get(type) ?? unknownMutation;
  }

  function isReverted(mutation: UnsentMutation): boolean {
    const { id, operation, errorCode } = mutation;
    const { isRevertedOnFailure = operation === 'delete' } = getDefinition(mutation);
    if (!isRevertedOnFailure || errorCode === null) return false;
    // An upload resumes automatically after a transient error, but a failed request needs Retry.
    return !isTransientErrorCode(errorCode) || Boolean(entries.getRecord(id)?.errorCode);
  }

  const getCacheUpdates = memoizeByReference((mutation: QueuedMutation) =>
    getDefinition(mutation).getCacheUpdates(omitRefusedChange(mutation)),
  );
  const collectCacheUpdates = memoizeByReference((mutations: UnsentMutation[]) =>
    mutations
      .filter((mutation) => !isReverted(mutation))
      .flatMap(({ id }) => entries.getRecord(id) ?? [])
      .flatMap(getCacheUpdates),
  );

  function invalidateQueries(updates: CacheUpdate[]): void {
    void cache.queryClient.invalidateQueries({
      predicate: (query) =>
        updates.some(({ queryKey }) => partialMatchKey(query.queryKey, queryKey)),
    });
  }

  async function sendMutations(closeSignal: AbortSignal): Promise<void> {
    while (!closeSignal.aborted) {
      const mutation = await log.claimNextMutation();
      if (!mutation) break;
      const definition = getDefinition(mutation);
      const context = { api, cache, log, uploadQueue, definition, closeSignal };
      const result = await sendMutation(mutation, context).finally(log.releaseClaim);
      retryLoop.resetBackoff();

      if ((result === 'acknowledged' || result === 'failed') && !definition.isBackground) {
        const updates = getCacheUpdates(mutation);
        updatesToRefetch.push(...updates.filter(({ isExact }) => result === 'failed' || !isExact));
      }
      // Not left to `retryLoop`, whose delay ends at each new edit: typing would exhaust the attempts.
      if (result === 'serverError')
        await waitForDelay(calculateRetryDelayMs(mutation.serverErrorCount), closeSignal);
    }
    // One refetch for the whole batch replaces the phone's figures with the server's.
    invalidateQueries(updatesToRefetch.splice(0));
  }

  uploadQueue.store.subscribe(retryLoop.requestRun);
  retryLoop.requestRun();

  return {
    store: entries.store,
    sendingIdStore: log.claimStore,
    errorStore: retryLoop.errorStore,
    listMutations: log.listMutations,
    listCacheUpdates: () => collectCacheUpdates(log.listMutations()),
    getDefinition,
    async enqueueMutation(definition, payload) {
      if (!definitionsByType.has(definition.type))
        throw new Error(`mutation type ${definition.type} is not in mutationDefinitions`);
      await log.appendMutation(
        definition,
        includeOwnEdits(definition, payload, log.listMutations()),
      );
      retryLoop.requestRun();
    },
    async replaceCreation(definition, payload) {
      await log.replaceCreation(definition, payload);
      retryLoop.requestRun();
    },
    async retryMutation({ id, fileKeys }) {
      const uploads = uploadQueue.store.getState();
      const failedKeys = fileKeys.filter((fileKey) => uploads[fileKey]?.status === 'failed');
      await Promise.all(failedKeys.map(uploadQueue.retryUpload));
      await log.patchMutation(id, { errorCode: null, serverErrorCount: 0 });
      retryLoop.requestRun();
    },
    async resolveConflict({ id }, payload) {
      await log.patchMutation(id, { payload, errorCode: null, currentRecord: undefined });
      retryLoop.requestRun();
    },
    async discardMutation({ id }) {
      // A request whose response was lost may have changed the server's data.
      invalidateQueries((await log.discardMutation(id)).flatMap(getCacheUpdates));
      retryLoop.requestRun();
    },
    flushMutations() {
      retryLoop.resetBackoff();
      retryLoop.requestRun();
    },
    close: retryLoop.close,
  };
}
