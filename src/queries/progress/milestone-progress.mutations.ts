import { t } from 'i18next';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { CourseContent, Dashboard } from '@/services/generated/api';
import { getCourseContentKey } from '../courses/course-content';
import { DASHBOARD_KEY } from '../dashboard/dashboard';
import { applyMilestoneCompletion, type MilestoneCompletion } from './progress-updates';

/** Completes a milestone that has no module, or undoes that. */
export const setMilestoneCompletion: MutationDefinition<MilestoneCompletion & { title: string }> = {
  type: 'setMilestoneCompletion',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ courseId, milestoneId }) => ({ recordId: milestoneId, parentIds: [courseId] }),
  sendRequest(api, { milestoneId, completedAt }) {
    const options = { params: { path: { id: milestoneId } } };
    return completedAt
      ? api.POST('/milestones/{id}/complete', options)
      : api.DELETE('/milestones/{id}/complete', options);
  },
  getCacheUpdates: (completion) =>
    [DASHBOARD_KEY, getCourseContentKey(completion.courseId)].map((queryKey) =>
      createCacheUpdate<Dashboard | CourseContent>(queryKey, (data) =>
        applyMilestoneCompletion(data, completion),
      ),
    ),
  describeEdit: ({ title, completedAt }) => ({
    title: t(completedAt ? 'learning.completionEdit' : 'learning.undoCompletionEdit', { title }),
  }),
  mergePayloads: (_earlier, later) => later,
};

export const milestoneProgressMutations: MutationDefinition<unknown>[] = [setMilestoneCompletion];
