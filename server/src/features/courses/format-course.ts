import type { CourseRow } from './course-locks.ts';
import type { Course } from './courses.schemas.ts';

export const COVER_SELECTION = { columns: { thumbhash: true } } as const;

export function formatCourse(
  {
    searchText,
    createdAt,
    cover,
    ...course
  }: CourseRow & { cover: { thumbhash: string | null } | null },
  moduleCount: number,
): Course {
  return { ...course, coverThumbhash: cover?.thumbhash ?? null, moduleCount };
}
