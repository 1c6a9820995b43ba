import { useStore } from 'zustand';
import { isRefusedUpload } from '@/offline/uploads/upload';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useProjects } from '@/queries/projects/projects';
import type { Project } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

/** The projects that have work for a portfolio, without the files that the server has refused. */
export function useSelectableProjects(): SavedQuery<Project[]> {
  const query = useProjects();
  const uploads = useStore(useSession().uploadQueue.store);
  const projects = query.data?.map((project) => ({
    ...project,
    items: project.items.filter(({ fileKey }) => !isRefusedUpload(uploads[fileKey])),
  }));
  return { ...query, data: projects?.filter(({ items }) => items.length > 0) };
}
