import { AppError } from '@/lib/app-error';
import type { UnsentMutation } from '@/offline/mutations/mutation';
import { dependsOn, isCopiedBy, isWithinRecord } from '@/offline/mutations/mutation-relations';
import type { Session } from '@/session/session';

/** The edits of `recordIds` and of the records that they own, and every edit that those wait for. */
function findRequiredMutations(queue: UnsentMutation[], recordIds: string[]): UnsentMutation[] {
  const requiredEdits: UnsentMutation[] = [];
  for (const edit of [...queue].reverse()) {
    const isOwned = recordIds.some((id) => isWithinRecord(edit, id));
    if (isOwned || requiredEdits.some((later) => dependsOn(later, edit) || isCopiedBy(later, edit)))
      requiredEdits.push(edit);
  }
  return requiredEdits;
}

/**
 * Resolves when the server has every queued edit of `recordIds` and of the records that they own.
 * Rejects with the cause when one has failed or cannot be sent.
 */
export function waitForMutations(
  { device, mutationQueue, uploadQueue }: Session,
  recordIds: string[],
): Promise<void> {
  mutationQueue.flushMutations();
  return new Promise((resolve, reject) => {
    const stores = [
      mutationQueue.store,
      mutationQueue.errorStore,
      uploadQueue.store,
      device.connectivity,
    ];
    const subscriptions = stores.map((store) => store.subscribe(checkMutations));

    function checkMutations(): void {
      const edits = findRequiredMutations(mutationQueue.listMutations(), recordIds);
      const errorCode = device.connectivity.getState().isOnline
        ? (edits.find((edit) => edit.errorCode)?.errorCode ?? mutationQueue.errorStore.getState())
        : 'offline';

      if (edits.length === 0) resolve();
      else if (errorCode)
        reject(
          new AppError(
            errorCode,
            `${edits.length} edits of records ${recordIds.join()} are unsent`,
          ),
        );
      else return;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    checkMutations();
  });
}
