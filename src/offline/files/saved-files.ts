import { AppError } from '@/lib/app-error';
import { concatenateBytes } from '@/lib/concatenate-bytes';
import { FILE_VARIANTS, type FileVariant } from '@server/features/files/files.rules';
import type { PersistedCache } from '../cache/persisted-cache';
import type { Upload } from '../uploads/upload';
import type { FileContext } from './file-context';

const CHUNK_TIMEOUT_MS = 60_000;

/** A response of another type comes from a captive portal or a proxy. */
const CONTENT_TYPE_PATTERNS: Record<FileVariant, RegExp> = {
  original: /^(image\/|application\/pdf)/,
  thumbnail: /^image\//,
  text: /^application\/json/,
};

export interface FileReference {
  fileKey: string;
  variant: FileVariant;
  /** With the variant `thumbnail`: the page of a work item's PDF that it shows. */
  pageNumber?: number;
  /** Keeps the file only until the app restarts: for content whose owner can withdraw access. */
  isTemporary?: boolean;
}

type SavedFileContext = FileContext & { cache: PersistedCache };

export function getSavedPath(
  { scopes }: SavedFileContext,
  { fileKey, variant, pageNumber, isTemporary }: FileReference,
): string {
  const suffix = pageNumber ? `pages/${pageNumber}.${variant}` : variant;
  return `${isTemporary ? scopes.temporary : scopes.files}/${fileKey}.${suffix}`;
}

function getApiPath({ fileKey, variant, pageNumber }: FileReference): string {
  if (pageNumber) return `/files/${fileKey}/pages/${pageNumber}`;
  return variant === 'original' ? `/files/${fileKey}` : `/files/${fileKey}?variant=${variant}`;
}

/** Where search saves a PDF's text after `foldText`. */
export function getFoldedTextPath({ scopes }: SavedFileContext, fileKey: string): string {
  return `${scopes.files}/${fileKey}.folded`;
}

/**
 * Returns the local path of a small server file, fetching it in one request if it is not saved.
 * The bytes of a file key never change, so a saved file is never fetched again.
 */
export async function saveFile(
  context: SavedFileContext,
  reference: FileReference,
  signal?: AbortSignal,
): Promise<string> {
  const { api, cache, device } = context;
  const { fileKey, variant } = reference;
  const path = getSavedPath(context, reference);
  if ((await device.fileSystem.getFileSize(path)) !== null) return path;

  const chunks: Uint8Array[] = [];
  const appendChunk = async (chunk: Uint8Array): Promise<void> => void chunks.push(chunk);
  const contentType = await api.streamBytes(getApiPath(reference), appendChunk, {
    timeoutMs: CHUNK_TIMEOUT_MS,
    signal,
  });
  if (!CONTENT_TYPE_PATTERNS[variant].test(contentType)) {
    throw new AppError(
      'unexpected_response',
      `file ${fileKey} arrived with Content-Type "${contentType}"`,
    );
  }
  await cache.writeFile(path, concatenateBytes(chunks));
  return path;
}

async function copyFile(
  { device: { fileSystem } }: SavedFileContext,
  sourcePath: string,
  path: string,
): Promise<void> {
  await fileSystem.importFile(await fileSystem.getUri(sourcePath), `${path}.tmp`);
  await fileSystem.moveFile(`${path}.tmp`, path);
}

/**
 * Saves the thumbnail of an uploaded image before the upload queue deletes its copy. If the
 * connection has dropped, that copy becomes the thumbnail, so the image stays visible.
 */
async function saveUploadThumbnail(
  context: SavedFileContext,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const reference: FileReference = { fileKey: upload.id, variant: 'thumbnail' };
  await saveFile(context, reference, signal).catch(() =>
    copyFile(context, upload.path, getSavedPath(context, reference)),
  );
}

/** Saves what an uploaded file needs to be shown offline: a work PDF whole, an image's thumbnail. */
export async function saveUploadedFile(
  context: SavedFileContext,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const { id: fileKey, mime, path, purpose } = upload;
  try {
    if (mime === 'application/pdf' && purpose === 'work') {
      await copyFile(context, path, getSavedPath(context, { fileKey, variant: 'original' }));
    } else if (mime === 'image/jpeg' || mime === 'image/png') {
      // The queue holds another image type only when the phone cannot decode it.
      await saveUploadThumbnail(context, upload, signal);
    }
  } catch {
    // The disk is full or the upload was cancelled. Neither may fail a file that the server has.
  }
}

export async function deleteSavedVariants(
  context: SavedFileContext,
  fileKey: string,
): Promise<void> {
  for (const variant of FILE_VARIANTS) {
    await context.device.fileSystem.deleteFile(getSavedPath(context, { fileKey, variant }));
  }
  await context.device.fileSystem.deleteFile(getFoldedTextPath(context, fileKey));
  await context.device.fileSystem.deleteDirectory(`${context.scopes.files}/${fileKey}.pages`);
}
