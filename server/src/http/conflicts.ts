import type { z } from 'zod';
import { ApiError } from './api-error.ts';
import { listConflictingFields, type FieldValues } from './conflict.rules.ts';

/**
 * Returns `request` without `expectedValues`, or throws 409 when `currentRecord` differs from them.
 * The caller holds the record's lock. Values are compared as `schema` stores them, because a client
 * expects its previous edit as it sent it, before trimming.
 */
export function checkExpectedValues<Request extends { expectedValues?: FieldValues }>(
  currentRecord: object,
  request: Request,
  schema?: z.ZodObject<Record<string, z.ZodType>>,
): Omit<Request, 'expectedValues'> {
  const fields = listConflictingFields(currentRecord, request, (field, value) => {
    const result = schema?.shape[field]?.safeParse(value);
    return result?.success ? result.data : value;
  });
  if (fields.length > 0) {
    const message = `expectedValues differ from the stored values of ${fields.join(', ')}`;
    throw new ApiError('edit_conflict', message, { currentRecord });
  }
  const { expectedValues, ...changes } = request;
  return changes;
}

/** Throws 409 when a deletion would cascade to a child that is not in `expectedChildIds`. */
export function assertExpectedChildren(
  record: object,
  children: { id: string; title?: string | null }[],
  { expectedChildIds }: { expectedChildIds?: string[] } = {},
): void {
  const expectedIds = new Set(expectedChildIds);
  const child = expectedChildIds && children.find(({ id }) => !expectedIds.has(id));
  if (!child) return;
  throw new ApiError('edit_conflict', `child ${child.id} is not in expectedChildIds`, {
    currentRecord: { ...record, children },
  });
}
