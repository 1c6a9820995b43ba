import { COLORS, fitImage, PAGE_MARGIN, TEXT_STYLES } from './page-style.ts';
import { createTextBlock } from './text-block.ts';
import type { WorkPage } from './work-pages.ts';

interface Footer {
  fullName: string;
  pageNumber: number;
}

/** From this aspect ratio, work is clearly larger on a landscape page. */
const LANDSCAPE_RATIO = 1.25;
const CAPTION_GAP = 16;
const MAX_CAPTION_HEIGHT = 100;
const ITEM_NUMBER_WIDTH = 26;
const FOOTER_GAP = 12;

function drawFooter(document: PDFKit.PDFDocument, { fullName, pageNumber }: Footer): void {
  const width = document.page.width - 2 * PAGE_MARGIN;
  const y = document.page.height - PAGE_MARGIN + FOOTER_GAP;
  const nameFrame = { width: width - ITEM_NUMBER_WIDTH, maxHeight: 24 };
  const numberStyle = { ...TEXT_STYLES.footer, isAlignedRight: true };
  createTextBlock(document, fullName, TEXT_STYLES.footer, nameFrame).drawText(PAGE_MARGIN, y);
  createTextBlock(document, String(pageNumber), numberStyle, { width }).drawText(PAGE_MARGIN, y);
}

function formatCaption({ item: { caption, pageCount }, pageIndex }: WorkPage): string {
  const position = pageCount !== null && pageCount > 1 ? `${pageIndex + 1}/${pageCount}` : null;
  return [caption, position].filter(Boolean).join(' · ');
}

export function drawWorkPage(
  document: PDFKit.PDFDocument,
  workPage: WorkPage,
  footer: Footer,
): void {
  const { image, item, itemIndex } = workPage;
  const layout = image.width / image.height >= LANDSCAPE_RATIO ? 'landscape' : 'portrait';
  const { page } = document.addPage({ size: 'A4', layout, margin: 0 });
  const width = page.width - 2 * PAGE_MARGIN;
  const height = page.height - 2 * PAGE_MARGIN - FOOTER_GAP;

  const caption = createTextBlock(document, formatCaption(workPage), TEXT_STYLES.caption, {
    width: width - ITEM_NUMBER_WIDTH,
    maxHeight: MAX_CAPTION_HEIGHT,
  });
  const itemNumber = createTextBlock(
    document,
    String(itemIndex + 1).padStart(2, '0'),
    TEXT_STYLES.itemNumber,
    { width },
  );
  const frameHeight = height - Math.max(caption.height, itemNumber.height) - CAPTION_GAP;

  const size = fitImage(image, { width, height: frameHeight });
  const x = (page.width - size.width) / 2;
  const y = PAGE_MARGIN + (frameHeight - size.height) / 2;
  document.image(image.jpeg, x, y, size);
  // A PDF's white page would otherwise have no visible edge.
  if (item.pageCount !== null) {
    document.rect(x, y, size.width, size.height).lineWidth(0.5).stroke(COLORS.rule);
  }

  const captionY = PAGE_MARGIN + frameHeight + CAPTION_GAP;
  itemNumber.drawText(PAGE_MARGIN, captionY);
  caption.drawText(PAGE_MARGIN + ITEM_NUMBER_WIDTH, captionY);
  drawFooter(document, footer);
}
