import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import type { Project } from '@/services/generated/api';
import { PROJECTS_KEY } from './projects-key';

export function createProjectUpdate(
  projectId: string,
  getChanges: (project: Project) => Partial<Project>,
): CacheUpdate {
  return createCacheUpdate(PROJECTS_KEY, (projects) =>
    projects.map((project) =>
      project.id === projectId ? { ...project, ...getChanges(project) } : project,
    ),
  );
}
