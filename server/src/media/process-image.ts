import { readFile, writeFile } from 'node:fs/promises';
import sharp, { type Metadata } from 'sharp';
import { MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_PIXEL_COUNT } from '../features/files/files.rules.ts';
import { ApiError } from '../http/api-error.ts';
import { convertHeicToPng } from './heic.ts';
import type { MediaProperties, MediaTask } from './media-task.ts';
import {
  calculateThumbhash,
  FULL_WIDTH_THUMBNAIL,
  GRID_THUMBNAIL,
  writeThumbnail,
  type Bitmap,
} from './thumbnails.ts';

const RESIZE_OPTIONS = {
  width: MAX_IMAGE_EDGE_PIXELS,
  height: MAX_IMAGE_EDGE_PIXELS,
  fit: 'inside',
  withoutEnlargement: true,
} as const;
/** Chroma subsampling would blur the colour of thin lines and threads. */
const JPEG_OPTIONS = { quality: 88, chromaSubsampling: '4:4:4' };

async function readImageHeader(upload: Buffer): Promise<Metadata> {
  const header = await sharp(upload, { failOn: 'error', limitInputPixels: false }).metadata();
  if (header.width * header.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_large',
      `image of ${header.width} × ${header.height} exceeds ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }
  return header;
}

async function decodeImage(upload: Buffer, header: Metadata): Promise<Bitmap> {
  const input =
    header.format === 'heif' ? await convertHeicToPng(upload, header, RESIZE_OPTIONS) : upload;
  // Some phone cameras write JPEGs that decode with a warning, which sharp refuses by default.
  const image = sharp(input, { failOn: 'error', autoOrient: true });
  // sharp converts a 16-bit image with a profile to Display P3, and an 8-bit one to sRGB.
  if (header.space === 'rgb16') image.pipelineColourspace('srgb');
  const { data, info } = await image
    .resize(RESIZE_OPTIONS)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export async function processImage({ paths, purpose }: MediaTask): Promise<MediaProperties> {
  const upload = await readFile(paths.upload);
  const header = await readImageHeader(upload);
  const bitmap = await decodeImage(upload, header);

  const isPng = header.format === 'png';
  const image = sharp(bitmap.pixels, { raw: bitmap.raw });
  const encoder = isPng ? image.png({ adaptiveFiltering: true }) : image.jpeg(JPEG_OPTIONS);
  // sharp's own `toFile` reports a full disk without an error code.
  await writeFile(paths.original, await encoder.toBuffer());

  const isFullWidth = purpose === 'cover' || purpose === 'material';
  await writeThumbnail(
    paths.thumbnail,
    bitmap,
    isFullWidth ? FULL_WIDTH_THUMBNAIL : GRID_THUMBNAIL,
  );
  return {
    mime: isPng ? 'image/png' : 'image/jpeg',
    width: bitmap.raw.width,
    height: bitmap.raw.height,
    thumbhash: await calculateThumbhash(bitmap),
  };
}
