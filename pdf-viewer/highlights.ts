import { groupBy } from 'es-toolkit/array/groupBy';
import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { DrawnHighlight } from '@/device/pdf-protocol';
import type { HighlightRectangle } from '@server/features/notes/notes.rules';
import { sendEvent } from './bridge';
import { subscribeToTaps } from './taps';

const LAYER_CLASS = 'highlightLayer';
/** A line of a page that fits a phone's width is far thinner than a finger. */
const TAP_MARGIN_PIXELS = 8;

type Mark = HighlightRectangle & { id: string };

/** Positions the element in percentages of the page, which hold at every zoom. */
function createMarkElement({ viewport }: PDFPageView, mark: Mark): HTMLElement {
  const [left, top, right, bottom] = Util.normalizeRect(
    viewport.convertToViewportRectangle([mark.left, mark.bottom, mark.right, mark.top]),
  ) as [number, number, number, number];
  const element = document.createElement('mark');
  element.dataset.id = mark.id;
  Object.assign(element.style, {
    left: `${(left * 100) / viewport.width}%`,
    top: `${(top * 100) / viewport.height}%`,
    width: `${((right - left) * 100) / viewport.width}%`,
    height: `${((bottom - top) * 100) / viewport.height}%`,
  });
  return element;
}

/** The marks lie below the text layer, so they are never the target of `tap`. */
function reportHighlightPress(tap: PointerEvent): void {
  if ((tap.target as Element).closest('a') || document.getSelection()?.type === 'Range') return;
  const [nearestMark] = Array.from(document.querySelectorAll('mark'), (element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const distance = Math.max(left - tap.x, tap.x - right, top - tap.y, tap.y - bottom);
    return { id: element.dataset.id, distance };
  }).sort((first, second) => first.distance - second.distance);
  if (nearestMark?.id && nearestMark.distance <= TAP_MARGIN_PIXELS)
    sendEvent({ type: 'highlightPressed', id: nearestMark.id });
}

/** Returns the function that replaces the highlights. Only rendered pages have their elements. */
export function createHighlightRenderer(viewer: PDFViewer): (highlights: DrawnHighlight[]) => void {
  let marksByPage: Record<number, Mark[]> = {};

  function drawPage(pageView: PDFPageView): void {
    // pdf.js keeps the canvas's wrapper during a zoom, and removes it with the canvas.
    const wrapper = pageView.div.querySelector('.canvasWrapper');
    wrapper?.querySelector(`.${LAYER_CLASS}`)?.remove();
    const marks = marksByPage[pageView.id];
    if (!wrapper || !marks) return;
    const layer = document.createElement('div');
    layer.className = LAYER_CLASS;
    layer.append(...marks.map((mark) => createMarkElement(pageView, mark)));
    wrapper.append(layer);
  }

  viewer.eventBus.on('pagerendered', ({ source }: { source: PDFPageView }) => drawPage(source));
  subscribeToTaps(viewer.container, { onSingleTap: reportHighlightPress });

  return (highlights) => {
    const marks = highlights.flatMap(({ id, rectangles }) =>
      rectangles.map((rectangle) => ({ ...rectangle, id })),
    );
    marksByPage = groupBy(marks, ({ pageNumber }) => pageNumber);
    for (const pageView of viewer.getCachedPageViews() as Set<PDFPageView>) drawPage(pageView);
  };
}
