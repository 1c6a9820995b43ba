import type { UnsentMutation } from '@/offline/mutations/mutation';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';

/** The edit that creates record `id`, until the server has acknowledged it. */
export function useQueuedCreation(id: string): UnsentMutation | undefined {
  return useUnsentEdits().find(
    ({ operation, recordId }) => operation === 'create' && recordId === id,
  );
}
