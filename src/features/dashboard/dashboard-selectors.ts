import { findIncompleteModule } from '@/lib/module-progress';
import type {
  Dashboard,
  DashboardEnrollment,
  DashboardModule,
  EnrollmentStatus,
} from '@/services/generated/api';

/** The statuses that have a card, in the order of the cards. */
const LISTED_STATUSES: EnrollmentStatus[] = ['active', 'applied', 'completed', 'rejected'];

export function selectListedEnrollments({ enrollments }: Dashboard): DashboardEnrollment[] {
  return LISTED_STATUSES.flatMap((status) =>
    enrollments.filter((enrollment) => enrollment.status === status),
  );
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
export function selectNextModule({
  enrollments,
}: Dashboard): { enrollment: DashboardEnrollment; module: DashboardModule } | undefined {
  return enrollments
    .filter(({ status }) => status === 'active')
    .sort((first, second) => getLastCompletionTime(second) - getLastCompletionTime(first))
    .flatMap((enrollment) => {
      const module = findIncompleteModule(enrollment.modules);
      return module ? { enrollment, module } : [];
    })[0];
}
