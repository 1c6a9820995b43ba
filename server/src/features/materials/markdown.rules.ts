import {
  countCharacters,
  isBlank,
  type Limits,
  type ValidationErrorCode,
} from '../../http/validation.rules.ts';

const ALT_CHARACTER = /(?:\\.|[^[\]\\])/.source;
const ALT_TEXT = `(?:${ALT_CHARACTER}|\\[${ALT_CHARACTER}*\\])*`;
const FILE_KEY = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/.source;
const IMAGE_PREFIX = `!\\[${ALT_TEXT}\\]\\(\\s*<?/files/`;
const IMAGE_PATTERN = new RegExp(`${IMAGE_PREFIX}(${FILE_KEY})[\\s>)]`, 'g');

/** Removes a byte order mark, and converts the line breaks of Windows and word processors. */
export function normalizeMarkdown(body: string): string {
  return body.replace(/^\uFEFF/, '').replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n');
}

/** Checks the length of `body` as it is stored: normalized, and not trimmed. */
export function validateMarkdown(body: string, { max }: Limits): ValidationErrorCode | undefined {
  if (isBlank(body)) return 'required';
  return countCharacters(normalizeMarkdown(body)) > max ? 'too_big' : undefined;
}

/** Returns the distinct file keys of the images written as `![alt](/files/<fileKey>)`. */
export function extractImageKeys(body: string): string[] {
  const fileKeys = [...body.matchAll(IMAGE_PATTERN)].flatMap(([, fileKey]) => fileKey ?? []);
  return [...new Set(fileKeys)];
}

/** Removes each image of `fileKey`, with the blank lines after it if it is a paragraph of its own. */
export function removeImage(body: string, fileKey: string): string {
  const image = `${IMAGE_PREFIX}${fileKey}[^)\\n]*\\)?`;
  return body.replace(new RegExp(`^${image}\\n*|${image}`, 'gm'), '');
}
