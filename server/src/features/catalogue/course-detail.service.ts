import { eq, getTableColumns, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import type { JsonText } from '../../db/json-text.ts';
import { buildJsonArray, buildJsonText, selectJsonObjects } from '../../db/json.ts';
import { courses, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { isApproved } from '../course-access/course-access.ts';
import {
  isUserEnrollment,
  requireVisibleCourse,
  visibilityColumns,
} from '../course-access/course-visibility.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { buildTutorArray } from '../tutors/tutors.columns.ts';
import type { CourseDetail } from './catalogue.schemas.ts';

const curriculum = selectJsonObjects(getTableColumns(modules))
  .from(modules)
  .where(eq(modules.courseId, courses.id))
  .orderBy(modules.order);

const hasAccess = sql`${sql.placeholder('isStaff')}::boolean or ${isApproved}`;

const getCourseDetailQuery = definePreparedQuery((database) =>
  database
    .select({
      ...visibilityColumns,
      detail: buildJsonText({
        ...courseColumns,
        modules: buildJsonArray(curriculum),
        tutors: buildTutorArray(hasAccess),
      }),
    })
    .from(courses)
    .leftJoin(enrollments, isUserEnrollment)
    .where(eq(courses.id, sql.placeholder('courseId')))
    .prepare('get_course_detail'),
);

export async function getCourseDetail(
  { database }: Dependencies,
  user: AuthenticatedUser | null,
  courseId: string,
): Promise<JsonText<CourseDetail>> {
  const userId = user?.id ?? null;
  const isStaff = user?.role === 'staff';
  const [row] = await getCourseDetailQuery(database).execute({ courseId, userId, isStaff });
  return requireVisibleCourse(row, user, courseId).detail;
}
