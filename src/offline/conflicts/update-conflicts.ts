import { isSameValue, listConflictingFields, type FieldValues } from '@server/http/conflict.rules';
import { isSameTrimmedValue, type FieldEdit } from './field-edit';
import { listLineConflicts, mergeText, resolveText, type MergedText } from './merge-text';

export interface FieldConflict {
  field: string;
  expectedValue: unknown;
  savedValue: unknown;
  ownValue: unknown;
}

export function listFieldConflicts(
  { changes, expectedValues }: FieldEdit,
  currentRecord: FieldValues,
): FieldConflict[] {
  return listConflictingFields(currentRecord, { ...changes, expectedValues })
    .filter((field) => field in changes)
    .map((field) => ({
      field,
      expectedValue: expectedValues[field],
      savedValue: currentRecord[field],
      ownValue: changes[field],
    }));
}

export function mergeFieldText({ expectedValue, savedValue, ownValue }: FieldConflict): MergedText {
  return mergeText(String(expectedValue ?? ''), String(savedValue ?? ''), String(ownValue ?? ''));
}

/** Returns the edit that replaces the saved value of a conflicting field with `value`. */
export function resolveField(
  edit: FieldEdit,
  { field, savedValue }: FieldConflict,
  value: unknown,
): FieldEdit {
  return {
    ...edit,
    changes: { ...edit.changes, [field]: value },
    expectedValues: { ...edit.expectedValues, [field]: savedValue },
  };
}

function mergeField(edit: FieldEdit, conflict: FieldConflict): FieldEdit {
  const { expectedValue, savedValue, ownValue } = conflict;
  if (isSameValue(ownValue, expectedValue)) return resolveField(edit, conflict, savedValue);
  // The server trims a text, which does not make it another author's.
  if ([expectedValue, ownValue].some((value) => isSameTrimmedValue(value, savedValue)))
    return resolveField(edit, conflict, ownValue);
  if (typeof savedValue !== 'string' || typeof ownValue !== 'string') return edit;

  const text = mergeFieldText(conflict);
  if (listLineConflicts(text).length > 0) return edit;
  return resolveField(
    edit,
    conflict,
    resolveText(text, ({ ownLines }) => ownLines),
  );
}

/** Resolves the conflicts that need no decision, such as changes to different lines of a text. */
export function rebaseUpdate(edit: FieldEdit, currentRecord: FieldValues): FieldEdit {
  if (edit.isConfirmation) return edit;
  return listFieldConflicts(edit, currentRecord).reduce(mergeField, edit);
}
