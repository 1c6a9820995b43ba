import type { FileReference } from '@/offline/files/saved-files';
import type { CourseContent } from '@/services/generated/api';

export function listPdfTextReferences(contents: CourseContent[]): FileReference[] {
  const fileKeys = contents
    .flatMap((content) => content.modules)
    .flatMap((module) => module.materials)
    .flatMap(({ type, fileKey }) => (type === 'pdf' && fileKey ? [fileKey] : []));
  // A duplicated course shares its files with the original.
  return [...new Set(fileKeys)].map((fileKey) => ({ fileKey, variant: 'text' }));
}
