import { eq, inArray, sql } from 'drizzle-orm';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { lockCourse } from '../courses/course-locks.ts';
import { applyAction } from './apply-action.ts';
import { enrollmentColumns } from './enrollments.columns.ts';
import { hasCourseAccess } from './enrollments.rules.ts';
import type { BulkApprovalResult, Enrollment } from './enrollments.schemas.ts';
import { lockEnrollments } from './lock-enrollments.ts';

/** The order of the list of applications. */
function compareApplications(first: Enrollment, second: Enrollment): number {
  return (
    first.appliedAt.getTime() - second.appliedAt.getTime() || first.id.localeCompare(second.id)
  );
}

/** Returns those of `ids` that belong to the course, after the approvals. */
function approveInCourse(
  { database, clock }: Dependencies,
  actor: AuthenticatedUser,
  courseId: string,
  ids: string[],
): Promise<Enrollment[]> {
  return database.transaction(async (transaction) => {
    const { seatsLeft } = await lockCourse(transaction, courseId);
    const isRequested = sql`${eq(enrollments.courseId, courseId)} and ${inArray(enrollments.id, ids)}`;
    const applications = (await lockEnrollments(transaction, isRequested))
      .filter(({ status }) => status === 'applied')
      .sort(compareApplications);
    for (const application of applications.slice(0, seatsLeft)) {
      await applyAction(transaction, application, { action: 'approve', actor, now: clock.now() });
    }
    return transaction.select(enrollmentColumns).from(enrollments).where(isRequested);
  });
}

/** A repeated request changes nothing and has the same result. */
export async function approveApplications(
  dependencies: Dependencies,
  actor: AuthenticatedUser,
  ids: string[],
): Promise<BulkApprovalResult> {
  const courses = await dependencies.database
    .selectDistinct({ id: enrollments.courseId })
    .from(enrollments)
    .where(inArray(enrollments.id, ids));
  const rows: Enrollment[] = [];
  for (const { id } of courses) rows.push(...(await approveInCourse(dependencies, actor, id, ids)));
  rows.sort(compareApplications);
  return {
    approvedIds: rows.filter(({ status }) => hasCourseAccess(status)).map(({ id }) => id),
    remainingIds: rows.filter(({ status }) => status === 'applied').map(({ id }) => id),
  };
}
