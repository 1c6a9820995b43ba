import type { materials } from '../../db/schema/courses.ts';
import type { Material } from './materials.schemas.ts';

const FILE_COLUMNS = { sizeBytes: true, md5: true, mime: true, width: true, height: true } as const;

/** Selects what `formatMaterial` needs in a relational query on materials. */
export const MATERIAL_RELATIONS = {
  file: { columns: { ...FILE_COLUMNS, pageCount: true, durationSeconds: true } },
  images: {
    columns: { fileKey: true },
    with: { file: { columns: { ...FILE_COLUMNS, thumbhash: true } } },
  },
} as const;

type MaterialRow = typeof materials.$inferSelect & {
  file: Pick<Material, keyof typeof MATERIAL_RELATIONS.file.columns> | null;
  images: { fileKey: string; file: Omit<Material['images'][number], 'fileKey'> }[];
};

export function formatMaterial(row: MaterialRow): Material {
  return {
    id: row.id,
    moduleId: row.moduleId,
    order: row.order,
    type: row.type,
    title: row.title,
    fileKey: row.fileKey,
    url: row.url,
    body: row.body,
    sizeBytes: row.file?.sizeBytes ?? null,
    md5: row.file?.md5 ?? null,
    mime: row.file?.mime ?? null,
    width: row.file?.width ?? null,
    height: row.file?.height ?? null,
    pageCount: row.file?.pageCount ?? null,
    durationSeconds: row.file?.durationSeconds ?? null,
    images: row.images.map(({ fileKey, file }) => ({ fileKey, ...file })),
  };
}
