import { insertChapterLine, parseChapterText } from './chapter-text';

it.each([
  '2:40 Pin the shoulders',
  '\ufeff 02:40\tPin the\u00a0shoulders \r\n\r\n',
  '00:02:40.500 - Pin the shoulders',
  '• (2:40) Pin the shoulders',
  '2. [2:40]: Pin the shoulders',
  '2:40–6:15 Pin the shoulders',
  '2.40 Pin the shoulders',
  '\u200e2:40 Pin the shoulders\0',
  '2m40s Pin the shoulders',
  '２：４０ Pin the shoulders',
  'Pin the shoulders – 2:40',
])('reads %j', (text) => {
  expect(parseChapterText(text)).toEqual({
    chapters: [{ startSeconds: 160, title: 'Pin the shoulders' }],
    errors: [],
  });
});

it.each([
  ['Pin the shoulders', 'missingTime'],
  ['2:75 Pin', 'missingTime'],
  ['1:02:75 Pin', 'missingTime'],
  ['2:40', 'missingTitle'],
  [`2:40 ${'a'.repeat(121)}`, 'titleTooLong'],
  ['00:00 Pin', 'duplicateTime'],
  ['2:40:00 Pin', 'timeTooLate'],
])('refuses the second line %j with %s', (line, expectedCode) => {
  expect(parseChapterText(`0:00 Mark\n${line}`, 300).errors).toEqual([
    { code: expectedCode, lineNumber: 2, line },
  ]);
});

it('inserts a line in order of time without changing the others', () => {
  const text = insertChapterLine('0:00 - Mark\nunfinished\n6:15 Fall\n', {
    startSeconds: 160,
    title: 'Pin',
  });

  expect(text).toBe('0:00 - Mark\nunfinished\n2:40 Pin\n6:15 Fall');
});
