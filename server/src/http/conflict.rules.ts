export type FieldValues = Record<string, unknown>;

/** Compares JSON values. A form holds an empty string where a record holds null. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first ?? '') === JSON.stringify(second ?? '');
}

/** Returns the fields of `record` whose value is neither the expected nor the requested one. */
export function listConflictingFields(
  record: object,
  { expectedValues = {}, ...changes }: { expectedValues?: FieldValues } & FieldValues,
  normalizeValue: (field: string, value: unknown) => unknown = (_field, value) => value,
): string[] {
  const hasValue = (values: FieldValues, field: string, value: unknown): boolean =>
    values[field] !== undefined &&
    isSameValue(normalizeValue(field, values[field]), normalizeValue(field, value));

  return Object.entries(record)
    .filter(([field]) => expectedValues[field] !== undefined)
    .filter(([field, value]) => !hasValue(expectedValues, field, value))
    .filter(([field, value]) => !hasValue(changes, field, value))
    .map(([field]) => field);
}
