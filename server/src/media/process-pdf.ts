import { readFile, rename, writeFile } from 'node:fs/promises';
import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';
import { ApiError } from '../http/api-error.ts';
import type { MediaProperties, MediaTask } from './media-task.ts';
import { extractAnnotationTexts } from './pdf-annotations.ts';
import { normalizePdfText } from './pdf-text.ts';
import { calculateThumbhash, GRID_THUMBNAIL, writeThumbnail, type Bitmap } from './thumbnails.ts';

async function openDocument(path: string): Promise<PDFiumDocument> {
  // The library never frees a page that is not rendered, so each document gets its own instance,
  // whose whole memory the garbage collector releases.
  const library = await PDFiumLibrary.init();
  const content = await readFile(path);
  try {
    return await library.loadDocument(content);
  } catch (error) {
    if (!/password|security/i.test(String(error))) throw error;
    throw new ApiError('pdf_password_protected', 'PDF has a password; upload a copy without one');
  }
}

export async function renderPdfPage(page: PDFiumPage, longEdgePixels: number): Promise<Bitmap> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longEdgePixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    render: 'bitmap',
    renderFormFields: true,
    width: Math.ceil(originalWidth * scale),
    height: Math.ceil(originalHeight * scale),
  });
  return { pixels: data, raw: { width, height, channels: 4 } };
}

export async function processPdf({ paths }: MediaTask): Promise<MediaProperties> {
  const document = await openDocument(paths.upload);
  const annotationTexts = await extractAnnotationTexts(paths.upload);
  const pages = Array.from(document.pages(), (page, index) =>
    normalizePdfText(`${page.getText()}\n${annotationTexts[index] ?? ''}`),
  );
  if (pages.length === 0) throw new ApiError('file_corrupt', 'PDF has no pages');

  const firstPage = document.getPage(0);
  const { originalWidth, originalHeight } = firstPage.getOriginalSize();
  const bitmap = await renderPdfPage(firstPage, GRID_THUMBNAIL.longEdgePixels);

  await writeThumbnail(paths.thumbnail, bitmap, GRID_THUMBNAIL);
  await writeFile(paths.text, JSON.stringify({ pages }));
  await rename(paths.upload, paths.original);
  return {
    mime: 'application/pdf',
    width: Math.round(originalWidth),
    height: Math.round(originalHeight),
    pageCount: pages.length,
    thumbhash: await calculateThumbhash(bitmap),
  };
}
