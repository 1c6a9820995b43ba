import { eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { buildJsonArray, selectJsonObjects } from '../../db/json.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { courses } from '../../db/schema/courses.ts';
import { users } from '../../db/schema/users.ts';
import type { tutorSchema } from './tutors.schemas.ts';

/** The tutors of the row of `courses` in scope. */
export function buildTutorArray(
  isPhotoReadable: SQL = sql`true`,
): SQL<z.infer<typeof tutorSchema>[]> {
  const photoKey = sql<string | null>`case when ${isPhotoReadable} then ${users.photoKey} end`;
  return buildJsonArray(
    selectJsonObjects({ id: users.id, fullName: users.fullName, photoKey })
      .from(courseTutors)
      .innerJoin(users, eq(users.id, courseTutors.userId))
      .where(eq(courseTutors.courseId, courses.id))
      .orderBy(users.searchText, users.id),
  );
}
