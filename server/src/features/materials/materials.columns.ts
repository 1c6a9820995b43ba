import { eq, getTableColumns, sql } from 'drizzle-orm';
import { buildJsonArray, selectJsonObjects } from '../../db/json.ts';
import { materialImages, materials } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';

const { sizeBytes, md5, mime, width, height, pageCount, durationSeconds, thumbhash } = files;
const fileColumns = { sizeBytes, md5, mime, width, height };

/** The fields of a `MaterialImage`. */
export const imageColumns = { fileKey: files.key, ...fileColumns, thumbhash };

const images = selectJsonObjects(imageColumns)
  .from(materialImages)
  .innerJoin(files, eq(files.key, materialImages.fileKey))
  .where(eq(materialImages.materialId, materials.id))
  .orderBy(files.key);

const { bodyHash, wordCount, sourceReplacedAt, ...tableColumns } = getTableColumns(materials);

/** The fields of a `Material`, from `materials` left-joined with `files`. */
export const materialColumns = {
  ...tableColumns,
  ...fileColumns,
  pageCount,
  durationSeconds,
  images: buildJsonArray(images),
};

export const outlineMaterialColumns = {
  ...materialColumns,
  body: sql<null>`null`,
  bodyHash,
  wordCount,
};
