import { debounce } from 'es-toolkit/function/debounce';
import { round } from 'es-toolkit/math/round';
import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { PdfSelection } from '@/device/pdf-protocol';
import type { HighlightRectangle } from '@server/features/notes/notes.rules';
import { sendEvent } from './bridge';
import { mergeLineBoxes, type Box } from './merge-line-boxes';
import { normalizePdfText } from './normalize-text';
import { getPageContentRectangle, getPageView } from './page-views';

const REPORT_DELAY_MS = 100;

/** Measures text nodes only, because a range's own rectangles include whole elements and pages. */
function listSelectedBoxes(selectedRange: Range, textLayer: Element): Box[] {
  const walker = document.createTreeWalker(textLayer, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const boxes: DOMRect[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!selectedRange.intersectsNode(node) || !node.textContent?.trim()) continue;
    range.selectNodeContents(node);
    if (node === selectedRange.startContainer) range.setStart(node, selectedRange.startOffset);
    if (node === selectedRange.endContainer) range.setEnd(node, selectedRange.endOffset);
    boxes.push(...Array.from(range.getClientRects()));
  }
  return boxes.filter(({ width, height }) => width > 0 && height > 0);
}

function convertToPdfSpace(viewer: PDFViewer, pageNumber: number, box: Box): HighlightRectangle {
  const { div, viewport } = getPageView(viewer, pageNumber);
  const page = getPageContentRectangle(div);
  const convertPoint = (x: number, y: number): number[] =>
    viewport.convertToPdfPoint(
      ((x - page.x) / page.width) * viewport.width,
      ((y - page.y) / page.height) * viewport.height,
    ) as number[];
  const corners = [...convertPoint(box.left, box.top), ...convertPoint(box.right, box.bottom)];
  const [left, bottom, right, top] = Util.normalizeRect(
    corners.map((coordinate) => round(coordinate, 1)),
  ) as [number, number, number, number];
  return { pageNumber, left, bottom, right, top };
}

function readSelection(viewer: PDFViewer): PdfSelection | null {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return null;
  const range = selection.getRangeAt(0);
  const rectangles = Array.from(viewer.container.querySelectorAll('.textLayer')).flatMap(
    (layer) => {
      const pageNumber = Number(layer.parentElement?.dataset.pageNumber);
      return mergeLineBoxes(listSelectedBoxes(range, layer)).map((box) =>
        convertToPdfSpace(viewer, pageNumber, box),
      );
    },
  );
  const text = normalizePdfText(selection.toString());
  return text && rectangles.length > 0 ? { text, rectangles } : null;
}

export function reportSelectionChanges(viewer: PDFViewer): void {
  let hasSelection = false;
  const reportSelection = debounce(() => {
    const selection = readSelection(viewer);
    if (selection || hasSelection) sendEvent({ type: 'selectionChanged', selection });
    hasSelection = selection !== null;
  }, REPORT_DELAY_MS);

  document.addEventListener('selectionchange', reportSelection);
  // Scrolling removes text layers and zooming hides them, and neither causes a `selectionchange`.
  viewer.eventBus.on('updateviewarea', reportSelection);
  viewer.eventBus.on('textlayerrendered', reportSelection);
}
