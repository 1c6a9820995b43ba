import { setImmediate } from 'node:timers/promises';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { readData } from '@/services/api-client';
import { openSession } from '@/session/open-session';
import { openAppStores } from '@/stores/app-stores';
import { createAppProcess, createDisk } from './app-process';
import { EDIT_DEFINITIONS, STATE_KEY } from './edits';

const ACCOUNT = { id: 'student', role: 'student' };

/** A real `Session`, and a user who starts the app again and signs in again when necessary. */
export async function createPhone(server, network) {
  async function openSignedInSession() {
    const { dependencies } = phone.appProcess;
    const stores = await openAppStores(dependencies.device);
    if (!stores.auth.store.getState().tokens)
      await stores.auth.saveSignIn({ ...server.issueTokens(), user: ACCOUNT });
    const definitions = Object.values(EDIT_DEFINITIONS);
    phone.session = await openSession({ dependencies, stores, account: ACCOUNT, definitions });
    await phone.session.cache.restoreQueries(STATE_KEY);
  }

  async function startApp(isOnline) {
    jest.clearAllTimers();
    network.connections.clear();
    phone.appProcess = createAppProcess(phone.disk, network, isOnline);
    await openSignedInSession();
    await setImmediate();
  }

  const phone = {
    disk: createDisk(),
    /** Lets the app run until it waits for the network or a timer. */
    async waitUntilIdle() {
      await setImmediate();
      const { auth, device, close } = phone.session;
      if (!auth.store.getState().tokens) {
        void close().then(openSignedInSession);
        await setImmediate();
      }
      if (phone.appProcess.isKilled()) await startApp(device.connectivity.getState().isOnline);
    },
    refetchState() {
      const { api, cache } = phone.session;
      const queryFn = () => readData(api.GET('/state'));
      void cache.queryClient.prefetchQuery({ queryKey: STATE_KEY, queryFn, staleTime: 0 });
    },
    getVisibleState() {
      const { cache, mutationQueue } = phone.session;
      const updates = mutationQueue
        .listMutations()
        .flatMap(({ type, payload }) => EDIT_DEFINITIONS[type].getCacheUpdates(payload));
      return applyCacheUpdates(STATE_KEY, cache.queryClient.getQueryData(STATE_KEY), updates);
    },
  };
  await startApp(true);
  return phone;
}
