import { eq } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database.ts';
import { materials, milestones, modules } from '../../db/schema/courses.ts';

/** The modules, materials and milestones that are deleted with a course. */
export function listCourseChildren(
  transaction: Transaction,
  courseId: string,
): Promise<{ id: string; title: string }[]> {
  return unionAll(
    transaction
      .select({ id: modules.id, title: modules.title })
      .from(modules)
      .where(eq(modules.courseId, courseId)),
    transaction
      .select({ id: materials.id, title: materials.title })
      .from(materials)
      .innerJoin(modules, eq(modules.id, materials.moduleId))
      .where(eq(modules.courseId, courseId)),
    transaction
      .select({ id: milestones.id, title: milestones.title })
      .from(milestones)
      .where(eq(milestones.courseId, courseId)),
  );
}
