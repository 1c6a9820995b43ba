import { clamp } from 'es-toolkit/math/clamp';
import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

export function getPageView(viewer: PDFViewer, pageNumber: number): PDFPageView {
  return viewer.getPageView(pageNumber - 1) as PDFPageView;
}

/** The page's rectangle without its border, which does not scale. */
export function getPageContentRectangle(page: Element): DOMRect {
  const { x, y } = page.getBoundingClientRect();
  return new DOMRect(x + page.clientLeft, y + page.clientTop, page.clientWidth, page.clientHeight);
}

/** Scrolls the least distance that makes a page start at the top of the screen, or fill it. */
export function clampScrollToPage(viewer: PDFViewer, pageNumber: number): void {
  const { container } = viewer;
  const { offsetTop, offsetHeight } = getPageView(viewer, pageNumber).div;
  const overflowHeight = Math.max(0, offsetHeight - container.clientHeight);
  container.scrollTop = clamp(container.scrollTop, offsetTop, offsetTop + overflowHeight);
}

function isPageVisible(viewer: PDFViewer, pageNumber: number): boolean {
  if (pageNumber < 1 || pageNumber > viewer.pagesCount) return false;
  const { div } = getPageView(viewer, pageNumber);
  const top = div.offsetTop + div.clientTop - viewer.container.scrollTop;
  return top <= viewer.container.clientHeight && top + div.clientHeight >= 0;
}

/**
 * Keeps a canvas only for the visible pages and their two neighbours. pdf.js would keep ten or
 * more, which exceeds a WebView's memory when they are zoomed.
 */
export function releaseDistantCanvases(viewer: PDFViewer): void {
  for (const pageView of viewer.getCachedPageViews() as Set<PDFPageView>) {
    const isNearby = [-1, 0, 1].some((offset) => isPageVisible(viewer, pageView.id + offset));
    if (pageView.canvas && !isNearby) pageView.destroy();
  }
}
