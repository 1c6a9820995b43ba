import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { renderPdfPage } from '../../../media/process-pdf.ts';
import type { Bitmap } from '../../../media/thumbnails.ts';
import { getFileKind } from '../../files/files.rules.ts';
import { countWorkPages, type ExportItem } from './export-content.ts';
import { encodePageImage, loadPageImage, type PageImage } from './page-image.ts';

/** With its fonts, the PDF stays under the 25 MB that mail services accept. */
const TOTAL_IMAGE_BYTES = 23_000_000;
/** Below this a page is no longer legible, so a longer document exceeds `TOTAL_IMAGE_BYTES`. */
const MIN_IMAGE_BYTES = 250_000;
/** About 250 pixels an inch, for small type and thin lines. */
const PDF_LONG_EDGE_PIXELS = 2400;
/** Bounds the memory of an export, whatever its length. */
const CONCURRENT_IMAGE_COUNT = 3;

interface PagePosition {
  item: ExportItem;
  itemIndex: number;
  /** The index within the item: 0 for an image. */
  pageIndex: number;
}

export interface WorkPage extends PagePosition {
  image: PageImage;
}

interface PageSource extends PagePosition {
  /** The rendered page of a PDF. */
  bitmap?: Bitmap;
}

/**
 * A PDF's pages are rendered, not copied. That keeps annotations, such as pen strokes from a
 * tablet, and bounds the size of the result.
 */
async function* generatePageSources(items: ExportItem[]): AsyncGenerator<PageSource> {
  let library: PDFiumLibrary | undefined;
  for (const [itemIndex, item] of items.entries()) {
    if (getFileKind(item.mime) === 'image') {
      yield { item, itemIndex, pageIndex: 0 };
      continue;
    }
    library ??= await PDFiumLibrary.init();
    const document = await library.loadDocument(await readFile(item.path));
    for (let pageIndex = 0; pageIndex < document.getPageCount(); pageIndex += 1) {
      const bitmap = await renderPdfPage(document.getPage(pageIndex), PDF_LONG_EDGE_PIXELS);
      yield { item, itemIndex, pageIndex, bitmap };
    }
    document.destroy();
  }
}

/** Yields the pages of `items` in order. */
export function streamWorkPages(items: ExportItem[]): AsyncIterable<WorkPage> {
  // The cover repeats the first image.
  const imageCount = countWorkPages(items) + 1;
  const maxBytes = Math.max(MIN_IMAGE_BYTES, TOTAL_IMAGE_BYTES / imageCount);

  async function preparePage({ bitmap, ...position }: PageSource): Promise<WorkPage> {
    const image = bitmap
      ? await encodePageImage(bitmap, maxBytes)
      : await loadPageImage(position.item.path, maxBytes);
    return { ...position, image };
  }

  return Readable.from(generatePageSources(items), { highWaterMark: 1 }).map(preparePage, {
    concurrency: CONCURRENT_IMAGE_COUNT,
  });
}
