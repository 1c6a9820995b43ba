import { and, eq, type SQL } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { comments } from '../../db/schema/comments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import type { CreateResult } from '../../http/responders.ts';
import { isBlank } from '../../http/validation.rules.ts';
import { commentColumns } from './comments.columns.ts';
import { COMMENT_LIMITS } from './comments.rules.ts';
import {
  updateCommentSchema,
  type Comment,
  type CreateCommentRequest,
  type UpdateCommentRequest,
} from './comments.schemas.ts';

/** The record that comments belong to. */
export interface CommentThread {
  foreignKey: 'submissionId' | 'questionId';
  id: string;
  /** Locks the record against deletion, and throws unless the user may add this comment. */
  lockThread(transaction: Transaction): Promise<void>;
}

function buildThreadCondition({ foreignKey, id }: CommentThread): SQL {
  return eq(comments[foreignKey], id);
}

async function findComment(transaction: Transaction, id: string): Promise<Comment | undefined> {
  const [comment] = await transaction
    .select(commentColumns)
    .from(comments)
    .where(eq(comments.id, id))
    .for('no key update');
  return comment;
}

async function lockOwnComment(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<Comment> {
  const comment = await findComment(transaction, id);
  return requireRecord(comment?.authorId === userId ? comment : undefined, 'comment', id);
}

function assertContent({ body, strokes }: Pick<CreateCommentRequest, 'body' | 'strokes'>): void {
  if (strokes || !isBlank(body)) return;
  throw new ApiError('invalid_input', 'body is blank in a comment without strokes', {
    fieldErrors: { body: 'required' },
  });
}

async function assertCapacity(
  transaction: Transaction,
  thread: CommentThread,
  authorId: string,
): Promise<void> {
  const { max } = COMMENT_LIMITS.commentCount;
  const condition = and(buildThreadCondition(thread), eq(comments.authorId, authorId));
  if ((await transaction.$count(comments, condition)) < max) return;
  throw new ApiError('comment_limit_reached', `user has ${max} comments in thread ${thread.id}`);
}

/** Replies have one level, so a reply to a reply gets that reply's parent. */
async function resolveParentId(
  transaction: Transaction,
  thread: CommentThread,
  parentId: string,
): Promise<string> {
  const [parent] = await transaction
    .select({ parentId: comments.parentId })
    .from(comments)
    .where(and(eq(comments.id, parentId), buildThreadCondition(thread)))
    .for('key share');
  return requireRecord(parent, 'comment', parentId).parentId ?? parentId;
}

export function createComment(
  { database, clock }: Dependencies,
  user: AuthenticatedUser,
  thread: CommentThread,
  { id, parentId, createdAt, ...fields }: CreateCommentRequest,
): Promise<CreateResult<Comment>> {
  assertContent(fields);
  return createRecordOnce(database, {
    id,
    findRecord: findComment,
    matchesRequest: (comment) =>
      comment.authorId === user.id && comment[thread.foreignKey] === thread.id,
    async insertRecord(transaction, commentId) {
      await thread.lockThread(transaction);
      await assertCapacity(transaction, thread, user.id);
      await transaction.insert(comments).values({
        ...fields,
        id: commentId,
        [thread.foreignKey]: thread.id,
        parentId: parentId && (await resolveParentId(transaction, thread, parentId)),
        authorId: user.id,
        authorRole: user.role,
        createdAt: resolveEditTime(clock, createdAt),
      });
      return lockOwnComment(transaction, user.id, commentId);
    },
  });
}

export function updateComment(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  { editedAt, ...request }: UpdateCommentRequest,
): Promise<Comment> {
  return database.transaction(async (transaction) => {
    const comment = await lockOwnComment(transaction, userId, id);
    const { body = comment.body } = checkExpectedValues(comment, request, updateCommentSchema);
    if (body === comment.body) return comment;

    assertContent({ ...comment, body });
    const changes = { body, editedAt: resolveEditTime(clock, editedAt) };
    await transaction.update(comments).set(changes).where(eq(comments.id, id));
    return { ...comment, ...changes };
  });
}

export function deleteComment(
  { database }: Dependencies,
  userId: string,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const comment = await lockOwnComment(transaction, userId, id);
    checkExpectedValues(comment, request, updateCommentSchema);
    await transaction.delete(comments).where(eq(comments.id, id));
  });
}
