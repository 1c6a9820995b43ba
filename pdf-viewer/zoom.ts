import { PixelsPerInch } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { getPageContentRectangle, getPageView } from './page-views';

/** A position on the screen, in CSS pixels. */
export interface Point {
  x: number;
  y: number;
}

/** Multiplies the scale by `factor`, and moves what is at `origin` to `target`. */
export interface ZoomChange {
  factor: number;
  origin: Point;
  target: Point;
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The container's width without the gap on either side of a page. */
export function getAvailableWidth(viewer: PDFViewer): number {
  return viewer.container.clientWidth - 2 * getPageView(viewer, 1).div.clientLeft;
}

/** The scale at which a page that is `pageWidth` PDF points wide fills the screen's width. */
export function calculateFitScale(viewer: PDFViewer, pageWidth: number): number {
  return getAvailableWidth(viewer) / (pageWidth * PixelsPerInch.PDF_TO_CSS_UNITS);
}

/** The CSS that shows `change` by stretching the rendered pages, which needs no layout. */
export function getPreviewStyle(
  { container }: PDFViewer,
  { factor, origin, target }: ZoomChange,
): { transform: string; transformOrigin: string } {
  return {
    transform: `translate(${target.x - origin.x}px, ${target.y - origin.y}px) scale(${factor})`,
    transformOrigin: `${container.scrollLeft + origin.x}px ${container.scrollTop + origin.y}px`,
  };
}

/** Lays the pages out and renders them again at the new scale. */
export function applyZoom(viewer: PDFViewer, { factor, origin, target }: ZoomChange): void {
  const page =
    document.elementFromPoint(origin.x, origin.y)?.closest('.page') ??
    getPageView(viewer, viewer.currentPageNumber).div;
  const before = getPageContentRectangle(page);
  viewer.currentScale *= factor;
  const after = getPageContentRectangle(page);
  viewer.container.scrollBy(
    after.x + (origin.x - before.x) * factor - target.x,
    after.y + (origin.y - before.y) * factor - target.y,
  );
}
