import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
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
