import type {
  CreateMaterialRequest,
  Material,
  MaterialImage,
  UpdateMaterialRequest,
} from '@/services/generated/api';
import { extractImageKeys } from '@server/features/materials/markdown.rules';
import {
  EMPTY_FILE_PROPERTIES,
  mergeMaterialSource,
} from '@server/features/materials/materials.rules';
import { getPositionSource } from '@server/features/positions/positions.rules';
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

export function updateMaterialRow(
  { materials, positions }: FakeDatabase,
  id: string,
  request: UpdateMaterialRequest,
): MaterialRow {
  const previousRow = materials.getRow(id);
  const row = materials.updateRow(id, { ...request, ...mergeMaterialSource(previousRow, request) });
  if (getPositionSource(row) !== getPositionSource(previousRow))
    positions.deleteRows({ materialId: id });
  return row;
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

  defineRoute('PATCH /materials/{id}', (database, { params, body }) =>
    formatMaterial(database, updateMaterialRow(database, params.id, body)),
  ),

  defineRoute('DELETE /materials/{id}', ({ materials }, { params, body }) =>
    materials.deleteRow(params.id, body),
  ),
];
