import type { Dependencies } from '@/device/device';
import { createAccessTokenProvider } from '@/services/access-token-provider';
import { createApiClient, type ApiClient } from '@/services/api-client';
import type { AppStores } from '@/stores/app-stores';
import type { Account } from '@/stores/auth.store';
import { openPersistedCollection, type PersistedCollection } from '@/stores/persisted-collection';
import type { PreferenceRecord, PreferenceStore } from '@/stores/preferences.store';
import { openPersistedCache, type PersistedCache } from './cache/persisted-cache';
import { openDownloadQueue, type DownloadQueue } from './downloads/download-queue';
import { endDeletedSession } from './end-deleted-session';
import type { MutationDefinition } from './mutations/mutation';
import { openMutationQueue, type MutationQueue } from './mutations/mutation-queue';
import { removeUnusedUploads } from './uploads/remove-unused-uploads';
import { saveUploadThumbnail } from './saved-files';
import { openUploadQueue, type UploadQueue } from './uploads/upload-queue';
import { getUserScopes, type UserScopes } from './user-scopes';

interface Draft {
  id: string;
  values: object;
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
  drafts: PersistedCollection<Draft>;
  userPreferences: PreferenceStore;
  /** Stops the queues and the saving of queries. Stored data stays. */
  close(): Promise<void>;
}

interface SessionOptions {
  dependencies: Dependencies;
  stores: AppStores;
  account: Account | null;
  definitions: MutationDefinition<unknown>[];
}

export async function openSession({
  dependencies,
  stores,
  account,
  definitions,
}: SessionOptions): Promise<Session> {
  const { device } = dependencies;
  const { auth, devicePreferences } = stores;
  const scopes = getUserScopes(account?.id ?? 'visitor');
  const visitorApi = createApiClient(dependencies);
  let onAccountDeleted: () => void;
  const accountDeletion = new Promise<void>((resolve) => (onAccountDeleted = resolve));
  const api = account
    ? createApiClient(
        dependencies,
        createAccessTokenProvider(auth, visitorApi, account.id, () => onAccountDeleted()),
      )
    : visitorApi;

  const cache = await openPersistedCache(device, scopes.queries);
  const [uploadQueue, downloadQueue, drafts, userPreferences] = await Promise.all([
    openUploadQueue(dependencies, api, scopes.uploads, (upload, signal) =>
      saveUploadThumbnail({ api, cache, device, scopes }, upload, signal),
    ),
    openDownloadQueue({ device, api, devicePreferences, scope: scopes.downloads }),
    openPersistedCollection<Draft>(device.keyValueStorage, scopes.drafts),
    openPersistedCollection<PreferenceRecord>(device.keyValueStorage, scopes.preferences),
    device.fileSystem.deleteDirectory(scopes.temporary),
  ]);
  const mutationQueue = await openMutationQueue({
    device,
    api,
    cache,
    uploadQueue,
    definitions,
    scope: scopes.mutations,
  });
  await removeUnusedUploads(uploadQueue, {
    fileSystem: device.fileSystem,
    scope: scopes.uploads,
    referenceStores: [mutationQueue.store, drafts.store, userPreferences.store],
  }).catch(console.warn);

  const session: Session = {
    ...dependencies,
    ...stores,
    account,
    scopes,
    api,
    cache,
    mutationQueue,
    uploadQueue,
    downloadQueue,
    drafts,
    userPreferences,
    async close() {
      mutationQueue.close();
      await Promise.all([cache.close(), uploadQueue.close(), downloadQueue.close()]);
    },
  };
  accountDeletion.then(() => endDeletedSession(session)).catch(console.warn);
  return session;
}
