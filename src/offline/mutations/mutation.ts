import type { conflicts } from '@/i18n/en/conflicts';
import type { AppErrorCode } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import type { FieldValues } from '@server/http/conflict.rules';
import type { CacheUpdate } from '../cache/cache-update';

type MutationOperation = 'create' | 'update' | 'delete';

/** The records and files that an edit touches. They decide what it waits for. */
export interface MutationTargets {
  /** The record that the edit changes. Edits of one record are sent in order. */
  recordId: string;
  /** Every ancestor of the record. Deleting one, or discarding its creation, drops the edit. */
  parentIds?: string[];
  /** Other records that the edit names. It waits for their edits. */
  referencedIds?: string[];
  /** Files that the edit attaches. It waits for their uploads. */
  fileKeys?: string[];
}

/** One type of queueable edit. `Payload` is persisted as JSON, so its shape is a stored format. */
export interface MutationDefinition<Payload> {
  type: string;
  operation: MutationOperation;
  /** An edit that the user did not ask for: it is not listed, and a refusal drops it. */
  isBackground?: boolean;
  /** The edit holds no typed text, so once it has failed, screens show the server's data again. */
  isRevertedOnFailure?: boolean;
  /** The server numbers these creations, so one also waits for an earlier one that was interrupted. */
  hasStrictOrder?: boolean;
  getTargets(payload: Payload): MutationTargets;
  /** Must be idempotent: it runs again when a response is lost. */
  sendRequest(api: ApiClient, payload: Payload): Promise<unknown>;
  getCacheUpdates(payload: Payload): CacheUpdate[];
  /** What the list of unsent edits shows. `text` is what the user typed. */
  describeEdit(payload: Payload): { title: string; text?: string };
  /** What the conflict sheet calls the record, for a payload with expected values or children. */
  describeRecord?(payload: Payload): { type: keyof typeof conflicts.subjects; name?: string };
  /**
   * Combines two consecutive edits of one record, or returns null if both must be sent. It cannot
   * change a creation, whose repeat is ignored.
   */
  mergePayloads?(earlier: Payload, later: Payload): Payload | null;
}

export interface QueuedMutation extends Required<MutationTargets> {
  id: string;
  sequence: number;
  type: string;
  operation: MutationOperation;
  hasStrictOrder?: boolean;
  payload: unknown;
  /** Set when the edit has failed and waits for Retry or Discard. */
  errorCode: AppErrorCode | null;
  serverErrorCount: number;
  /**
   * No later update is merged into this conditional one: the server may have applied it, or a
   * conflict may have added another author's changes to it. No deletion cancels a sent creation.
   */
  wasSent?: boolean;
  /** The server's record at the last `edit_conflict`. */
  currentRecord?: FieldValues;
}

/** An entry with the state of its uploads. A failed upload gives the entry its `errorCode`. */
export interface UnsentMutation extends QueuedMutation {
  isUploading: boolean;
}
