import { findMatches } from './find-matches';

it.each([
  ['pre-shrink', 'Pre-shrink or preshrink', ['Pre-shrink', 'preshrink']],
  ['gauss', 'Gauß-Krümmung', ['Gauß']],
  ['passementerie', 'The passe- menterie', ['passe- menterie']],
  ['silk twill', 'S I L K T W I L L', ['S I L K T W I L L']],
  ['(bias)', 'cut (bias)', ['(bias)']],
  ['s', 'Maß', ['ß']],
])('finds "%s" in "%s"', (query, pageText, expectedTexts) => {
  const matches = findMatches(query, pageText);

  expect(matches.map(({ index, length }) => pageText.slice(index, index + length))).toEqual(
    expectedTexts,
  );
});
