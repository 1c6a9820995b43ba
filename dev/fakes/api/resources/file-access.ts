import { extractImageKeys } from '@server/features/materials/markdown.rules';
import { ApiError } from '@server/http/api-error';
import { createFileNotFoundError } from '@server/features/files/file-errors';
import type { AuthenticatedUser } from '../auth-sessions';
import type { FakeDatabase, FileRow } from '../database';
import { canOpenCourse } from './course-access';
import { findSharedPortfolio } from './portfolio-access';

interface FileReference {
  isReadable: boolean;
  isMaterial?: boolean;
}

/** One entry for each record that refers to `fileKey`. */
export function listFileReferences(
  database: FakeDatabase,
  user: AuthenticatedUser | null,
  fileKey: string,
): FileReference[] {
  const materials = database.materials
    .listRows()
    .filter((row) => row.fileKey === fileKey || extractImageKeys(row.body ?? '').includes(fileKey))
    .map(({ moduleId }) => ({
      isMaterial: true,
      isReadable: canOpenCourse(database, user, database.modules.getRow(moduleId).courseId),
    }));
  const covers = database.courses
    .listRows({ coverKey: fileKey })
    .map(({ id, published }) => ({ isReadable: published || canOpenCourse(database, user, id) }));
  const photos = database.users
    .listRows({ photoKey: fileKey })
    .map(({ id }) => ({ isReadable: id === user?.id || user?.role === 'staff' }));
  const workItems = database.workItems.listRows({ fileKey }).map(({ id, ownerId }) => {
    const isShared = Boolean(findSharedPortfolio(database, ownerId)?.itemIds.includes(id));
    return { isReadable: ownerId === user?.id || (isShared && user?.role === 'staff') };
  });
  return [...materials, ...covers, ...photos, ...workItems];
}

export function getOwnFile({ files }: FakeDatabase, userId: string, fileKey: string): FileRow {
  const file = files.findRow({ id: fileKey, uploaderId: userId });
  if (!file) throw createFileNotFoundError(fileKey);
  return file;
}

export function getReadableFile(
  database: FakeDatabase,
  user: AuthenticatedUser | null,
  fileKey: string,
): FileRow {
  const references = listFileReferences(database, user, fileKey);
  if (references.some(({ isReadable }) => isReadable)) return database.files.getRow(fileKey);
  if (!user) throw new ApiError('unauthenticated', `file ${fileKey} requires an access token`);
  if (references.length === 0) return getOwnFile(database, user.id, fileKey);
  if (!references.some(({ isMaterial }) => isMaterial)) throw createFileNotFoundError(fileKey);
  throw new ApiError('not_enrolled', `file ${fileKey} requires an enrollment in its course`);
}
