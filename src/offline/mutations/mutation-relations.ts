import type { QueuedMutation } from './mutation';

/**
 * An entry for `referencedIds` that covers `recordId` and every record that it owns. A creation with
 * such a reference is a copy: it follows their earlier edits and precedes their later ones.
 */
export function getSubtreeId(recordId: string): string {
  return `${recordId}/*`;
}

/**
 * An entry for the `referencedIds` of a creation that only reuses the files of `recordId`. It waits
 * for no edit of that record, but precedes the later edits that remove those files.
 */
export function getFileSourceId(recordId: string): string {
  return `${recordId}/files`;
}

/** True if `mutation` refers to `recordId` or to its files. */
export function hasReferenceTo({ referencedIds }: QueuedMutation, recordId: string): boolean {
  return referencedIds.includes(recordId) || referencedIds.includes(getFileSourceId(recordId));
}

/** True if `mutation` changes `recordId` or a record that it owns. */
export function isWithinRecord(mutation: QueuedMutation, recordId: string): boolean {
  return mutation.recordId === recordId || mutation.parentIds.includes(recordId);
}

function hasSubtreeOf({ referencedIds }: QueuedMutation, other: QueuedMutation): boolean {
  return referencedIds.some((referencedId) =>
    [other.recordId, ...other.parentIds].some((id) => referencedId === getSubtreeId(id)),
  );
}

/** True if `mutation` needs the record that `other` changes. */
export function dependsOn(mutation: QueuedMutation, other: QueuedMutation): boolean {
  return (
    isWithinRecord(mutation, other.recordId) ||
    mutation.referencedIds.includes(other.recordId) ||
    hasSubtreeOf(mutation, other)
  );
}

/** True if `other` copies the record that `mutation` changes. */
export function isCopiedBy(mutation: QueuedMutation, other: QueuedMutation): boolean {
  return other.operation === 'create' && hasSubtreeOf(other, mutation);
}

/** Returns the edits of `recordId` and of every record that it owns, directly or not. */
export function findOwnedMutations(queue: QueuedMutation[], recordId: string): QueuedMutation[] {
  const ownedIds = new Set([recordId]);
  for (const mutation of queue) {
    if (mutation.parentIds.some((id) => ownedIds.has(id))) ownedIds.add(mutation.recordId);
  }
  return queue.filter((mutation) => ownedIds.has(mutation.recordId));
}
