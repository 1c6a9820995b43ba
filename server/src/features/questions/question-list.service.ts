import { and, eq, exists, inArray, notExists, or, type SQL } from 'drizzle-orm';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { questions } from '../../db/schema/questions.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { selectPageInCreationOrder } from '../../http/creation-order.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { APPROVED_STATUSES } from '../enrollments/enrollments.rules.ts';
import { selectReadableQuestions } from './questions.query.ts';
import type { Question } from './questions.schemas.ts';

const approvedEnrollment = subquery
  .select()
  .from(enrollments)
  .where(
    and(
      eq(enrollments.courseId, questions.courseId),
      eq(enrollments.studentId, questions.studentId),
      inArray(enrollments.status, APPROVED_STATUSES),
    ),
  );

/** Current students' questions in the user's courses. A course without tutors is everybody's. */
function buildTutorCondition(userId: string): SQL | undefined {
  const isCourseTutor = eq(courseTutors.courseId, questions.courseId);
  const isUser = eq(courseTutors.userId, userId);
  return and(
    exists(approvedEnrollment),
    or(
      exists(subquery.select().from(courseTutors).where(and(isCourseTutor, isUser))),
      notExists(subquery.select().from(courseTutors).where(isCourseTutor)),
    ),
  );
}

export function listQuestions(
  { database }: Dependencies,
  reader: AuthenticatedUser,
  query: PageQuery,
  materialId?: string,
): Promise<Page<Question>> {
  const defaultScope = reader.role === 'staff' ? buildTutorCondition(reader.id) : undefined;
  const scope = materialId ? eq(questions.materialId, materialId) : defaultScope;
  return selectPageInCreationOrder(questions, query, (isAfterCursor, rowLimit) =>
    selectReadableQuestions(database, reader, and(scope, isAfterCursor), rowLimit),
  );
}
