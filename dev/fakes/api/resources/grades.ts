import { createRowOnce } from '../create-once';
import { defineRoute } from '../define-route';

export const gradeRoutes = [
  defineRoute('POST /enrollments/{id}/grades', ({ grades }, { user, params, body }) => {
    const defaults = {
      remarks: null,
      milestoneId: null,
      recordedBy: user.id,
      recordedByName: user.fullName,
      recordedAt: new Date().toISOString(),
    };
    return createRowOnce(grades, { ...defaults, ...body, enrollmentId: params.id });
  }),

  defineRoute('PATCH /grades/{id}', ({ grades }, { params, body }) =>
    grades.updateRow(params.id, body),
  ),

  defineRoute('DELETE /grades/{id}', ({ grades }, { params, body }) =>
    grades.deleteRow(params.id, body),
  ),
];
