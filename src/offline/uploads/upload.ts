import { isTransientErrorCode, type AppErrorCode } from '@/lib/app-error';
import type { FilePurpose } from '@server/features/files/files.rules';

export interface Upload {
  /** The file key, which the phone generates so that a queued edit can refer to the file. */
  id: string;
  sequence: number;
  purpose: FilePurpose;
  name: string;
  mime: string;
  sizeBytes: number;
  /** The queue's own copy of the file. */
  path: string;
  status: 'pending' | 'uploaded' | 'failed';
  errorCode: AppErrorCode | null;
}

/** Not retried automatically, but Retry can help. */
const RECOVERABLE_CODES: AppErrorCode[] = ['storage_limit_reached', 'unknown'];

/** The server will not accept this file, however often it is sent. */
export function isRefusedUpload(upload: Upload | undefined): boolean {
  return upload?.errorCode
    ? !isTransientErrorCode(upload.errorCode) && !RECOVERABLE_CODES.includes(upload.errorCode)
    : false;
}
