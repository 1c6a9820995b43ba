import { setImmediate } from 'node:timers/promises';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { openSession } from '@/session/open-session';
import { openAppStores } from '@/stores/app-stores';
import { createAppProcess, createDisk } from './app-process';
import { fetchInitialState, QUERIES_BY_ROLE } from './state';

/** A real `Session`, and a user who starts the app again and signs in again when necessary. */
export async function createPhone({ server, network, role, definitions }) {
  const queries = QUERIES_BY_ROLE[role];

  async function openSignedInSession() {
    const { dependencies } = phone.appProcess;
    const stores = await openAppStores(dependencies.device);
    if (!stores.auth.store.getState().tokens) await stores.auth.saveSignIn(server.signInUser(role));
    phone.session = await openSession({
      dependencies,
      stores,
      account: { id: role, role },
      definitions,
    });
    await phone.session.cache.restoreQueries([]);
  }

  async function startApp(isOnline) {
    network.connections.clear();
    phone.appProcess = createAppProcess(phone.disk, network, isOnline);
    await openSignedInSession();
    await setImmediate();
  }

  function fetchQueries(getData) {
    for (const query of queries) {
      const options = { queryKey: query.queryKey, queryFn: () => getData(query), staleTime: 0 };
      void phone.session.cache.queryClient.prefetchQuery(options);
    }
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
    refetchState: () => fetchQueries(({ fetchData }) => fetchData(phone.session.api)),
    listEdits: () => phone.session.mutationQueue.listMutations(),
    getVisibleState() {
      const { cache, mutationQueue } = phone.session;
      const updates = mutationQueue.listCacheUpdates();
      const getData = (queryKey) =>
        applyCacheUpdates(queryKey, cache.queryClient.getQueryData(queryKey), updates);
      return Object.fromEntries(queries.map(({ name, queryKey }) => [name, getData(queryKey)]));
    },
  };
  await startApp(true);
  const initialState = await fetchInitialState(role);
  fetchQueries(({ name }) => initialState[name]);
  await phone.waitUntilIdle();
  return phone;
}
