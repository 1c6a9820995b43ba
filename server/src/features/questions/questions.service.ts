import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { assertBelowRecordLimit } from '../../db/record-limit.ts';
import { questions } from '../../db/schema/questions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import type { CascadingDeleteRequest } from '../../http/conflict.schemas.ts';
import { assertExpectedChildren, checkExpectedValues } from '../../http/conflicts.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import type { CreateResult } from '../../http/responders.ts';
import type { Comment } from '../comments/comments.schemas.ts';
import { createComment, type CommentThread } from '../comments/comments.service.ts';
import { assertCourseAccess } from '../course-access/course-access.ts';
import { lockCourseMaterial } from '../materials/lock-course-material.ts';
import { selectTutorIds } from '../notifications/recipients.ts';
import {
  deleteNotifications,
  recordNotification,
  resolveNotifications,
} from '../notifications/record-notification.ts';
import { getQuestion, selectQuestions } from './questions.query.ts';
import { QUESTION_LIMITS } from './questions.rules.ts';
import type {
  CreateQuestionRequest,
  CreateReplyRequest,
  Question,
  UpdateQuestionRequest,
} from './questions.schemas.ts';

/** Throws unless `user` is staff or the question's student. */
async function lockQuestion(
  transaction: Transaction,
  user: AuthenticatedUser,
  id: string,
): Promise<Question> {
  await transaction
    .select({ id: questions.id })
    .from(questions)
    .where(eq(questions.id, id))
    .for('no key update');
  const question = await getQuestion(transaction, user, id);
  if (user.role === 'staff' || question.studentId === user.id) return question;
  throw new ApiError('forbidden', `question ${id} belongs to another student`);
}

export async function createQuestion(
  { database, clock }: Dependencies,
  user: AuthenticatedUser,
  materialId: string,
  { id, createdAt, ...fields }: CreateQuestionRequest,
): Promise<CreateResult<Question>> {
  const { courseId } = fields;
  // Also for a repeated request, whose response includes the replies.
  await assertCourseAccess(database, user.id, courseId);
  return createRecordOnce(database, {
    id,
    findRecord: async (transaction, questionId) =>
      (await selectQuestions(transaction, eq(questions.id, questionId)))[0],
    matchesRequest: (question) => question.studentId === user.id && question.courseId === courseId,
    async insertRecord(transaction, questionId) {
      await assertBelowRecordLimit(transaction, {
        ownerColumn: questions.studentId,
        ownerId: user.id,
        maxCount: QUESTION_LIMITS.questionCount.max,
        errorCode: 'question_limit_reached',
      });
      await transaction.insert(questions).values({
        ...fields,
        // A question that was queued offline can arrive after its material has been deleted.
        ...(await lockCourseMaterial(transaction, courseId, materialId)),
        id: questionId,
        studentId: user.id,
        createdAt: resolveEditTime(clock, createdAt),
      });
      await recordNotification(transaction, {
        type: 'question',
        subjectId: questionId,
        courseId,
        actorId: user.id,
        createdAt: clock.now(),
        recipientIds: selectTutorIds(courseId),
      });
      return getQuestion(transaction, user, questionId);
    },
  });
}

export function createReply(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  id: string,
  request: CreateReplyRequest,
): Promise<CreateResult<Comment>> {
  const thread: CommentThread = {
    foreignKey: 'questionId',
    id,
    async lockThread(transaction) {
      const { courseId, studentId } = await lockQuestion(transaction, user, id);
      const now = dependencies.clock.now();
      if (user.role === 'staff')
        await resolveNotifications(transaction, { type: 'question', subjectId: id }, now);
      await recordNotification(transaction, {
        type: 'question_reply',
        subjectId: id,
        courseId,
        actorId: user.id,
        createdAt: now,
        recipientIds: user.role === 'staff' && studentId ? [studentId] : selectTutorIds(courseId),
      });
    },
  };
  return createComment(dependencies, user, thread, request);
}

/** Only staff replies are ever shared, whatever the request names. */
function selectSharedCommentIds(
  question: Question,
  { isShared, sharedCommentIds }: UpdateQuestionRequest,
): string[] {
  if (isShared === undefined) return question.sharedCommentIds;
  if (!isShared) return [];
  return question.comments
    .filter(
      ({ id, authorRole }) => authorRole === 'staff' && (sharedCommentIds?.includes(id) ?? true),
    )
    .map(({ id }) => id);
}

export function updateQuestion(
  { database }: Dependencies,
  user: AuthenticatedUser,
  id: string,
  request: UpdateQuestionRequest,
): Promise<Question> {
  return database.transaction(async (transaction) => {
    const question = await lockQuestion(transaction, user, id);
    const changes = checkExpectedValues(question, request);
    await transaction
      .update(questions)
      .set({ ...changes, sharedCommentIds: selectSharedCommentIds(question, changes) })
      .where(eq(questions.id, id));
    return getQuestion(transaction, user, id);
  });
}

export function deleteQuestion(
  { database }: Dependencies,
  user: AuthenticatedUser,
  id: string,
  request: CascadingDeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { comments, ...question } = await lockQuestion(transaction, user, id);
    const replies = comments.map((comment) => ({ id: comment.id, title: comment.body }));
    assertExpectedChildren(question, replies, request);
    await transaction.delete(questions).where(eq(questions.id, id));
    await deleteNotifications(transaction, { type: 'question', subjectId: id });
    await deleteNotifications(transaction, { type: 'question_reply', subjectId: id });
  });
}
