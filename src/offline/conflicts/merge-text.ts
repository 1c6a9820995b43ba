import { diff3Merge, diffPatch, patch } from 'node-diff3';

/** Lines that both authors changed differently. */
export interface LineConflict {
  savedLines: string[];
  ownLines: string[];
}

/** A text in order: its merged lines, and the conflicts between them. */
export type MergedText = (string | LineConflict)[];

/** diff3 also reports changes to adjacent lines as a conflict. Returns null if the changes overlap. */
function mergeAdjacentChanges(
  baseLines: string[],
  { savedLines, ownLines }: LineConflict,
): string[] | null {
  const isAddedTwice = (line: string): boolean =>
    line !== '' && savedLines.includes(line) && !baseLines.includes(line);
  const hunks = [...diffPatch(baseLines, savedLines), ...diffPatch(baseLines, ownLines)].sort(
    ({ buffer1: first }, { buffer1: second }) =>
      first.offset - second.offset || first.length - second.length,
  );
  const hasOverlap = hunks.some(({ buffer1: range }, index) => {
    const nextRange = hunks[index + 1]?.buffer1;
    if (!nextRange) return false;
    const areBothInsertions = nextRange.offset === range.offset && nextRange.length === 0;
    return areBothInsertions || nextRange.offset < range.offset + range.length;
  });
  return hasOverlap || ownLines.some(isAddedTwice) ? null : patch(baseLines, hunks);
}

/** A three-way merge by line of two texts that both derive from `baseText`. */
export function mergeText(baseText: string, savedText: string, ownText: string): MergedText {
  const regions = diff3Merge(ownText.split('\n'), baseText.split('\n'), savedText.split('\n'));
  return regions.flatMap((region): MergedText => {
    if (region.ok) return region.ok;
    const conflict = { savedLines: region.conflict.b, ownLines: region.conflict.a };
    return mergeAdjacentChanges(region.conflict.o, conflict) ?? [conflict];
  });
}

export function listLineConflicts(text: MergedText): LineConflict[] {
  return text.filter((part) => typeof part !== 'string');
}

/** Returns the whole text, with the result of `selectLines` in place of each conflict. */
export function resolveText(
  text: MergedText,
  selectLines: (conflict: LineConflict, conflictIndex: number) => string[],
): string {
  const conflicts = listLineConflicts(text);
  return text
    .flatMap((part) =>
      typeof part === 'string' ? part : selectLines(part, conflicts.indexOf(part)),
    )
    .join('\n');
}
