import { MATERIAL_LIMITS } from '@server/features/materials/materials.rules';

/** A material's first title: `fileName` without its extension and underscores. */
export function getFileTitle(fileName: string): string {
  const title = fileName
    .replace(/\.[a-z][a-z\d]{2,3}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  return (title || fileName).normalize().slice(0, MATERIAL_LIMITS.title.max);
}
