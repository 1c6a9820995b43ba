import { addJsonField, encodeJson, joinJsonArray, type JsonText } from '../../db/json-text.ts';
import { startListRead } from '../../db/list-cache.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { createNotEnrolledError } from '../enrollments/course-access.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import { getCourseContentQuery } from './course-content.query.ts';
import type { CourseContent } from './course-content.schemas.ts';
import { requireVisibleCourse } from './course-visibility.ts';

export async function getCourseContent(
  { database, moduleCache }: Dependencies,
  user: AuthenticatedUser,
  courseId: string,
): Promise<JsonText<CourseContent>> {
  const { cachedRevision, finishListRead } = startListRead(moduleCache, courseId);
  const parameters = { courseId, userId: user.id, cachedRevision };
  const [foundRow] = await getCourseContentQuery(database).execute(parameters);
  const row = requireVisibleCourse(foundRow, user, courseId);
  if (user.role !== 'staff' && !hasCourseAccess(row.enrollmentStatus)) {
    throw createNotEnrolledError(courseId);
  }
  const modules = finishListRead(row.changedModules).map((module, index) =>
    addJsonField(module, 'completedAt', encodeJson(row.completionTimes[index] ?? null)),
  );
  return addJsonField(row.content, 'modules', joinJsonArray(modules));
}
