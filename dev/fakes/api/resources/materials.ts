import type { CreateMaterialRequest, Material, MaterialImage } from '@/services/generated/api';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';
import { extractImageKeys, normalizeMarkdown } from '@server/features/materials/markdown.rules';
import {
  EMPTY_FILE_PROPERTIES,
  findMaterialSourceError,
  MATERIAL_LIMITS,
} from '@server/features/materials/materials.rules';
import { getNextOrder, sortItems } from '@server/features/projects/projects.rules';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase, MaterialRow } from '../database';
import { defineRoute } from '../define-route';
import { assertFieldsValid, assertWithinLimits } from '../validate-fields';

function formatImage({ files }: FakeDatabase, fileKey: string): MaterialImage {
  const { pageCount, durationSeconds, ...image } = files.getRow(fileKey).metadata;
  return image;
}

export function formatMaterial(database: FakeDatabase, row: MaterialRow): Material {
  const { thumbhash, ...metadata } = row.fileKey
    ? database.files.getRow(row.fileKey).metadata
    : { ...EMPTY_FILE_PROPERTIES, thumbhash: null };
  const images = extractImageKeys(row.body ?? '').map((fileKey) => formatImage(database, fileKey));
  return { ...metadata, ...row, images };
}

export function listMaterials(database: FakeDatabase, moduleId: string): Material[] {
  const rows = sortItems(database.materials.listRows({ moduleId }));
  return rows.map((row) => formatMaterial(database, row));
}

export function insertMaterial(
  { materials, modules }: FakeDatabase,
  moduleId: string,
  values: CreateMaterialRequest & { id: string },
): MaterialRow {
  const url = values.url ? normalizeLinkUrl(values.url) : null;
  assertWithinLimits(values, MATERIAL_LIMITS);
  assertFieldsValid({
    url: values.url && !url ? 'invalid' : undefined,
    ...findMaterialSourceError(values.type, values)?.fieldErrors,
  });
  return materials.insertRow({
    ...values,
    moduleId: modules.getRow(moduleId).id,
    order: getNextOrder(materials.listRows({ moduleId })),
    fileKey: values.fileKey ?? null,
    url,
    body: values.body ? normalizeMarkdown(values.body) : null,
  });
}

export const materialRoutes = [
  defineRoute('POST', '/modules/{id}/materials', 'staff', (database, { params, body }) =>
    createRecordOnce(database.materials, {
      id: body.id,
      owner: { moduleId: params.id },
      insertRow: (id) => insertMaterial(database, params.id, { ...body, id }),
      formatRow: (row) => formatMaterial(database, row),
    }),
  ),
];
