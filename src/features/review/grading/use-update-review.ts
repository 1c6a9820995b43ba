import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getSubmissionReference } from '@/queries/submissions/submission-reference';
import type { Grade, Submission } from '@/services/generated/api';
import { updateReview, type ReviewChanges } from '../queries/review.mutations';

interface ReviewActions {
  setGrade(grade: Grade | null): Promise<void>;
  toggleRevisionRequest(): Promise<unknown>;
}

export function useUpdateReview(submission: Submission): ReviewActions {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { grade: previousGrade, isRevisionRequested, returnedAt, studentName: name } = submission;

  function enqueueChanges(changes: ReviewChanges, expectedValues: ReviewChanges): Promise<boolean> {
    const { academicRecordId, enrollmentId } = submission;
    return enqueueMutation(updateReview, {
      submission: getSubmissionReference(submission),
      record: academicRecordId ? { id: academicRecordId, enrollmentId } : undefined,
      changes,
      expectedValues,
    });
  }

  return {
    async setGrade(grade) {
      if (grade === previousGrade) return;
      const isQueued = await enqueueChanges({ grade }, { grade: previousGrade });
      if (!isQueued || !returnedAt || !grade) return;
      const undoAction = {
        label: t('common.draft.undo'),
        onPress: () => void enqueueChanges({ grade: previousGrade }, { grade }),
      };
      showToast({
        message: t('review.grade.changed', { name, grade }),
        action: previousGrade ? undoAction : undefined,
      });
    },
    toggleRevisionRequest: () =>
      enqueueChanges({ isRevisionRequested: !isRevisionRequested }, { isRevisionRequested }),
  };
}
