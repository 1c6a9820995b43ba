import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  getAnnotationText,
  type PdfAnnotation,
} from '@server/features/search/annotation-text.rules';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

interface PositionedAnnotation extends PdfAnnotation {
  rect: [left: number, bottom: number, right: number, top: number];
  defaultAppearanceData?: { fontSize: number };
  multiLine?: boolean;
}

const FONT_NAME = 'annotation';
const FONT_STYLE = { fontFamily: 'sans-serif', ascent: 0.8, descent: -0.2, vertical: false };
const DEFAULT_FONT_SIZE = 12;
const CHARACTER_WIDTH_EM = 0.52;
const LINE_HEIGHT_EM = 1.2;
/** From the middle of a line down to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

/** An annotation has no glyph positions, so each line gets an estimated box within its rectangle. */
function createTextItems(annotation: PositionedAnnotation): TextContent['items'] {
  const lines = getAnnotationText(annotation)
    .split(/[\r\n]+/)
    .filter(Boolean);
  const [left, bottom, right, top] = annotation.rect;
  const fontSize = annotation.defaultAppearanceData?.fontSize || DEFAULT_FONT_SIZE;
  const lineHeight = annotation.multiLine
    ? fontSize * LINE_HEIGHT_EM
    : (top - bottom) / lines.length;
  return lines.map((line, index) => {
    const baseline = top - (index + 0.5) * lineHeight - fontSize * BASELINE_OFFSET_EM;
    return {
      str: line,
      dir: 'ltr',
      transform: [fontSize, 0, 0, fontSize, left, baseline],
      width: Math.min(right - left, line.length * fontSize * CHARACTER_WIDTH_EM),
      height: fontSize,
      fontName: FONT_NAME,
      hasEOL: true,
    };
  });
}

function appendAnnotationText(page: PDFPageProxy): void {
  const streamPageText = page.streamTextContent.bind(page);
  page.streamTextContent = (parameters) =>
    streamPageText(parameters).pipeThrough(
      new TransformStream<TextContent, TextContent>({
        async flush(controller) {
          const items = (await page.getAnnotations()).flatMap(createTextItems);
          controller.enqueue({ items, styles: { [FONT_NAME]: FONT_STYLE }, lang: null });
        },
      }),
    );
}

/** Adds form values and typed comments to each page's text, which find and its highlights read. */
export function includeAnnotationText(pdf: PDFDocumentProxy): void {
  const getPage = pdf.getPage.bind(pdf);
  const extendedPages = new WeakSet<PDFPageProxy>();
  pdf.getPage = async (pageNumber) => {
    const page = await getPage(pageNumber);
    if (!extendedPages.has(page)) appendAnnotationText(page);
    extendedPages.add(page);
    return page;
  };
}
