import { isSameValue, type FieldValues } from '@server/http/conflict.rules';
import type { QueuedMutation } from '../mutations/mutation';
import type { MutationLog } from '../mutations/mutation-log';
import { rebaseDeletion, type ConfirmedState } from './deletion-conflicts';
import type { FieldEdit } from './field-edit';
import { rebaseUpdate } from './update-conflicts';

export type ConflictingMutation = QueuedMutation & { currentRecord: FieldValues };

/** True while an edit waits for its author's decision. */
export function hasConflict<Mutation extends QueuedMutation>(
  mutation: Mutation,
): mutation is Mutation & ConflictingMutation {
  return mutation.errorCode === 'edit_conflict' && mutation.currentRecord !== undefined;
}

export function isConditionalUpdate({ operation, payload }: QueuedMutation): boolean {
  return operation === 'update' && (payload as Partial<FieldEdit>).expectedValues !== undefined;
}

/** Rebases a refused edit on `currentRecord` for another attempt, or leaves the decision to its author. */
export async function handleConflict(
  { id, operation, payload }: QueuedMutation,
  currentRecord: FieldValues,
  log: MutationLog,
): Promise<'rebased' | 'failed'> {
  const rebasedPayload =
    operation === 'delete'
      ? rebaseDeletion(payload as ConfirmedState, currentRecord)
      : rebaseUpdate(payload as FieldEdit, currentRecord);

  if (isSameValue(rebasedPayload, payload)) {
    await log.patchMutation(id, {
      errorCode: 'edit_conflict',
      currentRecord,
    });
    return 'failed';
  }
  await log.patchMutation(id, { payload: rebasedPayload });
  return 'rebased';
}
