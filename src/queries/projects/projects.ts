import { useMemo } from 'react';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import type { Project } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { getRecoveryDelayMs } from '../core/background-fetching';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';
import { PROJECTS_KEY } from './projects-key';
import { listRefusedEdits, omitRefusedFiles, useRefusedEdits } from './refused-files';

/**
 * Every project of the student, most recently changed first, without the files that the server
 * refused. Staff get no data.
 */
export function useProjects(): SavedQuery<Project[]> {
  const { api, account } = useSession();
  const refusedEdits = useRefusedEdits();
  const { data: projects, ...projectsQuery } = useSavedQuery({
    queryKey: PROJECTS_KEY,
    queryFn: () => fetchAllPages((query) => api.GET('/projects', { params: { query } })),
    enabled: account?.role === 'student',
    refetchInterval: getRecoveryDelayMs,
  });
  const data = useMemo(
    () => projects && omitRefusedFiles(projects, refusedEdits),
    [projects, refusedEdits],
  );
  return { ...projectsQuery, data };
}

/** The data is null when the project has been deleted. */
export function useProject(projectId: string): SavedQuery<Project | null> {
  const query = useProjects();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === projectId) ?? null) };
}

/** The data of `useProjects`, for code that runs outside a render. */
export function listCurrentProjects(session: Session): Project[] {
  const savedProjects = session.cache.queryClient.getQueryData(PROJECTS_KEY);
  const updates = session.mutationQueue.listCacheUpdates();
  const projects = applyCacheUpdates(PROJECTS_KEY, savedProjects, updates) ?? [];
  return omitRefusedFiles(projects, listRefusedEdits(session));
}
