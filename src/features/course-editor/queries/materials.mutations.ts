import { t } from 'i18next';
import { compact } from 'es-toolkit/array/compact';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { mergeChanges } from '@/queries/core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '@/queries/core/record-lists';
import type { Material } from '@/services/generated/api';
import {
  EMPTY_FILE_PROPERTIES,
  getSourceFileKeys,
  type MaterialSource,
} from '@server/features/materials/materials.rules';
import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { createContentUpdate } from './course-updates';

const EMPTY_SOURCE = {
  fileKey: null,
  url: null,
  body: null,
  posterKey: null,
  ...EMPTY_FILE_PROPERTIES,
};

export interface MaterialParents {
  courseId: string;
  moduleId: string;
}

/** A video's poster is one of its frames, so it is attached and replaced with the file. */
export type SourceFields = Partial<MaterialSource> & Pick<Material, 'posterKey'>;

type MaterialEdit = MaterialParents & Pick<Material, 'id' | 'title'>;
type SourceEdit = MaterialEdit & { source: SourceFields };

function listFileKeys(source: SourceFields): string[] {
  return compact([...getSourceFileKeys(source), source.posterKey]);
}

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
  getTargets: (edit) => ({ ...getTargets(edit), fileKeys: listFileKeys(edit.source) }),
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

export const renameMaterial: MutationDefinition<MaterialEdit & FieldEdit<Pick<Material, 'title'>>> =
  {
    type: 'renameMaterial',
    operation: 'update',
    getTargets,
    sendRequest: (api, { id, ...edit }) =>
      api.PATCH('/materials/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
    getCacheUpdates: ({ id, changes, ...parents }) =>
      createMaterialUpdates(parents, (materials) => patchRecord(materials, id, changes)),
    describeRecord: ({ title }) => ({ type: 'material', name: title }),
    describeEdit: ({ title }) => ({ title: t('staff.edits.rename', { title }) }),
    mergePayloads: mergeChanges,
  };

/** Has its own `recordId`, so that cancelling the upload discards only the replacement. */
export const replaceMaterialSource: MutationDefinition<MaterialEdit & FieldEdit<SourceFields>> = {
  type: 'replaceMaterialSource',
  operation: 'update',
  getTargets: ({ id, courseId, moduleId, changes }) => ({
    recordId: `${id}/source`,
    parentIds: [courseId, moduleId, id],
    fileKeys: listFileKeys(changes),
  }),
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/materials/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, changes, ...parents }) =>
    createMaterialUpdates(parents, (materials) =>
      patchRecord(materials, id, { ...EMPTY_SOURCE, ...changes }),
    ),
  describeRecord: ({ title, changes }) => ({
    type: changes.body ? 'lesson' : 'material',
    name: title,
  }),
  describeEdit: ({ title, changes }) => ({
    title: t('staff.edits.update', { title }),
    text: changes.body ?? changes.url ?? undefined,
  }),
  mergePayloads: mergeChanges,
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

export const deleteMaterial: MutationDefinition<MaterialEdit & ConfirmedState> = {
  type: 'deleteMaterial',
  operation: 'delete',
  getTargets,
  sendRequest: (api, { id, expectedValues }) =>
    api.DELETE('/materials/{id}', { params: { path: { id } }, body: { expectedValues } }),
  getCacheUpdates: (edit) =>
    createMaterialUpdates(edit, (materials) => removeRecord(materials, edit.id)),
  describeRecord: ({ title }) => ({ type: 'material', name: title }),
  describeEdit: ({ title }) => ({ title: t('staff.edits.delete', { title }) }),
};

export const materialMutations: MutationDefinition<unknown>[] = [
  createMaterial,
  renameMaterial,
  replaceMaterialSource,
  reorderMaterials,
  deleteMaterial,
];
