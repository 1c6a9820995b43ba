import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Dashboard } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { getRecoveryDelayMs } from '../core/background-fetching';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';

export const DASHBOARD_KEY = createQueryKey<Dashboard>('dashboard');

export function getDashboardOptions({ api, account }: Session): SavedQueryOptions<Dashboard> {
  return {
    queryKey: DASHBOARD_KEY,
    queryFn: () => readData(api.GET('/dashboard')),
    enabled: account?.role === 'student',
    refetchInterval: getRecoveryDelayMs,
  };
}

/** Has data for students only. */
export function useDashboard(): SavedQuery<Dashboard> {
  return useSavedQuery(getDashboardOptions(useSession()));
}
