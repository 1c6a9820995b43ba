import { memoize } from 'es-toolkit/function/memoize';
import { normalizeSearchText } from '@server/features/search/search.rules';

/** Raise it when the output of `foldText` changes, so that saved folded text is rebuilt. */
export const FOLDING_VERSION = 2;

/** The spaces that a PDF's extracted text can have inside a word. */
const SPLIT_WORD_PATTERNS = [
  // After a typographic hyphen at the end of a line.
  /[\u00ad\u2010] /g,
  // Between the letters of a letter-spaced heading, of which kerning can join two or three.
  /(?:(?:^| )[^\s\d][\u0300-\u036f]*(?: \S{2,3})?(?= )){2,} /g,
  // After a vowel sign of an Indic script, such as Hindi's.
  / (?=[\u0900-\u0dff])(?<=\p{M} )/gu,
];
const ZERO_WIDTH_SPACE = '\u200b';
const CHARACTER_WITH_MARKS = /.\p{M}*/gsu;

interface TextRange {
  start: number;
  end: number;
}

/** Replaces each space that may split a word with one that folding removes. Offsets are kept. */
export function maskWordSplits(text: string): string {
  return SPLIT_WORD_PATTERNS.reduce(
    (result, pattern) =>
      result.replace(pattern, (match) => match.replaceAll(' ', ZERO_WIDTH_SPACE)),
    text,
  );
}

/** Hyphens are ignored too, because a PDF's text loses one that falls at the end of a line. */
export function foldCharacters(text: string): string {
  return normalizeSearchText(text).replace(/[-\u2010]/g, '');
}

export function foldText(text: string): string {
  return foldCharacters(maskWordSplits(text));
}

const foldCharacter = memoize(foldCharacters);

/** Returns the ranges of `text` whose folded form matches `pattern`, which has the `g` flag. */
export function findFoldedRanges(text: string, pattern: RegExp): TextRange[] {
  let foldedText = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index } of maskWordSplits(text).matchAll(CHARACTER_WITH_MARKS)) {
    foldedText += foldCharacter(character);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ start: index, end: index + character.length });
    }
  }
  return [...foldedText.matchAll(pattern)].flatMap(({ 0: match, index }) => {
    const first = sourceRanges[index];
    const last = sourceRanges[index + match.length - 1];
    return match && first && last ? [{ start: first.start, end: last.end }] : [];
  });
}
