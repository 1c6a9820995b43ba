import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Bitmap } from '../../../media/thumbnails.ts';
import type { ImageLimits } from './export-size.rules.ts';

/** Tried in order until one fits `maxBytes`. */
const ENCODING_STEPS = [
  { scale: 1, quality: 82 },
  { scale: 0.85, quality: 70 },
  { scale: 0.7, quality: 60 },
  { scale: 0.5, quality: 50 },
];

export async function encodeJpeg({ pixels, raw }: Bitmap, maxBytes: number): Promise<Buffer> {
  let jpeg: Buffer = Buffer.alloc(0);
  for (const { scale, quality } of ENCODING_STEPS) {
    const edge = Math.ceil(Math.max(raw.width, raw.height) * scale);
    jpeg = await sharp(pixels, { raw })
      .resize(edge, edge, { fit: 'inside' })
      .jpeg({ quality, chromaSubsampling: '4:4:4' })
      .toBuffer();
    if (jpeg.length <= maxBytes) break;
  }
  return jpeg;
}

/** A stored JPEG that fits `maxBytes` is used unchanged. Transparency shows `backdropColor`. */
export async function loadJpeg(
  path: string,
  backdropColor: string,
  { longEdgePixels, maxBytes }: ImageLimits,
): Promise<Buffer> {
  const content = await readFile(path);
  const image = sharp(content);
  if ((await image.metadata()).format === 'jpeg' && content.length <= maxBytes) return content;

  const { data, info } = await image
    .flatten({ background: backdropColor })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeJpeg({ pixels: data, raw: info }, maxBytes);
}
