import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { RemoteFile } from './download';

const MAX_WHOLE_FILE_HASH_BYTES = 32 * 1024 * 1024;

/** Asks the server for the checksum of a range (RFC 9530). */
export const DIGEST_REQUEST_HEADERS = { 'Want-Content-Digest': 'sha-256=1' };

/**
 * Hashing a whole file loads it into memory on iOS, and on Android occupies the thread that also
 * serves `fetch`. A large file is therefore verified chunk by chunk, as it arrives.
 */
export function isVerifiedInChunks({ sizeBytes }: RemoteFile): boolean {
  return sizeBytes > MAX_WHOLE_FILE_HASH_BYTES;
}

export async function matchesContentDigest(bytes: Uint8Array, headers: Headers): Promise<boolean> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  const base64Hash = btoa(String.fromCharCode(...new Uint8Array(hash)));
  return headers.get('Content-Digest') === `sha-256=:${base64Hash}:`;
}
