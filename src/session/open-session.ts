import { Semaphore } from 'async-mutex';
import type { Dependencies } from '@/device/device';
import { createFailureLogger } from '@/lib/logger';
import { openPersistedCache } from '@/offline/cache/persisted-cache';
import { openDownloadQueue } from '@/offline/downloads/download-queue';
import { saveUploadedFile } from '@/offline/files/saved-files';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { openMutationQueue } from '@/offline/mutations/mutation-queue';
import { removeUnusedUploads } from '@/offline/uploads/remove-unused-uploads';
import { openUploadQueue } from '@/offline/uploads/upload-queue';
import { getUserScopes } from '@/offline/user-scopes';
import { createAccessTokenProvider } from '@/services/access-token-provider';
import { createApiClient } from '@/services/api-client';
import type { AppStores } from '@/stores/app-stores';
import type { Account } from '@/stores/auth.store';
import { openPersistedCollection } from '@/stores/persisted-collection';
import type { PreferenceRecord } from '@/stores/preferences.store';
import { endDeletedSession } from './end-deleted-session';
import type { Draft, Session } from './session';

/** Leaves connections and bandwidth for the data of the screen that the user opens next. */
const MAX_THUMBNAIL_REQUEST_COUNT = 3;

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
  const cache = await openPersistedCache(device, scopes.queries);
  const visitorApi = createApiClient(dependencies);
  let onAccountDeleted: () => void;
  const accountDeletion = new Promise<void>((resolve) => (onAccountDeleted = resolve));
  const api = account
    ? createApiClient(
        dependencies,
        createAccessTokenProvider(auth, visitorApi, account.id, () => onAccountDeleted()),
        cache.responseStorage,
      )
    : createApiClient(dependencies, undefined, cache.responseStorage);

  const [uploadQueue, downloadQueue, drafts, userPreferences] = await Promise.all([
    openUploadQueue(dependencies, api, scopes, (upload, signal) =>
      saveUploadedFile({ api, cache, device, scopes }, upload, signal),
    ),
    openDownloadQueue({ api, cache, device, scopes }, devicePreferences),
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
    records: [
      ...mutationQueue.listMutations(),
      ...drafts.listRecords(),
      ...userPreferences.listRecords(),
    ],
  }).catch(createFailureLogger('remove unused uploads'));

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
    thumbnailSemaphore: new Semaphore(MAX_THUMBNAIL_REQUEST_COUNT),
    drafts,
    userPreferences,
    async close() {
      mutationQueue.close();
      await Promise.all([cache.close(), uploadQueue.close(), downloadQueue.close()]);
    },
  };
  accountDeletion
    .then(() => endDeletedSession(session))
    .catch(createFailureLogger('end the session of a deleted account'));
  return session;
}
