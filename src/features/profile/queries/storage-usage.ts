import { createQueryKey } from '@/offline/cache/query-key';
import { useSavedQuery, type SavedQuery } from '@/queries/core/use-saved-query';
import { readData } from '@/services/api-client';
import type { StorageUsage } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

const STORAGE_USAGE_KEY = createQueryKey<StorageUsage>('storage-usage');

/** Uploads and deletions on any screen change it, so it is fetched each time it is enabled. */
export function useStorageUsage(isEnabled: boolean): SavedQuery<StorageUsage> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: STORAGE_USAGE_KEY,
    queryFn: () => readData(api.GET('/me/storage')),
    enabled: isEnabled,
    staleTime: 0,
  });
}
