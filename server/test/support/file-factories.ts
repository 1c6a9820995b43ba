import { hash } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { files } from '../../src/db/schema/files.ts';

/** Inserts a `files` row, by default a JPEG work file, and stores `content` unprocessed. */
export async function createTestFile(server, { content = '0123456789', ...values } = {}) {
  const [file] = await server.database
    .insert(files)
    .values({
      purpose: 'work',
      mime: 'image/jpeg',
      sizeBytes: Buffer.byteLength(content),
      md5: hash('md5', content),
      ...values,
    })
    .returning();
  const paths = server.fileStorage.getPaths(file.storageId);
  await server.fileStorage.createEntry(file.storageId);
  await Promise.all([writeFile(paths.original, content), writeFile(paths.thumbnail, content)]);
  await server.fileStorage.commitEntry(file.storageId);
  return file;
}

/** Uploads through the API. The name and declared type are the same for all content. */
export function uploadTestFile(client, content, query = {}) {
  return client.post('/files').query(query).attach('file', content, 'upload.jpg');
}

export async function downloadTestFile(client, fileKey, variant = 'original') {
  const response = await client.get(`/files/${fileKey}`).query({ variant }).responseType('blob');
  return response.body;
}

/** The base names of all regular files under MEDIA_DIRECTORY. */
export async function listMediaFiles(server) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(server.config.MEDIA_DIRECTORY, options);
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}
