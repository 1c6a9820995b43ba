import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { createQueryKey } from '@/offline/cache/query-key';
import type { Project } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export const PROJECTS_KEY = createQueryKey<Project[]>('projects');

/** Every project of the student with its items, most recently changed first. Staff get no data. */
export function useProjects(): SavedQuery<Project[]> {
  const { api, account } = useSession();
  return useSavedQuery({
    queryKey: PROJECTS_KEY,
    queryFn: () => fetchAllPages((query) => api.GET('/projects', { params: { query } })),
    enabled: account?.role === 'student',
  });
}

/** The data is null when the project has been deleted. */
export function useProject(projectId: string): SavedQuery<Project | null> {
  const query = useProjects();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === projectId) ?? null) };
}

/** The data of `useProjects`, for code that runs outside a render. */
export function listCurrentProjects({ cache, mutationQueue }: Session): Project[] {
  const savedProjects = cache.queryClient.getQueryData(PROJECTS_KEY);
  return applyCacheUpdates(PROJECTS_KEY, savedProjects, mutationQueue.listCacheUpdates()) ?? [];
}
