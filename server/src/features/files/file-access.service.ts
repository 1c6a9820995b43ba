import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { materialImages, materials, milestoneImages } from '../../db/schema/courses.ts';
import { files, type FileRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { createFileNotFoundError } from './file-errors.ts';
import {
  hasReadableReference,
  isFileAttached,
  isFileReferencedBy,
  readerId,
} from './file-references.ts';

export type ReadableFile = Pick<FileRow, 'key' | 'storageId' | 'mime' | 'md5'>;

const isContentFile = isFileReferencedBy([
  materials.fileKey,
  materialImages.fileKey,
  milestoneImages.fileKey,
]);

const getFileAccessQuery = definePreparedQuery((database) =>
  database
    .select({
      key: files.key,
      storageId: files.storageId,
      mime: files.mime,
      md5: files.md5,
      access: sql<'readable' | 'not_enrolled' | null>`case
        when ${hasReadableReference()} then 'readable'
        when ${eq(files.uploaderId, readerId)} and not ${isFileAttached()} then 'readable'
        when ${isContentFile} then 'not_enrolled'
      end`,
    })
    .from(files)
    .where(eq(files.key, sql.placeholder('fileKey')))
    .prepare('get_file_access'),
);

/** A file is readable when a record that refers to it is, and by its uploader until then. */
export async function getReadableFile(
  { database }: Dependencies,
  user: AuthenticatedUser | null,
  fileKey: string,
): Promise<ReadableFile> {
  const [file] = await getFileAccessQuery(database).execute({
    fileKey,
    readerId: user?.id ?? null,
    isStaff: user?.role === 'staff',
  });
  if (file?.access === 'readable') return file;

  if (!user) throw new ApiError('unauthenticated', `file ${fileKey} requires an access token`);
  if (file?.access === 'not_enrolled') {
    throw new ApiError('not_enrolled', `file ${fileKey} requires an enrollment in its course`);
  }
  throw createFileNotFoundError(fileKey);
}
