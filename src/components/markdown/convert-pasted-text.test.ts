import { joinSpans } from './markdown-blocks';
import { parseMarkdown } from './parse-markdown';

/** Each block's text after the markers of the list items around it. */
const listLines = (source) =>
  parseMarkdown(source).map(({ containers, content }) =>
    [...containers.map(({ marker }) => marker), content.text ?? joinSpans(content.spans)].join(' '),
  );

it.each(['Cut 2*3 m and 4*5 m', 'A 60cm*90cm*75cm table', 'Frames of 4"*6" or 5”*7”'])(
  'keeps the asterisks of %s',
  (text) => {
    expect(listLines(text)).toEqual([text]);
  },
);

it.each([
  ['Cut *2 panels*', 'Cut 2 panels'],
  ['`2*3`', '2*3'],
  ['```\n•\t2*3\n```', '•\t2*3'],
  ['Waist\t70 cm', 'Waist\t70 cm'],
  ['o is the origin', 'o is the origin'],
])('reads %j as Markdown does', (source, expectedText) => {
  expect(listLines(source)).toEqual([expectedText]);
});

it.each(['•\t', '• ', '\uF0B7\t', '·\t'])('reads %j as a bullet', (marker) => {
  expect(listLines(`${marker}Calico\r\n•\tPins`)).toEqual(['• Calico', '• Pins']);
});

it('nests a list by its markers', () => {
  expect(listLines('1.\tCut\no\tShears\n\uF0A7\tLeft-handed\n2.\tPress')).toEqual([
    '1. Cut',
    '1. • Shears',
    '1. • – Left-handed',
    '2. Press',
  ]);
});

it('keeps the letters of a nested list', () => {
  expect(listLines('1.\tCut\na.\tFront\nb.\tBack')).toEqual(['1. Cut\na. Front\nb. Back']);
});

it('ends a list at the next line without a marker', () => {
  expect(listLines('Bring:\n•\tPins\nThen sit down.')).toEqual([
    'Bring:',
    '• Pins',
    'Then sit down.',
  ]);
});

it('reads tab-separated rows as a table', () => {
  const [, { content }] = parseMarkdown('Sizes\n\tS|M\tL\nBust\t84\t92');

  expect(content.rows.map((cells) => cells.map(joinSpans))).toEqual([
    ['', 'S|M', 'L'],
    ['Bust', '84', '92'],
  ]);
});

it('keeps a no-break space only after a number', () => {
  expect(listLines('Sew\u00A0a\u00A0hem of 2\u00A0cm')).toEqual(['Sew a hem of 2\u00A0cm']);
});
