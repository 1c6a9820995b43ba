import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import type {
  CourseContent,
  Dashboard,
  LastMaterialPosition,
  MaterialPosition,
} from '@/services/generated/api';
import { mergePositions } from '@server/features/positions/positions.rules';

/** Keeps the identity of `modules`, so that an open viewer receives the same props. */
function applyPositionToContent(
  content: CourseContent,
  { materialId, position, isFinished, viewedAt }: MaterialPosition,
): CourseContent {
  const saved = content.positions.find((candidate) => candidate.materialId === materialId);
  const merged = mergePositions(saved, { materialId, position, isFinished, viewedAt });
  return {
    ...content,
    positions: [...content.positions.filter((other) => other !== saved), merged],
  };
}

function applyPositionToDashboard(dashboard: Dashboard, incoming: LastMaterialPosition): Dashboard {
  const saved = dashboard.lastMaterialPosition;
  if (saved?.materialId === incoming.materialId)
    return { ...dashboard, lastMaterialPosition: mergePositions(saved, incoming) };
  const isOlder = saved !== null && incoming.viewedAt < saved.viewedAt;
  return isOlder ? dashboard : { ...dashboard, lastMaterialPosition: incoming };
}

export const savePosition: MutationDefinition<LastMaterialPosition> = {
  type: 'savePosition',
  operation: 'update',
  isBackground: true,
  getTargets: ({ materialId }) => ({ recordId: materialId }),
  sendRequest: (api, { materialId, position, isFinished, viewedAt }) =>
    api.PUT('/materials/{id}/position', {
      params: { path: { id: materialId } },
      body: { position, isFinished, viewedAt },
    }),
  getCacheUpdates: (position) => [
    createCacheUpdate(DASHBOARD_KEY, (dashboard) => applyPositionToDashboard(dashboard, position)),
    createCacheUpdate(getCourseContentKey(position.courseId), (content) =>
      applyPositionToContent(content, position),
    ),
  ],
  describeEdit: ({ title }) => ({ title }),
  // The queue's order is the viewing order, even if the phone's clock was changed in between.
  mergePayloads: (earlier, later) => ({
    ...later,
    isFinished: earlier.isFinished || later.isFinished,
  }),
};

export const positionMutations: MutationDefinition<unknown>[] = [savePosition];
