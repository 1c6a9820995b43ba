import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import { formatEnrollment } from '../enrollments/format-enrollment.ts';
import { formatStudentMilestone } from '../milestones/format-milestone.ts';
import { compareMilestones } from '../milestones/milestones.rules.ts';
import type { StudentMilestone } from '../milestones/milestones.schemas.ts';
import { findModuleCompletedAt } from '../progress/completions.ts';
import { getDashboardQuery, type DashboardRow } from './dashboard.query.ts';
import type { Dashboard, DashboardEnrollment, LastMaterialPosition } from './dashboard.schemas.ts';

type EnrollmentRow = DashboardRow['enrollments'][number];
type PositionRow = DashboardRow['materialPositions'][number];

function formatDashboardEnrollment(row: EnrollmentRow): DashboardEnrollment {
  const { cover, modules, milestones, published, ...course } = row.course;
  // Without access to an unpublished course, a student gets only the modules that they completed.
  const isCurriculumVisible = published || hasCourseAccess(row.status);
  return {
    ...formatEnrollment(row),
    course: { ...course, coverThumbhash: cover?.thumbhash ?? null },
    modules: modules
      .map(({ id, title }) => ({ id, title, completedAt: findModuleCompletedAt(row, id) }))
      .filter(({ completedAt }) => isCurriculumVisible || completedAt),
  };
}

function listMilestones(row: EnrollmentRow): StudentMilestone[] {
  const { status, course } = row;
  if (!hasCourseAccess(status)) return [];
  return course.milestones.map((milestone) => formatStudentMilestone(milestone, course, row));
}

function formatPosition({ material, ...position }: PositionRow): LastMaterialPosition {
  return {
    ...position,
    moduleId: material.moduleId,
    courseId: material.module.courseId,
    title: material.title,
    type: material.type,
    pageCount: material.file?.pageCount ?? null,
    durationSeconds: material.file?.durationSeconds ?? null,
  };
}

export async function getDashboard({ database }: Dependencies, userId: string): Promise<Dashboard> {
  const row = await getDashboardQuery(database).execute({ userId });
  const { enrollments, materialPositions, ...profile } = requireRecord(row, 'user', userId);
  const [lastPosition] = materialPositions;
  return {
    profile,
    enrollments: enrollments.map(formatDashboardEnrollment),
    milestones: enrollments.flatMap(listMilestones).sort(compareMilestones),
    grades: enrollments
      .flatMap(({ grades, courseId }) => grades.map((grade) => ({ ...grade, courseId })))
      .sort((first, second) => second.recordedAt.getTime() - first.recordedAt.getTime()),
    lastMaterialPosition: lastPosition ? formatPosition(lastPosition) : null,
  };
}
