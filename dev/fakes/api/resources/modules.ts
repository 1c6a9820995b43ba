import type { CreateModuleRequest, Module } from '@/services/generated/api';
import { MODULE_LIMITS } from '@server/features/modules/modules.rules';
import { getNextOrder, sortItems } from '@server/features/projects/projects.rules';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { assertWithinLimits } from '../validate-fields';

export function listModules({ modules }: FakeDatabase, courseId: string): Module[] {
  return sortItems(modules.listRows({ courseId }));
}

export function insertModule(
  database: FakeDatabase,
  courseId: string,
  values: CreateModuleRequest & { id: string },
): Module {
  assertWithinLimits(values, MODULE_LIMITS);
  const course = database.courses.getRow(courseId);
  const order = getNextOrder(listModules(database, course.id));
  return database.modules.insertRow({ summary: '', ...values, courseId, order });
}

export const moduleRoutes = [
  defineRoute('POST', '/courses/{id}/modules', 'staff', (database, { params, body }) =>
    createRecordOnce(database.modules, {
      id: body.id,
      owner: { courseId: params.id },
      insertRow: (id) => insertModule(database, params.id, { ...body, id }),
      formatRow: (row) => row,
    }),
  ),
];
