import { isTransientErrorCode } from '@/lib/app-error';
import type { UnsentMutation } from '@/offline/mutations/mutation';
import { useUnsentEdits } from '../core/use-mutation-queue';
import { createSubmission, type SubmissionCreation } from './create-submission.mutations';

export interface UnsentSubmission extends UnsentMutation {
  payload: SubmissionCreation;
}

/** False after a transient failure, when sending `edit` again keeps its `submittedAt`. */
export function isRefusedSubmission({ errorCode }: UnsentSubmission): boolean {
  return errorCode !== null && !isTransientErrorCode(errorCode);
}

/** The queued and the refused submissions, newest first. */
export function useUnsentSubmissions(): UnsentSubmission[] {
  return useUnsentEdits()
    .filter((edit): edit is UnsentSubmission => edit.type === createSubmission.type)
    .reverse();
}
