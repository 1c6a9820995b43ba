import { isSameValue, type FieldValues } from '@server/http/conflict.rules';

/** Part of the payload of every update of a record's fields. */
export interface FieldEdit<Changes = FieldValues> {
  changes: Changes;
  /** The values that the user saw in the changed fields. A field without one is overwritten. */
  expectedValues: FieldValues;
  /** `changes` repeats values that the user approved, so a different saved value needs a decision. */
  isConfirmation?: boolean;
}

export function buildPatchBody<Changes extends object>({
  changes,
  expectedValues,
}: FieldEdit<Changes>): Changes & Pick<FieldEdit, 'expectedValues'> {
  const entries = Object.entries(expectedValues).filter(([field]) => field in changes);
  return { ...changes, expectedValues: Object.fromEntries(entries) };
}

export function isSameTrimmedValue(first: unknown, second: unknown): boolean {
  const trimValue = (value: unknown): unknown => (typeof value === 'string' ? value.trim() : value);
  return isSameValue(trimValue(first), trimValue(second));
}
