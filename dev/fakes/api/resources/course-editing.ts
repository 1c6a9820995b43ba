import { mergeMaterialSource } from '@server/features/materials/materials.rules';
import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { sortItems } from '@server/features/projects/projects.rules';
import { ApiError } from '@server/http/api-error';
import { createEmptyResponse, defineRoute } from '../define-route';
import type { Table } from '../table';
import { formatCourse } from './courses';
import { formatMaterial } from './materials';
import { formatMilestone } from './milestones';

function reorderRows<Row extends { id: string; order: number }>(
  table: Table<Row>,
  filter: Partial<Row>,
  ids: string[],
): Response {
  const rows = reorderRecords(sortItems(table.listRows(filter)), ids);
  rows.forEach((row, order) => table.updateRow(row.id, { ...row, order }));
  return createEmptyResponse();
}

function deleteRow<Row>(table: Table<Row>, id: string): Response {
  table.deleteRows(table.getRow(id));
  return createEmptyResponse();
}

export const courseEditingRoutes = [
  defineRoute('PATCH', '/courses/{id}', 'staff', (database, { params, body }) =>
    formatCourse(database, database.courses.updateRow(params.id, body)),
  ),

  defineRoute('DELETE', '/courses/{id}', 'staff', ({ courses, enrollments }, { params }) => {
    if (enrollments.findRow({ courseId: params.id })) {
      throw new ApiError('course_has_enrollments', `course ${params.id} has enrollments`);
    }
    return deleteRow(courses, params.id);
  }),

  defineRoute('PUT', '/courses/{id}/modules/order', 'staff', ({ modules }, { params, body }) =>
    reorderRows(modules, { courseId: params.id }, body.ids),
  ),

  defineRoute('PATCH', '/modules/{id}', 'staff', ({ modules }, { params, body }) =>
    modules.updateRow(params.id, body),
  ),

  defineRoute('DELETE', '/modules/{id}', 'staff', (database, { params }) => {
    const { materials, milestones, modules } = database;
    materials.deleteRows({ moduleId: params.id });
    for (const { id } of milestones.listRows({ moduleId: params.id })) {
      milestones.updateRow(id, { moduleId: null });
    }
    return deleteRow(modules, params.id);
  }),

  defineRoute('PUT', '/modules/{id}/materials/order', 'staff', ({ materials }, { params, body }) =>
    reorderRows(materials, { moduleId: params.id }, body.ids),
  ),

  defineRoute('PATCH', '/materials/{id}', 'staff', (database, { params, body }) => {
    const source = mergeMaterialSource(database.materials.getRow(params.id), body);
    return formatMaterial(
      database,
      database.materials.updateRow(params.id, { ...body, ...source }),
    );
  }),

  defineRoute('DELETE', '/materials/{id}', 'staff', ({ materials }, { params }) =>
    deleteRow(materials, params.id),
  ),

  defineRoute('PATCH', '/milestones/{id}', 'staff', (database, { params, body }) =>
    formatMilestone(database, database.milestones.updateRow(params.id, body)),
  ),

  defineRoute('DELETE', '/milestones/{id}', 'staff', ({ milestones }, { params }) =>
    deleteRow(milestones, params.id),
  ),
];
