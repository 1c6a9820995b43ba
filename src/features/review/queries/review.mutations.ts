import { t } from 'i18next';
import { joinDetails } from '@/lib/join-details';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { mergeChanges } from '@/queries/core/merge-changes';
import { getMilestoneRosterKey } from '@/queries/submissions/milestone-roster';
import type { SubmissionReference } from '@/queries/submissions/submission-reference';
import { createSubmissionUpdate } from '@/queries/submissions/submissions';
import type { Submission } from '@/services/generated/api';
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

export const updateReview: MutationDefinition<
  { submission: SubmissionReference } & FieldEdit<ReviewChanges>
> = {
  type: 'updateReview',
  operation: 'update',
  getTargets: ({ submission }) => ({ recordId: submission.id }),
  sendRequest: (api, { submission: { id }, ...edit }) =>
    api.PATCH('/submissions/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ submission, changes }) => createReviewUpdates(submission, changes),
  describeRecord: ({ submission }) => ({
    type: 'submission',
    name: joinDetails([submission.milestoneTitle, submission.studentName]),
  }),
  describeEdit: ({ submission, changes: { grade, isRevisionRequested } }) => ({
    title: formatEditTitle('update', submission),
    text: joinDetails([grade, isRevisionRequested && t('review.grade.requestRevision')]),
  }),
  mergePayloads: mergeChanges,
};

export const returnSubmission: MutationDefinition<{
  submission: SubmissionReference;
  returnedAt: string;
}> = {
  type: 'returnSubmission',
  operation: 'update',
  isRevertedOnFailure: true,
  // Waits for the comments, so that the student never receives part of a review.
  getTargets: ({ submission: { id } }) => ({ recordId: id, referencedIds: [getSubtreeId(id)] }),
  sendRequest: (api, { submission: { id } }) =>
    api.POST('/submissions/{id}/return', { params: { path: { id } } }),
  getCacheUpdates: ({ submission, returnedAt }) => createReviewUpdates(submission, { returnedAt }),
  describeEdit: ({ submission }) => ({ title: formatEditTitle('return', submission) }),
  mergePayloads: (_earlier, later) => later,
};

export const reviewMutations: MutationDefinition<unknown>[] = [updateReview, returnSubmission];
