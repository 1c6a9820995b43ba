import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import {
  getSubmissionReference,
  type SubmissionReference,
} from '@/queries/submissions/submission-reference';
import { returnSubmission } from '../queries/review.mutations';

/** The returned function resolves to false when a return could not be queued. */
export function useReturnSubmissions(): (submissions: SubmissionReference[]) => Promise<boolean> {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const isOnline = useIsOnline();

  return async (submissions) => {
    const returnedAt = new Date().toISOString();
    for (const submission of submissions.map(getSubmissionReference)) {
      if (!(await enqueueMutation(returnSubmission, { submission, returnedAt }))) return false;
    }
    const values = { count: submissions.length, name: submissions[0]?.studentName ?? '' };
    showToast({ message: t(`review.return.${isOnline ? 'queued' : 'queuedOffline'}`, values) });
    return true;
  };
}
