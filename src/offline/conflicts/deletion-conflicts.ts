import type { FieldValues } from '@server/http/conflict.rules';
import type { MutationDefinition, QueuedMutation } from '../mutations/mutation';
import { isSameTrimmedValue, type FieldEdit } from './field-edit';

/** Part of a deletion's payload: the state that its confirmation described. */
export interface ConfirmedState {
  expectedValues?: FieldValues;
  expectedChildIds?: string[];
  /** Other values that the record can have because of the user's own unsent edits. */
  ownValues?: FieldValues[];
}

export interface ChildRecord {
  id: string;
  title?: string | null;
  type?: string;
}

/** The user confirms a record with their unsent edits applied, and the server may never get those. */
export function includeOwnEdits<Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
  queue: QueuedMutation[],
): Payload {
  if (definition.operation !== 'delete') return payload;
  const { recordId } = definition.getTargets(payload);
  const { expectedValues, expectedChildIds } = payload as ConfirmedState;
  const ownEdits = queue
    .filter((edit) => edit.recordId === recordId || edit.parentIds.includes(recordId))
    .map((edit) => ({ ...edit, payload: edit.payload as ConfirmedState & Partial<FieldEdit> }));
  const deletedIds = ownEdits
    .filter(({ operation }) => operation === 'delete')
    .flatMap((edit) => [edit.recordId, ...(edit.payload.expectedChildIds ?? [])]);
  const ownValues = ownEdits
    .flatMap((edit) => [edit.payload.expectedValues, edit.payload.changes])
    .filter((values) => values !== undefined);
  return {
    ...payload,
    ...(expectedChildIds && { expectedChildIds: [...expectedChildIds, ...deletedIds] }),
    ...(expectedValues && { ownValues }),
  };
}

export function listAddedChildren(
  { expectedChildIds }: ConfirmedState,
  { children = [] }: FieldValues,
): ChildRecord[] {
  return (children as ChildRecord[]).filter(({ id }) => !expectedChildIds?.includes(id));
}

/** Returns the fields that somebody else has changed since the confirmation. */
export function listChangedFields(
  { expectedValues = {}, ownValues = [] }: ConfirmedState,
  currentRecord: FieldValues,
): string[] {
  const isKnownValue = (field: string): boolean =>
    [expectedValues, ...ownValues].some(
      (values) => field in values && isSameTrimmedValue(values[field], currentRecord[field]),
    );
  return Object.keys(expectedValues).filter((field) => !isKnownValue(field));
}

/** Returns the deletion of the record as it is now. */
export function confirmDeletion(state: ConfirmedState, currentRecord: FieldValues): ConfirmedState {
  const { expectedValues, expectedChildIds } = state;
  const addedIds = listAddedChildren(state, currentRecord).map(({ id }) => id);
  const entries = Object.keys(expectedValues ?? {}).map(
    (field) => [field, currentRecord[field]] as const,
  );
  return {
    ...state,
    ...(expectedChildIds && { expectedChildIds: [...expectedChildIds, ...addedIds] }),
    ...(expectedValues && { expectedValues: Object.fromEntries(entries) }),
  };
}

/** Confirms the deletion again if only the user's own edits made it conflict. */
export function rebaseDeletion(state: ConfirmedState, currentRecord: FieldValues): ConfirmedState {
  const hasChanged =
    listAddedChildren(state, currentRecord).length > 0 ||
    listChangedFields(state, currentRecord).length > 0;
  return hasChanged ? state : confirmDeletion(state, currentRecord);
}
