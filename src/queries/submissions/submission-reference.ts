import { pick } from 'es-toolkit/object/pick';
import type { Submission } from '@/services/generated/api';

const REFERENCE_FIELDS = [
  'id',
  'courseId',
  'milestoneId',
  'milestoneTitle',
  'studentId',
  'studentName',
] as const;

/** What a queued edit stores of its submission: enough to update the cache and to name it. */
export type SubmissionReference = Pick<Submission, (typeof REFERENCE_FIELDS)[number]>;

export function getSubmissionReference(submission: SubmissionReference): SubmissionReference {
  return pick(submission, REFERENCE_FIELDS);
}
