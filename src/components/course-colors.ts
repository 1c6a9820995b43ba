import type { EnrollmentStatus } from '@/services/generated/api';
import type { ColorName } from '@/theme/colors';

const LOW_SEAT_COUNT = 5;

export const ENROLLMENT_STATUS_COLORS: Record<EnrollmentStatus, ColorName> = {
  applied: 'warning',
  active: 'primary',
  completed: 'primary',
  rejected: 'danger',
  withdrawn: 'muted-foreground',
};

/** Undefined while enough seats are left to need no emphasis. */
export function getSeatsColor(seatsLeft: number): ColorName | undefined {
  if (seatsLeft === 0) return 'danger';
  return seatsLeft <= LOW_SEAT_COUNT ? 'warning' : undefined;
}
