import { t } from 'i18next';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { mergeChanges } from '@/queries/core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '@/queries/core/record-lists';
import type { Module, UpdateModuleRequest } from '@/services/generated/api';
import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { createContentUpdate, createCourseUpdates } from './course-updates';

type ModuleEdit = Pick<Module, 'id' | 'courseId' | 'title'>;

interface ModuleCountEdit extends ModuleEdit {
  /** The course's count after the edit. Unlike a difference, it can be applied twice. */
  moduleCount: number;
}

function getTargets({ id, courseId }: ModuleEdit): MutationTargets {
  return { recordId: id, parentIds: [courseId] };
}

export const createModule: MutationDefinition<ModuleCountEdit & Pick<Module, 'summary'>> = {
  type: 'createModule',
  operation: 'create',
  getTargets,
  sendRequest: (api, { courseId, moduleCount, ...body }) =>
    api.POST('/courses/{id}/modules', { params: { path: { id: courseId } }, body }),
  getCacheUpdates({ moduleCount, ...fields }) {
    const module = { ...fields, order: moduleCount - 1, completedAt: null, materials: [] };
    return [
      createContentUpdate(module.courseId, ({ modules }) => ({
        modules: appendRecord(modules, module),
      })),
      ...createCourseUpdates(module.courseId, { moduleCount }),
    ];
  },
  describeEdit: ({ title, summary }) => ({
    title: t('staff.edits.create', { title }),
    text: summary,
  }),
};

export const updateModule: MutationDefinition<ModuleEdit & FieldEdit<UpdateModuleRequest>> = {
  type: 'updateModule',
  operation: 'update',
  getTargets,
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/modules/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, courseId, changes }) => [
    createContentUpdate(courseId, ({ modules }) => ({
      modules: patchRecord(modules, id, changes),
    })),
  ],
  describeRecord: ({ title }) => ({ type: 'module', name: title }),
  describeEdit: ({ title, changes }) => ({
    title: t('staff.edits.update', { title }),
    text: changes.summary,
  }),
  mergePayloads: mergeChanges,
};

export const reorderModules: MutationDefinition<{
  courseId: string;
  title: string;
  ids: string[];
}> = {
  type: 'reorderModules',
  operation: 'update',
  getTargets: ({ courseId, ids }) => ({
    recordId: `${courseId}/order`,
    parentIds: [courseId],
    referencedIds: ids,
  }),
  sendRequest: (api, { courseId: id, ids }) =>
    api.PUT('/courses/{id}/modules/order', { params: { path: { id } }, body: { ids } }),
  getCacheUpdates: ({ courseId, ids }) => [
    createContentUpdate(courseId, ({ modules }) => ({ modules: reorderRecords(modules, ids) })),
  ],
  describeEdit: ({ title }) => ({ title: t('staff.edits.reorder', { title }) }),
  mergePayloads: (_earlier, later) => later,
};

export const deleteModule: MutationDefinition<ModuleCountEdit & ConfirmedState> = {
  type: 'deleteModule',
  operation: 'delete',
  getTargets,
  sendRequest: (api, { id, expectedChildIds }) =>
    api.DELETE('/modules/{id}', { params: { path: { id } }, body: { expectedChildIds } }),
  getCacheUpdates: ({ id, courseId, moduleCount }) => [
    createContentUpdate(courseId, ({ modules, milestones }) => ({
      modules: removeRecord(modules, id),
      milestones: milestones.map((milestone) =>
        milestone.moduleId === id ? { ...milestone, moduleId: null } : milestone,
      ),
    })),
    ...createCourseUpdates(courseId, { moduleCount }),
  ],
  describeRecord: ({ title }) => ({ type: 'module', name: title }),
  describeEdit: ({ title }) => ({ title: t('staff.edits.delete', { title }) }),
};

export const moduleMutations: MutationDefinition<unknown>[] = [
  createModule,
  updateModule,
  reorderModules,
  deleteModule,
];
