import type { Lesson } from '@/services/generated/api';
import type { PersistedCache } from '../cache/persisted-cache';
import type { FileContext } from '../files/file-context';

const FILE_EXTENSION = '.md';

export type LessonContext = FileContext & { cache: PersistedCache };

/** Names one body of the text material `id`. */
export type LessonVersion = Pick<Lesson, 'id' | 'bodyHash'>;

export const getLessonDirectory = ({ scopes }: LessonContext, courseId: string): string =>
  `${scopes.lessons}/${courseId}`;

export function getLessonPath(
  context: LessonContext,
  courseId: string,
  { id, bodyHash }: LessonVersion,
): string {
  return `${getLessonDirectory(context, courseId)}/${id}.${bodyHash}${FILE_EXTENSION}`;
}

export async function listSavedLessons(
  context: LessonContext,
  courseId: string,
): Promise<LessonVersion[]> {
  const fileNames = await context.device.fileSystem.listFileNames(
    getLessonDirectory(context, courseId),
  );
  return fileNames
    .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
    .map((fileName) => fileName.split('.'))
    .map(([id = '', bodyHash = '']) => ({ id, bodyHash }));
}

/** Resolves to null when that version is not saved. */
export function readLessonBody(
  context: LessonContext,
  courseId: string,
  version: LessonVersion,
): Promise<string | null> {
  return context.device.fileSystem.readText(getLessonPath(context, courseId, version));
}

export async function deleteLessons(
  context: LessonContext,
  courseId: string,
  shouldDelete: (version: LessonVersion) => boolean = () => true,
): Promise<void> {
  for (const version of (await listSavedLessons(context, courseId)).filter(shouldDelete)) {
    await context.device.fileSystem.deleteFile(getLessonPath(context, courseId, version));
  }
}

/** Deletes a lesson's earlier body only once the new one is saved. */
export async function saveLessons(
  context: LessonContext,
  courseId: string,
  lessons: Lesson[],
): Promise<void> {
  if (lessons.length === 0) return;
  for (const lesson of lessons) {
    await context.cache.writeFile(getLessonPath(context, courseId, lesson), lesson.body);
  }
  await deleteLessons(context, courseId, ({ id, bodyHash }) =>
    lessons.some((lesson) => lesson.id === id && lesson.bodyHash !== bodyHash),
  );
}
