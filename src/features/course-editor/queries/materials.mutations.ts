import { t } from 'i18next';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { appendRecord, patchRecord, removeRecord } from '@/queries/core/record-lists';
import type { Material } from '@/services/generated/api';
import {
  EMPTY_FILE_PROPERTIES,
  getSourceFileKeys,
  type MaterialSource,
} from '@server/features/materials/materials.rules';
import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { createContentUpdate } from './course-updates';

const EMPTY_SOURCE = { fileKey: null, url: null, body: null, ...EMPTY_FILE_PROPERTIES };

export interface MaterialParents {
  courseId: string;
  moduleId: string;
}

type MaterialEdit = MaterialParents & Pick<Material, 'id' | 'title'>;
type SourceEdit = MaterialEdit & { source: Partial<MaterialSource> };

function getTargets({ id, courseId, moduleId }: MaterialParents & { id: string }): MutationTargets {
  return { recordId: id, parentIds: [courseId, moduleId] };
}

function createMaterialUpdates(
  { courseId, moduleId }: MaterialParents,
  updateMaterials: (materials: Material[]) => Material[],
): CacheUpdate[] {
  return [
    createContentUpdate(courseId, ({ modules }) => ({
      modules: modules.map((module) =>
        module.id === moduleId
          ? { ...module, materials: updateMaterials(module.materials) }
          : module,
      ),
    })),
  ];
}

export const createMaterial: MutationDefinition<SourceEdit & Pick<Material, 'type'>> = {
  type: 'createMaterial',
  operation: 'create',
  getTargets: (edit) => ({ ...getTargets(edit), fileKeys: getSourceFileKeys(edit.source) }),
  sendRequest: (api, { courseId, moduleId, source, ...fields }) =>
    api.POST('/modules/{id}/materials', {
      params: { path: { id: moduleId } },
      body: { ...fields, ...source },
    }),
  getCacheUpdates(edit) {
    const { courseId, source, ...fields } = edit;
    const material = { ...EMPTY_SOURCE, ...source, ...fields, images: [] };
    return createMaterialUpdates(edit, (materials) =>
      appendRecord(materials, { ...material, order: materials.length }),
    );
  },
  describeEdit: ({ title, source }) => ({
    title: t('staff.edits.create', { title }),
    text: source.body ?? source.url ?? undefined,
  }),
};

export const renameMaterial: MutationDefinition<MaterialEdit> = {
  type: 'renameMaterial',
  operation: 'update',
  getTargets,
  sendRequest: (api, { id, title }) =>
    api.PATCH('/materials/{id}', { params: { path: { id } }, body: { title } }),
  getCacheUpdates: ({ id, title, ...parents }) =>
    createMaterialUpdates(parents, (materials) => patchRecord(materials, id, { title })),
  describeEdit: ({ title }) => ({ title: t('staff.edits.rename', { title }) }),
  mergePayloads: (_earlier, later) => later,
};

/** Has its own `recordId`, so that cancelling the upload discards only the replacement. */
export const replaceMaterialSource: MutationDefinition<SourceEdit> = {
  type: 'replaceMaterialSource',
  operation: 'update',
  getTargets: ({ id, courseId, moduleId, source }) => ({
    recordId: `${id}/source`,
    parentIds: [courseId, moduleId, id],
    fileKeys: getSourceFileKeys(source),
  }),
  sendRequest: (api, { id, source: body }) =>
    api.PATCH('/materials/{id}', { params: { path: { id } }, body }),
  getCacheUpdates: ({ id, source, ...parents }) =>
    createMaterialUpdates(parents, (materials) =>
      patchRecord(materials, id, { ...EMPTY_SOURCE, ...source }),
    ),
  describeEdit: ({ title, source }) => ({
    title: t('staff.edits.update', { title }),
    text: source.body ?? source.url ?? undefined,
  }),
  mergePayloads: (_earlier, later) => later,
};

export const reorderMaterials: MutationDefinition<
  MaterialParents & { title: string; ids: string[] }
> = {
  type: 'reorderMaterials',
  operation: 'update',
  getTargets: (edit) => ({
    ...getTargets({ ...edit, id: `${edit.moduleId}/order` }),
    referencedIds: edit.ids,
  }),
  sendRequest: (api, { moduleId: id, ids }) =>
    api.PUT('/modules/{id}/materials/order', { params: { path: { id } }, body: { ids } }),
  getCacheUpdates: (edit) =>
    createMaterialUpdates(edit, (materials) => reorderRecords(materials, edit.ids)),
  describeEdit: ({ title }) => ({ title: t('staff.edits.reorder', { title }) }),
  mergePayloads: (_earlier, later) => later,
};

export const deleteMaterial: MutationDefinition<MaterialEdit> = {
  type: 'deleteMaterial',
  operation: 'delete',
  getTargets,
  sendRequest: (api, { id }) => api.DELETE('/materials/{id}', { params: { path: { id } } }),
  getCacheUpdates: (edit) =>
    createMaterialUpdates(edit, (materials) => removeRecord(materials, edit.id)),
  describeEdit: ({ title }) => ({ title: t('staff.edits.delete', { title }) }),
};

export const materialMutations: MutationDefinition<unknown>[] = [
  createMaterial,
  renameMaterial,
  replaceMaterialSource,
  reorderMaterials,
  deleteMaterial,
];
