import { parseOutline } from './parse-outline';

const listTitles = (text) => parseOutline(text).modules.map(({ title }) => title);

it.each([
  'Grain\nDarts',
  'Grain\0\nDarts',
  '\ufeffGrain \r\n\r\n Darts\r\n',
  '1. Grain\n2) Darts',
  '1.\tGrain\n2.\tDarts',
  '- Grain\n• Darts',
  '\uf0b7\tGrain\n\uf0b7\tDarts',
  'I. Grain\nII. Darts',
  'Week 1: Grain\nWeeks 2–3 – Darts',
  '## **Module 1. Grain**\n---\n## **Module 2. Darts**',
  '    Grain\n    Darts',
])('reads two modules from %j', (text) => {
  expect(listTitles(text)).toEqual(['Grain', 'Darts']);
});

it.each([
  'Grain\n  Warp and weft\nDarts',
  'Grain\n- Warp and weft\nDarts',
  '1. Grain\nWarp and weft\n\n2. Darts',
  '1. Grain\n1.1 Warp and weft\n2. Darts',
  '- Grain\n\t- Warp and weft\n- Darts',
  'Grain\t"Warp\nand weft"\nDarts\t',
  'Week\tTitle\tSummary\n1\tGrain\tWarp and weft\n2\tDarts\t',
  'Week\tTitle\tSummary\n\tGrain\tWarp and weft\n2\tDarts\t',
  'Summary\tTitle\nWarp and weft\tGrain\n\tDarts',
  'Spring\nWeek\tDate\tTopic\tNotes\n1\t4 Jan\tGrain\tWarp and weft\n2\t11 Jan\tDarts\t',
])('reads a summary from %j', (text) => {
  expect(parseOutline(text).modules).toEqual([
    { title: 'Grain', summary: 'Warp and weft' },
    { title: 'Darts', summary: '' },
  ]);
});

it.each(['3D draping', '1920s eveningwear', '1:20 plans', 'Week 3', 'A-line skirts'])(
  'keeps the title %j whole',
  (title) => {
    expect(listTitles(`Grain\n${title}`)).toEqual(['Grain', title]);
  },
);

it('reports a heading above the modules as skipped', () => {
  expect(parseOutline('Draping, spring term\n\n1. Grain\nWarp and weft\n2. Darts')).toMatchObject({
    modules: [{ title: 'Grain' }, { title: 'Darts' }],
    skippedLines: ['Draping, spring term'],
  });
});

it('reports a table row without a title as skipped', () => {
  const { skippedLines } = parseOutline('Week\tTopic\tNotes\n1\tGrain\t\n2\t\tHalf term');

  expect(skippedLines).toEqual(['Week Topic Notes', '2 Half term']);
});

it('reads no module from blank text', () => {
  expect(listTitles(' \n\u200b\n')).toEqual([]);
});
