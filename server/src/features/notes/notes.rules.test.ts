import { expect, it } from 'vitest';
import { validateNoteBody } from './notes.rules.ts';

it.each([
  ['a zero-width space', 'required', '\u200b'],
  ['5000 emoji', undefined, '🧵'.repeat(5000)],
  ['5001 letters', 'too_big', 'a'.repeat(5001)],
])('validates %s as %s', (_description, expectedCode, body) => {
  expect(validateNoteBody(body)).toBe(expectedCode);
});
