import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { findFoldedRanges, foldCharacters } from '@/domain/text-folding';

/** The words of a phrase can lose the space between them, as in a letter-spaced heading. */
const WORD_SEPARATOR = '\\s*';

/** Matches `query` against pdf.js's normalized `pageText`, by the rules of the app's search. */
export function findMatches(query: string, pageText: string): { index: number; length: number }[] {
  const words = foldCharacters(query).trim().split(/\s+/);
  const pattern = new RegExp(words.map(escapeRegExp).join(WORD_SEPARATOR), 'g');
  // pdf.js has replaced U+2010 and its line break with a hyphen-minus and a space.
  const text = pageText.replaceAll('- ', '\u2010 ');
  return (
    findFoldedRanges(text, pattern)
      // Two matches can lie in one character, as "s" does in ß, and highlights must not overlap.
      .filter(({ start }, index, ranges) => start >= (ranges[index - 1]?.end ?? 0))
      .map(({ start, end }) => ({ index: start, length: end - start }))
  );
}
