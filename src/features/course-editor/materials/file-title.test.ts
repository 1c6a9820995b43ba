import { getFileTitle } from './file-title';

it.each([
  ['Dart_manipulation  v1.2.PDF', 'Dart manipulation v1.2'],
  ['Week 1.2', 'Week 1.2'],
  ['.pdf', '.pdf'],
  ['De\u0301cor.mp4', 'Décor'],
])('converts the file name %s to the title %s', (fileName, expectedTitle) => {
  expect(getFileTitle(fileName)).toBe(expectedTitle);
});

it('truncates a file name to the title limit', () => {
  expect(getFileTitle(`${'a'.repeat(200)}.pdf`)).toHaveLength(120);
});

it('does not split an emoji at the title limit', () => {
  expect(getFileTitle(`${'a'.repeat(119)}👗👗.pdf`)).toMatch(/a👗$/);
});
