import { t } from 'i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeErrorCode } from '@/lib/error-messages';
import { isPermanentlyRefused } from '@/offline/mutations/refused-mutation';
import { isRefusedUpload, type Upload } from '@/offline/uploads/upload';
import { useSession } from '@/session/session-context';

/** Retry can help a `failed` upload. The server will never accept a `refused` file. */
type UploadStatus = 'offline' | 'queued' | 'uploading' | 'uploaded' | 'failed' | 'refused';

export interface UploadState extends Pick<Upload, 'name' | 'sizeBytes'> {
  status: UploadStatus;
  /** The status in a few words, such as "waiting for connection". */
  label: string;
  /** The cause of a failure or refusal. */
  errorMessage: string | null;
  percent: number;
  sentBytes: number;
  retryUpload(): Promise<void>;
  /** Deletes the queue's copy, and discards the whole queued edit that attaches the file. */
  cancelUpload(): Promise<void>;
}

function getUploadStatus(upload: Upload, isOnline: boolean, isActive: boolean): UploadStatus {
  if (upload.errorCode) return isRefusedUpload(upload) ? 'refused' : 'failed';
  if (upload.status === 'uploaded') return 'uploaded';
  if (!isOnline) return 'offline';
  return isActive ? 'uploading' : 'queued';
}

/**
 * The upload of `fileKey`, or null once the server has attached the file. A failure of the edit that
 * attaches it counts as its own. Other uploads do not re-render the caller.
 */
export function useUpload(fileKey: string | null | undefined): UploadState | null {
  const { mutationQueue, uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const id = fileKey ?? '';
  const upload = useStore(uploadQueue.store, (uploads) => uploads[id]);
  const progress = useStore(uploadQueue.progressStore, (fractions) => fractions[id]);
  const edit = useStore(
    mutationQueue.store,
    (mutations) => upload && Object.values(mutations).find(({ fileKeys }) => fileKeys.includes(id)),
  );
  if (!upload) return null;

  const errorCode = upload.errorCode ?? edit?.errorCode;
  const failureStatus = edit && isPermanentlyRefused(edit) ? 'refused' : 'failed';
  const status = edit?.errorCode
    ? failureStatus
    : getUploadStatus(upload, isOnline, progress !== undefined);
  const sentFraction = upload.status === 'uploaded' ? 1 : (progress ?? 0);

  return {
    name: upload.name,
    sizeBytes: upload.sizeBytes,
    status,
    label: t(`sync.upload.${errorCode === 'storage_limit_reached' ? 'storageFull' : status}`),
    errorMessage: errorCode ? describeErrorCode(errorCode) : null,
    percent: Math.floor(sentFraction * 100),
    sentBytes: Math.round(sentFraction * upload.sizeBytes),
    retryUpload: () => (edit ? mutationQueue.retryMutation(edit) : uploadQueue.retryUpload(id)),
    cancelUpload: () =>
      edit ? mutationQueue.discardMutation(edit) : uploadQueue.discardUploads([id]),
  };
}
