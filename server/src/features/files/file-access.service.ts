import { and, eq, exists, inArray, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { courses, materialImages, materials, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files, type FileRow } from '../../db/schema/files.ts';
import { portfolioItems, portfolios } from '../../db/schema/portfolios.ts';
import { workItems } from '../../db/schema/projects.ts';
import { users } from '../../db/schema/users.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { buildAccessCondition } from '../course-access/course-access.ts';
import { createFileNotFoundError } from './file-errors.ts';
import { isFileAttached } from './file-references.service.ts';

export type ReadableFile = Pick<FileRow, 'key' | 'storageId' | 'mime' | 'md5'>;

const userId = sql.placeholder('userId');
const isStaff = sql`${sql.placeholder('isStaff')}::boolean`;

const enrolledCourseIds = subquery
  .select({ courseId: enrollments.courseId })
  .from(enrollments)
  .where(buildAccessCondition(userId));

const sharedItemIds = subquery
  .select({ itemId: portfolioItems.itemId })
  .from(portfolioItems)
  .innerJoin(portfolios, eq(portfolios.id, portfolioItems.portfolioId))
  .where(and(eq(portfolioItems.itemId, workItems.id), eq(portfolios.visibility, 'institute')));

/** The modules whose materials have the file as their content or as an embedded image. */
const materialModuleIds = subquery
  .select({ moduleId: materials.moduleId })
  .from(materials)
  .where(eq(materials.fileKey, files.key))
  .unionAll(
    subquery
      .select({ moduleId: materials.moduleId })
      .from(materialImages)
      .innerJoin(materials, eq(materials.id, materialImages.materialId))
      .where(eq(materialImages.fileKey, files.key)),
  );

const isReadableMaterial = exists(
  subquery
    .select({ id: modules.id })
    .from(modules)
    .where(
      and(
        inArray(modules.id, materialModuleIds),
        or(isStaff, inArray(modules.courseId, enrolledCourseIds)),
      ),
    ),
);

const isReadableCover = exists(
  subquery
    .select({ id: courses.id })
    .from(courses)
    .where(
      and(
        eq(courses.coverKey, files.key),
        or(eq(courses.published, true), isStaff, inArray(courses.id, enrolledCourseIds)),
      ),
    ),
);

const isReadableWorkItem = exists(
  subquery
    .select({ id: workItems.id })
    .from(workItems)
    .where(
      and(
        eq(workItems.fileKey, files.key),
        or(eq(workItems.ownerId, userId), and(isStaff, exists(sharedItemIds))),
      ),
    ),
);

const isReadablePhoto = exists(
  subquery
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.photoKey, files.key), or(eq(users.id, userId), isStaff))),
);

const getFileAccessQuery = definePreparedQuery((database) =>
  database
    .select({
      key: files.key,
      storageId: files.storageId,
      mime: files.mime,
      md5: files.md5,
      access: sql<'readable' | 'not_enrolled' | null>`case
        when ${or(isReadableMaterial, isReadableCover, isReadableWorkItem, isReadablePhoto)}
          then 'readable'
        when ${eq(files.uploaderId, userId)} and not ${isFileAttached()} then 'readable'
        when ${exists(materialModuleIds)} then 'not_enrolled'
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
    userId: user?.id ?? null,
    isStaff: user?.role === 'staff',
  });
  if (file?.access === 'readable') return file;

  if (!user) throw new ApiError('unauthenticated', `file ${fileKey} requires an access token`);
  if (file?.access === 'not_enrolled') {
    throw new ApiError('not_enrolled', `file ${fileKey} requires an enrollment in its course`);
  }
  throw createFileNotFoundError(fileKey);
}
