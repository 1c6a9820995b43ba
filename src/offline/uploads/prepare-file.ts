import type { Device } from '@/device/device';
import type { PickedFile } from '@/device/pickers';
import { AppError } from '@/lib/app-error';
import { canHaveAlpha, detectMime, MIME_HEADER_LENGTH } from './detect-mime';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PIXELS,
  MAX_IMAGE_PIXEL_COUNT,
} from '@server/features/files/files.rules';

export interface PreparedFile {
  uri: string;
  mime: string;
  sizeBytes: number;
  /** Null for a PDF, a video, and an image that only the server can decode. */
  width: number | null;
  height: number | null;
}

/** An image that the phone cannot decode stays as it is: the server converts or refuses it. */
async function prepareImage(
  { imageResizer }: Device,
  file: PreparedFile,
  header: Uint8Array,
): Promise<PreparedFile> {
  const size = await imageResizer.measureImage(file.uri).catch(() => null);
  if (!size) return file;
  const { width, height } = size;
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError(
      'image_too_large',
      `${width} × ${height} exceeds ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }

  const original = { ...file, width, height };
  const mime = canHaveAlpha(file.mime, header) ? 'image/png' : 'image/jpeg';
  const isWithinLimits =
    Math.max(width, height) <= MAX_IMAGE_EDGE_PIXELS && file.sizeBytes <= MAX_IMAGE_BYTES;
  if (isWithinLimits && mime === detectMime(header)) return original;

  const options = { maxEdgePixels: MAX_IMAGE_EDGE_PIXELS, mime } as const;
  const resizedImage = await imageResizer.resizeImage(file.uri, options).catch(() => null);
  return resizedImage ? { ...resizedImage, mime } : original;
}

/** Returns the file to upload: `pickedFile` itself, or a converted copy of an image. */
export async function prepareFile(device: Device, pickedFile: PickedFile): Promise<PreparedFile> {
  const { uri } = pickedFile;
  const { sizeBytes, header } = await device.pickers.inspectFile(uri, MIME_HEADER_LENGTH);
  if (sizeBytes === 0) throw new AppError('file_corrupt', `picked file ${uri} is empty`);

  // A PNG that is named .jpg would otherwise lose its transparency.
  const mime = detectMime(header) ?? pickedFile.mime;
  const file = { uri, mime, sizeBytes, width: null, height: null };
  return mime.startsWith('image/') ? prepareImage(device, file, header) : file;
}
