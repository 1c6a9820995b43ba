import type { Comment, User } from '@/services/generated/api';

/** A new comment as the server will store it. */
export function buildComment(
  author: Pick<User, 'id' | 'fullName' | 'role'>,
  fields: Pick<Comment, 'id' | 'body'> & Partial<Comment>,
): Comment {
  return {
    submissionId: null,
    questionId: null,
    parentId: null,
    authorId: author.id,
    authorName: author.fullName,
    authorRole: author.role,
    itemId: null,
    xFraction: null,
    yFraction: null,
    pageNumber: null,
    strokes: null,
    createdAt: new Date().toISOString(),
    editedAt: null,
    ...fields,
    body: fields.body.trim(),
  };
}
