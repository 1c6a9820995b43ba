import type { ContentMilestone, Milestone } from '@/services/generated/api';
import { extractImageKeys } from '@server/features/materials/markdown.rules';
import {
  calculateMilestoneDates,
  compareMilestones,
  MILESTONE_DEFAULTS,
} from '@server/features/milestones/milestones.rules';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, MilestoneRow } from '../database';
import { defineRoute } from '../define-route';
import { findCompletedAt } from './progress';

export function formatMilestone({ courses, files }: FakeDatabase, row: MilestoneRow): Milestone {
  return {
    ...row,
    ...calculateMilestoneDates(courses.getRow(row.courseId), row),
    images: extractImageKeys(row.instructions ?? '').map(
      (fileKey) => files.getRow(fileKey).metadata,
    ),
  };
}

function applyFallbackTimeZone(
  { courses }: FakeDatabase,
  courseId: string,
  timeZone?: string,
): void {
  if (timeZone && !courses.getRow(courseId).timeZone) courses.updateRow(courseId, { timeZone });
}

export function listStudentMilestones(
  database: FakeDatabase,
  courseId: string,
  enrollmentId: string | undefined,
): ContentMilestone[] {
  return database.milestones
    .listRows({ courseId })
    .map((row) => ({
      ...formatMilestone(database, row),
      completedAt: row.requiresSubmission
        ? (database.submissions.findRow({ milestoneId: row.id, enrollmentId })?.submittedAt ?? null)
        : findCompletedAt(database, enrollmentId, row.moduleId ?? row.id),
    }))
    .sort(compareMilestones);
}

export const milestoneRoutes = [
  defineRoute('POST /courses/{id}/milestones', (database, { params, body }) => {
    const { fallbackTimeZone, ...fields } = body;
    applyFallbackTimeZone(database, params.id, fallbackTimeZone);
    const values = { ...MILESTONE_DEFAULTS, ...fields, courseId: params.id };
    return createRowOnce(database.milestones, values, (row) => formatMilestone(database, row));
  }),

  defineRoute('PATCH /milestones/{id}', (database, { params, body }) => {
    const { fallbackTimeZone, ...request } = body;
    const row = database.milestones.updateRow(params.id, request);
    applyFallbackTimeZone(database, row.courseId, fallbackTimeZone);
    return formatMilestone(database, row);
  }),

  defineRoute('DELETE /milestones/{id}', ({ milestones }, { params, body }) =>
    milestones.deleteRow(params.id, body),
  ),
];
