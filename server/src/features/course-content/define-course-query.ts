import { eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import type { JsonText } from '../../db/json-text.ts';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { isUserEnrollment, visibilityColumns } from '../course-access/course-visibility.ts';
import type { EnrollmentStatus } from '../enrollments/enrollments.rules.ts';

interface CourseRow<Body> {
  published: boolean;
  enrollmentStatus: EnrollmentStatus | null;
  json: JsonText<Body>;
}

export type CourseQuery<Body> = (database: Database) => {
  execute(placeholders: Record<string, unknown>): Promise<CourseRow<Body>[]>;
};

/** Selects `json` for course `courseId`, with the enrollment of `userId` in scope. */
export function defineCourseQuery<Body>(
  name: string,
  json: SQL<JsonText<Body>>,
): CourseQuery<Body> {
  return definePreparedQuery((database) =>
    database
      .select({ ...visibilityColumns, json })
      .from(courses)
      .leftJoin(enrollments, isUserEnrollment)
      .where(eq(courses.id, sql.placeholder('courseId')))
      .prepare(name),
  );
}
