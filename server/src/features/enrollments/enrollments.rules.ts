export const ENROLLMENT_STATUSES = [
  'applied',
  'active',
  'rejected',
  'withdrawn',
  'completed',
] as const;
export const ENROLLMENT_ACTIONS = ['approve', 'reject', 'withdraw'] as const;
export const REJECTION_MESSAGE_LIMITS = { max: 1000 };
export const MAX_BULK_APPROVAL_SIZE = 500;

export type EnrollmentStatus = (typeof ENROLLMENT_STATUSES)[number];
type EnrollmentAction = (typeof ENROLLMENT_ACTIONS)[number];
export type Decision = Exclude<EnrollmentAction, 'withdraw'>;
type ApplicationRefusal = 'already_applied' | 'already_completed' | 'course_not_published';
type ActionRefusal = 'forbidden' | 'already_decided' | 'enrollment_not_open' | 'course_full';

interface ActionContext {
  role: 'student' | 'staff';
  status: EnrollmentStatus;
  seatsLeft: number;
}

/** These statuses count towards `seatsTaken` and grant access to the course's materials. */
export const APPROVED_STATUSES: readonly EnrollmentStatus[] = ['active', 'completed'];

/** `status` is absent when the student has no enrollment in the course. */
export function hasCourseAccess(status: EnrollmentStatus | null | undefined): boolean {
  return APPROVED_STATUSES.some((approvedStatus) => approvedStatus === status);
}

export function getApprovedStatus(progressPct: number): 'active' | 'completed' {
  return progressPct === 100 ? 'completed' : 'active';
}

/** Returns why a student whose enrollment has `status` cannot apply, or null when they can. */
export function findApplicationRefusal(
  course: { published: boolean },
  status: EnrollmentStatus | undefined,
): ApplicationRefusal | null {
  if (status === 'completed') return 'already_completed';
  if (status === 'applied' || status === 'active') return 'already_applied';
  return course.published ? null : 'course_not_published';
}

/** Returns why a user with `role` cannot take `action` on an enrollment, or null when they can. */
export function findActionRefusal(
  action: EnrollmentAction,
  { role, status, seatsLeft }: ActionContext,
): ActionRefusal | null {
  if (action === 'withdraw') {
    // A mistaken approval can reach `completed` while the course has only its first module.
    if (status === 'completed' && role === 'staff') return null;
    return status === 'applied' || status === 'active' ? null : 'enrollment_not_open';
  }
  if (role !== 'staff') return 'forbidden';
  if (status === 'withdrawn') return 'enrollment_not_open';
  if (status !== 'applied') return 'already_decided';
  return action === 'approve' && seatsLeft === 0 ? 'course_full' : null;
}

export function getStatusAfterAction(
  action: EnrollmentAction,
  progressPct: number,
): EnrollmentStatus {
  if (action === 'approve') return getApprovedStatus(progressPct);
  return action === 'reject' ? 'rejected' : 'withdrawn';
}

/** The change in a course's `seatsTaken` when one of its enrollments changes status. */
export function calculateSeatChange(
  oldStatus: EnrollmentStatus,
  newStatus: EnrollmentStatus,
): number {
  return Number(hasCourseAccess(newStatus)) - Number(hasCourseAccess(oldStatus));
}
