import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { milestoneImages } from '../../db/schema/courses.ts';
import { attachCourseFile } from '../courses/attach-course-file.ts';
import { lockFiles, releaseFiles } from '../files/file-references.service.ts';
import { extractImageKeys } from '../materials/markdown.rules.ts';

/** Attaches the images that `instructions` refers to, and releases the milestone's other images. */
export async function replaceMilestoneImages(
  transaction: Transaction,
  { milestoneId, userId }: { milestoneId: string; userId: string },
  instructions: string | null,
): Promise<void> {
  const isOwnImage = eq(milestoneImages.milestoneId, milestoneId);
  const oldImages = await transaction.select().from(milestoneImages).where(isOwnImage);
  const oldFileKeys = oldImages.map(({ fileKey }) => fileKey);
  const fileKeys = extractImageKeys(instructions ?? '');

  await lockFiles(transaction, [...oldFileKeys, ...fileKeys]);
  for (const fileKey of fileKeys) {
    await attachCourseFile(transaction, { field: 'instructions', fileKey, userId });
  }
  await transaction.delete(milestoneImages).where(isOwnImage);
  const rows = fileKeys.map((fileKey) => ({ milestoneId, fileKey }));
  if (rows.length > 0) await transaction.insert(milestoneImages).values(rows);
  await releaseFiles(transaction, oldFileKeys);
}
