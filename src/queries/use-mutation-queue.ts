import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { describeErrorCode } from '@/lib/error-messages';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition, UnsentMutation } from '@/offline/mutations/mutation';
import { listUnsentMutations } from '@/offline/mutations/mutation-order';
import type { MutationQueue } from '@/offline/mutations/mutation-queue';
import { sortBySequence } from '@/offline/sequence';
import { useSession } from '@/providers/session-context';

type EnqueueMutation = <Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
) => Promise<boolean>;

/** The returned function resolves to false, and tells the user, when the edit could not be stored. */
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

/** The effects of all queued edits, in order. */
export function listPendingCacheUpdates(
  mutationQueue: MutationQueue,
  mutations = mutationQueue.store.getState(),
): CacheUpdate[] {
  return sortBySequence(Object.values(mutations)).flatMap((mutation) =>
    mutationQueue.getDefinition(mutation).getCacheUpdates(mutation.payload),
  );
}

export function usePendingCacheUpdates(): CacheUpdate[] {
  const { mutationQueue } = useSession();
  const mutations = useStore(mutationQueue.store);
  return useMemo(
    () => listPendingCacheUpdates(mutationQueue, mutations),
    [mutationQueue, mutations],
  );
}

/** The user's queued edits, in order. */
export function useUnsentEdits(): UnsentMutation[] {
  const { mutationQueue, uploadQueue } = useSession();
  const mutations = useStore(mutationQueue.store);
  const uploads = useStore(uploadQueue.store);

  return listUnsentMutations(mutations, uploads).filter(
    (mutation) => !mutationQueue.getDefinition(mutation).isBackground,
  );
}

/** Covers the edits of `recordId` and of the records that it owns. */
export function useSyncStatus(recordId: string): 'synced' | 'pending' | 'failed' {
  const edits = useUnsentEdits().filter(
    (edit) => edit.recordId === recordId || edit.parentIds.includes(recordId),
  );
  if (edits.length === 0) return 'synced';
  return edits.some((edit) => edit.errorCode) ? 'failed' : 'pending';
}
