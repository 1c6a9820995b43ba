import { findMaterial } from '@/domain/material-position';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import type {
  CourseContent,
  Dashboard,
  LastMaterialPosition,
  SavePositionRequest,
} from '@/services/generated/api';
import { isReplacedSource, mergePositions } from '@server/features/positions/positions.rules';

export type PositionEdit = LastMaterialPosition & Pick<SavePositionRequest, 'source'>;

/** Keeps the identity of `modules`, so that an open viewer receives the same props. */
function applyPositionToContent(
  content: CourseContent,
  { materialId, position, isFinished, viewedAt, source }: PositionEdit,
): CourseContent {
  const material = findMaterial(content, materialId);
  if (!material || isReplacedSource(material, source)) return content;
  const saved = content.positions.find((candidate) => candidate.materialId === materialId);
  const merged = mergePositions(saved, { materialId, position, isFinished, viewedAt });
  return {
    ...content,
    positions: [...content.positions.filter((other) => other !== saved), merged],
  };
}

function applyPositionToDashboard(
  dashboard: Dashboard,
  { source, ...incoming }: PositionEdit,
): Dashboard {
  const saved = dashboard.lastMaterialPosition;
  if (saved?.materialId === incoming.materialId)
    return { ...dashboard, lastMaterialPosition: mergePositions(saved, incoming) };
  const isOlder = saved !== null && incoming.viewedAt < saved.viewedAt;
  return isOlder ? dashboard : { ...dashboard, lastMaterialPosition: incoming };
}

/** The order of the arguments decides, because the phone's clock can change between two edits. */
export function mergePositionEdits(earlier: PositionEdit, later: PositionEdit): PositionEdit {
  const hasSameSource = earlier.source === undefined || earlier.source === later.source;
  return { ...later, isFinished: later.isFinished || (hasSameSource && earlier.isFinished) };
}

export const savePosition: MutationDefinition<PositionEdit> = {
  type: 'savePosition',
  operation: 'update',
  isBackground: true,
  getTargets: ({ materialId }) => ({ recordId: materialId }),
  sendRequest: (api, { materialId, position, isFinished, viewedAt, source }) =>
    api.PUT('/materials/{id}/position', {
      params: { path: { id: materialId } },
      body: { position, isFinished, viewedAt, source },
    }),
  getCacheUpdates: (position) => [
    createCacheUpdate(DASHBOARD_KEY, (dashboard) => applyPositionToDashboard(dashboard, position)),
    createCacheUpdate(getCourseContentKey(position.courseId), (content) =>
      applyPositionToContent(content, position),
    ),
  ],
  describeEdit: ({ title }) => ({ title }),
  mergePayloads: mergePositionEdits,
};

export const positionMutations: MutationDefinition<unknown>[] = [savePosition];
