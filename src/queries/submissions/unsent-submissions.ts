import type { UnsentMutation } from '@/offline/mutations/mutation';
import { useUnsentEdits } from '../core/use-mutation-queue';
import { createSubmission, type SubmissionCreation } from './create-submission.mutations';

export interface UnsentSubmission extends UnsentMutation {
  payload: SubmissionCreation;
}

/** The queued and the refused submissions, newest first. */
export function useUnsentSubmissions(): UnsentSubmission[] {
  return useUnsentEdits()
    .filter((edit): edit is UnsentSubmission => edit.type === createSubmission.type)
    .reverse();
}
