import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clamp } from 'es-toolkit/math/clamp';
import { sendEvent } from './bridge';
import { getPageView } from './page-views';

export interface PageNavigation {
  getPageNumber(): number;
  goToPage(pageNumber: number): void;
}

/** Tracks the current page and reports each change to the app. */
export function createPageNavigation(viewer: PDFViewer): PageNavigation {
  const { container } = viewer;
  let reportedPageNumber = 0;
  let requestedScrollTop: number | null = null;

  function calculatePageNumber(): number {
    const { scrollTop, clientHeight, scrollHeight } = container;
    if (scrollTop === requestedScrollTop) return viewer.currentPageNumber;
    // When several pages fit on the screen, scrolling never makes pdf.js select the outer ones.
    if (scrollTop <= 0) return 1;
    if (scrollTop + clientHeight >= scrollHeight - 1) return viewer.pagesCount;
    return viewer.currentPageNumber;
  }

  function reportPageNumber(): void {
    const pageNumber = calculatePageNumber();
    if (pageNumber === reportedPageNumber) return;
    reportedPageNumber = pageNumber;
    sendEvent({ type: 'pageChanged', pageNumber });
  }

  viewer.eventBus.on('updateviewarea', () => {
    if (container.scrollTop !== requestedScrollTop) requestedScrollTop = null;
    reportPageNumber();
  });

  return {
    getPageNumber: () => reportedPageNumber,
    goToPage(pageNumber) {
      viewer.currentPageNumber = clamp(pageNumber, 1, viewer.pagesCount);
      // Includes the gap above the page, which pdf.js scrolls past.
      container.scrollTop = getPageView(viewer, viewer.currentPageNumber).div.offsetTop;
      requestedScrollTop = container.scrollTop;
      reportPageNumber();
    },
  };
}
