import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { milestoneImages, milestones } from '../../db/schema/courses.ts';

export async function listMilestoneImageKeys(
  transaction: Transaction,
  courseId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ fileKey: milestoneImages.fileKey })
    .from(milestoneImages)
    .innerJoin(milestones, eq(milestones.id, milestoneImages.milestoneId))
    .where(eq(milestones.courseId, courseId));
  return rows.map(({ fileKey }) => fileKey);
}
