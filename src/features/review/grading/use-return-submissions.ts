import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToast } from '@/hooks/use-toast';
import type { QueuedMutation } from '@/offline/mutations/mutation';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import {
  getSubmissionReference,
  type SubmissionReference,
} from '@/queries/submissions/submission-reference';
import type { Submission } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { returnSubmission, updateReview, type ReviewEdit } from '../queries/review.mutations';

/** A submission with the grade that the screen shows. */
export type ReviewedSubmission = SubmissionReference & Pick<Submission, 'grade'>;

function isGradeEdit({ type, recordId, payload }: QueuedMutation, submissionId: string): boolean {
  const isReviewEdit = type === updateReview.type && recordId === submissionId;
  return isReviewEdit && 'grade' in (payload as ReviewEdit).changes;
}

/** The returned function resolves to false when a return could not be queued. */
export function useReturnSubmissions(): (submissions: ReviewedSubmission[]) => Promise<boolean> {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { mutationQueue } = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();

  function enqueueReturn(submission: ReviewedSubmission): Promise<boolean> {
    const { id, grade } = submission;
    const confirmation = { changes: { grade }, expectedValues: { grade }, isConfirmation: true };
    // A queued grade has its own check, and the user decides its conflict only once.
    const isGradeQueued = mutationQueue.listMutations().some((edit) => isGradeEdit(edit, id));
    return enqueueMutation(returnSubmission, {
      submission: getSubmissionReference(submission),
      returnedAt: new Date().toISOString(),
      ...(!isGradeQueued && confirmation),
    });
  }

  return async (submissions) => {
    for (const submission of submissions) {
      if (!(await enqueueReturn(submission))) return false;
    }
    const values = { count: submissions.length, name: submissions[0]?.studentName ?? '' };
    showToast({ message: t(`review.return.${isOnline ? 'queued' : 'queuedOffline'}`, values) });
    return true;
  };
}
