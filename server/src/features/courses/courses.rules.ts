export const DISCIPLINES = ['fashion', 'interior'] as const;
export const LEVELS = ['foundation', 'diploma', 'advanced'] as const;

export const COURSE_LIMITS = {
  title: { min: 3, max: 120 },
  description: { max: 10_000 },
  durationWeeks: { min: 1, max: 156 },
  seatLimit: { min: 1, max: 100_000 },
} as const;

export type CourseStatus = 'ended' | 'full' | 'started' | 'open';

/** `intakeDate`, like every `today` below, is a calendar date, `YYYY-MM-DD`. */
interface CourseSchedule {
  intakeDate: string;
  durationWeeks: number;
}

const MS_PER_DAY = 86_400_000;
const MS_PER_WEEK = 7 * MS_PER_DAY;

/** 1 from the intake date, and less before it. */
export function calculateCourseWeek(intakeDate: string, today: string): number {
  return Math.floor((Date.parse(today) - Date.parse(intakeDate)) / MS_PER_WEEK) + 1;
}

/** The last day of the last week. */
export function calculateEndDate({ intakeDate, durationWeeks }: CourseSchedule): string {
  const endMs = Date.parse(intakeDate) + durationWeeks * MS_PER_WEEK - MS_PER_DAY;
  return new Date(endMs).toISOString().slice(0, 10);
}

export function hasCourseEnded(course: CourseSchedule, today: string): boolean {
  return calculateCourseWeek(course.intakeDate, today) > course.durationWeeks;
}

export function getCourseStatus(
  course: CourseSchedule & { seatsLeft: number },
  today: string,
): CourseStatus {
  if (hasCourseEnded(course, today)) return 'ended';
  if (course.seatsLeft === 0) return 'full';
  return today >= course.intakeDate ? 'started' : 'open';
}
