import { escapeLeadingSigns } from './escape-leading-signs';

/** Word's Symbol and Wingdings bullets are private-use characters, from U+F020 to U+F0FF. */
const BULLET_ITEM = /^\s*([•●◦▪\uF020-\uF0FF](?=\s)|[·o§](?=\t))\s*(.*)/;
/** Word puts a tab after a label such as `1.`, `2.1`, `(a)`, `IV.` or `✓`. */
const LABELLED_ITEM =
  /^\s*(\(?(?:\p{Nd}+|\p{L}|[ivx]+|[IVX]+)[.)]|\d+(?:\.\d+)+\.?|[–—→\p{So}])\t\s*(.*)/u;

export interface SourceLine {
  text: string;
  /** The label of the list item on this line, which Markdown's own markers cannot express. */
  label?: string;
}

interface ListLevel {
  style: string;
  lastMarker: string;
}

export function isBulletItem(line: string): boolean {
  return BULLET_ITEM.test(line);
}

export function isLabelledItem(line: string): boolean {
  return LABELLED_ITEM.test(line);
}

/** Returns the first label of the sequence of `label`. `i.` is a letter only after `h.`. */
function getLabelStyle(label: string, openLevels: ListLevel[]): string {
  const precedingLabel = label.replace(/[a-z]/i, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) - 1),
  );
  const isRoman =
    /^\(?[ivx]+[.)]/i.test(label) &&
    !openLevels.some(({ lastMarker }) => lastMarker === precedingLabel);
  return label
    .replace(/\p{So}/u, '✓')
    .replace(/\p{Nd}+/gu, '1')
    .replace(/[\p{Ll}\p{Lo}]+/u, isRoman ? 'i' : 'a')
    .replace(/\p{Lu}+/u, isRoman ? 'I' : 'A');
}

/** Word gives each level of a list its own style of marker, and no indentation. */
export function convertPastedList(lines: string[]): SourceLine[] {
  const openLevels: ListLevel[] = [];
  const items = lines.map((line) => {
    const [, marker = '', text = ''] = BULLET_ITEM.exec(line) ?? LABELLED_ITEM.exec(line) ?? [];
    const label = isBulletItem(line) ? undefined : marker;
    const style = label ? getLabelStyle(label, openLevels) : marker.replace(/[●·\uF0B7]/, '•');
    const levelIndex = openLevels.findIndex((level) => level.style === style);
    if (levelIndex >= 0) openLevels.splice(levelIndex);
    const indentation = '  '.repeat(openLevels.length);
    openLevels.push({ style, lastMarker: marker });
    return { text: `${indentation}* ${escapeLeadingSigns([text]).join('')}`, label };
  });
  // Without a blank line, Markdown joins the next paragraph to the last item.
  return [{ text: '' }, ...items, { text: '' }];
}
