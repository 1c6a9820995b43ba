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
    '1. • ◦ Left-handed',
    '2. Press',
  ]);
});

it('keeps the letters of a nested list', () => {
  expect(listLines('1.\tCut\na.\tFront\nb.\tBack')).toEqual([
    '1. Cut',
    '1. a. Front',
    '1. b. Back',
  ]);
});

it('gives three pasted lists their own markers', () => {
  const source =
    '1.\tPrepare\na.\tPress\ni.\tWarp\nii.\tWeft\niii.\tBias\nb.\tMark\n2.\tCut\n\n' +
    'A.\tCotton\nB.\tLinen\n\n\uF0D8\tShears\n\uF0D8\tChalk\n';

  expect(listLines(source)).toEqual([
    '1. Prepare',
    '1. a. Press',
    '1. a. i. Warp',
    '1. a. ii. Weft',
    '1. a. iii. Bias',
    '1. b. Mark',
    '2. Cut',
    'A. Cotton',
    'B. Linen',
    '• Shears',
    '• Chalk',
  ]);
});

it.each([
  ['h.\tHem\ni.\tIron\nj.\tJoin', ['h. Hem', 'i. Iron', 'j. Join']],
  ['IV.\tHem\nV.\tIron', ['IV. Hem', 'V. Iron']],
  ['1.\tCut\n1.1\tFront\n(a)\tYoke', ['1. Cut', '1. 1.1 Front', '1. 1.1 (a) Yoke']],
  ['✓\tSteam\n✗\tBleach', ['✓ Steam', '✗ Bleach']],
  ['a.\t> 90 cm\nb.\t- 1 cm', ['a. > 90 cm', 'b. - 1 cm']],
])('keeps the labels of %j', (source, expectedLines) => {
  expect(listLines(source)).toEqual(expectedLines);
});

it.each([
  'No.\tItem\tQty\n1.\tCalico\t2 m\n2.\tThread\t1',
  '#\tItem\tQty\n1\tCalico\t2 m\n2\tThread\t1',
  'Step\tAction\na)\tPress',
  'Sign\tMeaning\n+\tAdd\n-\tRemove\n>\tLarger',
])('reads %j as a table with its header', (source) => {
  const [{ content }] = parseMarkdown(source);

  expect(content.rows.map((cells) => cells.map(joinSpans).join('\t')).join('\n')).toBe(source);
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
