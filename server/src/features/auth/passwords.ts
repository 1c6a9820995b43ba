import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { normalizePassword } from '../users/users.rules.ts';

/**
 * A hash occupies one of libuv's 4 threads, which compression and file reads also use. The thread
 * pool belongs to the process, so this queue does too.
 */
const enqueueHashing = pLimit(1);

/** Uses the library's defaults: Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return enqueueHashing(() => hash(normalizePassword(password)));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return enqueueHashing(() => verify(passwordHash, normalizePassword(password)));
  await hashPassword(password);
  return false;
}
