import type { TextElement, TextStyle } from '../layout/elements.rules.ts';
import { APP_TYPEFACE, getFontPath } from './fonts.ts';
import { normalizeText } from './printable-text.ts';
import { getTextDirection, splitRuns, type TextRun } from './text-runs.ts';
import { wrapParagraph } from './wrap-text.ts';

interface TextLine {
  runs: TextRun[];
  isAlignedRight: boolean;
}

/** Multiples of the font size. The first is half the height of a capital letter. */
const BASELINE_OFFSET = 0.36;
const UNDERLINE_OFFSET = 0.2;
const UNDERLINE_THICKNESS = 0.05;
const SHRINK_FACTOR = 0.95;

function selectFont(
  document: PDFKit.PDFDocument,
  run: TextRun,
  { font, size, tracking }: TextStyle,
): PDFKit.Mixins.TextOptions {
  document.font(getFontPath(run.typeface, font, run.text), size);
  // Tracking would separate the joined letters of other scripts.
  const characterSpacing = run.typeface === APP_TYPEFACE ? tracking * size : 0;
  return { characterSpacing, lineBreak: false, baseline: 'alphabetic' };
}

function measureRuns(document: PDFKit.PDFDocument, runs: TextRun[], style: TextStyle): number {
  return runs.reduce(
    (sum, run) => sum + document.widthOfString(run.text, selectFont(document, run, style)),
    0,
  );
}

function wrapText(document: PDFKit.PDFDocument, { text, style, frame }: TextElement): TextLine[] {
  return normalizeText(text)
    .split('\n')
    .flatMap((paragraph) => {
      const direction = getTextDirection(paragraph);
      const fitsLine = (line: string): boolean =>
        measureRuns(document, splitRuns(line, direction), style) <= frame.width;
      return wrapParagraph(paragraph, fitsLine).map((line) => ({
        runs: splitRuns(line, direction),
        isAlignedRight: style.isAlignedRight ?? direction === 'rtl',
      }));
    });
}

/** pdfkit's own layout has neither font fallback nor bidirectional text. */
export function drawText(document: PDFKit.PDFDocument, element: TextElement): void {
  const { frame, style, url } = element;
  const { size } = style;
  const lineHeight = size * style.lineHeight;
  const lines = wrapText(document, element);
  if (lines.length > Math.round(frame.height / lineHeight) && lines.length > 1) {
    drawText(document, { ...element, style: { ...style, size: size * SHRINK_FACTOR } });
    return;
  }

  document.fillColor(style.color);
  for (const [index, { runs, isAlignedRight }] of lines.entries()) {
    const width = measureRuns(document, runs, style);
    const x = isAlignedRight ? frame.x + frame.width - width : frame.x;
    const y = frame.y + index * lineHeight;
    const baselineY = y + lineHeight / 2 + size * BASELINE_OFFSET;
    if (url) {
      document
        .rect(x, baselineY + size * UNDERLINE_OFFSET, width, size * UNDERLINE_THICKNESS)
        .fill();
      document.link(x, y, width, lineHeight, url);
    }
    let runX = x;
    for (const run of runs) {
      document.text(run.text, runX, baselineY, selectFont(document, run, style));
      runX += measureRuns(document, [run], style);
    }
  }
}
