import type { CourseContent, Material } from '@/services/generated/api';
import { MAX_LESSON_BATCH_SIZE } from '@server/features/course-content/course-content.rules';
import { fetchLessons } from './lesson-bodies';
import { deleteLessons, listSavedLessons, saveLessons, type LessonContext } from './lesson-files';

/** About two seconds at 400 kbit/s, which is all that a dropped connection then loses. */
const MAX_BATCH_WORD_COUNT = 40_000;

export function splitIntoBatches(materials: Material[]): string[][] {
  const batches: { ids: string[]; wordCount: number }[] = [];
  for (const material of materials) {
    const wordCount = material.wordCount ?? 0;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.ids.length < MAX_LESSON_BATCH_SIZE &&
      batch.wordCount + wordCount <= MAX_BATCH_WORD_COUNT
    ) {
      batch.ids.push(material.id);
      batch.wordCount += wordCount;
    } else {
      batches.push({ ids: [material.id], wordCount });
    }
  }
  return batches.map(({ ids }) => ids);
}

/** Saves the lesson bodies that `content` names and the phone lacks, and deletes removed lessons. */
export async function syncLessons(
  context: LessonContext,
  { course, modules }: CourseContent,
  waitBeforeRequest: () => Promise<void>,
): Promise<void> {
  const materials = modules.flatMap((module) => module.materials);
  const lessonIds = new Set(materials.filter(({ type }) => type === 'text').map(({ id }) => id));
  await deleteLessons(context, course.id, ({ id }) => !lessonIds.has(id));

  const savedLessons = await listSavedLessons(context, course.id);
  const savedHashById = new Map(savedLessons.map(({ id, bodyHash }) => [id, bodyHash]));
  const missingLessons = materials.filter(
    ({ id, bodyHash }) => bodyHash && bodyHash !== savedHashById.get(id),
  );
  for (const materialIds of splitIntoBatches(missingLessons)) {
    await waitBeforeRequest();
    await saveLessons(context, course.id, await fetchLessons(context, course.id, materialIds));
  }
}
