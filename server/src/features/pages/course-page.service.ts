import { and, eq } from 'drizzle-orm';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { courses, modules } from '../../db/schema/courses.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';

export type PublishedCourse = typeof courses.$inferSelect & {
  modules: Pick<typeof modules.$inferSelect, 'title' | 'summary'>[];
  tutors: { fullName: string }[];
};

export async function getPublishedCourse(
  { database }: Dependencies,
  courseId: string,
): Promise<PublishedCourse> {
  const course = await database.query.courses.findFirst({
    where: and(eq(courses.id, courseId), eq(courses.published, true)),
    with: { modules: { columns: { title: true, summary: true }, orderBy: modules.order } },
  });
  const tutors = await database
    .select({ fullName: users.fullName })
    .from(courseTutors)
    .innerJoin(users, eq(users.id, courseTutors.userId))
    .where(eq(courseTutors.courseId, courseId))
    .orderBy(users.searchText);
  return { ...requireRecord(course, 'course', courseId), tutors };
}
