import { findBlockIndex, parseMarkdown } from './parse-markdown';

const FILE_KEY = '0b7e4c1a-52f3-4d0e-9a6b-3c8d1e2f4a5b';

const parseContents = (source) => parseMarkdown(source).map((block) => block.content);
const parseSpans = (source) => parseContents(source)[0].spans;
const parseContainers = (source) => parseMarkdown(source).map((block) => block.containers);

describe('blocks', () => {
  it('reads a heading after a byte order mark', () => {
    expect(parseContents('\uFEFF## Grain\r\n')).toEqual([
      { type: 'text', headingLevel: 2, spans: [{ text: 'Grain' }] },
    ]);
  });

  it('numbers a list from its first number, across a nested list', () => {
    expect(parseContainers('3. Press\n   - dry\n4. Mark')).toEqual([
      [{ marker: '3.', isStart: true }],
      [
        { marker: '3.', isStart: false },
        { marker: '•', isStart: true },
      ],
      [{ marker: '4.', isStart: true }],
    ]);
  });

  it('keeps the number of an empty list item', () => {
    expect(parseContainers('1.\n2. Mark')[0]).toEqual([{ marker: '1.', isStart: true }]);
  });

  it('keeps two paragraphs in one quote', () => {
    expect(parseContainers('> Pin\n>\n> Cut\n\nPress')).toEqual([
      [{ isStart: true }],
      [{ isStart: false }],
      [],
    ]);
  });

  it('keeps the indentation of code', () => {
    expect(parseContents('```\nwaist\n  + ease\n```')).toEqual([
      { type: 'code', text: 'waist\n  + ease' },
    ]);
  });

  it('reads markers that are followed by non-breaking spaces', () => {
    expect(parseMarkdown('#\u00a0Hems\n1.\u00a0Turn 2\u00a0cm')).toMatchObject([
      { content: { headingLevel: 1 } },
      { content: { spans: [{ text: 'Turn 2\u00a0cm' }] }, containers: [{ marker: '1.' }] },
    ]);
  });

  it('reads an indented paragraph as text', () => {
    expect(parseContents('\tPress the calico.')).toEqual([
      { type: 'text', spans: [{ text: 'Press the calico.' }] },
    ]);
  });

  it('reads a rule', () => {
    expect(parseContents('---')).toEqual([{ type: 'rule' }]);
  });

  it('splits a paragraph at a stored image', () => {
    expect(parseContents(`Before\n![The *true* bias](/files/${FILE_KEY})\nAfter`)).toEqual([
      { type: 'text', spans: [{ text: 'Before' }] },
      { type: 'image', fileKey: FILE_KEY, alt: 'The true bias' },
      { type: 'text', spans: [{ text: 'After' }] },
    ]);
  });

  it('finds the block at a position', () => {
    expect(findBlockIndex(parseMarkdown('Pin\n\nCut\n\nPress'), 0.5)).toBe(1);
  });
});

describe('tables', () => {
  it('gives each column its alignment and longest cell', () => {
    const [table] = parseContents('| Fabric | Width |\n|--|--:|\n| Silk crêpe | 114 |');

    expect(table.columns).toEqual([
      { alignment: 'left', maxLength: 10 },
      { alignment: 'right', maxLength: 5 },
    ]);
  });

  it('splits a long table into parts that each have the header row', () => {
    const tables = parseContents(`| Fabric |\n|--|\n${'| Linen |\n'.repeat(50)}`);

    expect(tables.map(({ rows }) => rows.length)).toEqual([41, 11]);
  });
});

describe('spans', () => {
  it('combines nested emphasis', () => {
    expect(parseSpans('**cut *once***~~twice~~`1.5`')).toEqual([
      { text: 'cut ', isBold: true },
      { text: 'once', isBold: true, isItalic: true },
      { text: 'twice', isStruck: true },
      { text: '1.5', isCode: true },
    ]);
  });

  it('keeps a single line break', () => {
    expect(parseSpans('Pin\r\nCut')).toEqual([{ text: 'Pin' }, { text: '\n' }, { text: 'Cut' }]);
  });

  it.each([
    'Use 2 * 3 panels when waist < 70 cm and hip > 95 cm.',
    '<script>alert(1)</script> and <b>this tag</b>',
    '[not a link](javascript:alert(1))',
    '[not a link](file:///notes.txt)',
    'Open logo.ai first',
  ])('leaves %s as text', (text) => {
    expect(parseSpans(text)).toEqual([{ text }]);
  });

  it.each([
    [
      '[Dresses](https://example.com/a_(b)?x=1&y=2)',
      'Dresses',
      'https://example.com/a_(b)?x=1&y=2',
    ],
    ['www.example.com, or ask', 'www.example.com', 'https://www.example.com/'],
    ['studio@example.com', 'studio@example.com', 'mailto:studio@example.com'],
    ['![Toile](https://example.com/toile.jpg)', 'Toile', 'https://example.com/toile.jpg'],
  ])('reads %s as a link', (source, text, url) => {
    expect(parseSpans(source)[0]).toEqual({ text, url });
  });
});
