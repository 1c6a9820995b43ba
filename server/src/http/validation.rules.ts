import type { ValidationErrorCode } from '../features/users/users.rules.ts';

export interface Limits {
  min?: number;
  max: number;
}

function validateRange(value: number, { min = 0, max }: Limits): ValidationErrorCode | undefined {
  if (value < min) return 'too_small';
  return value > max ? 'too_big' : undefined;
}

/** Checks the length of trimmed `input`, as `createTextSchema` does. */
export function validateText(input: string, limits: Limits): ValidationErrorCode | undefined {
  const { length } = input.trim();
  return length === 0 && limits.min ? 'required' : validateRange(length, limits);
}

/** Checks an integer that was typed as text. */
export function validateInteger(input: string, limits: Limits): ValidationErrorCode | undefined {
  const text = input.trim();
  if (!text) return 'required';
  return /^\d+$/.test(text) ? validateRange(Number(text), limits) : 'invalid';
}
