import { text } from 'node:stream/consumers';
import { readArchive } from './read-archive.ts';

/** The entries of the account export of `user`, as text by path. */
export async function downloadExport(user) {
  const { body } = await user.client
    .get('/me/export')
    .responseType('blob')
    .expect('Content-Type', 'application/zip');
  return readArchive(body, text);
}
