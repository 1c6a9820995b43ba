import { and, count, eq, sql } from 'drizzle-orm';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildPage, parseCursor, type Page } from '../../http/pagination.ts';
import { USER_SELECTION } from '../users/users.columns.ts';
import {
  enrollmentSortKeySchema,
  type ApplicationCounts,
  type EnrollmentQuery,
  type StaffEnrollment,
} from './enrollments.schemas.ts';

export async function listEnrollments(
  { database }: Dependencies,
  { status, courseId, cursor, limit }: EnrollmentQuery,
): Promise<Page<StaffEnrollment>> {
  const sortKey = parseCursor(cursor, enrollmentSortKeySchema);
  const rows = await database.query.enrollments.findMany({
    columns: { reapplicationId: false, wasApproved: false },
    with: {
      student: USER_SELECTION,
      course: {
        columns: {
          id: true,
          title: true,
          discipline: true,
          intakeDate: true,
          seatLimit: true,
          seatsLeft: true,
        },
      },
    },
    where: and(
      status && eq(enrollments.status, status),
      courseId ? eq(enrollments.courseId, courseId) : undefined,
      sortKey &&
        sql`(${enrollments.appliedAt}, ${enrollments.id}) > (${new Date(sortKey[0])}, ${sortKey[1]})`,
    ),
    orderBy: [enrollments.appliedAt, enrollments.id],
    limit: limit + 1,
  });
  return buildPage(rows, limit, ({ appliedAt, id }) => [appliedAt.getTime(), id]);
}

export async function countApplications({ database }: Dependencies): Promise<ApplicationCounts> {
  const { id, title, intakeDate } = courses;
  const rows = await database
    .select({ id, title, intakeDate, applicationCount: count() })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(eq(enrollments.status, 'applied'))
    .groupBy(id)
    .orderBy(courses.searchText, intakeDate, id);
  return { courses: rows };
}
