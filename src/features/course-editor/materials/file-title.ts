import { MATERIAL_LIMITS } from '@server/features/materials/materials.rules';
import { normalizeLine } from '@server/http/validation.rules';

/** A material's first title: `fileName` without its extension and underscores. */
export function getFileTitle(fileName: string): string {
  const title = normalizeLine(fileName.replace(/\.[a-z][a-z\d]{2,3}$/i, '').replace(/_/g, ' '));
  return Array.from(title || fileName)
    .slice(0, MATERIAL_LIMITS.title.max)
    .join('');
}
