import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FilePurpose } from '@server/features/files/files.rules';
import type { ApiUser } from '../api-user';

const ASSET_DIRECTORY = path.join(__dirname, 'assets');

/** File keys by file name in assets/. */
export type AssetKeys = ReadonlyMap<string, string>;

function getPurpose(fileName: string): FilePurpose {
  if (fileName.startsWith('captions-')) return 'captions';
  return fileName.startsWith('cover-') ? 'cover' : 'material';
}

/** Uploads each asset once, however many courses and lessons use it. */
export async function uploadAssets(staff: ApiUser): Promise<AssetKeys> {
  const fileNames = (await readdir(ASSET_DIRECTORY)).filter((name) => !name.startsWith('.'));
  const entries = await Promise.all(
    fileNames.map(async (fileName) => {
      const content = await readFile(path.join(ASSET_DIRECTORY, fileName));
      const { fileKey } = await staff.uploadFile(getPurpose(fileName), content);
      return [fileName, fileKey] as const;
    }),
  );
  return new Map(entries);
}

export function getAssetKey(assetKeys: AssetKeys, fileName: string): string {
  const fileKey = assetKeys.get(fileName);
  if (!fileKey) throw new Error(`${ASSET_DIRECTORY} has no file named ${fileName}`);
  return fileKey;
}
