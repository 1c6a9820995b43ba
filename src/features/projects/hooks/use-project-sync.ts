import { useFilePrefetch } from '@/queries/files/files';
import { useProjects } from '@/queries/projects/projects';

/** Keeps the thumbnails of the student's work saved. */
export function useProjectSync(): void {
  const projects = useProjects().data ?? [];
  const fileKeys = projects.flatMap(({ items }) => items.map((item) => item.fileKey));
  useFilePrefetch(fileKeys.map((fileKey) => ({ fileKey, variant: 'thumbnail' })));
}
