import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { StaffDirectory } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export const STAFF_DIRECTORY_KEY = createQueryKey<StaffDirectory>('staff-directory');

export function useStaffDirectory(): SavedQuery<StaffDirectory> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: STAFF_DIRECTORY_KEY,
    queryFn: () => readData(api.GET('/staff')),
    // A colleague can accept an invitation at any moment, and an unchanged list costs a 304.
    refetchOnMount: 'always',
  });
}
