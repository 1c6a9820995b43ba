import { pick } from 'es-toolkit/object/pick';
import { randomUUID } from 'expo-crypto';
import type { SubmissionCreation } from '@/queries/submissions/create-submission.mutations';
import type { StudentMilestone, WorkItem } from '@/services/generated/api';
import { getTimeliness } from '@server/features/submissions/submissions.rules';

const COPIED_FIELDS = [
  'fileKey',
  'caption',
  'mime',
  'sizeBytes',
  'width',
  'height',
  'pageCount',
  'thumbhash',
] as const;

interface SubmissionSource extends Pick<
  SubmissionCreation,
  'version' | 'enrollmentId' | 'studentId' | 'studentName'
> {
  milestone: StudentMilestone;
  items: WorkItem[];
  note: string;
}

/** Copies `items` as they are now, and takes `submittedAt` from the phone's clock. */
export function buildSubmission({
  milestone,
  items,
  note,
  ...fields
}: SubmissionSource): SubmissionCreation {
  const { courseId, deadline } = milestone;
  const submittedAt = new Date().toISOString();
  const firstSubmittedAt = milestone.completedAt ?? submittedAt;
  return {
    ...fields,
    id: randomUUID(),
    courseId,
    milestoneId: milestone.id,
    milestoneTitle: milestone.title,
    note: note.trim() || null,
    submittedAt,
    firstSubmittedAt,
    deadline,
    isLate: getTimeliness({ firstSubmittedAt, receivedAt: submittedAt, deadline }) === 'late',
    grade: null,
    isRevisionRequested: false,
    reviewerName: null,
    returnedAt: null,
    comments: [],
    items: items.map((item) => ({ ...pick(item, COPIED_FIELDS), id: randomUUID() })),
    sourceIds: [...new Set(items.flatMap(({ id, projectId }) => [id, projectId]))],
  };
}
