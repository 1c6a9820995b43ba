import {
  canResumeMaterial,
  findContinueModule,
  findIncompleteModule,
} from '@/domain/module-progress';
import type {
  Dashboard,
  DashboardEnrollment,
  DashboardModule,
  EnrollmentStatus,
  LastMaterialPosition,
} from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

interface ContinueTarget {
  enrollment: DashboardEnrollment;
  module: DashboardModule;
  /** The module's material that the student stopped in. */
  material?: LastMaterialPosition;
}

interface EnrollmentGroups {
  /** The active enrollments or, without one, all that have a card. */
  mainEnrollments: DashboardEnrollment[];
  otherEnrollments: DashboardEnrollment[];
}

/** The other statuses that have a card, in the order of the cards. */
const INACTIVE_STATUSES: EnrollmentStatus[] = ['applied', 'completed', 'rejected'];

export function groupEnrollments({ enrollments }: Dashboard): EnrollmentGroups {
  const activeEnrollments = enrollments.filter(({ status }) => status === 'active');
  const inactiveEnrollments = INACTIVE_STATUSES.flatMap((status) =>
    enrollments.filter((enrollment) => enrollment.status === status),
  );
  return activeEnrollments.length > 0
    ? { mainEnrollments: activeEnrollments, otherEnrollments: inactiveEnrollments }
    : { mainEnrollments: inactiveEnrollments, otherEnrollments: [] };
}

export function findEnrollment(
  { enrollments }: Dashboard,
  courseId: string,
): DashboardEnrollment | undefined {
  return enrollments.find((enrollment) => enrollment.courseId === courseId);
}

/** In epoch milliseconds, or 0 when no module is complete. */
function getLastCompletionTime({ modules }: DashboardEnrollment): number {
  return Math.max(
    0,
    ...modules.map(({ completedAt }) => (completedAt ? Date.parse(completedAt) : 0)),
  );
}

/** The first incomplete module of the active course in which a module was last completed. */
function selectNextModule({ enrollments }: Dashboard): ContinueTarget | undefined {
  return enrollments
    .filter(({ status }) => status === 'active')
    .sort((first, second) => getLastCompletionTime(second) - getLastCompletionTime(first))
    .flatMap((enrollment) => {
      const module = findIncompleteModule(enrollment.modules);
      return module ? { enrollment, module } : [];
    })[0];
}

/** The last viewed material, or its module once it is finished, or the next incomplete module. */
export function selectContinueTarget(dashboard: Dashboard): ContinueTarget | undefined {
  const material = dashboard.lastMaterialPosition;
  const enrollment = material && findEnrollment(dashboard, material.courseId);
  if (!enrollment || !hasCourseAccess(enrollment.status)) return selectNextModule(dashboard);

  const module = findContinueModule(enrollment.modules, material);
  if (!module) return selectNextModule(dashboard);
  const canResume = canResumeMaterial(module, material);
  return canResume ? { enrollment, module, material } : { enrollment, module };
}
