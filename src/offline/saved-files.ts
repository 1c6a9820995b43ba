import { AppError } from '@/lib/app-error';
import type { FileVariant } from '@server/features/files/files.rules';
import { writeFileAtomically } from './atomic-write';
import type { Session } from './session';

const FILE_TIMEOUT_MS = 120_000;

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
  { api, device, scopes }: Session,
  { fileKey, variant, isTemporary }: FileReference,
): Promise<string> {
  const path = `${isTemporary ? scopes.temporary : scopes.files}/${fileKey}.${variant}`;
  if ((await device.fileSystem.getFileSize(path)) !== null) return path;

  const query = variant === 'original' ? '' : `?variant=${variant}`;
  const { headers, bytes } = await api.fetchBytes(`/files/${fileKey}${query}`, {
    timeoutMs: FILE_TIMEOUT_MS,
  });
  const contentType = headers.get('Content-Type') ?? '';
  if (!/^(image\/|application\/(pdf|json))/.test(contentType)) {
    throw new AppError(
      'unexpected_response',
      `file ${fileKey} arrived with Content-Type "${contentType}"`,
    );
  }
  await writeFileAtomically(device.fileSystem, path, bytes);
  return path;
}
