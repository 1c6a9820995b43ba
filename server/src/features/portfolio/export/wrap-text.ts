import { LineBreaker } from 'linebreak';
import { splitGraphemes } from './printable-text.ts';

/** Breaks at Unicode's break opportunities, and inside a word only when it fits no line. */
export function wrapParagraph(paragraph: string, fitsLine: (text: string) => boolean): string[] {
  const segments = [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    fitsLine(substring.trim())
      ? substring
      : splitGraphemes(substring).map(({ segment }) => segment),
  );

  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && !fitsLine((line + segment).trim())) {
      lines.push(line.trim());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trim()];
}
