import { t } from 'i18next';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getCourseContentKey } from '../courses/course-content';
import { DASHBOARD_KEY } from '../dashboard/dashboard';
import {
  applyMilestoneCompletion,
  mergeCompletions,
  type MilestoneCompletion,
} from './progress-updates';

/** Completes a milestone that has no module, or undoes that. */
export const setMilestoneCompletion: MutationDefinition<MilestoneCompletion & { title: string }> = {
  type: 'setMilestoneCompletion',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ courseId, milestoneId }) => ({ recordId: milestoneId, parentIds: [courseId] }),
  sendRequest(api, { milestoneId, completedAt }) {
    const options = { params: { path: { id: milestoneId } } };
    return completedAt
      ? api.POST('/milestones/{id}/complete', { ...options, body: { completedAt } })
      : api.DELETE('/milestones/{id}/complete', options);
  },
  getCacheUpdates: (completion) => [
    createCacheUpdate(DASHBOARD_KEY, (data) => applyMilestoneCompletion(data, completion)),
    createCacheUpdate(getCourseContentKey(completion.courseId), (data) =>
      applyMilestoneCompletion(data, completion),
    ),
  ],
  describeEdit: ({ title, completedAt }) => ({
    title: t(completedAt ? 'learning.completionEdit' : 'learning.undoCompletionEdit', { title }),
  }),
  mergePayloads: mergeCompletions,
};

export const milestoneProgressMutations: MutationDefinition<unknown>[] = [setMilestoneCompletion];
