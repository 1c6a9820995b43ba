import { useFilePrefetch, useSavedFileCleanup } from '@/queries/files';
import { useProjects } from '@/queries/projects';

/** Keeps the thumbnails of the student's work saved, and removes the files of deleted items. */
export function useProjectSync(): void {
  const fileKeys = useProjects().data?.flatMap(({ items }) => items.map((item) => item.fileKey));
  useFilePrefetch((fileKeys ?? []).map((fileKey) => ({ fileKey, variant: 'thumbnail' })));
  useSavedFileCleanup(fileKeys);
}
