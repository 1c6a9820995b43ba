import { findTypeface } from './fonts.ts';

const LATIN_LIGATURE_PATTERN = /[\ufb00-\ufb06]/;

const graphemeSegmenter = new Intl.Segmenter();

export function splitGraphemes(text: string): Intl.SegmentData[] {
  return [...graphemeSegmenter.segment(text)];
}

/** Replaces a ligature such as "ﬁ", or a letter that no font has, with its plain equivalent. */
function replaceCompatibilityLetters(text: string): string {
  return text.replace(/\p{L}/gu, (letter) =>
    findTypeface(letter) && !LATIN_LIGATURE_PATTERN.test(letter)
      ? letter
      : letter.normalize('NFKC'),
  );
}

/** Composes accents and reduces white space to single spaces, line breaks and blank lines. */
export function normalizeText(text: string): string {
  return replaceCompatibilityLetters(text.normalize('NFC'))
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?:(?!\n)[\p{White_Space}\p{Cc}])+/gu, ' ')
    .replace(/\n\s*\n/g, '\n\n');
}

export function findUnprintableCharacters(text: string): string {
  const graphemes = new Set(
    splitGraphemes(normalizeText(text).replaceAll('\n', ' ')).map(({ segment }) => segment),
  );
  return [...graphemes].filter((grapheme) => !findTypeface(grapheme)).join('');
}
