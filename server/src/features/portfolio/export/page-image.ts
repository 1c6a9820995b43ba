import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Bitmap } from '../../../media/thumbnails.ts';

export interface PageImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

interface EncodingStep {
  scale: number;
  quality: number;
}

/** About 200 pixels an inch at the size that a page shows a photo. */
const LONG_EDGE_PIXELS = 1800;

/** Tried in order until one fits `maxBytes`. */
const ENCODING_STEPS: EncodingStep[] = [
  { scale: 1, quality: 82 },
  { scale: 0.85, quality: 70 },
  { scale: 0.7, quality: 60 },
  { scale: 0.5, quality: 50 },
];
/** The first step leaves about a third of a stored JPEG, so a larger excess skips it. */
const MAX_FIRST_STEP_REDUCTION = 4;

async function encodeJpeg(
  { pixels, raw }: Bitmap,
  { scale, quality }: EncodingStep,
): Promise<Buffer> {
  const edge = Math.ceil(Math.max(raw.width, raw.height) * scale);
  return sharp(pixels, { raw })
    .resize(edge, edge, { fit: 'inside' })
    .jpeg({ quality, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** The size is the bitmap's at every step, so that compression does not change the layout. */
export async function encodePageImage(
  bitmap: Bitmap,
  maxBytes: number,
  steps = ENCODING_STEPS,
): Promise<PageImage> {
  let jpeg: Buffer = Buffer.alloc(0);
  for (const step of steps) {
    jpeg = await encodeJpeg(bitmap, step);
    if (jpeg.length <= maxBytes) break;
  }
  return { jpeg, width: bitmap.raw.width, height: bitmap.raw.height };
}

/** A stored JPEG that fits `maxBytes` is used unchanged. Transparency is flattened to white. */
export async function loadPageImage(path: string, maxBytes: number): Promise<PageImage> {
  const content = await readFile(path);
  const image = sharp(content);
  const { format, width, height } = await image.metadata();
  if (format === 'jpeg' && content.length <= maxBytes) return { jpeg: content, width, height };

  const { data, info } = await image
    .flatten({ background: 'white' })
    .resize(LONG_EDGE_PIXELS, LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const skipsFirstStep = format === 'jpeg' && content.length > maxBytes * MAX_FIRST_STEP_REDUCTION;
  const steps = skipsFirstStep ? ENCODING_STEPS.slice(1) : ENCODING_STEPS;
  return encodePageImage({ pixels: data, raw: info }, maxBytes, steps);
}
