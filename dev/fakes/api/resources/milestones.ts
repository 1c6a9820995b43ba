import type { CreateMilestoneRequest, Milestone, StudentMilestone } from '@/services/generated/api';
import {
  calculateDueDate,
  compareMilestones,
  MILESTONE_LIMITS,
} from '@server/features/milestones/milestones.rules';
import { ApiError } from '@server/http/api-error';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase, MilestoneRow } from '../database';
import { defineRoute } from '../define-route';
import { assertWithinLimits } from '../validate-fields';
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

export function insertMilestone(
  { courses, milestones }: FakeDatabase,
  courseId: string,
  values: CreateMilestoneRequest & { id: string },
): MilestoneRow {
  assertWithinLimits(values, MILESTONE_LIMITS);
  if (values.dueWeek > courses.getRow(courseId).durationWeeks) {
    throw new ApiError('due_week_out_of_range', `dueWeek ${values.dueWeek} exceeds durationWeeks`, {
      fieldErrors: { dueWeek: 'due_week_out_of_range' },
    });
  }
  return milestones.insertRow({ ...values, courseId, moduleId: values.moduleId ?? null });
}

export const milestoneRoutes = [
  defineRoute('POST', '/courses/{id}/milestones', 'staff', (database, { params, body }) =>
    createRecordOnce(database.milestones, {
      id: body.id,
      owner: { courseId: params.id },
      insertRow: (id) => insertMilestone(database, params.id, { ...body, id }),
      formatRow: (row) => formatMilestone(database, row),
    }),
  ),
];
