import { t } from 'i18next';
import { joinDetails } from '@/lib/join-details';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { mergeChanges } from '@/queries/core/merge-changes';
import { patchRecord } from '@/queries/core/record-lists';
import { createGradeUpdates } from '@/queries/enrollments/grade-updates';
import { getMilestoneRosterKey } from '@/queries/submissions/milestone-roster';
import type { SubmissionReference } from '@/queries/submissions/submission-reference';
import { createSubmissionUpdate } from '@/queries/submissions/submissions';
import type { AcademicRecord, Submission } from '@/services/generated/api';
import { createReportUpdates } from './report-updates';

export type ReviewChanges = Partial<Pick<Submission, 'grade' | 'isRevisionRequested'>>;

function createReviewUpdates(
  submission: SubmissionReference,
  changes: ReviewChanges & { returnedAt?: string },
): CacheUpdate[] {
  return [
    createSubmissionUpdate(submission, () => changes),
    createCacheUpdate(getMilestoneRosterKey(submission.milestoneId), (entries) =>
      entries.map((entry) =>
        entry.submission?.id === submission.id
          ? { ...entry, submission: { ...entry.submission, ...changes } }
          : entry,
      ),
    ),
    ...createReportUpdates(submission, changes),
  ];
}

function formatEditTitle(
  type: 'update' | 'return',
  { milestoneTitle: title, studentName: name }: SubmissionReference,
): string {
  return t(`review.edits.${type}`, { title, name });
}

function describeRecord({ submission }: { submission: SubmissionReference }): {
  type: 'submission';
  name: string;
} {
  const name = joinDetails([submission.milestoneTitle, submission.studentName]);
  return { type: 'submission', name };
}

export interface ReviewEdit extends FieldEdit<ReviewChanges> {
  submission: SubmissionReference;
  /** The academic record to which the server copies a new grade. */
  record?: Pick<AcademicRecord, 'id' | 'enrollmentId'>;
}

function createRecordUpdates({
  submission,
  record,
  changes: { grade },
}: ReviewEdit): CacheUpdate[] {
  if (!record || !grade) return [];
  return createGradeUpdates(submission.courseId, record, (grades) =>
    patchRecord(grades, record.id, { grade }),
  );
}

export const updateReview: MutationDefinition<ReviewEdit> = {
  type: 'updateReview',
  operation: 'update',
  getTargets: ({ submission }) => ({ recordId: submission.id }),
  sendRequest: (api, { submission: { id }, ...edit }) =>
    api.PATCH('/submissions/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: (edit) => [
    ...createReviewUpdates(edit.submission, edit.changes),
    ...createRecordUpdates(edit),
  ],
  describeRecord,
  describeEdit: ({ submission, changes: { grade, isRevisionRequested } }) => ({
    title: formatEditTitle('update', submission),
    text: joinDetails([grade, isRevisionRequested && t('review.grade.requestRevision')]),
  }),
  mergePayloads: mergeChanges,
};

/** Release 1.2.0 queued a return without a `FieldEdit`. */
type ReturnPayload = Partial<FieldEdit<ReviewChanges>> & {
  submission: SubmissionReference;
  returnedAt: string;
};

export const returnSubmission: MutationDefinition<ReturnPayload> = {
  type: 'returnSubmission',
  operation: 'update',
  isRevertedOnFailure: true,
  // Waits for the comments, so that the student never receives part of a review.
  getTargets: ({ submission: { id } }) => ({ recordId: id, referencedIds: [getSubtreeId(id)] }),
  sendRequest: (api, { submission: { id }, changes = {}, expectedValues = {} }) =>
    api.POST('/submissions/{id}/return', {
      params: { path: { id } },
      body: buildPatchBody({ changes, expectedValues }),
    }),
  getCacheUpdates: ({ submission, changes, returnedAt }) =>
    createReviewUpdates(submission, { ...changes, returnedAt }),
  describeRecord,
  describeEdit: ({ submission }) => ({ title: formatEditTitle('return', submission) }),
  mergePayloads: (_earlier, later) => later,
};

export const reviewMutations: MutationDefinition<unknown>[] = [updateReview, returnSubmission];
