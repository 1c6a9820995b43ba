import type { Frame } from '../layout/elements.rules.ts';
import type { PortfolioLayout } from '../layout/layout.rules.ts';
import type { ExportQuality } from '../portfolio.rules.ts';

export interface ImageLimits {
  longEdgePixels: number;
  maxBytes: number;
}

/** 150 and 300 pixels an inch. With its fonts, a PDF stays under 10 MB and 25 MB. */
const QUALITY_SETTINGS = {
  email: { pixelsPerPoint: 150 / 72, maxTotalBytes: 9_000_000 },
  print: { pixelsPerPoint: 300 / 72, maxTotalBytes: 23_000_000 },
};
const MAX_BYTES_PER_PIXEL = 0.4;
const TYPICAL_BYTES_PER_PIXEL = 0.18;

/** In square points. */
export function sumImageAreas({ pages }: PortfolioLayout): number {
  return pages
    .flatMap(({ elements }) => elements.filter(({ type }) => type === 'image'))
    .reduce((sum, { frame }) => sum + frame.width * frame.height, 0);
}

function calculateTotalBytes(
  totalArea: number,
  quality: ExportQuality,
  bytesPerPixel: number,
): number {
  const { pixelsPerPoint, maxTotalBytes } = QUALITY_SETTINGS[quality];
  return Math.min(totalArea * pixelsPerPoint ** 2 * bytesPerPixel, maxTotalBytes);
}

/** The size of the PDF if its images are photographs. Drawings take less. */
export function estimateExportBytes(layout: PortfolioLayout, quality: ExportQuality): number {
  return calculateTotalBytes(sumImageAreas(layout), quality, TYPICAL_BYTES_PER_PIXEL);
}

/** The images share the size limit in proportion to their part of `totalArea`. */
export function getImageLimits(
  totalArea: number,
  quality: ExportQuality,
  { width, height }: Frame,
): ImageLimits {
  const areaFraction = (width * height) / totalArea;
  return {
    longEdgePixels: Math.ceil(Math.max(width, height) * QUALITY_SETTINGS[quality].pixelsPerPoint),
    maxBytes: calculateTotalBytes(totalArea, quality, MAX_BYTES_PER_PIXEL) * areaFraction,
  };
}
