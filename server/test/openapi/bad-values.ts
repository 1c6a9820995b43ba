const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'nul\0byte1',
  'nul\0@example.com',
  '\ud800',
  'lone \udc00 surrogate 1',
  '\ud800@example.com',
  'https://example.com/\ud800',
  'https://[',
  "'); --",
  '%_\\',
  '{{text}}',
  'line\r\nSet-Cookie: a=1',
  '\u202e\u200b\ufeff',
  '\u0301'.repeat(80),
  '\ufdfa'.repeat(80),
  '🧵'.repeat(40),
  'a'.repeat(5000),
  `![missing](/files/${UNKNOWN_ID})`,
  '__proto__',
];

const BAD_NUMBERS = [-1, 0, 0.5, 5e-324, 156, 1e6, 1e9, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308];

const BAD_DATES = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '9999-12-31',
  'infinity',
];

const BAD_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2027-01-01T24:00:60Z',
  '1970-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.9999999Z',
  `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
  '+275760-09-13T00:00:00Z',
];

const BAD_SORT_KEYS = [...BAD_TEXTS, ...BAD_NUMBERS, ...BAD_INSTANTS].flatMap((value) => [
  [value, UNKNOWN_ID],
  typeof value === 'number' ? [value, value, 'name', UNKNOWN_ID] : [0, 0, value, UNKNOWN_ID],
]);

export const BAD_CURSORS = [...BAD_SORT_KEYS, [], {}, null].map((sortKey) =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
);

/** `undefined` omits the field. */
export const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  ['a', 'b'],
  {},
  { toString: 1 },
];

/** Sent without escaping: NUL, malformed UTF-8, a lone surrogate and malformed escapes. */
export const RAW_URL_VALUES = [
  '%00',
  'a%00b',
  '%ff',
  '%ED%A0%80',
  '%',
  '%zz',
  '%E0%A4%A',
  '..%2f..',
].map((raw) => ({ raw }));

export const MALFORMED_BODIES = [
  '',
  '{',
  '{"title":',
  'null',
  '[]',
  '"text"',
  '{"title":"\0"}',
  '{"position":1e999}',
  '{"__proto__":{"role":"staff"}}',
  '['.repeat(7000) + ']'.repeat(7000),
  'email=%zz&password=%00',
  'a=1&'.repeat(2000),
  Buffer.from([0xff, 0xfe, 0]),
];

export const BAD_HEADERS = [
  ['Authorization', 'Bearer'],
  ['Authorization', 'Bearer \xff'],
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
  ['Content-Type', 'text/plain'],
  ['Content-Type', ';;'],
  ['Content-Type', 'application/json; charset=unknown'],
  ['Content-Type', 'multipart/form-data'],
  ['Idempotency-Key', '\xff'.repeat(3000)],
  ['If-Match', '"'],
  ['Range', 'bytes=99999999999999999999-'],
];

/** Values of the right type for the field, which are the most likely to pass validation. */
export function listBadValues(name, schema, recordIds) {
  const ids = [...recordIds, UNKNOWN_ID];
  if (name === 'cursor') return BAD_CURSORS;
  if (schema.type === 'array') return [[], ids, [...ids, ...ids], Array(20_000).fill(UNKNOWN_ID)];
  if (schema.type === 'integer' || schema.type === 'number') return BAD_NUMBERS;
  const valuesByFormat = { uuid: ids, date: BAD_DATES, 'date-time': BAD_INSTANTS };
  return schema.enum ?? valuesByFormat[schema.format] ?? BAD_TEXTS;
}
