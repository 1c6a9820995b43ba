import sharp from 'sharp';
import type { ExportContent } from './export-content.ts';
import type { PageImage } from './page-image.ts';
import { fitImage, PAGE_MARGIN, TEXT_STYLES } from './page-style.ts';
import { createTextBlock } from './text-block.ts';

const OVERLINES = {
  fashion: 'FASHION DESIGN PORTFOLIO',
  interior: 'INTERIOR DESIGN PORTFOLIO',
  both: 'DESIGN PORTFOLIO',
};
const TEXT_GAP = 10;
const PANEL_GAP = 40;
const TINT_OPACITY = 0.3;

/** The image's average colour over white. */
async function calculateTint({ jpeg }: PageImage): Promise<string> {
  const pixel = await sharp(jpeg)
    .resize(1, 1, { fit: 'fill' })
    .linear(TINT_OPACITY, 255 * (1 - TINT_OPACITY))
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex')}`;
}

/** The text is bottom-aligned, and a panel with `image` takes the remaining height. */
export async function drawCover(
  document: PDFKit.PDFDocument,
  { title, fullName, bio, programmeInterest, year }: ExportContent,
  image: PageImage,
): Promise<void> {
  const { page } = document.addPage({ size: 'A4', margin: 0 });
  const width = page.width - 2 * PAGE_MARGIN;
  const blocks = [
    createTextBlock(document, OVERLINES[programmeInterest ?? 'both'], TEXT_STYLES.overline, {
      width,
    }),
    createTextBlock(document, title, TEXT_STYLES.title, { width, maxHeight: 110 }),
    createTextBlock(document, fullName, TEXT_STYLES.name, { width, maxHeight: 50 }),
    createTextBlock(document, bio ?? '', TEXT_STYLES.bio, { width, maxHeight: 280 }),
  ];
  const textHeight = blocks.reduce((sum, block) => sum + block.height + TEXT_GAP, 0);
  const panelHeight = page.height - PAGE_MARGIN - textHeight - PANEL_GAP;

  document.rect(0, 0, page.width, panelHeight).fill(await calculateTint(image));
  const size = fitImage(image, { width, height: panelHeight - 2 * PAGE_MARGIN });
  document.image(image.jpeg, (page.width - size.width) / 2, (panelHeight - size.height) / 2, size);

  let y = panelHeight + PANEL_GAP;
  const yearStyle = { ...TEXT_STYLES.overline, isAlignedRight: true };
  createTextBlock(document, String(year), yearStyle, { width }).drawText(PAGE_MARGIN, y);
  for (const block of blocks) {
    block.drawText(PAGE_MARGIN, y);
    y += block.height + TEXT_GAP;
  }
}
