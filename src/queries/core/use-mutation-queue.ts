import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeErrorCode } from '@/lib/error-messages';
import { logFailure } from '@/lib/logger';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition, UnsentMutation } from '@/offline/mutations/mutation';
import { useSession } from '@/session/session-context';

type EnqueueMutation = <Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
) => Promise<boolean>;

/** The returned function resolves to false, and shows a toast, when the edit could not be stored. */
function useQueueWrite(method: 'enqueueMutation' | 'replaceCreation'): EnqueueMutation {
  const { mutationQueue, toastStore } = useSession();
  return useCallback(
    async (definition, payload) => {
      try {
        await mutationQueue[method](definition, payload);
        return true;
      } catch (error) {
        logFailure('enqueue a mutation', error);
        toastStore.getState().showToast({ message: describeErrorCode('disk_full') });
        return false;
      }
    },
    [method, mutationQueue, toastStore],
  );
}

export function useEnqueueMutation(): EnqueueMutation {
  return useQueueWrite('enqueueMutation');
}

export function useReplaceCreation(): EnqueueMutation {
  return useQueueWrite('replaceCreation');
}

/** Renders again only when the result of `selectValue` changes. */
function useQueueSelector<Value>(selectValue: (mutations: UnsentMutation[]) => Value): Value {
  const { mutationQueue, uploadQueue } = useSession();
  const getValue = (): Value => selectValue(mutationQueue.listMutations());
  useStore(uploadQueue.store, getValue);
  return useStore(mutationQueue.store, getValue);
}

/** The effects of queued edits on the queries under `queryKey`. Other edits cause no render. */
export function usePendingCacheUpdates(queryKey: QueryKey): CacheUpdate[] {
  const { mutationQueue } = useSession();
  const isRelevant = (update: CacheUpdate): boolean =>
    partialMatchKey(queryKey, update.queryKey) || partialMatchKey(update.queryKey, queryKey);
  return useQueueSelector(useShallow(() => mutationQueue.listCacheUpdates().filter(isRelevant)));
}

/** The user's queued edits, in order. */
export function useUnsentEdits(): UnsentMutation[] {
  const { getDefinition } = useSession().mutationQueue;
  return useQueueSelector((edits) => edits).filter((edit) => !getDefinition(edit).isBackground);
}

/** Covers the edits of `recordId` and of the records that it owns. */
export function useSyncStatus(recordId: string): 'synced' | 'pending' | 'failed' {
  const { getDefinition } = useSession().mutationQueue;
  return useQueueSelector((mutations) => {
    const edits = mutations
      .filter((edit) => edit.recordId === recordId || edit.parentIds.includes(recordId))
      .filter((edit) => !getDefinition(edit).isBackground);
    if (edits.length === 0) return 'synced';
    return edits.some((edit) => edit.errorCode) ? 'failed' : 'pending';
  });
}
