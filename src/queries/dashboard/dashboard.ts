import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Dashboard } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { getRecoveryDelayMs } from '../core/background-fetching';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export const DASHBOARD_KEY = createQueryKey<Dashboard>('dashboard');

/** Has data for students only. */
export function useDashboard(): SavedQuery<Dashboard> {
  const { api, account } = useSession();
  return useSavedQuery({
    queryKey: DASHBOARD_KEY,
    queryFn: () => readData(api.GET('/dashboard')),
    enabled: account?.role === 'student',
    refetchInterval: getRecoveryDelayMs,
  });
}
