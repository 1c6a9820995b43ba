import { AppError, getErrorCode } from '@/lib/app-error';
import { getFileExtension } from '@server/features/files/files.rules';
import type { FileContext } from './file-context';

const MIME_TYPES = {
  csv: 'text/csv',
  ics: 'text/calendar',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_NAME_LENGTH = 60;
const DEFAULT_NAME = 'Croquis';

type ShareContext = Pick<FileContext, 'device' | 'scopes'>;

interface SharedFile<Extension = keyof typeof MIME_TYPES> {
  /** Any text. The receiving app sees it as the file's name. */
  title: string;
  extension: Extension;
  source: { path: string } | { content: string | Uint8Array };
}

/**
 * Replaces the characters that file systems reserve, and `[`, `]` and `^`: expo-file-system leaves
 * those unescaped, and Android rejects such a URI. It does escape `%`, `#`, spaces and accents.
 */
export function createFileName(title: string, extension: string): string {
  const validTitle = title
    .normalize('NFC')
    .replace(/[/\\|]/g, '-')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[:*?"<>^\s\p{Cc}]+/gu, ' ');
  const name = Array.from(validTitle)
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(new RegExp(`\\.${extension}$`, 'i'), '');
  return `${name || DEFAULT_NAME}.${extension}`;
}

/**
 * Opens the share sheet with a copy of `source` that is named after `title`. The copy stays until
 * the next start, because the receiving app may read it after the sheet has closed.
 */
async function shareNamedCopy(
  { device: { fileSystem, sharing }, scopes }: ShareContext,
  { title, extension, source }: SharedFile<string>,
  mime: string,
): Promise<void> {
  const sizeBytes =
    'path' in source ? await fileSystem.getFileSize(source.path) : source.content.length;
  if (sizeBytes === null)
    throw new AppError('not_found', `the source of "${title}" does not exist`);
  if (sizeBytes > (await fileSystem.getFreeBytes()))
    throw new AppError('disk_full', `sizeBytes ${sizeBytes} exceeds the free space`);

  const path = `${scopes.temporary}/shared/${createFileName(title, extension)}`;
  if ('path' in source) await fileSystem.importFile(await fileSystem.getUri(source.path), path);
  else await fileSystem.writeFile(path, source.content);
  await sharing.shareFile({ path, mime });
}

export function shareFile(context: ShareContext, file: SharedFile): Promise<void> {
  return shareNamedCopy(context, file, MIME_TYPES[file.extension]);
}

/** The extension follows `mime`, because a converted file keeps the name that it was picked with. */
export async function shareUpload(
  context: ShareContext,
  { name, mime, path }: { name: string; mime: string; path: string },
): Promise<void> {
  const title = name.replace(/\.(avif|gif|hei[cf]|jpe?g|m4v|mov|mp4|png|webp)$/i, '');
  const file = { title, extension: getFileExtension(mime), source: { path } };
  await shareNamedCopy(context, file, mime).catch((error: unknown) => {
    if (getErrorCode(error) !== 'disk_full') throw error;
    // This may be the only copy of a photo, so a full phone must still be able to share it.
    return context.device.sharing.shareFile({ path, mime });
  });
}
