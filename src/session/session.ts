import type { Semaphore } from 'async-mutex';
import type { Dependencies } from '@/device/device';
import type { PersistedCache } from '@/offline/cache/persisted-cache';
import type { DownloadQueue } from '@/offline/downloads/download-queue';
import type { MutationQueue } from '@/offline/mutations/mutation-queue';
import type { UploadQueue } from '@/offline/uploads/upload-queue';
import type { UserScopes } from '@/offline/user-scopes';
import type { ApiClient } from '@/services/api-client';
import type { AppStores } from '@/stores/app-stores';
import type { Account } from '@/stores/auth.store';
import type { PersistedCollection } from '@/stores/persisted-collection';
import type { PreferenceStore } from '@/stores/preferences.store';

export interface Draft {
  id: string;
  /** The changed fields. */
  values: object;
  /** What those fields held before. Release 1.1.0 did not store this. */
  baseValues?: object;
  /** The uploads that `values` refer to. */
  fileKeys: string[];
}

/** Everything that one user, or the visitor, has on this phone. Sessions share no user data. */
export interface Session extends Dependencies, AppStores {
  /** Null for a visitor. */
  account: Account | null;
  scopes: UserScopes;
  api: ApiClient;
  cache: PersistedCache;
  mutationQueue: MutationQueue;
  uploadQueue: UploadQueue;
  downloadQueue: DownloadQueue;
  /** Limits the concurrent requests for the thumbnails that screens show. */
  thumbnailSemaphore: Semaphore;
  drafts: PersistedCollection<Draft>;
  userPreferences: PreferenceStore;
  /** Stops the queues and the saving of queries. Stored data stays. */
  close(): Promise<void>;
}
