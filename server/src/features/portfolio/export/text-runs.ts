import createBidi, { type Bidi } from 'bidi-js';
import { APP_TYPEFACE, findTypeface, type Typeface } from './fonts.ts';
import { splitGraphemes } from './printable-text.ts';

/** Text that one font shapes in one direction. */
export interface TextRun {
  text: string;
  typeface: Typeface;
}

interface LogicalRun extends TextRun {
  startIndex: number;
  /** The bidirectional embedding level: odd for right to left. */
  level: number;
  isMergeable: boolean;
}

type TextDirection = 'ltr' | 'rtl';

// The package is CommonJS, but its types declare an ES default export.
const bidi = (createBidi as unknown as () => Bidi)();
const RIGHT_TO_LEFT_PATTERN = /[\p{Script_Extensions=Arabic}\p{Script=Hebrew}]/u;

export function getTextDirection(paragraph: string): TextDirection {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

function createRun({ segment, index }: Intl.SegmentData, level = 0): LogicalRun {
  const isRightToLeft = level % 2 === 1;
  const text = (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
  return {
    text,
    typeface: findTypeface(text) ?? APP_TYPEFACE,
    startIndex: index,
    level,
    // fontkit takes a run's direction from its script. Where the two differ, as for Arabic digits
    // or for brackets in Arabic text, each grapheme is positioned separately.
    isMergeable: isRightToLeft === RIGHT_TO_LEFT_PATTERN.test(text),
  };
}

function canMergeRuns(first: LogicalRun, second: LogicalRun): boolean {
  return (
    first.isMergeable &&
    second.isMergeable &&
    first.typeface === second.typeface &&
    first.level === second.level
  );
}

/** Splits one line into runs, ordered from left to right. */
export function splitRuns(line: string, direction: TextDirection): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: LogicalRun[] = [];
  for (const grapheme of splitGraphemes(line)) {
    const run = createRun(grapheme, embedding.levels[grapheme.index]);
    const previousRun = runs.at(-1);
    if (previousRun && canMergeRuns(previousRun, run)) previousRun.text += run.text;
    else runs.push(run);
  }

  const runsByStartIndex = new Map(runs.map((run) => [run.startIndex, run]));
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => runsByStartIndex.get(index) ?? []);
}
