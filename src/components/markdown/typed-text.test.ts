import { extractImageKeys } from '@server/features/materials/markdown.rules';
import { getTypedMarkers, joinSpans } from './markdown-blocks';
import { parseMarkdown } from './parse-markdown';

const FILE_KEY = '0b7e4c1a-52f3-4d0e-9a6b-3c8d1e2f4a5b';

const getVisibleText = (source) =>
  parseMarkdown(source)
    .map((block) => [...getTypedMarkers(block), joinSpans(block.content.spans)].join(' '))
    .join('\n');
const listSpans = (source) => parseMarkdown(source).flatMap(({ content }) => content.spans);
const listMarkers = (source) => parseMarkdown(source).map(({ containers }) => containers[0].marker);

it.each([
  '1919. Bauhaus opens\n1925. Moves to Dessau\n1933. Closes',
  '2. Darts\n5. Pleats\n9. Yokes',
  '3) Press\n02) Pin\n1) Cut',
  'Volume = L*W*H',
  'Area = length*width, cost = area*rate',
  '(a+b)*(c+d)*2, 5%*₹40*½ and लंबाई*चौड़ाई*ऊँचाई',
  '10**2 + 4**2',
  'Ease by bust size:\n< 90 cm: add 4 cm\n> 90 cm: add 6 cm',
  '> 90 cm: add 6 cm',
  '>= size 14',
  '> size M: add 6 cm\n< size M: add 4 cm',
  '1. > 90 cm',
  'Grading:\n+ 2 cm at the hip\n- 1 cm at the waist',
  '- 1 cm at the waist\n- ½" at the hem',
  '- Creases\n+ Breathes',
  '# of panels: 4',
  '[1]: https://example.com/reading\n[2]: https://example.com/second',
  'https://example.com/cr%C3%AApe/2*3',
])('shows %j as typed', (source) => {
  expect(getVisibleText(source)).toBe(source);
});

it('keeps the cells of a row that is longer than the header', () => {
  const [{ content }] = parseMarkdown('| Fabric |\n|--|\n| Silk | 114 cm |');

  expect(content.rows[1].map(joinSpans)).toEqual(['Silk', '114 cm']);
});

it.each([
  ['See www.example.com/wiki/Dart_(sewing)', 'www.example.com/wiki/Dart_(sewing)'],
  ['(See www.example.com/wiki/Dart_(sewing)).', 'www.example.com/wiki/Dart_(sewing)'],
  ['(See www.example.com/darts)', 'www.example.com/darts'],
  ['See www.example.com/?size[]', 'www.example.com/?size[]'],
  ['See https://example.com/Dart_(sewing).', 'https://example.com/Dart_(sewing)'],
])('links the whole address in %j', (source, expectedText) => {
  expect(listSpans(source).find(({ url }) => url).text).toBe(expectedText);
});

describe('formatting', () => {
  it.each([
    ['Cut "*once*"', { text: 'once', isItalic: true }],
    ['*Area = L*W*', { text: 'Area = L*W', isItalic: true }],
    ['**L*W*H**', { text: 'L*W*H', isBold: true }],
    ['un**pick**ed', { text: 'pick', isBold: true }],
    ['Cut _2 panels_', { text: '2 panels', isItalic: true }],
    ['[Darts][1]\n\n[1]: https://example.com/', { text: 'Darts', url: 'https://example.com/' }],
    ['See [1].\n\n[1]: https://example.com/', { text: '[1]', url: 'https://example.com/' }],
  ])('applies to %j', (source, expectedSpan) => {
    expect(listSpans(source)).toContainEqual(expectedSpan);
  });

  it.each(['- Pins\n- Tape', '* Pins\n* Tape', '- 2 m calico\n- 3 reels', '- 20 cm zip\n- Pins'])(
    'gives %j bullets',
    (source) => {
      expect(listMarkers(source)).toEqual(['•', '•']);
    },
  );

  it.each(['> Pin\n> 2 cm from the edge', '> 1. Press'])('reads %j as a quote', (source) => {
    expect(getVisibleText(source)).toBe(source.replaceAll('> ', ''));
  });
});

it.each([
  [`a.\t![2*3 dart](/files/${FILE_KEY})`, [FILE_KEY]],
  [`- [ ] ![Figure [1]](/files/${FILE_KEY})\n\n[1]: https://example.com`, [FILE_KEY]],
  [`![Dart][1]\n\n[1]: /files/${FILE_KEY}`, []],
])('shows the images that the server finds in %j', (source, expectedKeys) => {
  const renderedKeys = parseMarkdown(source).flatMap(({ content }) => content.fileKey ?? []);

  expect(renderedKeys).toEqual(expectedKeys);
  expect(extractImageKeys(source)).toEqual(expectedKeys);
});
