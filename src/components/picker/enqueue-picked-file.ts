import { t } from 'i18next';
import { describeShortfall } from '@/components/downloads/download-text';
import type { PickedFile } from '@/device/pickers';
import { AppError } from '@/lib/app-error';
import { describeError } from '@/lib/error-messages';
import { formatBytes } from '@/lib/format-bytes';
import { createFailureLogger, logFailure } from '@/lib/logger';
import { calculateShortfallBytes } from '@/offline/downloads/free-space';
import { prepareFile, type PreparedFile } from '@/offline/uploads/prepare-file';
import type { Session } from '@/session/session';
import { BYTES_PER_MEGABYTE, getMaxFileBytes, SRT_MIME } from '@server/features/files/files.rules';
import { listMimeTypes, type FileFilter } from './picker-sources';

/** A file that the upload queue owns. An edit attaches it by naming `fileKey` in its `fileKeys`. */
export interface QueuedFile extends Omit<PreparedFile, 'uri'> {
  fileKey: string;
  name: string;
  durationSeconds: number | null;
}

export interface FileRefusal {
  name: string;
  reason: string;
}

/** The limits are binary multiples, which `formatBytes` would show as 21 MB and 1.1 GB. */
function formatLimit(maxBytes: number): string {
  const megabytes = maxBytes / BYTES_PER_MEGABYTE;
  return megabytes < 1024 ? `${megabytes} MB` : `${megabytes / 1024} GB`;
}

function findRefusalReason(
  { mime, sizeBytes }: PreparedFile,
  filter: FileFilter,
  freeBytes: number,
): string | null {
  const maxBytes = getMaxFileBytes(filter.purpose, mime);
  if (!maxBytes || !listMimeTypes(filter).includes(mime)) {
    const types = filter.kinds
      .map((kind) => t(`picker.types.${kind}`))
      .join(t('picker.typeSeparator'));
    return t('picker.unsupported', { types });
  }
  if (sizeBytes > maxBytes) {
    return t('picker.tooLarge', { size: formatBytes(sizeBytes), limit: formatLimit(maxBytes) });
  }
  const shortfallBytes = calculateShortfallBytes(sizeBytes, freeBytes);
  return shortfallBytes > 0 ? describeShortfall(shortfallBytes) : null;
}

/** Converts and checks `pickedFile`, then copies it into the upload queue. Never rejects. */
export async function enqueuePickedFile(
  { device, uploadQueue }: Session,
  pickedFile: PickedFile,
  filter: FileFilter,
): Promise<QueuedFile | FileRefusal> {
  const name = pickedFile.name ?? t('picker.photoName');
  const temporaryUris = new Set([pickedFile.uri]);
  try {
    // A caption file's declared type is unreliable, and the server tells SRT from WebVTT.
    const mime = filter.purpose === 'captions' ? SRT_MIME : pickedFile.mime;
    const file = await prepareFile(device, { ...pickedFile, mime });
    const { uri, ...details } = file;
    temporaryUris.add(uri);

    const reason = findRefusalReason(file, filter, await device.fileSystem.getFreeBytes());
    if (reason) return { name, reason };

    const fileKey = await uploadQueue.enqueueUpload({
      uri,
      name,
      mime: file.mime,
      purpose: filter.purpose,
    });
    return { ...details, fileKey, name, durationSeconds: pickedFile.durationSeconds };
  } catch (error) {
    if (error instanceof AppError) return { name, reason: describeError(error) };
    logFailure('import a picked file', error);
    return { name, reason: t('picker.unreadable') };
  } finally {
    for (const uri of temporaryUris)
      await device.pickers.deleteFile(uri).catch(createFailureLogger('delete a temporary file'));
  }
}
