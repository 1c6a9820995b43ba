import { t } from 'i18next';
import { compact } from 'es-toolkit/array/compact';
import { formatChapterText } from '@/domain/chapter-text';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { Material } from '@/services/generated/api';
import { mergeChanges } from '../core/merge-changes';
import { patchRecord } from '../core/record-lists';
import { getCourseContentKey } from './course-content';

type VideoField = 'chapters' | 'captionsKey' | 'posterKey';

type VideoEdit = Pick<Material, 'id' | 'moduleId' | 'title'> &
  FieldEdit<Pick<Material, VideoField>> & { courseId: string; field: VideoField };

export function getChaptersDraftId(materialId: string): string {
  return `material/${materialId}/chapters`;
}

/** Each field has its own `recordId`, so that a refused caption file holds back nothing else. */
export function getVideoRecordId(materialId: string, field: VideoField): string {
  return `${materialId}/${field}`;
}

export const updateVideoField: MutationDefinition<VideoEdit> = {
  type: 'updateVideoField',
  operation: 'update',
  getTargets: ({ id, courseId, moduleId, field, changes }) => ({
    recordId: getVideoRecordId(id, field),
    parentIds: [courseId, moduleId, id],
    fileKeys: compact([changes.captionsKey, changes.posterKey]),
  }),
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/materials/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, courseId, moduleId, changes }) => [
    createCacheUpdate(getCourseContentKey(courseId), (content) => {
      const { materials = [] } = content.modules.find((module) => module.id === moduleId) ?? {};
      const moduleChanges = { materials: patchRecord(materials, id, changes) };
      return { ...content, modules: patchRecord(content.modules, moduleId, moduleChanges) };
    }),
  ],
  describeRecord: ({ title }) => ({ type: 'material', name: title }),
  describeEdit: ({ title, changes }) => ({
    title: t('staff.edits.update', { title }),
    text: changes.chapters ? formatChapterText(changes.chapters) : undefined,
  }),
  mergePayloads: mergeChanges,
};

export const videoMutations: MutationDefinition<unknown>[] = [updateVideoField];
