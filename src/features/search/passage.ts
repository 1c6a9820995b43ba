import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { findFoldedRanges, foldCharacters, maskWordSplits } from '@/domain/text-folding';
import type { IndexedText } from './search-index';
import { findBestMatch } from './text-matching';

const LEADING_LENGTH = 36;
const PASSAGE_LENGTH = 130;

interface PassageSegment {
  text: string;
  isMatch: boolean;
}

/** Converts an offset in `foldCharacters(text)` to one in `text`. Lengths differ: ß is ss. */
function findSourceOffset(text: string, foldedOffset: number): number {
  let offset = 0;
  let remainingLength = foldedOffset;
  // Most characters keep their length, so the first step usually covers the whole distance.
  let stepLength = Math.max(remainingLength, 1);
  while (stepLength > 0 && offset < text.length) {
    const splitsSurrogatePair = (text.codePointAt(offset + stepLength - 1) ?? 0) > 0xffff;
    const chunk = text.slice(offset, offset + stepLength + (splitsSurrogatePair ? 1 : 0));
    const foldedLength = foldCharacters(chunk).length;
    if (foldedLength > remainingLength) {
      stepLength = Math.floor(stepLength / 2);
    } else {
      offset += chunk.length;
      remainingLength -= foldedLength;
      stepLength = Math.min(stepLength, Math.max(remainingLength, 1));
    }
  }
  return offset;
}

/** Extracts the text around the best match, at word boundaries where the script has them. */
function extractPassage({ text, foldedText }: IndexedText, terms: string[]): string {
  const matchOffset = findSourceOffset(
    maskWordSplits(text),
    findBestMatch(foldedText, terms).offset,
  );
  const start = Math.max(0, matchOffset - LEADING_LENGTH);
  const end = start + PASSAGE_LENGTH;
  const leadingText = text.slice(start, matchOffset);
  const trailingText = text.slice(matchOffset, end);
  return (
    (start > 0 ? `…${leadingText.replace(/^\S*\s/, '')}` : leadingText) +
    (end < text.length ? `${trailingText.replace(/[.,;:]?\s\S*$/, '')}…` : trailingText)
  ).replace(/\s+/g, ' ');
}

/** Returns the passage of `source` that matches `terms`, split so that each match can be marked. */
export function buildPassage(source: IndexedText, terms: string[]): PassageSegment[] {
  const passage = extractPassage(source, terms);
  const isMatchAt = new Array<boolean>(passage.length).fill(false);
  for (const term of terms) {
    for (const { start, end } of findFoldedRanges(passage, new RegExp(escapeRegExp(term), 'g'))) {
      isMatchAt.fill(true, start, end);
    }
  }

  const segments: PassageSegment[] = [];
  isMatchAt.forEach((isMatch, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += passage.charAt(index);
    else segments.push({ text: passage.charAt(index), isMatch });
  });
  return segments;
}
