import { and, eq } from 'drizzle-orm';
import { courses, modules } from '../../db/schema/courses.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';

export type PublishedCourse = typeof courses.$inferSelect & {
  modules: Pick<typeof modules.$inferSelect, 'title' | 'summary'>[];
};

export async function getPublishedCourse(
  { database }: Dependencies,
  courseId: string,
): Promise<PublishedCourse> {
  const course = await database.query.courses.findFirst({
    where: and(eq(courses.id, courseId), eq(courses.published, true)),
    with: { modules: { columns: { title: true, summary: true }, orderBy: modules.order } },
  });
  return requireRecord(course, 'course', courseId);
}
