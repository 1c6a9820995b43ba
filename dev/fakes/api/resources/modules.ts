import type { Module } from '@/services/generated/api';
import { getNextOrder, sortItems } from '@server/features/projects/projects.rules';
import { assertExpectedChildren } from '@server/http/conflicts';
import { createRowOnce } from '../create-once';
import type { FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { reorderRows } from '../reorder-rows';

export function listModules({ modules }: FakeDatabase, courseId: string): Module[] {
  return sortItems(modules.listRows({ courseId }));
}

export const moduleRoutes = [
  defineRoute('POST /courses/{id}/modules', ({ modules }, { params: { id: courseId }, body }) => {
    const order = getNextOrder(modules.listRows({ courseId }));
    return createRowOnce(modules, { summary: '', ...body, courseId, order });
  }),

  defineRoute('PUT /courses/{id}/modules/order', ({ modules }, { params, body }) =>
    reorderRows(modules, { courseId: params.id }, body.ids),
  ),

  defineRoute('PATCH /modules/{id}', ({ modules }, { params, body }) =>
    modules.updateRow(params.id, body),
  ),

  defineRoute('DELETE /modules/{id}', ({ materials, milestones, modules }, { params, body }) => {
    const children = materials.listRows({ moduleId: params.id });
    assertExpectedChildren(modules.getRow(params.id), children, { ...body });
    modules.deleteRow(params.id);
    materials.deleteRows({ moduleId: params.id });
    for (const { id } of milestones.listRows({ moduleId: params.id })) {
      milestones.updateRow(id, { moduleId: null });
    }
  }),
];
