import type { MilestoneRosterEntry } from '@/services/generated/api';
import {
  getSubmissionStatus,
  SUBMISSION_STATUSES,
} from '@server/features/submissions/submissions.rules';

export const ROSTER_STATUSES = [...SUBMISSION_STATUSES, 'missing'] as const;
export type RosterStatus = (typeof ROSTER_STATUSES)[number];

export function filterRoster(
  entries: MilestoneRosterEntry[],
  status: RosterStatus,
): MilestoneRosterEntry[] {
  return entries.filter(
    ({ submission }) => status === (submission ? getSubmissionStatus(submission) : 'missing'),
  );
}
