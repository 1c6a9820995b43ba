import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CreateMaterialRequest } from '@/services/generated/api';
import type { MaterialSeed } from './seed-types';
import { getAssetKey, type AssetKeys } from './upload-assets';

/** Lessons refer to images by relative path, so that they also render in an editor's preview. */
const IMAGE_PATH_PATTERN = /\.\.\/\.\.\/assets\/[\w.-]+/g;

export async function createMaterialRequest(
  assetKeys: AssetKeys,
  seed: MaterialSeed,
): Promise<CreateMaterialRequest> {
  if (seed.type === 'link') return seed;

  const { type, title, file } = seed;
  if (type !== 'text') return { type, title, fileKey: getAssetKey(assetKeys, file) };

  const markdown = await readFile(path.join(__dirname, 'lessons', file), 'utf8');
  const body = markdown.replace(
    IMAGE_PATH_PATTERN,
    (imagePath) => `/files/${getAssetKey(assetKeys, path.basename(imagePath))}`,
  );
  return { type, title, body };
}
