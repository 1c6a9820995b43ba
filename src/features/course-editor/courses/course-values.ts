import type { Course } from '@/services/generated/api';
import { normalizeLine, parseInteger } from '@server/http/validation.rules';
import type { CourseFields } from '../queries/courses.mutations';

/** A course as its form holds it: numbers are the text that was typed. */
export interface CourseValues extends Pick<
  Course,
  'title' | 'discipline' | 'level' | 'description' | 'intakeDate'
> {
  durationWeeks: string;
  seatLimit: string;
}

export function formatCourseValues(course: Course): CourseValues {
  const { title, discipline, level, description, intakeDate } = course;
  return {
    title,
    discipline,
    level,
    description,
    intakeDate,
    durationWeeks: String(course.durationWeeks),
    seatLimit: String(course.seatLimit),
  };
}

export function parseCourseValues(values: CourseValues): CourseFields {
  return {
    ...values,
    title: normalizeLine(values.title),
    description: values.description.trim(),
    durationWeeks: parseInteger(values.durationWeeks),
    seatLimit: parseInteger(values.seatLimit),
  };
}
