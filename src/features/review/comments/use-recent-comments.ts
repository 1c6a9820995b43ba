import { uniq } from 'es-toolkit/array/uniq';
import { usePreference } from '@/hooks/use-preference';
import { createFailureLogger } from '@/lib/logger';
import type { Preference } from '@/stores/preferences.store';

const MAX_RECENT_COUNT = 30;

const recentCommentsPreference: Preference<string[]> = {
  id: 'recent-comments',
  scope: 'user',
  defaultValue: [],
};

/** The bodies of the user's latest review comments on this phone, newest first. */
export function useRecentComments(): { bodies: string[]; addBody(body: string): void } {
  const [bodies, saveBodies] = usePreference(recentCommentsPreference);
  return {
    bodies,
    addBody(body) {
      saveBodies(uniq([body, ...bodies]).slice(0, MAX_RECENT_COUNT)).catch(
        createFailureLogger('store a recent comment'),
      );
    },
  };
}
