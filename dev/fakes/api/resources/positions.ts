import type {
  LastMaterialPosition,
  MaterialPosition,
  SavePositionRequest,
} from '@/services/generated/api';
import { isReplacedSource, mergePositions } from '@server/features/positions/positions.rules';
import { ApiError } from '@server/http/api-error';
import type { FakeDatabase, PositionRow } from '../database';
import { defineRoute } from '../define-route';
import { formatMaterial } from './materials';

function formatPosition({ id, userId, courseId, ...position }: PositionRow): MaterialPosition {
  return position;
}

/** Oldest view first, without the positions of deleted materials. */
function listPositionRows(
  { positions, materials }: FakeDatabase,
  filter: Partial<PositionRow>,
): PositionRow[] {
  return positions
    .listRows(filter)
    .filter(({ materialId }) => materials.findRow({ id: materialId }))
    .sort((first, second) => first.viewedAt.localeCompare(second.viewedAt));
}

export function listPositions(
  database: FakeDatabase,
  userId: string,
  courseId: string,
): MaterialPosition[] {
  return listPositionRows(database, { userId, courseId }).map(formatPosition);
}

export function findLastPosition(
  database: FakeDatabase,
  userId: string,
): LastMaterialPosition | null {
  const row = listPositionRows(database, { userId }).at(-1);
  if (!row) return null;
  const position = { ...formatPosition(row), courseId: row.courseId };
  const material = formatMaterial(database, database.materials.getRow(row.materialId));
  const { moduleId, title, type, pageCount, durationSeconds } = material;
  return { ...position, moduleId, title, type, pageCount, durationSeconds };
}

export function upsertPosition(
  database: FakeDatabase,
  userId: string,
  materialId: string,
  { position, isFinished = false, viewedAt, source }: SavePositionRequest,
): PositionRow {
  const { materials, modules, positions } = database;
  const material = materials.getRow(materialId);
  if (isReplacedSource(material, source))
    throw new ApiError('not_found', `source ${source} was replaced`);
  const { courseId } = modules.getRow(material.moduleId);
  const id = `${userId}/${materialId}`;
  const row = { id, userId, courseId, materialId, position, isFinished, viewedAt };
  return positions.insertRow(mergePositions(positions.findRow({ id }), row));
}

export const positionRoutes = [
  defineRoute('PUT /materials/{id}/position', (database, { user, params, body }) =>
    formatPosition(upsertPosition(database, user.id, params.id, body)),
  ),
];
