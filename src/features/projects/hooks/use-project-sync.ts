import { useFilePrefetch } from '@/queries/files';
import { useProjects } from '@/queries/projects';
import { useSavedFileCleanup } from '@/queries/use-saved-file-cleanup';

/** Keeps the thumbnails of the student's work saved, and removes the files of deleted items. */
export function useProjectSync(): void {
  const projects = useProjects().data;
  const fileKeys = (projects ?? []).flatMap(({ items }) => items.map((item) => item.fileKey));
  useFilePrefetch(fileKeys.map((fileKey) => ({ fileKey, variant: 'thumbnail' })));
  useSavedFileCleanup({ name: 'projects', fileKeys, isComplete: projects !== undefined });
}
