import { useOwnSubmissions } from '@/queries/submissions/submissions';
import {
  isRefusedSubmission,
  useUnsentSubmissions,
  type UnsentSubmission,
} from '@/queries/submissions/unsent-submissions';
import type { Submission } from '@/services/generated/api';

/** Each list is newest first. */
export interface MilestoneVersions {
  unsentEdits: UnsentSubmission[];
  receivedVersions: Submission[];
  nextVersion: number;
}

export function useMilestoneVersions(milestoneId: string): MilestoneVersions {
  const unsentEdits = useUnsentSubmissions().filter(
    ({ payload }) => payload.milestoneId === milestoneId,
  );
  const receivedVersions = (useOwnSubmissions().data ?? [])
    .filter((submission) => submission.milestoneId === milestoneId)
    .filter(({ id }) => !unsentEdits.some(({ recordId }) => recordId === id));
  const pendingCount = unsentEdits.filter((edit) => !isRefusedSubmission(edit)).length;
  return { unsentEdits, receivedVersions, nextVersion: receivedVersions.length + pendingCount + 1 };
}
