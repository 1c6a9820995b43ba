import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { courses, milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/common.schemas.ts';
import {
  buildPage,
  parseCursor,
  timestampSortKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { buildOverdueList } from '../roster/roster.columns.ts';
import { submissionSummaryColumns } from '../submissions/submissions.columns.ts';
import { sortName, sortNameSchema } from '../users/sort-name.ts';
import { buildOverdueStudentCondition, buildUnreturnedCondition } from './console.conditions.ts';
import type {
  OverdueStudent,
  OverdueStudentQuery,
  UnreturnedSubmission,
} from './console.schemas.ts';

const studentSortKeySchema = z.tuple([idSchema, sortNameSchema, idSchema]);

export async function listUnreturnedSubmissions(
  { database }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UnreturnedSubmission>> {
  const afterKey = parseCursor(cursor, timestampSortKeySchema);
  const sortColumns = sql`${submissions.receivedAt}, ${submissions.id}`;
  const rows = await database
    .select({
      ...submissionSummaryColumns,
      courseTitle: courses.title,
      milestoneId: milestones.id,
      milestoneTitle: milestones.title,
      enrollmentId: enrollments.id,
      studentId: users.id,
      studentName: users.fullName,
    })
    .from(submissions)
    .innerJoin(milestones, eq(milestones.id, submissions.milestoneId))
    .innerJoin(enrollments, eq(enrollments.id, submissions.enrollmentId))
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(and(buildUnreturnedCondition(userId), afterKey && sql`(${sortColumns}) > ${afterKey}`))
    .orderBy(sortColumns)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ receivedAt, id }) => [receivedAt, id]);
}

export async function listOverdueStudents(
  { database, clock }: Dependencies,
  userId: string,
  { today, cursor, limit }: OverdueStudentQuery,
): Promise<Page<OverdueStudent>> {
  const afterKey = parseCursor(cursor, studentSortKeySchema);
  const time = { today, now: clock.now() };
  const sortColumns = sql`${courses.id}, ${sortName}, ${enrollments.id}`;
  const rows = await database
    .select({
      id: enrollments.id,
      courseId: courses.id,
      courseTitle: courses.title,
      student: { fullName: users.fullName, photoKey: users.photoKey },
      overdueMilestoneTitles: buildOverdueList(milestones.title, time),
      sortKey: sql<unknown[]>`json_build_array(${sortColumns})`,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(
      and(
        buildOverdueStudentCondition(userId, time),
        afterKey && sql`(${sortColumns}) > ${afterKey}`,
      ),
    )
    .orderBy(sortColumns)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => row.sortKey);
  return { ...page, items: page.items.map(({ sortKey, ...row }) => row) };
}
