import { ApiError } from '@server/http/api-error';
import type { FieldErrors } from '@server/http/error.rules';
import { countCharacters } from '@server/http/validation.rules';

/** Throws `invalid_input` when any of `results` is an error code. */
export function assertFieldsValid(results: Partial<FieldErrors>): void {
  const errors = Object.entries(results).filter(([, errorCode]) => errorCode);
  if (errors.length === 0) return;
  const fieldErrors = Object.fromEntries(errors) as FieldErrors;
  throw new ApiError('invalid_input', `invalid fields: ${JSON.stringify(fieldErrors)}`, {
    fieldErrors,
  });
}

interface Limit {
  min?: number;
  max: number;
}

function validateLimit(value: unknown, { min = 0, max }: Limit): FieldErrors[string] | undefined {
  const size = typeof value === 'string' ? countCharacters(value.trim()) : value;
  if (typeof size !== 'number') return undefined;
  if (size < min) return typeof value === 'string' && size === 0 ? 'required' : 'too_small';
  return size > max ? 'too_big' : undefined;
}

/** Checks the numbers and text lengths in `values` against one of the server's `*_LIMITS`. */
export function assertWithinLimits(
  values: Record<string, unknown>,
  limits: Record<string, Limit>,
): void {
  const results = Object.entries(limits).map(([field, limit]) => [
    field,
    validateLimit(values[field], limit),
  ]);
  assertFieldsValid(Object.fromEntries(results));
}
