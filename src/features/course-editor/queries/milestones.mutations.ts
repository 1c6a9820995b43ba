import { t } from 'i18next';
import { getPhoneTimeZone } from '@/lib/time-zone';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { mergeChanges } from '@/queries/core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '@/queries/core/record-lists';
import type { Milestone, UpdateMilestoneRequest } from '@/services/generated/api';
import { extractImageKeys } from '@server/features/materials/markdown.rules';
import { needsDeadline } from '@server/features/submissions/submissions.rules';
import { createContentUpdate } from './course-updates';

type MilestoneEdit = Pick<Milestone, 'id' | 'courseId' | 'title'>;

function getTargets({
  id,
  courseId,
  moduleId,
  instructions,
}: MilestoneEdit & UpdateMilestoneRequest): MutationTargets {
  return {
    recordId: id,
    parentIds: [courseId],
    referencedIds: moduleId ? [moduleId] : [],
    fileKeys: extractImageKeys(instructions ?? ''),
  };
}

/** A course without a `timeZone` takes the phone's with its first deadline. */
function getFallbackTimeZone(fields: UpdateMilestoneRequest): string | undefined {
  return needsDeadline(fields) ? getPhoneTimeZone() : undefined;
}

export const createMilestone: MutationDefinition<Milestone> = {
  type: 'createMilestone',
  operation: 'create',
  getTargets,
  sendRequest: (api, { courseId, dueDate, deadline, images, ...fields }) =>
    api.POST('/courses/{id}/milestones', {
      params: { path: { id: courseId } },
      body: { ...fields, fallbackTimeZone: getFallbackTimeZone(fields) },
    }),
  getCacheUpdates: (milestone) => [
    createContentUpdate(milestone.courseId, ({ milestones }) => ({
      milestones: appendRecord(milestones, { ...milestone, completedAt: null }),
    })),
  ],
  describeEdit: ({ title, instructions }) => ({
    title: t('staff.edits.create', { title }),
    text: instructions ?? undefined,
  }),
};

export const updateMilestone: MutationDefinition<
  MilestoneEdit & FieldEdit<UpdateMilestoneRequest>
> = {
  type: 'updateMilestone',
  operation: 'update',
  getTargets: ({ changes, ...edit }) => getTargets({ ...edit, ...changes }),
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/milestones/{id}', {
      params: { path: { id } },
      body: { ...buildPatchBody(edit), fallbackTimeZone: getFallbackTimeZone(edit.changes) },
    }),
  getCacheUpdates: ({ id, courseId, changes }) => [
    createContentUpdate(courseId, ({ milestones }) => ({
      milestones: patchRecord(milestones, id, changes),
    })),
  ],
  describeRecord: ({ title }) => ({ type: 'milestone', name: title }),
  describeEdit: ({ title, changes }) => ({
    title: t('staff.edits.update', { title }),
    text: changes.instructions ?? undefined,
  }),
  mergePayloads: mergeChanges,
};

export const deleteMilestone: MutationDefinition<MilestoneEdit & ConfirmedState> = {
  type: 'deleteMilestone',
  operation: 'delete',
  getTargets,
  sendRequest: (api, { id, expectedValues }) =>
    api.DELETE('/milestones/{id}', { params: { path: { id } }, body: { expectedValues } }),
  describeRecord: ({ title }) => ({ type: 'milestone', name: title }),
  getCacheUpdates: ({ id, courseId }) => [
    createContentUpdate(courseId, ({ milestones }) => ({
      milestones: removeRecord(milestones, id),
    })),
  ],
  describeEdit: ({ title }) => ({ title: t('staff.edits.delete', { title }) }),
};

export const milestoneMutations: MutationDefinition<unknown>[] = [
  createMilestone,
  updateMilestone,
  deleteMilestone,
];
