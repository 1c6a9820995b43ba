import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FilePurpose } from '@server/features/files/files.rules';
import type { ApiUser } from '../api-user';

/** Uploads `file` from assets/ and returns its file key. */
export async function uploadAsset(
  user: ApiUser,
  purpose: FilePurpose,
  file: string,
): Promise<string> {
  const content = await readFile(path.join(__dirname, 'assets', file));
  const { fileKey } = await user.uploadFile(purpose, content);
  return fileKey;
}
