import type { RecordsById } from '@/stores/persisted-collection';
import { sortBySequence } from '../sequence';
import { isRefusedUpload, type Upload } from '../uploads/upload';
import type { QueuedMutation, UnsentMutation } from './mutation';

/** Returns the edits in the order that they were made: the `queue` of the functions below. */
export function listUnsentMutations(
  mutations: QueuedMutation[],
  uploads: RecordsById<Upload>,
): UnsentMutation[] {
  // A record whose file is refused will never exist, and the server ignores its id in a list.
  const refusedIds = mutations
    .filter(({ operation }) => operation === 'create')
    .filter(({ fileKeys }) => fileKeys.some((fileKey) => isRefusedUpload(uploads[fileKey])))
    .map(({ recordId }) => recordId);
  return sortBySequence(mutations).map((mutation) => {
    const ownUploads = mutation.fileKeys.flatMap((fileKey) => uploads[fileKey] ?? []);
    return {
      ...mutation,
      referencedIds: mutation.referencedIds.filter((id) => !refusedIds.includes(id)),
      errorCode: ownUploads.find((upload) => upload.errorCode)?.errorCode ?? mutation.errorCode,
      isUploading: ownUploads.some((upload) => upload.status === 'pending'),
    };
  });
}

export function refersToRecord(mutation: QueuedMutation, recordId: string): boolean {
  return (
    mutation.recordId === recordId ||
    mutation.parentIds.includes(recordId) ||
    mutation.referencedIds.includes(recordId)
  );
}

function isBlockedBy(mutation: UnsentMutation, earlier: UnsentMutation): boolean {
  // The record of a failed update exists, and an edit of its child may resolve the refusal.
  const isFailedUpdate = earlier.operation === 'update' && earlier.errorCode !== null;
  if (isFailedUpdate && mutation.parentIds.includes(earlier.recordId)) return false;
  if (refersToRecord(mutation, earlier.recordId)) return true;
  // The server appends a new record to its list, so creates keep their order whatever their file size.
  return (
    earlier.isUploading &&
    earlier.operation === 'create' &&
    earlier.type === mutation.type &&
    earlier.parentIds.join() === mutation.parentIds.join()
  );
}

/** Returns the first edit that has not failed and waits for no upload and no earlier edit. */
export function findSendableMutation(queue: UnsentMutation[]): UnsentMutation | undefined {
  return queue.find(
    (mutation, index) =>
      mutation.errorCode === null &&
      !mutation.isUploading &&
      !queue.slice(0, index).some((earlier) => isBlockedBy(mutation, earlier)),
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
    (earlier) =>
      refersToRecord(earlier, mutation.recordId) || refersToRecord(mutation, earlier.recordId),
  );
  const lastEdit = relatedEdits.findLast((earlier) => earlier.recordId === mutation.recordId);
  if (lastEdit?.type !== mutation.type || lastEdit.isUnconfirmed) return undefined;

  const laterEdits = relatedEdits.slice(relatedEdits.indexOf(lastEdit) + 1);
  if (laterEdits.some((later) => refersToRecord(mutation, later.recordId))) return undefined;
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

/** Returns the edits that a later deletion makes unnecessary. */
export function findSupersededMutations(queue: UnsentMutation[]): QueuedMutation[] {
  return queue.flatMap(({ operation, recordId }, index) => {
    if (operation !== 'delete') return [];
    const earlierEdits = queue.slice(0, index);
    const ownedEdits = findOwnedMutations(earlierEdits, recordId);
    // The server refuses an edit that names a record which never existed, such as a milestone's module.
    const isReferenced = earlierEdits.some(
      (edit) => edit.referencedIds.includes(recordId) && !ownedEdits.includes(edit),
    );
    const isSendableCreation = (edit: QueuedMutation): boolean =>
      edit.recordId === recordId &&
      edit.operation === 'create' &&
      edit.errorCode === null &&
      edit.fileKeys.length === 0;
    return ownedEdits.filter((edit) => !(isReferenced && isSendableCreation(edit)));
  });
}
