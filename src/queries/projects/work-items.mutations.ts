import { t } from 'i18next';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import type { WorkItem } from '@/services/generated/api';
import { reorderItems, sortItems } from '@server/features/projects/projects.rules';
import { mergeChanges } from '../core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '../core/record-lists';
import { createProjectUpdate } from './project-updates';

interface ProjectEdit {
  projectId: string;
  projectTitle: string;
}

interface WorkItemEdit extends ProjectEdit {
  id: string;
}

interface WorkItemCreation {
  item: WorkItem;
  projectTitle: string;
}

export const WORK_FILE_FIELDS = ['fileKey', 'mime', 'sizeBytes', 'width', 'height'] as const;

type WorkFile = Pick<WorkItem, (typeof WORK_FILE_FIELDS)[number]>;

/** An edit that release 1.2.0 queued has no `changes` or `expectedValues`, so it overwrites. */
interface FileReplacement extends WorkItemEdit, Partial<FieldEdit<Pick<WorkItem, 'fileKey'>>> {
  file: WorkFile;
  /** Shown again if the server refuses `file`. */
  previousFile: WorkFile;
}

function getTargets({ id, projectId }: Pick<WorkItem, 'id' | 'projectId'>): MutationTargets {
  return { recordId: id, parentIds: [projectId] };
}

export const createWorkItem: MutationDefinition<WorkItemCreation> = {
  type: 'createWorkItem',
  operation: 'create',
  getTargets: ({ item }) => ({ ...getTargets(item), fileKeys: [item.fileKey] }),
  sendRequest: (api, { item: { id, projectId, fileKey, order } }) =>
    api.POST('/projects/{id}/items', {
      params: { path: { id: projectId } },
      body: { id, fileKey, order },
    }),
  getCacheUpdates: ({ item }) => [
    createProjectUpdate(item.projectId, ({ items }) => ({
      items: sortItems(appendRecord(items, item)),
    })),
  ],
  describeEdit: ({ projectTitle: title }) => ({ title: t('projects.edits.addWork', { title }) }),
};

export const setWorkItemCaption: MutationDefinition<
  WorkItemEdit & FieldEdit<Pick<WorkItem, 'caption'>>
> = {
  type: 'setWorkItemCaption',
  operation: 'update',
  getTargets: getTargets,
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/items/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, projectId, changes }) => [
    createProjectUpdate(projectId, ({ items }) => ({
      items: patchRecord(items, id, changes),
    })),
  ],
  describeRecord: () => ({ type: 'workItem' }),
  describeEdit: ({ projectTitle: title, changes }) => ({
    title: t('projects.edits.caption', { title }),
    text: changes.caption ?? undefined,
  }),
  mergePayloads: mergeChanges,
};

export const replaceWorkItemFile: MutationDefinition<FileReplacement> = {
  type: 'replaceWorkItemFile',
  operation: 'update',
  getTargets: (edit) => ({ ...getTargets(edit), fileKeys: [edit.file.fileKey] }),
  sendRequest: (api, { id, file, changes: { fileKey } = file, expectedValues }) =>
    api.PATCH('/items/{id}', { params: { path: { id } }, body: { fileKey, expectedValues } }),
  getCacheUpdates: ({ id, projectId, file, changes: { fileKey } = file }) => [
    createProjectUpdate(projectId, ({ items }) => ({
      // The keys differ after the user has resolved a conflict by keeping the saved file.
      items: patchRecord(items, id, fileKey === file.fileKey ? file : { fileKey }),
    })),
  ],
  describeRecord: () => ({ type: 'workItem' }),
  describeEdit: ({ projectTitle: title }) => ({ title: t('projects.edits.crop', { title }) }),
  mergePayloads: ({ previousFile, expectedValues }, later) => ({
    ...later,
    previousFile,
    expectedValues,
  }),
};

export const deleteWorkItem: MutationDefinition<WorkItemEdit & ConfirmedState> = {
  type: 'deleteWorkItem',
  operation: 'delete',
  getTargets: getTargets,
  sendRequest: (api, { id, expectedChildIds }) =>
    api.DELETE('/items/{id}', { params: { path: { id } }, body: { expectedChildIds } }),
  getCacheUpdates: ({ id, projectId }) => [
    createProjectUpdate(projectId, ({ items }) => ({ items: removeRecord(items, id) })),
  ],
  describeRecord: () => ({ type: 'workItem' }),
  describeEdit: ({ projectTitle: title }) => ({ title: t('projects.edits.deleteWork', { title }) }),
};

export const reorderWorkItems: MutationDefinition<ProjectEdit & { itemIds: string[] }> = {
  type: 'reorderWorkItems',
  operation: 'update',
  // The order is a record of its own: while it waits for an upload, other edits are sent.
  getTargets: ({ projectId, itemIds }) => ({
    recordId: `${projectId}/order`,
    parentIds: [projectId],
    referencedIds: itemIds,
  }),
  sendRequest: (api, { projectId: id, itemIds }) =>
    api.PUT('/projects/{id}/items/order', { params: { path: { id } }, body: { ids: itemIds } }),
  getCacheUpdates: ({ projectId, itemIds }) => [
    createProjectUpdate(projectId, ({ items }) => ({ items: reorderItems(items, itemIds) })),
  ],
  describeEdit: ({ projectTitle: title }) => ({ title: t('projects.edits.reorder', { title }) }),
  mergePayloads: (_earlier, later) => later,
};

export const workItemMutations: MutationDefinition<unknown>[] = [
  createWorkItem,
  setWorkItemCaption,
  replaceWorkItemFile,
  deleteWorkItem,
  reorderWorkItems,
];
