import { QueryClientProvider } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Dependencies } from '@/device/device';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import { openSession } from '@/session/open-session';
import type { Session } from '@/session/session';
import { SessionContext } from '@/session/session-context';
import { openAppStores } from '@/stores/app-stores';
import { selectSignedInAccount } from '@/stores/auth.store';
import { mutationDefinitions } from './mutation-definitions';

/** Opens the session of whoever is signed in, and a new one each time that changes. */
function subscribeToSessions(
  dependencies: Dependencies,
  onSession: (session: Session) => void,
  onError: (error: unknown) => void,
): () => void {
  const storesPromise = openAppStores(dependencies.device);
  const mutex = new Mutex();
  let session: Session | undefined;

  async function switchSession(): Promise<void> {
    const stores = await storesPromise;
    const account = selectSignedInAccount(stores.auth.store.getState());
    if (session && session.account?.id === account?.id) return;

    await session?.close();
    session = await openSession({
      dependencies,
      stores,
      account,
      definitions: mutationDefinitions,
    });
    // The first frame then shows the saved dashboard instead of its skeleton.
    await session.cache.restoreQueries(DASHBOARD_KEY);
    onSession(session);
  }

  const requestSwitch = (): void => void mutex.runExclusive(switchSession).catch(onError);
  const subscription = storesPromise.then(
    ({ auth }) => auth.store.subscribe(requestSwitch),
    onError,
  );
  requestSwitch();

  return () => {
    void subscription.then((unsubscribe) => unsubscribe?.());
    void mutex.runExclusive(() => session?.close());
  };
}

interface SessionProviderProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function SessionProvider({
  dependencies,
  children,
}: SessionProviderProps): ReactElement | null {
  const [session, setSession] = useState<Session>();
  const [error, setError] = useState<unknown>();

  useEffect(() => subscribeToSessions(dependencies, setSession, setError), [dependencies]);

  if (error) throw error;
  if (!session) return null;
  return (
    // The key remounts every screen, so no component state passes from one user to the next.
    <SessionContext key={session.account?.id} value={session}>
      <QueryClientProvider client={session.cache.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
