import { expect, it } from 'vitest';
import {
  extractImageKeys,
  normalizeMarkdown,
  removeImage,
  validateMarkdown,
} from './markdown.rules.ts';

const FILE_KEY = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';

it.each(['\r\n', '\r', '\v', '\f', '\u2028', '\u2029'])(
  'converts the line break %j',
  (lineBreak) => {
    expect(normalizeMarkdown(`# Darts${lineBreak}Pin.`)).toBe('# Darts\nPin.');
  },
);

it.each([
  [' \n', 'required'],
  ['🧵🧵🧵', undefined],
  ['a\r\nb', undefined],
  ['abc\n', 'too_big'],
])('validates the body %j as %s at a limit of 3', (body, expectedCode) => {
  expect(validateMarkdown(body, { max: 3 })).toBe(expectedCode);
});

it.each([
  `![](/files/${FILE_KEY})`,
  `![Dart](/files/${FILE_KEY} "Front bodice")`,
  `![Dart]( </files/${FILE_KEY}> )`,
  `![Figure [2] (front)](/files/${FILE_KEY})`,
  `![Figure 2\\]](/files/${FILE_KEY})`,
  `[![Dart](/files/${FILE_KEY})](https://example.com)`,
])('finds the image in %s', (body) => {
  expect(extractImageKeys(body)).toEqual([FILE_KEY]);
});

it.each([
  `[Handout](/files/${FILE_KEY})`,
  `![Dart](https://example.com/files/${FILE_KEY})`,
  `![Dart](/files/${FILE_KEY}.png)`,
])('finds no stored image in %s', (body) => {
  expect(extractImageKeys(body)).toEqual([]);
});

it.each([
  [`Pin.\n\n![Dart [2]](/files/${FILE_KEY})\n\nCut.`, 'Pin.\n\nCut.'],
  [`Pin.![Dart](/files/${FILE_KEY} "Front")\n\nCut.`, 'Pin.\n\nCut.'],
  [`![Hem](/files/other)![Dart](/files/${FILE_KEY})`, '![Hem](/files/other)'],
])('removes the image from %j', (body, expectedBody) => {
  expect(removeImage(body, FILE_KEY)).toBe(expectedBody);
});
