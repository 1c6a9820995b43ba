import type { Device } from '@/device/device';
import { createScopedStorage } from '@/stores/scoped-storage';

const SCOPE_NAMES = [
  'discardedFiles',
  'downloads',
  'drafts',
  'files',
  'lessons',
  'mutations',
  'preferences',
  'queries',
  'temporary',
  'uploads',
] as const;

/**
 * Where one user's data is stored. Each scope is both a key prefix in async-storage and a directory.
 * `files` holds small server files such as thumbnails; `temporary` is emptied at every start.
 */
export type UserScopes = Record<(typeof SCOPE_NAMES)[number], string>;

export function getUserScopes(userId: string): UserScopes {
  return Object.fromEntries(
    SCOPE_NAMES.map((name) => [name, `users/${userId}/${name}`]),
  ) as UserScopes;
}

export async function deleteScope(
  { keyValueStorage, fileSystem }: Device,
  scope: string,
): Promise<void> {
  const storage = createScopedStorage(keyValueStorage, scope);
  await storage.removeValues(await storage.listKeys());
  await fileSystem.deleteDirectory(scope);
}
