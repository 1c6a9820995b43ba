import { AppError, getErrorCode, isAccessErrorCode } from '@/lib/app-error';
import { createFailureLogger } from '@/lib/logger';
import { readData } from '@/services/api-client';
import type { CourseContent, Lesson, Material } from '@/services/generated/api';
import { NO_STORE_HEADERS } from '@/services/revalidate-response';
import {
  listSavedLessons,
  readLessonBody,
  saveLessons,
  type LessonContext,
  type LessonVersion,
} from './lesson-files';

/** Matches no outline, so the body is used only until the server's is saved. */
const UNKNOWN_HASH = 'unknown';

export async function fetchLessons(
  { api }: LessonContext,
  courseId: string,
  materialIds: string[],
  signal?: AbortSignal,
): Promise<Lesson[]> {
  const params = { path: { id: courseId }, query: { ids: materialIds.join() } };
  const request = api.GET('/courses/{id}/lessons', { params, headers: NO_STORE_HEADERS, signal });
  return (await readData(request)).items;
}

/** Reads or else fetches `version`. If the request fails, falls back to an earlier saved body. */
export async function loadLessonBody(
  context: LessonContext,
  courseId: string,
  version: LessonVersion,
): Promise<string> {
  const savedBody = await readLessonBody(context, courseId, version);
  if (savedBody !== null) return savedBody;
  try {
    const [lesson] = await fetchLessons(context, courseId, [version.id]);
    if (!lesson) throw new AppError('not_found', `course ${courseId} has no lesson ${version.id}`);
    await saveLessons(context, courseId, [lesson]).catch(createFailureLogger('save a lesson'));
    return lesson.body;
  } catch (error) {
    const earlier = (await listSavedLessons(context, courseId)).find(({ id }) => id === version.id);
    const earlierBody = earlier && (await readLessonBody(context, courseId, earlier));
    if (!earlierBody || isAccessErrorCode(getErrorCode(error))) throw error;
    return earlierBody;
  }
}

/** Saves the bodies that `content` holds itself: those of release 1.1.0, and a tutor's edits. */
export function saveInlineBodies(context: LessonContext, content: CourseContent): Promise<void> {
  const lessons = content.modules
    .flatMap(({ materials }) => materials)
    .flatMap(({ id, body }) => (body ? { id, body, bodyHash: UNKNOWN_HASH } : []));
  return saveLessons(context, content.course.id, lessons);
}

/** Returns `content` with the `body` of every saved lesson. Sends no request. */
export async function attachSavedBodies(
  context: LessonContext,
  content: CourseContent,
): Promise<CourseContent> {
  const courseId = content.course.id;
  const versions = await listSavedLessons(context, courseId);
  const versionById = new Map(versions.map((version) => [version.id, version]));

  async function attachBody(material: Material): Promise<Material> {
    const version = versionById.get(material.id);
    if (material.body || !version) return material;
    return { ...material, body: await readLessonBody(context, courseId, version) };
  }

  const modules: CourseContent['modules'] = [];
  for (const module of content.modules) {
    modules.push({ ...module, materials: await Promise.all(module.materials.map(attachBody)) });
  }
  return { ...content, modules };
}
