import { t } from 'i18next';
import { joinDetails } from '@/lib/join-details';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { mergeChanges } from '@/queries/core/merge-changes';
import { prependRecord, removeRecord } from '@/queries/core/record-lists';
import {
  createGradeUpdates,
  createLabelUpdates,
  createSubmissionGradeUpdates,
} from '@/queries/enrollments/grade-updates';
import type { AcademicRecord, UpdateGradeRequest } from '@/services/generated/api';

export interface GradeEdit {
  courseId: string;
  studentName: string;
  record: AcademicRecord;
}

interface GradeCorrection extends GradeEdit, FieldEdit<UpdateGradeRequest> {
  /** The user, whom the server makes the author when `grade` changes. */
  author?: Pick<AcademicRecord, 'recordedBy' | 'recordedByName'>;
}

function getTargets({
  courseId,
  record,
  changes,
}: GradeEdit & Partial<GradeCorrection>): MutationTargets {
  const { id, enrollmentId, milestoneId } = { ...record, ...changes };
  return {
    recordId: id,
    parentIds: [courseId, enrollmentId],
    referencedIds: milestoneId ? [milestoneId] : [],
  };
}

function applyCorrection(
  saved: AcademicRecord,
  { record, changes, author }: GradeCorrection,
): AcademicRecord {
  if (saved.id !== record.id) return saved;
  const corrected = { ...saved, ...changes };
  return corrected.grade === saved.grade ? corrected : { ...corrected, ...author };
}

function describeGrade({ label, grade, remarks }: AcademicRecord): string {
  return joinDetails([label, grade, remarks]);
}

function describeRecord({ studentName, record }: GradeEdit): { type: 'grade'; name: string } {
  return { type: 'grade', name: joinDetails([record.label, studentName]) };
}

export const createGrade: MutationDefinition<GradeEdit> = {
  type: 'createGrade',
  operation: 'create',
  getTargets,
  sendRequest: (
    api,
    { record: { id, enrollmentId, milestoneId, label, grade, remarks, recordedAt } },
  ) =>
    api.POST('/enrollments/{id}/grades', {
      params: { path: { id: enrollmentId } },
      body: { id, milestoneId, label, grade, remarks, recordedAt },
    }),
  getCacheUpdates: ({ courseId, record }) => [
    ...createGradeUpdates(courseId, record, (grades) => prependRecord(grades, record)),
    ...createLabelUpdates(courseId, record),
  ],
  describeEdit: ({ studentName: name, record }) => ({
    title: t('roster.grades.createEdit', { name }),
    text: describeGrade(record),
  }),
};

export const updateGrade: MutationDefinition<GradeCorrection> = {
  type: 'updateGrade',
  operation: 'update',
  getTargets,
  sendRequest: (api, { record: { id }, ...edit }) =>
    api.PATCH('/grades/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates(edit) {
    const { courseId, record, changes } = edit;
    return [
      ...createGradeUpdates(courseId, record, (grades) =>
        grades.map((saved) => applyCorrection(saved, edit)),
      ),
      ...(changes.label ? createLabelUpdates(courseId, { ...record, ...changes }) : []),
      ...(changes.grade ? createSubmissionGradeUpdates(record, changes.grade) : []),
    ];
  },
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
  getCacheUpdates: ({ courseId, record }) => [
    ...createGradeUpdates(courseId, record, (grades) => removeRecord(grades, record.id)),
    ...createSubmissionGradeUpdates(record, null),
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
