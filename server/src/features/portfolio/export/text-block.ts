import { APP_TYPEFACE, type FontWeight } from './fonts.ts';
import { normalizeText } from './printable-text.ts';
import { getTextDirection, splitRuns, type TextRun } from './text-runs.ts';
import { wrapParagraph } from './wrap-text.ts';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  /** A multiple of `size`, like `tracking`. */
  lineHeight: number;
  tracking?: number;
  color: string;
  isAlignedRight?: boolean;
}

interface TextBlock {
  height: number;
  drawText(x: number, y: number): void;
}

/** Half the height of a capital letter, as a multiple of the font size. */
const BASELINE_OFFSET = 0.36;
const SHRINK_FACTOR = 0.9;

/** pdfkit's own layout has neither font fallback nor bidirectional text. */
function layOutText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): TextBlock {
  const { weight, size, tracking = 0 } = style;
  const lineHeight = size * style.lineHeight;

  function selectFont({ typeface }: TextRun): PDFKit.Mixins.TextOptions {
    document.font(typeface.paths[weight], size);
    // Tracking would separate the joined letters of other scripts.
    const characterSpacing = typeface === APP_TYPEFACE ? tracking * size : 0;
    return { characterSpacing, lineBreak: false, baseline: 'alphabetic' };
  }

  function measureRuns(runs: TextRun[]): number {
    return runs.reduce((sum, run) => sum + document.widthOfString(run.text, selectFont(run)), 0);
  }

  const lines = text.split('\n').flatMap((paragraph) => {
    const direction = getTextDirection(paragraph);
    const fitsLine = (line: string): boolean => measureRuns(splitRuns(line, direction)) <= width;
    return wrapParagraph(paragraph, fitsLine).map((line) => ({
      runs: splitRuns(line, direction),
      isAlignedRight: style.isAlignedRight ?? direction === 'rtl',
    }));
  });

  return {
    height: text === '' ? 0 : lines.length * lineHeight,
    drawText(x, y) {
      document.fillColor(style.color);
      for (const [index, { runs, isAlignedRight }] of lines.entries()) {
        const baselineY = y + (index + 0.5) * lineHeight + size * BASELINE_OFFSET;
        let runX = isAlignedRight ? x + width - measureRuns(runs) : x;
        for (const run of runs) {
          document.text(run.text, runX, baselineY, selectFont(run));
          runX += measureRuns([run]);
        }
      }
    },
  };
}

/** Text that exceeds `maxHeight` has its line breaks removed, then its font size reduced. */
export function createTextBlock(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  { width, maxHeight = Infinity }: { width: number; maxHeight?: number },
): TextBlock {
  const normalizedText = normalizeText(text);
  const singleParagraph = normalizedText.replace(/\s*\n\s*/g, ' ');
  let block = layOutText(document, normalizedText, style, width);
  for (let { size } = style; block.height > maxHeight; size *= SHRINK_FACTOR) {
    block = layOutText(document, singleParagraph, { ...style, size }, width);
  }
  return block;
}
