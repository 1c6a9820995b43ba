import { t } from 'i18next';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { CheckboxState } from '@/services/generated/api';
import { CHECKBOX_STATES_KEY } from './checklists';

/** The lesson or the milestone whose Markdown holds a checklist. */
export interface ChecklistDocument {
  resource: 'materials' | 'milestones';
  id: string;
  courseId: string;
  title: string;
}

type CheckboxEdit = Omit<ChecklistDocument, 'id'> & { state: CheckboxState };

export const saveCheckboxState: MutationDefinition<CheckboxEdit> = {
  type: 'saveCheckboxState',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ state }) => ({ recordId: `checkboxes/${state.documentId}/${state.itemKey}` }),
  sendRequest: (api, { resource, state: { documentId, ...body } }) =>
    api.PUT(`/${resource}/{id}/checkbox-state`, { params: { path: { id: documentId } }, body }),
  getCacheUpdates: ({ state }) => [
    createCacheSeed(CHECKBOX_STATES_KEY, []),
    createCacheUpdate(CHECKBOX_STATES_KEY, (states) => [
      ...states.filter(
        ({ documentId, itemKey }) => documentId !== state.documentId || itemKey !== state.itemKey,
      ),
      state,
    ]),
  ],
  describeEdit: ({ title }) => ({ title: t('notes.edits.checklist', { title }) }),
  mergePayloads: (_earlier, later) => later,
};

export const checklistMutations: MutationDefinition<unknown>[] = [saveCheckboxState];
