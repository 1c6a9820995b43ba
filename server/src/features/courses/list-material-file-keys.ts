import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { materialImages, materials, modules } from '../../db/schema/courses.ts';

/** The files and images of the materials that match `condition`, on materials or modules. */
export async function listMaterialFileKeys(
  transaction: Transaction,
  condition: SQL,
): Promise<string[]> {
  const { fileKey, captionsKey, posterKey } = materials;
  const rows = await transaction
    .select({ fileKey, captionsKey, posterKey, imageKey: materialImages.fileKey })
    .from(materials)
    .innerJoin(modules, eq(modules.id, materials.moduleId))
    .leftJoin(materialImages, eq(materialImages.materialId, materials.id))
    .where(condition);
  return rows.flatMap((row) => Object.values(row)).filter((key) => key !== null);
}
