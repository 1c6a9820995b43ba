import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { courses, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { hasCourseAccess, type EnrollmentStatus } from '../enrollments/enrollments.rules.ts';
import type { CourseDetail } from './courses.schemas.ts';
import { COVER_SELECTION, formatCourse } from './format-course.ts';

const getCourseDetailQuery = definePreparedQuery((database) =>
  database.query.courses
    .findFirst({
      where: eq(courses.id, sql.placeholder('courseId')),
      with: {
        cover: COVER_SELECTION,
        modules: { orderBy: modules.order },
        enrollments: {
          columns: { status: true },
          where: eq(enrollments.studentId, sql.placeholder('userId')),
        },
      },
    })
    .prepare('get_course_detail'),
);

/**
 * An unpublished course is a 404 for everyone but staff and its approved students.
 * `row.enrollments` holds only the enrollment of `user`.
 */
export function requireVisibleCourse<
  Row extends { published: boolean; enrollments: { status: EnrollmentStatus }[] },
>(row: Row | undefined, user: AuthenticatedUser | null, courseId: string): Row {
  const isVisible =
    row?.published || user?.role === 'staff' || hasCourseAccess(row?.enrollments[0]?.status);
  return requireRecord(isVisible ? row : undefined, 'course', courseId);
}

export async function getCourseDetail(
  { database }: Dependencies,
  user: AuthenticatedUser | null,
  courseId: string,
): Promise<CourseDetail> {
  const row = await getCourseDetailQuery(database).execute({ courseId, userId: user?.id ?? null });
  const { modules, enrollments, ...course } = requireVisibleCourse(row, user, courseId);
  return { ...formatCourse(course, modules.length), modules };
}
