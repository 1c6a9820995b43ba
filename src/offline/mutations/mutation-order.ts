import type { QueuedMutation } from './mutation';

// Every function takes `queue` in the order that the edits were made.

function refersTo(mutation: QueuedMutation, recordId: string): boolean {
  return (
    mutation.recordId === recordId ||
    mutation.parentIds.includes(recordId) ||
    mutation.referencedIds.includes(recordId)
  );
}

/** Returns the first edit that has not failed and waits for no upload and no earlier edit. */
export function findSendableMutation(
  queue: QueuedMutation[],
  isFileUploaded: (fileKey: string) => boolean,
): QueuedMutation | undefined {
  return queue.find(
    (mutation, index) =>
      mutation.errorCode === null &&
      mutation.fileKeys.every(isFileUploaded) &&
      !queue.slice(0, index).some((earlier) => refersTo(mutation, earlier.recordId)),
  );
}

/**
 * Returns the entry that `mutation` can be merged into. Merging must not move an edit past a related
 * one, except to correct a failed edit, which blocks the related ones anyway.
 */
export function findMergeTarget(
  queue: QueuedMutation[],
  mutation: QueuedMutation,
): QueuedMutation | undefined {
  const relatedEdits = queue.filter(
    (earlier) => refersTo(earlier, mutation.recordId) || refersTo(mutation, earlier.recordId),
  );
  const lastEdit = relatedEdits.findLast((earlier) => earlier.recordId === mutation.recordId);
  if (lastEdit?.type !== mutation.type) return undefined;

  const laterEdits = relatedEdits.slice(relatedEdits.indexOf(lastEdit) + 1);
  if (laterEdits.some((later) => refersTo(mutation, later.recordId))) return undefined;
  return laterEdits.length === 0 || lastEdit.errorCode ? lastEdit : undefined;
}

/** Returns the edits of `recordId` and of every record that it owns, directly or not. */
export function findOwnedMutations(queue: QueuedMutation[], recordId: string): QueuedMutation[] {
  const ownedIds = new Set([recordId]);
  for (const mutation of queue) {
    if (mutation.parentIds.some((id) => ownedIds.has(id))) ownedIds.add(mutation.recordId);
  }
  return queue.filter((mutation) => ownedIds.has(mutation.recordId));
}
