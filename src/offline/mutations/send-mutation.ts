import { getCurrentRecord, getErrorCode, isTransientErrorCode } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import type { PersistedCache } from '../cache/persisted-cache';
import { handleConflict, isConditionalUpdate } from '../conflicts/handle-conflict';
import type { UploadQueue } from '../uploads/upload-queue';
import type { MutationDefinition, QueuedMutation } from './mutation';
import type { MutationLog } from './mutation-log';

const MAX_SERVER_ERROR_COUNT = 3;

interface SendContext {
  api: ApiClient;
  cache: PersistedCache;
  log: MutationLog;
  uploadQueue: UploadQueue;
  definition: MutationDefinition<unknown>;
  /** The storage of a closed queue may already be deleted, or in use by the user's next session. */
  closeSignal: AbortSignal;
}

type SendResult = 'acknowledged' | 'failed' | 'rebased' | 'serverError' | 'closed';

async function handleFailure(
  mutation: QueuedMutation,
  error: unknown,
  { log, uploadQueue, definition }: SendContext,
): Promise<SendResult> {
  const currentRecord = getCurrentRecord(error);
  if (currentRecord) return handleConflict(mutation, currentRecord, log);

  const errorCode = getErrorCode(error);
  // The server deletes a file that stays unattached for 7 days, but the queue still has its copy.
  const isFileExpired = errorCode === 'file_not_found';

  if (errorCode === 'internal_error' || isFileExpired) {
    const serverErrorCount = mutation.serverErrorCount + 1;
    if (serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await log.patchMutation(mutation.id, { serverErrorCount });
      if (isFileExpired) await Promise.all(mutation.fileKeys.map(uploadQueue.retryUpload));
      return 'serverError';
    }
  } else if (isTransientErrorCode(errorCode) || errorCode === 'session_ended') {
    throw error;
  }
  if (definition.isBackground) await log.removeMutation(mutation);
  else await log.patchMutation(mutation.id, { errorCode, wasSent: false });
  return 'failed';
}

/** Sends one edit and records the result. Rejects when no edit can be sent at present. */
export async function sendMutation(
  mutation: QueuedMutation,
  context: SendContext,
): Promise<SendResult> {
  const { api, cache, log, definition, closeSignal } = context;
  if ((mutation.operation === 'create' || isConditionalUpdate(mutation)) && !mutation.wasSent)
    await log.patchMutation(mutation.id, { wasSent: true });
  try {
    await definition.sendRequest(api, mutation.payload);
  } catch (error) {
    const isAlreadyDeleted = mutation.operation === 'delete' && getErrorCode(error) === 'not_found';
    if (!isAlreadyDeleted && !closeSignal.aborted) return handleFailure(mutation, error, context);
  }
  if (closeSignal.aborted) return 'closed';

  await cache.commitUpdates(definition.getCacheUpdates(mutation.payload));
  // A cache that closed during the commit did not save it, so the edit stays for the next session.
  if (closeSignal.aborted) return 'closed';
  await log.removeMutation(mutation);
  return 'acknowledged';
}
