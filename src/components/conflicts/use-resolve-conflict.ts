import { useToast } from '@/hooks/use-toast';
import { describeErrorCode } from '@/lib/error-messages';
import { logFailure } from '@/lib/logger';
import type { QueuedMutation } from '@/offline/mutations/mutation';
import { useSession } from '@/session/session-context';

/** The returned function resolves to false, and shows a toast, when `payload` could not be stored. */
export function useResolveConflict(edit: QueuedMutation): (payload: unknown) => Promise<boolean> {
  const { mutationQueue } = useSession();
  const showToast = useToast();
  return async (payload) => {
    try {
      await mutationQueue.resolveConflict(edit, payload);
      return true;
    } catch (error) {
      logFailure('resolve a conflict', error);
      showToast({ message: describeErrorCode('disk_full') });
      return false;
    }
  };
}
