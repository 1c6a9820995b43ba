import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { AppError } from '@/lib/app-error';
import { describeErrorCode } from '@/lib/error-messages';
import { FIELD_ERROR_CODES, type FieldErrors } from '@server/http/error.rules';
import type { ValidationErrorCode } from '@server/http/validation.rules';

/** One field's text for each validation result, whether the phone or the server found it. */
type FieldMessages = Partial<Record<ValidationErrorCode, string>>;

export type FormMessages<Values extends FieldValues> = Partial<
  Record<FieldPath<Values>, FieldMessages>
>;

function isValidationErrorCode(code: string): code is ValidationErrorCode {
  return FIELD_ERROR_CODES.some((validationCode) => validationCode === code);
}

function describeFieldError(code: FieldErrors[string], messages: FieldMessages = {}): string {
  if (!isValidationErrorCode(code)) return describeErrorCode(code);
  return messages[code] ?? describeErrorCode('invalid_input');
}

/** Turns a validator from a `*.rules.ts` file into a field's `rules`. */
export function createFieldRules<Value>(
  validateValue: (value: Value) => ValidationErrorCode | undefined,
  messages: FieldMessages,
): { validate(value: Value): string | undefined } {
  return {
    validate(value) {
      const code = validateValue(value);
      return code && describeFieldError(code, messages);
    },
  };
}

/**
 * Shows the `fieldErrors` of a refused request beside their fields, and focuses the first.
 * Returns false when `error` names no field of `form`.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  messages: FormMessages<Values>,
): boolean {
  if (!(error instanceof AppError)) return false;
  let hasFieldError = false;
  for (const name of Object.keys(form.getValues()) as FieldPath<Values>[]) {
    const code = error.fieldErrors[name];
    if (!code) continue;
    const message = describeFieldError(code, messages[name]);
    form.setError(name, { type: code, message }, { shouldFocus: !hasFieldError });
    hasFieldError = true;
  }
  return hasFieldError;
}
