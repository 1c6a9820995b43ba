import { writeFile } from 'node:fs/promises';
import sharp, { type Raw } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

/** Upright 8-bit sRGB pixels. */
export interface Bitmap {
  pixels: Uint8Array;
  raw: Raw;
}

interface ThumbnailLimits {
  shortEdgePixels: number;
  longEdgePixels: number;
  maxBytes: number;
}

/** Half of a phone's width at 3× density. A project's 60 thumbnails total less than 3 MB. */
export const GRID_THUMBNAIL: ThumbnailLimits = {
  shortEdgePixels: 540,
  longEdgePixels: 960,
  maxBytes: 49_000,
};

/** A phone's full width at 3× density. */
export const FULL_WIDTH_THUMBNAIL: ThumbnailLimits = {
  shortEdgePixels: 1080,
  longEdgePixels: 1440,
  maxBytes: 160_000,
};

/** Tried in order until one fits `maxBytes`: fine texture, such as a weave, compresses poorly. */
const ENCODING_STEPS = [
  { scale: 1, quality: 80 },
  { scale: 1, quality: 55 },
  { scale: 0.8, quality: 50 },
  { scale: 0.6, quality: 45 },
  { scale: 0.4, quality: 40 },
];
const THUMBHASH_EDGE_PIXELS = 100;

async function encodeThumbnail({ pixels, raw }: Bitmap, limits: ThumbnailLimits): Promise<Buffer> {
  const longEdge = Math.max(raw.width, raw.height);
  const aspectRatio = longEdge / Math.min(raw.width, raw.height);
  const maxEdge = Math.min(longEdge, limits.longEdgePixels, limits.shortEdgePixels * aspectRatio);

  let thumbnail: Buffer = Buffer.alloc(0);
  for (const { scale, quality } of ENCODING_STEPS) {
    const edge = Math.ceil(maxEdge * scale);
    thumbnail = await sharp(pixels, { raw })
      .resize(edge, edge, { fit: 'inside' })
      .webp({ quality, alphaQuality: quality, smartSubsample: true })
      .toBuffer();
    if (thumbnail.length <= limits.maxBytes) break;
  }
  return thumbnail;
}

export async function writeThumbnail(
  path: string,
  bitmap: Bitmap,
  limits: ThumbnailLimits,
): Promise<void> {
  await writeFile(path, await encodeThumbnail(bitmap, limits));
}

export async function calculateThumbhash({ pixels, raw }: Bitmap): Promise<string> {
  const { data, info } = await sharp(pixels, { raw })
    .resize(THUMBHASH_EDGE_PIXELS, THUMBHASH_EDGE_PIXELS, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
