import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clamp } from 'es-toolkit/math/clamp';
import type { PdfLocation } from '@/device/pdf-protocol';
import { sendEvent } from './bridge';
import { getPageView } from './page-views';

export interface PageNavigation {
  getPageNumber(): number;
  /** The top of the screen, relative to the current page. */
  getLocation(): PdfLocation;
  goToPage(pageNumber: number, offset?: number): void;
  subscribeToLocation(listener: () => void): void;
}

/** Tracks the current page and reports each change to the app. */
export function createPageNavigation(viewer: PDFViewer): PageNavigation {
  const { container } = viewer;
  const listeners: (() => void)[] = [];
  let reportedPageNumber = 0;
  // The last `goToPage`, until the reader scrolls. The end of the document can stop it short.
  let request: { location: PdfLocation; scrollTop: number } | null = null;

  function calculatePageNumber(): number {
    const { scrollTop, clientHeight, scrollHeight } = container;
    if (scrollTop === request?.scrollTop) return request.location.pageNumber;
    // When several pages fit on the screen, scrolling never makes pdf.js select the outer ones.
    if (scrollTop <= 0) return 1;
    if (scrollTop + clientHeight >= scrollHeight - 1) return viewer.pagesCount;
    return viewer.currentPageNumber;
  }

  function reportLocation(): void {
    const pageNumber = calculatePageNumber();
    if (pageNumber !== reportedPageNumber) sendEvent({ type: 'pageChanged', pageNumber });
    reportedPageNumber = pageNumber;
    for (const listener of listeners) listener();
  }

  viewer.eventBus.on('updateviewarea', () => {
    if (container.scrollTop !== request?.scrollTop) request = null;
    reportLocation();
  });

  return {
    getPageNumber: () => reportedPageNumber,
    getLocation() {
      if (request) return request.location;
      const { offsetTop, clientHeight } = getPageView(viewer, reportedPageNumber).div;
      const offset = (container.scrollTop - offsetTop) / clientHeight;
      return { pageNumber: reportedPageNumber, offset };
    },
    goToPage(requestedPageNumber, offset = 0) {
      const pageNumber = clamp(requestedPageNumber, 1, viewer.pagesCount);
      viewer.currentPageNumber = pageNumber;
      // Includes the gap above the page, which pdf.js scrolls past.
      const { offsetTop, clientHeight } = getPageView(viewer, pageNumber).div;
      container.scrollTop = offsetTop + offset * clientHeight;
      request = { location: { pageNumber, offset }, scrollTop: container.scrollTop };
      reportLocation();
    },
    subscribeToLocation: (listener) => listeners.push(listener),
  };
}
