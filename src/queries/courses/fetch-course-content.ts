import { readData, type ApiClient } from '@/services/api-client';
import type { CourseContent } from '@/services/generated/api';

/** Joins a course's outline with the user's state. Each is transferred only when it has changed. */
export async function fetchCourseContent(api: ApiClient, id: string): Promise<CourseContent> {
  const options = { params: { path: { id } } };
  const [outline, { completedModules, completedMilestones, ...state }] = await Promise.all([
    readData(api.GET('/courses/{id}/outline', options)),
    readData(api.GET('/courses/{id}/state', options)),
  ]);
  const completedAtById = new Map(
    [...completedModules, ...completedMilestones].map((record) => [record.id, record.completedAt]),
  );

  function addCompletion<Item extends { id: string }>(
    item: Item,
  ): Item & { completedAt: string | null } {
    return { ...item, completedAt: completedAtById.get(item.id) ?? null };
  }

  return {
    ...outline,
    ...state,
    modules: outline.modules.map(addCompletion),
    milestones: outline.milestones.map(addCompletion),
  };
}
