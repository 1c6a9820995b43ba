import { hash, verify } from '@node-rs/argon2';
import { normalizePassword } from '../users/users.rules.ts';

/** Uses the library's defaults: Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
