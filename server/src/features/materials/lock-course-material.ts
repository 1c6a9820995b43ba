import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { materials, modules } from '../../db/schema/courses.ts';

/** Takes a share lock, which blocks an update or delete of the material until the commit. */
export async function lockCourseMaterial(
  transaction: Transaction,
  courseId: string,
  materialId: string,
): Promise<{ materialId: string; materialTitle: string } | undefined> {
  const [material] = await transaction
    .select({ materialId: materials.id, materialTitle: materials.title })
    .from(materials)
    .innerJoin(modules, eq(modules.id, materials.moduleId))
    .where(and(eq(materials.id, materialId), eq(modules.courseId, courseId)))
    .for('share', { of: materials });
  return material;
}
