import { getCurrentRecord } from '@/lib/app-error';
import { CATALOGUE_KEY } from '@/queries/courses/catalogue';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { getCourseDetailKey } from '@/queries/courses/courses';
import type { Course } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { createCourseUpdates } from './course-updates';
import type { CourseFields } from './courses.mutations';

function pickCourseFields(course: Course): CourseFields {
  const { title, description, discipline, level, intakeDate, durationWeeks, seatLimit } = course;
  return { title, description, discipline, level, intakeDate, durationWeeks, seatLimit };
}

/** Publishes only the details that the user saw. Unpublishing is unconditional. */
export async function setCoursePublished(
  { api, cache }: Session,
  id: string,
  published: boolean,
): Promise<void> {
  const contentKey = getCourseContentKey(id);
  const course = cache.queryClient.getQueryData(contentKey)?.course;
  const expectedValues = published && course ? pickCourseFields(course) : undefined;
  try {
    await api.PATCH('/courses/{id}', {
      params: { path: { id } },
      body: { published, expectedValues },
    });
  } catch (error) {
    if (getCurrentRecord(error))
      await cache.queryClient.invalidateQueries({ queryKey: contentKey });
    throw error;
  }
  await cache.commitUpdates(createCourseUpdates(id, { published }));
  for (const queryKey of [CATALOGUE_KEY, getCourseDetailKey(id)]) {
    void cache.queryClient.invalidateQueries({ queryKey });
  }
}
