import { clamp } from 'es-toolkit/math/clamp';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfLocation } from '@/device/pdf-protocol';

type PageReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];
type Coordinate = number | null | undefined;
type ExplicitDestination = [page: PageReference | number, type: { name: string }, ...Coordinate[]];

/** The point that a destination puts at the top left of the screen, in PDF user space. */
function getTargetPoint([, type, ...values]: ExplicitDestination): {
  x?: Coordinate;
  y?: Coordinate;
} {
  if (type.name === 'XYZ') return { x: values[0], y: values[1] };
  if (type.name === 'FitR') return { x: values[0], y: values[3] };
  return type.name.endsWith('H') ? { y: values[0] } : { x: values[0] };
}

/** Rejects when `destination`, a name or an explicit array, refers to no page of `pdf`. */
export async function resolveDestination(
  pdf: PDFDocumentProxy,
  destination: string | unknown[] | null,
): Promise<PdfLocation> {
  const explicitDestination = (
    typeof destination === 'string' ? await pdf.getDestination(destination) : destination
  ) as ExplicitDestination | null;
  if (!explicitDestination) throw new Error(`destination ${String(destination)} does not exist`);

  const [reference] = explicitDestination;
  const pageIndex = typeof reference === 'number' ? reference : await pdf.getPageIndex(reference);
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: 1 });
  const [cornerX, cornerY] = viewport.convertToPdfPoint(0, 0) as [number, number];
  const { x, y } = getTargetPoint(explicitDestination);
  const [, top] = viewport.convertToViewportPoint(x ?? cornerX, y ?? cornerY) as [number, number];
  return { pageNumber: page.pageNumber, offset: clamp(top / viewport.height, 0, 1) };
}
