import type { CreateMaterialRequest } from '@/services/generated/api';
import { readMarkdown } from './read-markdown';
import type { MaterialSeed } from './seed-types';
import { getAssetKey, type AssetKeys } from './upload-assets';

export async function createMaterialRequest(
  assetKeys: AssetKeys,
  seed: MaterialSeed,
): Promise<CreateMaterialRequest> {
  if (seed.type === 'link') return seed;

  const { type, title, file } = seed;
  if (seed.type === 'video') {
    return {
      type,
      title,
      fileKey: getAssetKey(assetKeys, file),
      captionsKey: getAssetKey(assetKeys, seed.captionsFile),
      posterKey: getAssetKey(assetKeys, seed.posterFile),
      chapters: seed.chapters,
    };
  }
  if (type === 'pdf') return { type, title, fileKey: getAssetKey(assetKeys, file) };
  return { type, title, body: await readMarkdown(assetKeys, file) };
}
