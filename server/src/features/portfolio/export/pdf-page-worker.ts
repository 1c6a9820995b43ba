import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { renderPdfPage } from '../../../media/process-pdf.ts';
import type { WorkerRequest } from '../../../media/worker-pool.ts';
import type { ImageLimits } from './export-size.rules.ts';
import { encodeJpeg } from './page-image.ts';

export interface PdfPageTask extends ImageLimits {
  path: string;
  pageNumber: number;
}

const libraryPromise = PDFiumLibrary.init();

/**
 * A PDF's page is rendered, not copied. That keeps annotations, such as pen strokes from a tablet,
 * and bounds the size of the result.
 */
export default async function renderPage({
  task: { path, pageNumber, longEdgePixels, maxBytes },
  controlPort,
}: WorkerRequest<PdfPageTask>): Promise<Uint8Array> {
  controlPort.postMessage('started');
  const library = await libraryPromise;
  const document = await library.loadDocument(await readFile(path));
  try {
    const bitmap = await renderPdfPage(document.getPage(pageNumber - 1), longEdgePixels);
    return await encodeJpeg(bitmap, maxBytes);
  } finally {
    document.destroy();
  }
}
