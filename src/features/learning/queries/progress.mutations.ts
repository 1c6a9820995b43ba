import { t } from 'i18next';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import {
  applyCompletionToContent,
  applyCompletionToDashboard,
  mergeCompletions,
  type ModuleCompletion,
} from '@/queries/progress/progress-updates';

/** A completion and its undo are one type, so that the later one replaces the earlier in the queue. */
export const setModuleCompletion: MutationDefinition<ModuleCompletion & { moduleTitle: string }> = {
  type: 'setModuleCompletion',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ courseId, moduleId }) => ({ recordId: moduleId, parentIds: [courseId] }),
  sendRequest(api, { moduleId, completedAt }) {
    const options = { params: { path: { id: moduleId } } };
    return completedAt
      ? api.POST('/modules/{id}/complete', { ...options, body: { completedAt } })
      : api.DELETE('/modules/{id}/complete', options);
  },
  getCacheUpdates: (completion) => [
    {
      ...createCacheUpdate(DASHBOARD_KEY, (dashboard) =>
        applyCompletionToDashboard(dashboard, completion),
      ),
      isExact: true,
    },
    createCacheUpdate(getCourseContentKey(completion.courseId), (content) =>
      applyCompletionToContent(content, completion),
    ),
  ],
  describeEdit: ({ moduleTitle: title, completedAt }) => ({
    title: t(completedAt ? 'learning.completionEdit' : 'learning.undoCompletionEdit', { title }),
  }),
  mergePayloads: mergeCompletions,
};

export const progressMutations: MutationDefinition<unknown>[] = [setModuleCompletion];
