import { useFilePrefetch } from '@/queries/files/files';
import { useSavedFileCleanup } from '@/queries/files/use-saved-file-cleanup';
import { PROJECTS_KEY, useProjects } from '@/queries/projects/projects';
import { useSession } from '@/session/session-context';

/** Keeps the thumbnails of the student's work saved, and removes the files of deleted items. */
export function useProjectSync(): void {
  const { queryClient } = useSession().cache;
  const projects = useProjects().data ?? [];
  // Until the saved list has loaded, `projects` holds only those whose creation is queued.
  const isComplete = queryClient.getQueryData(PROJECTS_KEY) !== undefined;
  const fileKeys = projects.flatMap(({ items }) => items.map((item) => item.fileKey));
  useFilePrefetch(fileKeys.map((fileKey) => ({ fileKey, variant: 'thumbnail' })));
  useSavedFileCleanup({ name: 'projects', fileKeys, isComplete });
}
