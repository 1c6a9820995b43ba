import type {
  LastMaterialPosition,
  MaterialPosition,
  SavePositionRequest,
} from '@/services/generated/api';
import { mergePositions } from '@server/features/positions/positions.rules';
import type { AuthenticatedUser } from '../auth-sessions';
import type { FakeDatabase, PositionRow } from '../database';
import { defineRoute } from '../define-route';
import { assertCanOpenCourse, canOpenCourse } from './course-access';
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
  user: AuthenticatedUser,
): LastMaterialPosition | null {
  const row = listPositionRows(database, { userId: user.id }).findLast(({ courseId }) =>
    canOpenCourse(database, user, courseId),
  );
  if (!row) return null;
  const { id, userId, ...position } = row;
  const material = formatMaterial(database, database.materials.getRow(row.materialId));
  const { moduleId, title, type, pageCount, durationSeconds } = material;
  return { ...position, moduleId, title, type, pageCount, durationSeconds };
}

export function upsertPosition(
  database: FakeDatabase,
  user: AuthenticatedUser,
  materialId: string,
  { position, isFinished = false, viewedAt }: SavePositionRequest,
): PositionRow {
  const { materials, modules, positions } = database;
  const { courseId } = modules.getRow(materials.getRow(materialId).moduleId);
  assertCanOpenCourse(database, user, courseId);
  const row = {
    id: `${user.id}/${materialId}`,
    userId: user.id,
    courseId,
    materialId,
    position,
    isFinished,
    viewedAt: new Date(Math.min(Date.parse(viewedAt), Date.now())).toISOString(),
  };
  return positions.insertRow(mergePositions(positions.findRow({ id: row.id }), row));
}

export const positionRoutes = [
  defineRoute('PUT', '/materials/{id}/position', 'student', (database, { user, params, body }) =>
    formatPosition(upsertPosition(database, user, params.id, body)),
  ),
];
