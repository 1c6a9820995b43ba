import { eq, inArray, notInArray, or, type Column, type SQL } from 'drizzle-orm';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { subquery } from '../../db/subquery.ts';

/** `courseId` is one of the user's courses. A course without tutors is everybody's. */
export function buildTutorCondition(courseId: Column, userId: string): SQL | undefined {
  const columns = { courseId: courseTutors.courseId };
  return or(
    inArray(
      courseId,
      subquery.select(columns).from(courseTutors).where(eq(courseTutors.userId, userId)),
    ),
    notInArray(courseId, subquery.select(columns).from(courseTutors)),
  );
}
