import { findFoldedRanges, foldText } from './text-folding';

it.each([
  ['a typographic hyphen', 'The passe\u2010 menteriework is next', 'passementeriework'],
  ['letter spacing', 'M A T E L A S S E G R O S G R A I N', 'grosgrain'],
  ['letter spacing with kerning', 'the bias S elv e d g e Straight', 'selvedge'],
  ['letter spacing in a short word', 'H E M', 'hem'],
  ['letter spacing with a decomposed accent', 'C R E\u0302 P E', 'crepe'],
  ['spaces after Hindi vowel signs', 'सि ला ई और कढ़ा ई', 'सिलाई'],
])('joins a word that is split by %s', (_cause, text, expectedWord) => {
  expect(foldText(text)).toContain(expectedWord);
});

it.each(['cut a line', 'pre- and post', 'sizes 1 2 3 4'])('keeps the spaces of "%s"', (text) => {
  expect(foldText(text).split(' ')).toHaveLength(text.split(' ').length);
});

it('returns no range for an empty pattern', () => {
  expect(findFoldedRanges('warp', /(?:)/g)).toEqual([]);
});
