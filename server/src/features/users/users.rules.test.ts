import { expect, it } from 'vitest';
import {
  normalizeFullName,
  normalizePhone,
  validateBio,
  validateEmail,
  validateFullName,
  validateNewPassword,
  validatePhone,
} from './users.rules.ts';

it.each([
  ['李', undefined],
  ['Siobhán O’Neill-Ng', undefined],
  ['علی\u200cرضا', undefined],
  ['𠮷'.repeat(120), undefined],
  ['\u200b ', 'required'],
  ['a'.repeat(121), 'too_big'],
  ['Asha\0', 'invalid'],
])('validateFullName(%j) is %s', (input, expectedCode) => {
  expect(validateFullName(input)).toBe(expectedCode);
});

it.each([
  ["o'neill+design@mail.example.edu", undefined],
  ['zoë@bücher.example', undefined],
  ['asha＠example.com\u200b', undefined],
  [`${'𠮷'.repeat(242)}@example.com`, undefined],
  [' ', 'required'],
  ['asha@example', 'invalid'],
  ['asha@example..com', 'invalid'],
  ['asha verma@example.com', 'invalid'],
  ['asha,mei@example.com', 'invalid'],
  ['asha\0@example.com', 'invalid'],
  [`${'a'.repeat(243)}@example.com`, 'too_big'],
])('validateEmail(%j) is %s', (input, expectedCode) => {
  expect(validateEmail(input)).toBe(expectedCode);
});

it.each([
  ['design24', undefined],
  ['       1', undefined],
  ['डिज़ाइन२०२४', undefined],
  ['1'.repeat(128), undefined],
  ['', 'required'],
  ['design2', 'too_small'],
  ['🧵🧵🧵🧵1', 'too_small'],
  ['1'.repeat(129), 'too_big'],
  ['designer', 'invalid'],
])('validateNewPassword(%j) is %s', (input, expectedCode) => {
  expect(validateNewPassword(input)).toBe(expectedCode);
});

it.each([
  ['', undefined],
  ['+1 (202) 555-0142', undefined],
  ['(+44) 20 7946 0958', undefined],
  ['０２０ ７９４６–０９５８', undefined],
  ['1234', 'too_small'],
  ['1'.repeat(19), 'too_big'],
  ['020+7946', 'invalid'],
  ['030/123 45 67', undefined],
])('validatePhone(%j) is %s', (input, expectedCode) => {
  expect(validatePhone(input)).toBe(expectedCode);
});

it.each([
  ['+९१ ९८७६५ ४३२१०', '+91 98765 43210'],
  ['\u200f٠٥٠\u00a0١٢٣ ۴۵۶۷', '050 123 4567'],
])('normalizePhone(%j) is %s', (input, expectedPhone) => {
  expect(normalizePhone(input)).toBe(expectedPhone);
});

it('removes the direction marks around a name copied from a contact card', () => {
  expect(normalizeFullName('\u2068Asha\u00a0Verma\u2069')).toBe('Asha Verma');
});

it('counts an emoji at the end of a full bio as one character', () => {
  expect(validateBio(`${'a'.repeat(499)}👗`)).toBeUndefined();
});
