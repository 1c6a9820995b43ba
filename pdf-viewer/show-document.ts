import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { createPageNavigation, type PageNavigation } from './page-navigation';
import { getPageView } from './page-views';
import { calculateFitScale, getAvailableWidth } from './zoom';
import { enableDoubleTapZoom, enablePinchZoom } from './zoom-gestures';

/** Pages this near the start page decide the scale. Measuring all would read the whole file. */
const MEASURED_PAGE_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

async function loadNearbyPages(pdf: PDFDocumentProxy, pageNumber: number): Promise<PDFPageProxy[]> {
  // `getPage` rejects for a page that is out of range or damaged.
  const results = await Promise.allSettled(
    MEASURED_PAGE_OFFSETS.map((offset) => pdf.getPage(Math.min(pageNumber, pdf.numPages) + offset)),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

function createPageViews(viewer: PDFViewer, pdf: PDFDocumentProxy): Promise<unknown> {
  return new Promise((resolve, reject) => {
    viewer.eventBus.on('pagesinit', resolve);
    viewer.setDocument(pdf);
    viewer.pagesPromise.catch(reject);
  });
}

/** Keeps the zoom level and the current page when the phone rotates. */
function rescaleOnResize(viewer: PDFViewer, navigation: PageNavigation): void {
  let previousWidth = getAvailableWidth(viewer);
  new ResizeObserver(() => {
    const width = getAvailableWidth(viewer);
    if (width <= 0) return;
    const pageNumber = navigation.getPageNumber();
    viewer.currentScale *= width / previousWidth;
    previousWidth = width;
    viewer.update();
    if (navigation.getPageNumber() !== pageNumber) navigation.goToPage(pageNumber);
  }).observe(viewer.container);
}

/** Shows `pdf` from `pageNumber`. All pages share one scale, so each keeps its relative size. */
export async function showDocument(
  viewer: PDFViewer,
  pdf: PDFDocumentProxy,
  pageNumber: number,
): Promise<PageNavigation> {
  const pages = await loadNearbyPages(pdf, pageNumber);
  await createPageViews(viewer, pdf);
  for (const page of pages) getPageView(viewer, page.pageNumber).setPdfPage(page);
  const measuredWidths = pages.map((page) => page.getViewport({ scale: 1 }).width);
  viewer.currentScale = calculateFitScale(viewer, Math.max(...measuredWidths));

  function getFitScale(): number {
    const { viewport } = getPageView(viewer, viewer.currentPageNumber);
    return calculateFitScale(viewer, Math.max(...measuredWidths, viewport.width / viewport.scale));
  }

  const navigation = createPageNavigation(viewer);
  navigation.goToPage(pageNumber);
  rescaleOnResize(viewer, navigation);
  enablePinchZoom(viewer, getFitScale);
  enableDoubleTapZoom(viewer, getFitScale);
  return navigation;
}
