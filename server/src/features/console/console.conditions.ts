/** Each count of the overview shares its condition with the list that it leads to. */
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import { courses } from '../../db/schema/courses.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { isApproved } from '../course-access/course-access.ts';
import { buildTutorCondition } from '../course-access/tutor-condition.ts';
import { buildBehindCondition, type ReportTime } from '../roster/roster.columns.ts';
import { isLatestVersion } from '../submissions/submissions.columns.ts';

/** The user's courses for which `hasCourseEnded` is false. */
export function buildCurrentCourseCondition(userId: string, today: string): SQL | undefined {
  const isCurrent = sql`${courses.intakeDate} + 7 * ${courses.durationWeeks} > ${today}`;
  return and(buildTutorCondition(courses.id, userId), isCurrent);
}

/** With `submissions`, `enrollments` and `courses` in scope. */
export function buildUnreturnedCondition(userId: string): SQL | undefined {
  const isUnreturned = isNull(submissions.returnedAt);
  return and(buildTutorCondition(courses.id, userId), isApproved, isUnreturned, isLatestVersion);
}

/** With `enrollments` and `courses` in scope. */
export function buildOverdueStudentCondition(userId: string, time: ReportTime): SQL | undefined {
  const isCurrent = buildCurrentCourseCondition(userId, time.today);
  return and(isCurrent, isApproved, buildBehindCondition(time));
}
