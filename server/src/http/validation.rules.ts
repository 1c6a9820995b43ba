import type { FIELD_ERROR_CODES } from './error.rules.ts';

/** Excludes the joiners, which emoji and some scripts need. */
const ZERO_WIDTH_SPACES = /[\u200b\u2060\ufeff]/g;
const INTEGER_PATTERN = /^(?:\d+|\d{1,3}(?:[ ,]\d{3})+)$/;

/** Why a value is refused. Each `validate…` function takes the text as typed. */
export type ValidationErrorCode = (typeof FIELD_ERROR_CODES)[number];

export interface Limits {
  min?: number;
  max: number;
}

/** Removes zero-width characters, soft hyphens and direction marks, which copied text carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

/** Counts code points, as zod and PostgreSQL do. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns one line with single spaces, so that titles which look equal are equal. */
export function normalizeLine(text: string): string {
  if (isBlank(text)) return '';
  return text.replace(ZERO_WIDTH_SPACES, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Accepts full-width digits and thousands separators. Returns NaN for any other `input`. */
export function parseInteger(input: string): number {
  const text = removeInvisibleCharacters(input).normalize('NFKC').trim();
  return INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

function validateRange(value: number, { min = 0, max }: Limits): ValidationErrorCode | undefined {
  if (value < min) return 'too_small';
  return value > max ? 'too_big' : undefined;
}

/** Checks the length of trimmed `input`, as `createTextSchema` does. */
export function validateText(input: string, limits: Limits): ValidationErrorCode | undefined {
  if (limits.min && isBlank(input)) return 'required';
  return validateRange(countCharacters(input.trim()), limits);
}

/** Checks the length of `input` as one line, as `createLineSchema` does. */
export function validateLine(input: string, limits: Limits): ValidationErrorCode | undefined {
  return validateText(normalizeLine(input), limits);
}

/** Checks an integer that was typed as text. */
export function validateInteger(input: string, limits: Limits): ValidationErrorCode | undefined {
  if (isBlank(input)) return 'required';
  const value = parseInteger(input);
  return Number.isNaN(value) ? 'invalid' : validateRange(value, limits);
}
