import { t } from 'i18next';
import { joinDetails } from '@/lib/join-details';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { mergeChanges } from '@/queries/core/merge-changes';
import { createPageUpdate } from '@/queries/core/page-updates';
import { patchRecord, prependRecord, removeRecord } from '@/queries/core/record-lists';
import { getRosterKey } from '@/queries/enrollments/roster';
import type { AcademicRecord, RosterPage, UpdateGradeRequest } from '@/services/generated/api';

export interface GradeEdit {
  courseId: string;
  studentName: string;
  record: AcademicRecord;
}

function getTargets({ courseId, record }: GradeEdit): MutationTargets {
  return { recordId: record.id, parentIds: [courseId, record.enrollmentId] };
}

function describeGrade({ label, grade, remarks }: AcademicRecord): string {
  return joinDetails([label, grade, remarks]);
}

function describeRecord({ studentName, record }: GradeEdit): { type: 'grade'; name: string } {
  return { type: 'grade', name: joinDetails([record.label, studentName]) };
}

function createRosterUpdate(
  courseId: string,
  updatePage: (page: RosterPage) => RosterPage,
): CacheUpdate {
  return { ...createPageUpdate(getRosterKey(courseId), updatePage), isExact: true };
}

function createGradesUpdate(
  { courseId, record }: GradeEdit,
  updateGrades: (grades: AcademicRecord[]) => AcademicRecord[],
): CacheUpdate {
  return createRosterUpdate(courseId, (page) => ({
    ...page,
    items: page.items.map((entry) =>
      entry.id === record.enrollmentId ? { ...entry, grades: updateGrades(entry.grades) } : entry,
    ),
  }));
}

function createLabelUpdate({ courseId, record }: GradeEdit): CacheUpdate {
  return createRosterUpdate(courseId, (page) => ({
    ...page,
    gradeLabels: [...new Set([record.label, ...page.gradeLabels])],
  }));
}

export const createGrade: MutationDefinition<GradeEdit> = {
  type: 'createGrade',
  operation: 'create',
  getTargets,
  sendRequest: (api, { record: { id, enrollmentId, label, grade, remarks, recordedAt } }) =>
    api.POST('/enrollments/{id}/grades', {
      params: { path: { id: enrollmentId } },
      body: { id, label, grade, remarks, recordedAt },
    }),
  getCacheUpdates: (edit) => [
    createGradesUpdate(edit, (grades) => prependRecord(grades, edit.record)),
    createLabelUpdate(edit),
  ],
  describeEdit: ({ studentName: name, record }) => ({
    title: t('roster.grades.createEdit', { name }),
    text: describeGrade(record),
  }),
};

export const updateGrade: MutationDefinition<GradeEdit & FieldEdit<UpdateGradeRequest>> = {
  type: 'updateGrade',
  operation: 'update',
  getTargets,
  sendRequest: (api, { record: { id }, ...edit }) =>
    api.PATCH('/grades/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: (edit) => [
    createGradesUpdate(edit, (grades) => patchRecord(grades, edit.record.id, edit.changes)),
  ],
  describeRecord,
  describeEdit: ({ studentName: name, record, changes }) => ({
    title: t('roster.grades.updateEdit', { name }),
    text: describeGrade({ ...record, ...changes }),
  }),
  mergePayloads: mergeChanges,
};

export const deleteGrade: MutationDefinition<GradeEdit & ConfirmedState> = {
  type: 'deleteGrade',
  operation: 'delete',
  getTargets,
  sendRequest: (api, { record: { id }, expectedValues }) =>
    api.DELETE('/grades/{id}', { params: { path: { id } }, body: { expectedValues } }),
  getCacheUpdates: (edit) => [
    createGradesUpdate(edit, (grades) => removeRecord(grades, edit.record.id)),
  ],
  describeRecord,
  describeEdit: ({ studentName: name, record }) => ({
    title: t('roster.grades.deleteEdit', { name }),
    text: describeGrade(record),
  }),
};

export const gradeMutations: MutationDefinition<unknown>[] = [
  createGrade,
  updateGrade,
  deleteGrade,
];
