import { and, eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { comments } from '../../db/schema/comments.ts';
import { courses, materials } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { questions } from '../../db/schema/questions.ts';
import { subquery } from '../../db/subquery.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { commentColumns } from '../comments/comments.columns.ts';
import { buildAccessCondition } from '../course-access/course-access.ts';
import { selectUserName } from '../users/select-user-name.ts';
import type { Question } from './questions.schemas.ts';

const questionColumns = {
  ...getTableColumns(questions),
  courseTitle: courses.title,
  materialType: materials.type,
  studentName: selectUserName(questions.studentId),
};

/** Oldest first, with their private fields. Checks no access. */
export async function selectQuestions(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit?: number,
): Promise<Question[]> {
  const query = executor
    .select(questionColumns)
    .from(questions)
    .innerJoin(courses, eq(courses.id, questions.courseId))
    .leftJoin(materials, eq(materials.id, questions.materialId))
    .where(condition)
    .orderBy(questions.createdAt, questions.id);
  const rows = await (limit ? query.limit(limit) : query);
  if (rows.length === 0) return [];

  const questionIds = rows.map(({ id }) => id);
  const commentRows = await executor
    .select(commentColumns)
    .from(comments)
    .where(inArray(comments.questionId, questionIds))
    .orderBy(comments.creationOrder);
  return rows.map((row) => ({
    ...row,
    comments: commentRows.filter(({ questionId }) => questionId === row.id),
  }));
}

function redactQuestion(question: Question): Question {
  return {
    ...question,
    studentId: null,
    studentName: null,
    resolvedMessageId: null,
    comments: question.comments.filter(({ id }) => question.sharedCommentIds.includes(id)),
  };
}

/** Staff read every question. A student reads their own and, redacted, their courses' shared ones. */
export async function selectReadableQuestions(
  executor: QueryExecutor,
  reader: AuthenticatedUser,
  condition: SQL | undefined,
  limit?: number,
): Promise<Question[]> {
  if (reader.role === 'staff') return selectQuestions(executor, condition, limit);

  const courseIds = subquery
    .select({ id: enrollments.courseId })
    .from(enrollments)
    .where(buildAccessCondition(reader.id));
  const isReadable = and(
    inArray(questions.courseId, courseIds),
    or(eq(questions.studentId, reader.id), questions.isShared),
  );
  const rows = await selectQuestions(executor, and(condition, isReadable), limit);
  return rows.map((row) => (row.studentId === reader.id ? row : redactQuestion(row)));
}

export async function getQuestion(
  executor: QueryExecutor,
  reader: AuthenticatedUser,
  id: string,
): Promise<Question> {
  const [question] = await selectReadableQuestions(executor, reader, eq(questions.id, id));
  return requireRecord(question, 'question', id);
}
