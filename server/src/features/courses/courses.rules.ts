export const DISCIPLINES = ['fashion', 'interior'] as const;
export const LEVELS = ['foundation', 'diploma', 'advanced'] as const;

export const COURSE_LIMITS = {
  title: { min: 3, max: 120 },
  description: { max: 10_000 },
  durationWeeks: { min: 1, max: 156 },
  seatLimit: { min: 1, max: 100_000 },
} as const;

export type CourseStatus = 'full' | 'started' | 'open';

/** `intakeDate` and `today` are calendar dates, `YYYY-MM-DD`. */
export function getCourseStatus(
  course: { seatsLeft: number; intakeDate: string },
  today: string,
): CourseStatus {
  if (course.seatsLeft === 0) return 'full';
  return today >= course.intakeDate ? 'started' : 'open';
}
