import type { ImageElement, PortfolioPage, Size } from '../layout/elements.rules.ts';
import { drawText } from './draw-text.ts';

const PDF_EDGE_COLOR = '#D4D4D8';

function drawImage(
  document: PDFKit.PDFDocument,
  { frame, pageNumber }: ImageElement,
  jpeg: Buffer,
): void {
  const { x, y, width, height } = frame;
  // A PDF's white page would otherwise have no visible edge.
  if (pageNumber !== null)
    document.rect(x, y, width, height).lineWidth(1).fillAndStroke('white', PDF_EDGE_COLOR);
  document.image(jpeg, x, y, { fit: [width, height], align: 'center', valign: 'center' });
}

export async function drawPage(
  document: PDFKit.PDFDocument,
  { paperColor, bookmark, elements }: PortfolioPage,
  { width, height }: Size,
  renderImage: (element: ImageElement) => Promise<Buffer>,
): Promise<void> {
  const images = await Promise.all(
    elements
      .filter((element) => element.type === 'image')
      .map(async (element) => ({ element, jpeg: await renderImage(element) })),
  );

  document
    .addPage({ size: [width, height], margin: 0 })
    .rect(0, 0, width, height)
    .fill(paperColor);
  if (bookmark) document.outline.addItem(bookmark);
  for (const { element, jpeg } of images) drawImage(document, element, jpeg);
  for (const element of elements) {
    const { frame } = element;
    if (element.type === 'text') drawText(document, element);
    if (element.type === 'panel')
      document.rect(frame.x, frame.y, frame.width, frame.height).fill(element.color);
  }
}
