import { t } from 'i18next';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { Project, UpdateProjectRequest } from '@/services/generated/api';
import { mergeChanges } from '../core/merge-changes';
import { prependRecord, removeRecord } from '../core/record-lists';
import { createProjectUpdate } from './project-updates';
import { PROJECTS_KEY } from './projects-key';

type ProjectName = Pick<Project, 'id' | 'title'>;

export const createProject: MutationDefinition<Omit<Project, 'items'>> = {
  type: 'createProject',
  operation: 'create',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { ownerId, updatedAt, ...body }) => api.POST('/projects', { body }),
  getCacheUpdates: (project) => [
    createCacheSeed(PROJECTS_KEY, []),
    createCacheUpdate(PROJECTS_KEY, (projects) =>
      prependRecord(projects, { ...project, items: [] }),
    ),
  ],
  describeEdit: ({ title, description }) => ({
    title: t('projects.edits.create', { title }),
    text: description ?? undefined,
  }),
};

export const updateProject: MutationDefinition<ProjectName & FieldEdit<UpdateProjectRequest>> = {
  type: 'updateProject',
  operation: 'update',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/projects/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, changes }) => [createProjectUpdate(id, () => changes)],
  describeRecord: ({ title }) => ({ type: 'project', name: title }),
  describeEdit: ({ title, changes }) => ({
    title: t('projects.edits.update', { title: changes.title ?? title }),
    text: changes.description ?? undefined,
  }),
  mergePayloads: mergeChanges,
};

export const deleteProject: MutationDefinition<ProjectName & ConfirmedState> = {
  type: 'deleteProject',
  operation: 'delete',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id, expectedChildIds }) =>
    api.DELETE('/projects/{id}', { params: { path: { id } }, body: { expectedChildIds } }),
  getCacheUpdates: ({ id }) => [
    createCacheUpdate(PROJECTS_KEY, (projects) => removeRecord(projects, id)),
  ],
  describeRecord: ({ title }) => ({ type: 'project', name: title }),
  describeEdit: ({ title }) => ({ title: t('projects.edits.delete', { title }) }),
};

export const projectMutations: MutationDefinition<unknown>[] = [
  createProject,
  updateProject,
  deleteProject,
];
