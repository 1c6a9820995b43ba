import { expect, it } from 'vitest';
import { validateInteger, validateText } from './validation.rules.ts';

it.each([
  ['  ', 'required'],
  [' ab ', 'too_small'],
  [' abcd ', undefined],
  ['abcde', 'too_big'],
])('validates the text "%s" as %s', (input, expectedCode) => {
  expect(validateText(input, { min: 3, max: 4 })).toBe(expectedCode);
});

it('accepts empty text without a minimum', () => {
  expect(validateText('', { max: 4 })).toBeUndefined();
});

it.each([
  ['', 'required'],
  ['0', 'too_small'],
  [' 012 ', undefined],
  ['13', 'too_big'],
  ['1.5', 'invalid'],
  ['1e1', 'invalid'],
])('validates the integer "%s" as %s', (input, expectedCode) => {
  expect(validateInteger(input, { min: 1, max: 12 })).toBe(expectedCode);
});
