import type { Milestone, StudentMilestone } from '@/services/generated/api';
import { calculateDueDate, compareMilestones } from '@server/features/milestones/milestones.rules';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, MilestoneRow } from '../database';
import { defineRoute } from '../define-route';
import { findCompletedAt } from './progress';

export function formatMilestone({ courses }: FakeDatabase, row: MilestoneRow): Milestone {
  const { intakeDate } = courses.getRow(row.courseId);
  return { ...row, dueDate: calculateDueDate(intakeDate, row.dueWeek) };
}

export function listStudentMilestones(
  database: FakeDatabase,
  courseId: string,
  enrollmentId: string | undefined,
): StudentMilestone[] {
  return database.milestones
    .listRows({ courseId })
    .map((row) => ({
      ...formatMilestone(database, row),
      completedAt: findCompletedAt(database, enrollmentId, row.moduleId ?? row.id),
    }))
    .sort(compareMilestones);
}

export const milestoneRoutes = [
  defineRoute('POST /courses/{id}/milestones', (database, { params, body }) =>
    createRowOnce(database.milestones, { moduleId: null, ...body, courseId: params.id }, (row) =>
      formatMilestone(database, row),
    ),
  ),

  defineRoute('PATCH /milestones/{id}', (database, { params, body }) =>
    formatMilestone(database, database.milestones.updateRow(params.id, body)),
  ),

  defineRoute('DELETE /milestones/{id}', ({ milestones }, { params, body }) =>
    milestones.deleteRow(params.id, body),
  ),
];
