import type { FileReference } from '@/offline/files/saved-files';
import type { CourseContent } from '@/services/generated/api';

const KEY_FIELDS = { pdf: 'fileKey', video: 'captionsKey' } as const;

/** The text of each PDF, or the captions of each video. */
export function listTextReferences(
  contents: CourseContent[],
  type: keyof typeof KEY_FIELDS,
): FileReference[] {
  const fileKeys = contents
    .flatMap((content) => content.modules)
    .flatMap((module) => module.materials)
    .filter((material) => material.type === type)
    .flatMap((material) => material[KEY_FIELDS[type]] ?? []);
  // A duplicated course shares its files with the original.
  return [...new Set(fileKeys)].map((fileKey) => ({ fileKey, variant: 'text' }));
}
