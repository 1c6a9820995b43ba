import { and, eq, exists, type SQL } from 'drizzle-orm';
import { enrollments } from '../../db/schema/enrollments.ts';
import { questions } from '../../db/schema/questions.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { selectPageInCreationOrder } from '../../http/creation-order.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { isApproved } from '../course-access/course-access.ts';
import { buildTutorCondition } from '../course-access/tutor-condition.ts';
import { selectReadableQuestions } from './questions.query.ts';
import type { Question } from './questions.schemas.ts';

const approvedEnrollment = subquery
  .select()
  .from(enrollments)
  .where(
    and(
      eq(enrollments.courseId, questions.courseId),
      eq(enrollments.studentId, questions.studentId),
      isApproved,
    ),
  );

/** Current students' questions in the user's courses. */
export function buildStaffListCondition(userId: string): SQL | undefined {
  return and(exists(approvedEnrollment), buildTutorCondition(questions.courseId, userId));
}

export function listQuestions(
  { database }: Dependencies,
  reader: AuthenticatedUser,
  query: PageQuery,
  materialId?: string,
): Promise<Page<Question>> {
  const defaultScope = reader.role === 'staff' ? buildStaffListCondition(reader.id) : undefined;
  const scope = materialId ? eq(questions.materialId, materialId) : defaultScope;
  return selectPageInCreationOrder(questions, query, (isAfterCursor, rowLimit) =>
    selectReadableQuestions(database, reader, and(scope, isAfterCursor), rowLimit),
  );
}
