import type { Response } from 'express';
import PDFDocument from 'pdfkit';
import type { Dependencies } from '../../../dependencies.ts';
import { requireRecord } from '../../../http/api-error.ts';
import { getBackdropColor } from '../../files/backdrop.rules.ts';
import type { ImageElement } from '../layout/elements.rules.ts';
import { layOutPortfolio } from '../layout/layout.rules.ts';
import type { ExportQuality } from '../portfolio.rules.ts';
import { drawPage } from './draw-page.ts';
import { assertExportable, getExportContent } from './export-content.ts';
import { getImageLimits, sumImageAreas } from './export-size.rules.ts';

/** Sends each page as soon as it is drawn, so a client sees progress while exports queue. */
export async function sendPortfolioPdf(
  dependencies: Dependencies,
  ownerId: string,
  quality: ExportQuality,
  response: Response,
): Promise<void> {
  const { fileStorage, imageRenderer } = dependencies;
  const content = await getExportContent(dependencies, ownerId);
  assertExportable(content);
  const layout = layOutPortfolio(content);
  const totalArea = sumImageAreas(layout);
  const itemsById = new Map(content.items.map((item) => [item.id, item]));

  function renderImage({ itemId, pageNumber, frame }: ImageElement): Promise<Buffer> {
    const { storageId, thumbhash } = requireRecord(itemsById.get(itemId), 'work item', itemId);
    const path = fileStorage.getPaths(storageId).original;
    const limits = getImageLimits(totalArea, quality, frame);
    if (pageNumber !== null) return imageRenderer.renderPdfPage({ path, pageNumber, ...limits });
    const backdropColor = (thumbhash && getBackdropColor(thumbhash)) || 'white';
    return imageRenderer.renderPhoto(path, backdropColor, limits);
  }

  const document = new PDFDocument({
    autoFirstPage: false,
    pdfVersion: '1.7',
    // PDF/A embeds the sRGB profile, from which viewers and printers reproduce the colours.
    subset: 'PDF/A-2b',
    displayTitle: true,
    info: { Title: content.title, Author: content.fullName, Creator: 'Croquis' },
  });
  document.pipe(response.attachment('portfolio.pdf'));
  for (const page of layout.pages) {
    if (response.destroyed) return;
    await drawPage(document, page, layout.pageSize, renderImage);
  }
  document.end();
}
