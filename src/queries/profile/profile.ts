import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { User } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';
import { useDashboard } from '../dashboard/dashboard';

/** Holds a staff member's `User`. A student's is the dashboard's `profile`. */
export const PROFILE_KEY = createQueryKey<User>('profile');

export function useProfile(): SavedQuery<User> {
  const { api, account } = useSession();
  const isStaff = account?.role === 'staff';
  const dashboard = useDashboard();
  const staffProfile = useSavedQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => readData(api.GET('/me')),
    enabled: isStaff,
  });
  return isStaff ? staffProfile : { ...dashboard, data: dashboard.data?.profile };
}
