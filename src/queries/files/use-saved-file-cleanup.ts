import { partialMatchKey } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { createFailureLogger } from '@/lib/logger';
import type { FileHolder } from '@/offline/files/file-holder';
import { useSession } from '@/session/session-context';
import { removeUnusedFiles } from './remove-unused-files';

/** Runs `removeUnusedFiles` after each change to the queued edits or to a query of `holders`. */
export function useSavedFileCleanup(holders: FileHolder[]): void {
  const session = useSession();

  useEffect(() => {
    const mutex = new Mutex();
    let isScheduled = false;

    function scheduleCleanup(): void {
      if (isScheduled) return;
      isScheduled = true;
      mutex
        .runExclusive(() => {
          isScheduled = false;
          return removeUnusedFiles(session, holders);
        })
        .catch(createFailureLogger('remove unused saved files'));
    }

    const subscriptions = [
      session.mutationQueue.store.subscribe(scheduleCleanup),
      session.cache.queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type !== 'updated' && type !== 'removed') return;
        if (holders.some(({ queryKey }) => partialMatchKey(query.queryKey, queryKey)))
          scheduleCleanup();
      }),
    ];
    scheduleCleanup();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [session, holders]);
}
