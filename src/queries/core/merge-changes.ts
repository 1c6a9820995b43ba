import type { FieldEdit } from '@/offline/conflicts/field-edit';

/** The `mergePayloads` of a `FieldEdit`. A field expects the value that preceded its first change. */
export function mergeChanges<Payload extends FieldEdit<object>>(
  earlier: Payload,
  later: Payload,
): Payload {
  const laterEntries = Object.entries(later.expectedValues).filter(
    ([field]) => field in later.changes && !(field in earlier.changes),
  );
  return {
    ...later,
    changes: { ...earlier.changes, ...later.changes },
    expectedValues: { ...earlier.expectedValues, ...Object.fromEntries(laterEntries) },
  };
}
