import type { Material } from '@/services/generated/api';
import type { FileReference } from '../files/saved-files';
import type { LessonVersion } from '../lessons/lesson-files';
import type { RemoteFile } from './download';

const ESTIMATED_BYTES_PER_WORD = 6;

/**
 * What a material needs offline besides its own file. Viewers and prefetches save assets too, at the
 * same paths. `sizeBytes` is exact for an `original` and an estimate otherwise.
 */
export type Asset =
  | ({ kind: 'original' } & RemoteFile)
  | ({ kind: 'variant'; sizeBytes: number } & FileReference)
  | ({ kind: 'lesson'; sizeBytes: number; courseId: string } & LessonVersion);

export function listAssets(courseId: string, material: Material): Asset[] {
  const { id, type, body, bodyHash, wordCount } = material;
  const assets = material.images.map(({ fileKey, sizeBytes, md5, mime }): Asset => ({
    kind: 'original',
    fileKey,
    sizeBytes,
    md5,
    mime,
  }));
  // A material that holds its `body` is saved with the course's content.
  if (type === 'text' && bodyHash && !body) {
    const sizeBytes = (wordCount ?? 0) * ESTIMATED_BYTES_PER_WORD;
    assets.unshift({ kind: 'lesson', courseId, id, bodyHash, sizeBytes });
  }
  if (type === 'pdf' && material.fileKey) {
    assets.push({ kind: 'variant', fileKey: material.fileKey, variant: 'text', sizeBytes: 0 });
  }
  if (material.captionsKey) {
    assets.push({ kind: 'variant', fileKey: material.captionsKey, variant: 'text', sizeBytes: 0 });
  }
  if (material.posterKey) {
    assets.push({
      kind: 'variant',
      fileKey: material.posterKey,
      variant: 'thumbnail',
      sizeBytes: 0,
    });
  }
  return assets;
}

/** The assets that a user would call files. */
export function countOriginals(assets: Asset[]): number {
  return assets.filter(({ kind }) => kind === 'original').length;
}
