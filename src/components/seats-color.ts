import type { ColorName } from '@/theme/colors';

const LOW_SEAT_COUNT = 5;

/** Undefined while enough seats are left to need no emphasis. */
export function getSeatsColor(seatsLeft: number): ColorName | undefined {
  if (seatsLeft === 0) return 'danger';
  return seatsLeft <= LOW_SEAT_COUNT ? 'warning' : undefined;
}
