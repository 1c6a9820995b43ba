import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeErrorCode } from '@/lib/error-messages';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type {
  MutationDefinition,
  QueuedMutation,
  UnsentMutation,
} from '@/offline/mutations/mutation';
import { listUnsentMutations } from '@/offline/mutations/mutation-order';
import { useSession } from '@/providers/session-context';

type EnqueueMutation = <Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
) => Promise<boolean>;

/** The returned function resolves to false, and shows a toast, when the edit could not be stored. */
export function useEnqueueMutation(): EnqueueMutation {
  const { mutationQueue, toastStore } = useSession();
  return useCallback(
    async (definition, payload) => {
      try {
        await mutationQueue.enqueueMutation(definition, payload);
        return true;
      } catch (error) {
        console.warn(error);
        toastStore.getState().showToast({ message: describeErrorCode('disk_full') });
        return false;
      }
    },
    [mutationQueue, toastStore],
  );
}

/** The effects of queued edits on the queries under `queryKey`. Other edits cause no render. */
export function usePendingCacheUpdates(queryKey: QueryKey): CacheUpdate[] {
  const { mutationQueue } = useSession();
  const isRelevant = (update: CacheUpdate): boolean =>
    partialMatchKey(queryKey, update.queryKey) || partialMatchKey(update.queryKey, queryKey);
  return useStore(
    mutationQueue.store,
    useShallow(() => mutationQueue.listCacheUpdates().filter(isRelevant)),
  );
}

/** The user's queued edits, in order. An edit that `isIncluded` rejects causes no render. */
export function useUnsentEdits(
  isIncluded: (edit: QueuedMutation) => boolean = () => true,
): UnsentMutation[] {
  const { mutationQueue, uploadQueue } = useSession();
  const edits = useStore(
    mutationQueue.store,
    useShallow((mutations) =>
      Object.values(mutations).filter(
        (edit) => isIncluded(edit) && !mutationQueue.getDefinition(edit).isBackground,
      ),
    ),
  );
  return listUnsentMutations(edits, useStore(uploadQueue.store));
}

/** Covers the edits of `recordId` and of the records that it owns. */
export function useSyncStatus(recordId: string): 'synced' | 'pending' | 'failed' {
  const edits = useUnsentEdits(
    (edit) => edit.recordId === recordId || edit.parentIds.includes(recordId),
  );
  if (edits.length === 0) return 'synced';
  return edits.some((edit) => edit.errorCode) ? 'failed' : 'pending';
}
