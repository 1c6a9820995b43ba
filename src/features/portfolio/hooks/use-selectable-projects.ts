import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useProjects } from '@/queries/projects/projects';
import type { Project } from '@/services/generated/api';

/** The projects that have at least one item. */
export function useSelectableProjects(): SavedQuery<Project[]> {
  const query = useProjects();
  return { ...query, data: query.data?.filter(({ items }) => items.length > 0) };
}
