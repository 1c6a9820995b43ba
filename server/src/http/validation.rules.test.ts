import { expect, it } from 'vitest';
import { normalizeLine, parseInteger, validateInteger, validateText } from './validation.rules.ts';

it.each([
  ['  ', 'required'],
  ['\u200b\u200b\u200b', 'required'],
  [' ab ', 'too_small'],
  ['👗a', 'too_small'],
  ['abc👗', undefined],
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
  ['1 2', 'invalid'],
  ['1,2', 'invalid'],
])('validates the integer "%s" as %s', (input, expectedCode) => {
  expect(validateInteger(input, { min: 1, max: 12 })).toBe(expectedCode);
});

it.each(['１２００', '1,200', '1 200', '1\u202f200', '\u00a01200\u200b'])(
  'parses %j as 1200',
  (input) => {
    expect(parseInteger(input)).toBe(1200);
  },
);

it.each([
  [' Bodice\r\n\u00a0block\u200b ', 'Bodice block'],
  ['De\u0301cor', 'D\u00e9cor'],
  ['👩\u200d🎨 studio', '👩\u200d🎨 studio'],
  ['\u200d\u200e', ''],
])('normalizes the line %j to %j', (input, expectedLine) => {
  expect(normalizeLine(input)).toBe(expectedLine);
});
