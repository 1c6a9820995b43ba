import type { CreateMaterialRequest, Material, MaterialImage } from '@/services/generated/api';
import { extractImageKeys } from '@server/features/materials/markdown.rules';
import {
  EMPTY_FILE_PROPERTIES,
  mergeMaterialSource,
} from '@server/features/materials/materials.rules';
import { getNextOrder, sortItems } from '@server/features/projects/projects.rules';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, MaterialRow } from '../database';
import { defineRoute } from '../define-route';
import { reorderRows } from '../reorder-rows';
import type { NewRow } from '../table';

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

export function buildMaterialRow(
  { materials }: FakeDatabase,
  moduleId: string,
  values: CreateMaterialRequest,
): NewRow<MaterialRow> {
  const order = getNextOrder(materials.listRows({ moduleId }));
  return { fileKey: null, url: null, body: null, ...values, moduleId, order };
}

export const materialRoutes = [
  defineRoute('POST /modules/{id}/materials', (database, { params, body }) =>
    createRowOnce(database.materials, buildMaterialRow(database, params.id, body), (row) =>
      formatMaterial(database, row),
    ),
  ),

  defineRoute('PUT /modules/{id}/materials/order', ({ materials }, { params, body }) =>
    reorderRows(materials, { moduleId: params.id }, body.ids),
  ),

  defineRoute('PATCH /materials/{id}', (database, { params: { id }, body }) => {
    const source = mergeMaterialSource(database.materials.getRow(id), body);
    return formatMaterial(database, database.materials.updateRow(id, { ...body, ...source }));
  }),

  defineRoute('DELETE /materials/{id}', ({ materials }, { params, body }) =>
    materials.deleteRow(params.id, body),
  ),
];
