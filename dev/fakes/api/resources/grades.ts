import type { AcademicRecord, CreateGradeRequest } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { GRADE_LIMITS } from '@server/features/grades/grades.rules';
import { ApiError } from '@server/http/api-error';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase } from '../database';
import { createEmptyResponse, defineRoute } from '../define-route';
import { assertWithinLimits } from '../validate-fields';

export function insertGrade(
  { enrollments, grades }: FakeDatabase,
  enrollmentId: string,
  values: CreateGradeRequest & Pick<AcademicRecord, 'id' | 'recordedBy'>,
): AcademicRecord {
  assertWithinLimits(values, GRADE_LIMITS);
  if (!hasCourseAccess(enrollments.getRow(enrollmentId).status)) {
    throw new ApiError('enrollment_not_approved', `enrollment ${enrollmentId} is not approved`);
  }
  const remarks = values.remarks?.trim() || null;
  return grades.insertRow({
    recordedAt: new Date().toISOString(),
    ...values,
    enrollmentId,
    remarks,
  });
}

export const gradeRoutes = [
  defineRoute('POST', '/enrollments/{id}/grades', 'staff', (database, { user, params, body }) =>
    createRecordOnce(database.grades, {
      id: body.id,
      owner: { enrollmentId: params.id },
      insertRow: (id) => insertGrade(database, params.id, { ...body, id, recordedBy: user.id }),
      formatRow: (row) => row,
    }),
  ),

  defineRoute('PATCH', '/grades/{id}', 'staff', ({ grades }, { params, body }) =>
    grades.updateRow(params.id, body),
  ),

  defineRoute('DELETE', '/grades/{id}', 'staff', ({ grades }, { params }) => {
    grades.deleteRows(grades.getRow(params.id));
    return createEmptyResponse();
  }),
];
