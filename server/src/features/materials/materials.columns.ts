import { eq, getTableColumns, sql } from 'drizzle-orm';
import { buildJsonObject } from '../../db/json-object.ts';
import { materialImages, materials } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';
import { subquery } from '../../db/subquery.ts';
import type { Material } from './materials.schemas.ts';

const { sizeBytes, md5, mime, width, height, pageCount, durationSeconds, thumbhash } = files;
const fileColumns = { sizeBytes, md5, mime, width, height };

const imageJson = buildJsonObject({ fileKey: files.key, ...fileColumns, thumbhash });

const imagesJson = subquery
  .select({ images: sql`json_agg(${imageJson} order by ${files.key})` })
  .from(materialImages)
  .innerJoin(files, eq(files.key, materialImages.fileKey))
  .where(eq(materialImages.materialId, materials.id));

/** The fields of a `Material`, from `materials` left-joined with `files`. */
export const materialColumns = {
  ...getTableColumns(materials),
  ...fileColumns,
  pageCount,
  durationSeconds,
  images: sql<Material['images']>`coalesce(${imagesJson}, '[]')`,
};
