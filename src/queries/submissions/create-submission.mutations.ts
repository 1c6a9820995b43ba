import { t } from 'i18next';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getFileSourceId } from '@/offline/mutations/mutation-relations';
import type { Submission } from '@/services/generated/api';
import { prependRecord } from '../core/record-lists';
import { getCourseContentKey } from '../courses/course-content';
import { DASHBOARD_KEY } from '../dashboard/dashboard';
import { applyMilestoneCompletion } from '../progress/progress-updates';
import { getStudentSubmissionsKey } from './submissions';

export interface SubmissionCreation extends Omit<Submission, 'receivedAt'> {
  /** The copied work items and their projects. A later deletion of one waits for this edit. */
  sourceIds: string[];
}

export const createSubmission: MutationDefinition<SubmissionCreation> = {
  type: 'createSubmission',
  operation: 'create',
  // A refused submission must not complete its milestone. Screens read its note from the queue.
  isRevertedOnFailure: true,
  hasStrictOrder: true,
  getTargets: ({ id, milestoneId, items, sourceIds }) => ({
    recordId: id,
    parentIds: [milestoneId],
    referencedIds: sourceIds.map(getFileSourceId),
    fileKeys: items.map(({ fileKey }) => fileKey),
  }),
  sendRequest: (api, { id, milestoneId, items, note, submittedAt }) =>
    api.POST('/milestones/{id}/submissions', {
      params: { path: { id: milestoneId } },
      body: {
        id,
        note,
        submittedAt,
        items: items.map((item) => ({ id: item.id, fileKey: item.fileKey, caption: item.caption })),
      },
    }),
  getCacheUpdates({ sourceIds, ...fields }) {
    const { courseId, milestoneId, studentId, submittedAt } = fields;
    const completion = { courseId, milestoneId, completedAt: submittedAt };
    // The queue calls this again at the acknowledgement, before which no screen shows `receivedAt`.
    const submission = { ...fields, receivedAt: new Date().toISOString() };
    const queryKey = getStudentSubmissionsKey(studentId);
    return [
      createCacheSeed(queryKey, []),
      createCacheUpdate(queryKey, (submissions) => prependRecord(submissions, submission)),
      createCacheUpdate(DASHBOARD_KEY, (data) => applyMilestoneCompletion(data, completion)),
      createCacheUpdate(getCourseContentKey(courseId), (data) =>
        applyMilestoneCompletion(data, completion),
      ),
    ];
  },
  describeEdit: ({ milestoneTitle: title, note }) => ({
    title: t('submissions.editTitle', { title }),
    text: note ?? undefined,
  }),
};

export const submissionCreationMutations: MutationDefinition<unknown>[] = [createSubmission];
