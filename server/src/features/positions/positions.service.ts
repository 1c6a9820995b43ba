import { eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import { materials, modules } from '../../db/schema/courses.ts';
import { materialPositions } from '../../db/schema/study.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import { assertCourseAccess } from '../course-access/course-access.ts';
import { positionColumns } from './positions.columns.ts';
import { isReplacedSource } from './positions.rules.ts';
import type { MaterialPosition, SavePositionRequest } from './positions.schemas.ts';

const { position, isFinished, viewedAt } = materialPositions;

/** `mergePositions` in SQL, so that concurrent requests need no lock. */
const MERGED_VALUES = {
  position: sql`case when excluded.viewed_at >= ${viewedAt} then excluded.position else ${position} end`,
  isFinished: sql`${isFinished} or excluded.is_finished`,
  viewedAt: sql`greatest(${viewedAt}, excluded.viewed_at)`,
};

export function savePosition(
  { database, clock }: Dependencies,
  userId: string,
  materialId: string,
  { source, ...request }: SavePositionRequest,
): Promise<MaterialPosition> {
  const viewingTime = resolveEditTime(clock, request.viewedAt);
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select({
        courseId: modules.courseId,
        fileKey: materials.fileKey,
        url: materials.url,
        replacedAt: materials.sourceReplacedAt,
      })
      .from(materials)
      .innerJoin(modules, eq(modules.id, materials.moduleId))
      .where(eq(materials.id, materialId))
      .for('key share', { of: materials });
    const material = requireRecord(row, 'material', materialId);
    await assertCourseAccess(transaction, userId, material.courseId);
    const { replacedAt } = material;
    // `viewedAt` is from the phone's clock, so it decides only for a request without a `source`.
    const isStale = source === undefined && replacedAt !== null && viewingTime < replacedAt;
    if (isStale || isReplacedSource(material, source)) {
      throw new ApiError('not_found', `the viewed source of material ${materialId} was replaced`);
    }
    const rows = await transaction
      .insert(materialPositions)
      .values({ ...request, userId, materialId, viewedAt: viewingTime })
      .onConflictDoUpdate({
        target: [materialPositions.userId, materialPositions.materialId],
        set: MERGED_VALUES,
      })
      .returning(positionColumns);
    return getOnlyRow(rows);
  });
}
