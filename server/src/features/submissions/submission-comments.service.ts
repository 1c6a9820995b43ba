import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import type { CreateResult } from '../../http/responders.ts';
import type { Comment, CreateCommentRequest } from '../comments/comments.schemas.ts';
import { createComment, type CommentThread } from '../comments/comments.service.ts';
import { assertCourseAccess } from '../course-access/course-access.ts';
import { selectTutorIds } from '../notifications/recipients.ts';
import { recordNotification } from '../notifications/record-notification.ts';
import { lockSubmission } from './lock-submission.ts';
import type { Submission } from './submissions.schemas.ts';

function createAnchorError(field: keyof CreateCommentRequest, reason: string): ApiError {
  return new ApiError('invalid_input', `${field} ${reason}`, {
    fieldErrors: { [field]: 'invalid' },
  });
}

function assertValidAnchor({ id, items }: Submission, request: CreateCommentRequest): void {
  const { parentId, itemId, pageNumber, strokes, xFraction = null, yFraction = null } = request;
  if ((xFraction === null) !== (yFraction === null)) {
    throw createAnchorError('xFraction', 'and yFraction must be set together');
  }
  const hasCoordinates = xFraction !== null || Boolean(strokes);
  if (!itemId && !pageNumber && !hasCoordinates) return;

  if (parentId) throw createAnchorError('parentId', 'excludes itemId and a position');
  const item = items.find((candidate) => candidate.id === itemId);
  if (!item) throw createAnchorError('itemId', `must be the id of an item of submission ${id}`);
  if (pageNumber && pageNumber > (item.pageCount ?? 0)) {
    throw createAnchorError('pageNumber', `${pageNumber} is not a page of item ${item.id}`);
  }
  if (item.pageCount && hasCoordinates && !pageNumber) {
    throw createAnchorError('pageNumber', 'is required for a position in a PDF');
  }
}

export function createSubmissionComment(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  id: string,
  request: CreateCommentRequest,
): Promise<CreateResult<Comment>> {
  const thread: CommentThread = {
    foreignKey: 'submissionId',
    id,
    async lockThread(transaction) {
      const submission = await lockSubmission(transaction, user, id);
      if (user.role === 'student') {
        await assertCourseAccess(transaction, user.id, submission.courseId);
        if (!submission.returnedAt) {
          throw new ApiError('submission_not_returned', `submission ${id} has no returnedAt`);
        }
      }
      assertValidAnchor(submission, request);
      // Until the return, a comment is a draft that only staff can read.
      if (!submission.returnedAt) return;
      const { courseId, studentId } = submission;
      await recordNotification(transaction, {
        type: 'submission_reply',
        subjectId: id,
        courseId,
        actorId: user.id,
        recipientIds: user.role === 'staff' ? [studentId] : selectTutorIds(courseId),
        createdAt: dependencies.clock.now(),
      });
    },
  };
  return createComment(dependencies, user, thread, request);
}
