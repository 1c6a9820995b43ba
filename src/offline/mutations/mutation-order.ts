import { isTransientErrorCode } from '@/lib/app-error';
import type { RecordsById } from '@/stores/persisted-collection';
import { sortBySequence } from '../sequence';
import { isRefusedUpload, type Upload } from '../uploads/upload';
import type { QueuedMutation, UnsentMutation } from './mutation';
import { dependsOn, findOwnedMutations, hasReferenceTo, isCopiedBy } from './mutation-relations';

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

/** The exceptions to the rule that an edit waits for the earlier edits that it depends on. */
function canOvertake(mutation: QueuedMutation, earlier: QueuedMutation): boolean {
  if (earlier.operation === 'create') return false;
  const hasFailed = earlier.errorCode !== null;
  // The record of a failed update or deletion exists, and an edit of its child may resolve the refusal.
  if (mutation.parentIds.includes(earlier.recordId)) return hasFailed;
  if (mutation.recordId !== earlier.recordId) return false;
  if (mutation.operation === 'update') return hasFailed && earlier.operation === 'delete';
  return mutation.operation === 'delete';
}

/** An update that attaches a file makes the server delete the record's previous file. */
function isDestructive({ operation, fileKeys }: QueuedMutation): boolean {
  return operation === 'delete' || (operation === 'update' && fileKeys.length > 0);
}

function blocksLaterCreations({ errorCode, hasStrictOrder = false }: QueuedMutation): boolean {
  return errorCode === null || (hasStrictOrder && isTransientErrorCode(errorCode));
}

function isBlockedBy(mutation: QueuedMutation, earlier: QueuedMutation): boolean {
  if (dependsOn(mutation, earlier)) return !canOvertake(mutation, earlier);
  if (earlier.operation !== 'create') return false;
  // A creation must find the records that it refers to as they were when the user made it.
  if (isCopiedBy(mutation, earlier)) return true;
  if (isDestructive(mutation)) return hasReferenceTo(earlier, mutation.recordId);
  // The server appends a new record to its list, so creations keep their order whatever they wait for.
  return (
    blocksLaterCreations(earlier) &&
    earlier.type === mutation.type &&
    earlier.parentIds.length > 0 &&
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
    (earlier) => dependsOn(earlier, mutation) || dependsOn(mutation, earlier),
  );
  const lastEdit = relatedEdits.findLast((earlier) => earlier.recordId === mutation.recordId);
  if (lastEdit?.type !== mutation.type || lastEdit.wasSent) return undefined;

  const laterEdits = relatedEdits.slice(relatedEdits.indexOf(lastEdit) + 1);
  if (laterEdits.some((later) => dependsOn(mutation, later))) return undefined;
  return laterEdits.length === 0 || lastEdit.errorCode ? lastEdit : undefined;
}

function findCancelledEdits(earlierEdits: QueuedMutation[], deletedId: string): QueuedMutation[] {
  const ownedEdits = findOwnedMutations(earlierEdits, deletedId);
  const creation = ownedEdits.find(
    ({ recordId, operation }) => recordId === deletedId && operation === 'create',
  );
  if (
    !creation ||
    creation.wasSent ||
    earlierEdits.some((edit) => edit.sequence > creation.sequence && isCopiedBy(creation, edit))
  )
    return [];

  // The server refuses an edit that names a record which never existed, such as a milestone's module.
  const isReferenced = earlierEdits.some(
    (edit) => edit.referencedIds.includes(deletedId) && !ownedEdits.includes(edit),
  );
  const isSendable = creation.errorCode === null && creation.fileKeys.length === 0;
  const laterEdits = ownedEdits.filter(({ sequence }) => sequence > creation.sequence);
  return isReferenced && isSendable ? laterEdits : [creation, ...laterEdits];
}

/**
 * Returns the edits of each record that was deleted before its creation was sent. The edits of any
 * other record stay until the server accepts its deletion, which it may refuse.
 */
export function findSupersededMutations(queue: UnsentMutation[]): QueuedMutation[] {
  return queue.flatMap(({ operation, recordId }, index) =>
    operation === 'delete' ? findCancelledEdits(queue.slice(0, index), recordId) : [],
  );
}
