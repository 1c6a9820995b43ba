import { AppError } from '@/lib/app-error';
import type { FileVariant } from '@server/features/files/files.rules';
import type { Session } from './session';

const FILE_TIMEOUT_MS = 120_000;

/** A response of another type comes from a captive portal or a proxy. */
const CONTENT_TYPE_PATTERNS: Record<FileVariant, RegExp> = {
  original: /^(image\/|application\/pdf)/,
  thumbnail: /^image\//,
  text: /^application\/json/,
};

export interface FileReference {
  fileKey: string;
  variant: FileVariant;
  /** Keeps the file only until the app restarts: for content whose owner can withdraw access. */
  isTemporary?: boolean;
}

/**
 * Returns the local path of a small server file, fetching it in one request if it is not saved.
 * The bytes of a file key never change, so a saved file is never fetched again.
 */
export async function saveFile(
  { api, cache, device, scopes }: Session,
  { fileKey, variant, isTemporary }: FileReference,
): Promise<string> {
  const path = `${isTemporary ? scopes.temporary : scopes.files}/${fileKey}.${variant}`;
  if ((await device.fileSystem.getFileSize(path)) !== null) return path;

  const query = variant === 'original' ? '' : `?variant=${variant}`;
  const { headers, bytes } = await api.fetchBytes(`/files/${fileKey}${query}`, {
    timeoutMs: FILE_TIMEOUT_MS,
  });
  const contentType = headers.get('Content-Type') ?? '';
  if (!CONTENT_TYPE_PATTERNS[variant].test(contentType)) {
    throw new AppError(
      'unexpected_response',
      `file ${fileKey} arrived with Content-Type "${contentType}"`,
    );
  }
  await cache.writeFile(path, bytes);
  return path;
}
