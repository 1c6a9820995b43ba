import { AppError } from '@/lib/app-error';
import type { QueuedMutation } from './mutations/mutation';
import { sortBySequence } from './sequence';
import type { Session } from './session';

/** Longer than a request's own timeout. Any progress of an edit or an upload restarts it. */
const IDLE_TIMEOUT_MS = 20_000;

type SessionParts = Pick<Session, 'device' | 'mutationQueue' | 'uploadQueue'>;
type EditPredicate = (edit: QueuedMutation) => boolean;

/** The edits that match, and the earlier ones that they wait for. */
function listRequiredEdits(session: SessionParts, isMatch: EditPredicate): QueuedMutation[] {
  const queue = sortBySequence(Object.values(session.mutationQueue.store.getState()));
  const requiredEdits: QueuedMutation[] = [];
  const requiredIds = new Set<string>();
  for (const edit of queue.reverse()) {
    if (!isMatch(edit) && !requiredIds.has(edit.recordId)) continue;
    requiredEdits.push(edit);
    for (const id of [edit.recordId, ...edit.parentIds, ...edit.referencedIds]) requiredIds.add(id);
  }
  return requiredEdits;
}

function assertSendable({ device, uploadQueue }: SessionParts, edits: QueuedMutation[]): void {
  if (!device.connectivity.getState().isOnline) {
    throw new AppError('offline', `${edits.length} edits are unsent: no network connection`);
  }
  const uploads = uploadQueue.store.getState();
  const failedEdit = edits.find(
    (edit) => edit.errorCode !== null || edit.fileKeys.some((key) => uploads[key]?.errorCode),
  );
  if (failedEdit) throw new AppError('unknown', `an edit of type ${failedEdit.type} has failed`);
}

function waitForQueueChange({ device, mutationQueue, uploadQueue }: SessionParts): Promise<void> {
  const { store, progressStore } = uploadQueue;
  const cleanups: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    for (const source of [device.connectivity, mutationQueue.store, store, progressStore]) {
      cleanups.push(source.subscribe(() => resolve()));
    }
    const timer = setTimeout(() => {
      reject(new AppError('timeout', `the queue made no progress in ${IDLE_TIMEOUT_MS} ms`));
    }, IDLE_TIMEOUT_MS);
    cleanups.push(() => clearTimeout(timer));
  }).finally(() => cleanups.forEach((cleanUp) => cleanUp()));
}

/** Resolves when the server has every queued edit that matches, by default all of them. */
export async function waitForEdits(
  session: SessionParts,
  isMatch: EditPredicate = () => true,
): Promise<void> {
  session.mutationQueue.flushMutations();
  let edits = listRequiredEdits(session, isMatch);
  while (edits.length > 0) {
    assertSendable(session, edits);
    await waitForQueueChange(session);
    edits = listRequiredEdits(session, isMatch);
  }
}
