import { listLineConflicts, mergeText, resolveText } from './merge-text';

it.each([
  ['different paragraphs', 'a\n\nb', 'a\n\nB', 'A\n\nb', ['A', '', 'B']],
  ['adjacent lines', 'a\nb', 'a\nB', 'A\nb', ['A', 'B']],
  ['a changed and an appended line', 'a', 'a\nb', 'A', ['A', 'b']],
  ['a deleted and a changed line', 'a\nb\nc', 'a\nc', 'a\nb\nC', ['a', 'C']],
  ['the same change', 'a\n\nb', 'A\n\nB', 'A\n\nb', ['A', '', 'B']],
])('merges %s', (_name, baseText, savedText, ownText, expectedLines) => {
  expect(mergeText(baseText, savedText, ownText)).toEqual(expectedLines);
});

it.each([
  ['two changes of one line', 'a', 'b', 'c'],
  ['a change of a deleted line', 'a\nb', 'a', 'a\nB'],
  ['two insertions at one offset', 'a', 'a\nb', 'a\nc'],
  ['an insertion that would be repeated', 'a', 'A\nb', 'a\nb'],
])('reports %s as a conflict', (_name, baseText, savedText, ownText) => {
  expect(listLineConflicts(mergeText(baseText, savedText, ownText))).toHaveLength(1);
});

it('keeps the other changes of both authors when a conflict is resolved', () => {
  const text = mergeText('a\n\nb\n\nc', 'A\n\nsaved\n\nc', 'a\n\nown\n\nC');

  expect(resolveText(text, ({ ownLines }) => ownLines)).toBe('A\n\nown\n\nC');
});
