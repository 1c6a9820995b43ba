import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { materials, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { buildNextOrder, buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { CascadingDeleteRequest } from '../../http/conflict.schemas.ts';
import { assertExpectedChildren, checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { lockCourse, lockParentCourse } from '../courses/course-locks.ts';
import { listMaterialFileKeys } from '../courses/list-material-file-keys.ts';
import { lockEnrollments } from '../enrollments/lock-enrollments.ts';
import { releaseFiles } from '../files/file-references.service.ts';
import { readMaterialVersions, recordMaterialChanges } from '../notifications/material-changes.ts';
import { reorderSiblings } from '../ordering/reorder-siblings.ts';
import { recalculateProgress } from '../progress/recalculate-progress.ts';
import {
  updateModuleSchema,
  type CreateModuleRequest,
  type Module,
  type UpdateModuleRequest,
} from './modules.schemas.ts';

export function findModule(executor: QueryExecutor, id: string): Promise<Module | undefined> {
  return executor.query.modules.findFirst({ where: eq(modules.id, id) });
}

/** Locks the module's course, which blocks concurrent changes to the module and its materials. */
export async function lockModule(transaction: Transaction, id: string): Promise<Module> {
  await lockParentCourse(transaction, 'module', id);
  return requireRecord(await findModule(transaction, id), 'module', id);
}

export function createModule(
  { database }: Dependencies,
  courseId: string,
  { id, ...fields }: CreateModuleRequest,
): Promise<CreateResult<Module>> {
  return createRecordOnce(database, {
    id,
    findRecord: findModule,
    matchesRequest: (module) => module.courseId === courseId,
    async insertRecord(transaction, moduleId) {
      const isInCourse = eq(enrollments.courseId, courseId);
      await lockCourse(transaction, courseId);
      await lockEnrollments(transaction, isInCourse);
      const order = buildNextOrder(modules.order, eq(modules.courseId, courseId));
      const rows = await transaction
        .insert(modules)
        .values({ ...fields, id: moduleId, courseId, order })
        .returning();
      await recalculateProgress(transaction, courseId, isInCourse);
      return getOnlyRow(rows);
    },
  });
}

export function updateModule(
  { database }: Dependencies,
  id: string,
  request: UpdateModuleRequest,
): Promise<Module> {
  return database.transaction(async (transaction) => {
    const module = await lockModule(transaction, id);
    const changes = checkExpectedValues(module, request, updateModuleSchema);
    const rows = await transaction
      .update(modules)
      .set(buildUpdateValues(id, changes))
      .where(eq(modules.id, id))
      .returning();
    return getOnlyRow(rows);
  });
}

export function deleteModule(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  request: CascadingDeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const module = await lockModule(transaction, id);
    const children = await transaction
      .select({ id: materials.id, title: materials.title })
      .from(materials)
      .where(eq(materials.moduleId, id))
      .orderBy(materials.order);
    assertExpectedChildren(module, children, request);

    const { courseId } = module;
    const isInCourse = eq(enrollments.courseId, courseId);
    await lockEnrollments(transaction, isInCourse);
    const fileKeys = await listMaterialFileKeys(transaction, eq(modules.id, id));
    const materialIds = children.map((material) => material.id);
    const oldVersions = await readMaterialVersions(transaction, materialIds);
    await transaction.delete(modules).where(eq(modules.id, id));
    await recalculateProgress(transaction, courseId, isInCourse);
    await releaseFiles(transaction, fileKeys);
    const context = { actorId: userId, courseId, createdAt: clock.now() };
    await recordMaterialChanges(transaction, context, { oldVersions });
  });
}

export function reorderModules(
  { database }: Dependencies,
  courseId: string,
  ids: string[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockCourse(transaction, courseId);
    await reorderSiblings(transaction, modules, eq(modules.courseId, courseId), ids);
  });
}
