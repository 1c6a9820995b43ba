import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getAssetKey, type AssetKeys } from './upload-assets';

/** Lessons refer to images by relative path, so that they also render in an editor's preview. */
const IMAGE_PATH_PATTERN = /\.\.\/\.\.\/assets\/[\w.-]+/g;

/** Reads `file` from lessons/, with the file key of each image in place of its path. */
export async function readMarkdown(assetKeys: AssetKeys, file: string): Promise<string> {
  const markdown = await readFile(path.join(__dirname, 'lessons', file), 'utf8');
  return markdown.replace(
    IMAGE_PATH_PATTERN,
    (imagePath) => `/files/${getAssetKey(assetKeys, path.basename(imagePath))}`,
  );
}
