import type { Size, TextElement, TextStyle } from './elements.rules.ts';

/** In ems, rounded up from the themes' fonts. The app cannot measure text before it draws it. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/\p{Mn}/u, 0],
  [/[ ijl.,:;'’!|]/, 0.3],
  [/[frtI()-]/, 0.43],
  [/[mwMW@%]/, 0.95],
  [/\p{Lu}/u, 0.74],
  [/[\u0020-\u08ff\u1e00-\u206f]/, 0.61],
];
const WIDE_CHARACTER_WIDTH = 1.05;
/** A word in the boldest font is up to 5% wider than its estimate. */
const WORD_WIDTH_FACTOR = 1.06;
const MIN_FONT_SIZE = 6;
const SHRINK_FACTOR = 0.94;

function estimateWidth(text: string, { size, tracking }: TextStyle): number {
  return Array.from(text).reduce((sum, character) => {
    const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return sum + ((entry?.[1] ?? WIDE_CHARACTER_WIDTH) + tracking) * size;
  }, 0);
}

function countLines(paragraph: string, style: TextStyle, width: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateWidth(word, style);
    if (lineWidth > 0 && lineWidth + wordWidth > width) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineCount += Math.floor(wordWidth / width);
    lineWidth += (wordWidth % width) + estimateWidth(' ', style);
  }
  return lineCount;
}

function estimateHeight(text: string, style: TextStyle, width: number): number {
  const lineCount = text.split('\n').reduce((sum, line) => sum + countLines(line, style, width), 0);
  return lineCount * style.size * style.lineHeight;
}

/** The size at which no word of an alphabetic script breaks, but at least half of `style.size`. */
function getUnbrokenSize(text: string, style: TextStyle, width: number): number {
  const words = text.match(/[\p{Lu}\p{Ll}]+\S?/gu) ?? [];
  const maxWordWidth = Math.max(
    width,
    ...words.map((word) => estimateWidth(word, style) * WORD_WIDTH_FACTOR),
  );
  return style.size * Math.max(0.5, width / maxWordWidth);
}

/**
 * Returns `text` at the origin, or nothing if it is empty. It shrinks to fit `bounds`. Only text
 * with more lines than fit at the smallest size loses its line breaks.
 */
export function fitText(text: string | null, style: TextStyle, bounds: Size): TextElement[] {
  if (!text) return [];
  const { width } = bounds;
  const createElement = (size: number, height: number): TextElement[] => [
    { type: 'text', text, style: { ...style, size }, frame: { x: 0, y: 0, width, height } },
  ];

  const maxSize = Math.max(MIN_FONT_SIZE, getUnbrokenSize(text, style, width));
  for (let size = maxSize; size >= MIN_FONT_SIZE; size *= SHRINK_FACTOR) {
    const height = estimateHeight(text, { ...style, size }, width);
    if (height <= bounds.height) return createElement(size, height);
  }
  if (text.includes('\n')) return fitText(text.replace(/\s+/g, ' '), style, bounds);
  return createElement(MIN_FONT_SIZE, bounds.height);
}
