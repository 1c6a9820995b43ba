import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { assertBelowRecordLimit } from '../../db/record-limit.ts';
import { materials, milestones, modules } from '../../db/schema/courses.ts';
import { checkboxStates } from '../../db/schema/study.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import {
  buildPage,
  NIL_ID,
  parseCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { assertCourseAccess } from '../course-access/course-access.ts';
import { MAX_CHECKBOX_STATE_COUNT } from './checklists.rules.ts';
import {
  checkboxStateSortKeySchema,
  type CheckboxState,
  type SaveCheckboxStateRequest,
} from './checklists.schemas.ts';

/** The record whose Markdown holds the checklist. */
interface DocumentReference {
  idField: 'materialId' | 'milestoneId';
  id: string;
}

export async function listCheckboxStates(
  { database }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CheckboxState>> {
  const [cursorId = NIL_ID] = parseCursor(cursor, checkboxStateSortKeySchema) ?? [];
  const { id, materialId, milestoneId, itemKey, isChecked, updatedAt } = checkboxStates;
  const documentId = sql<string>`coalesce(${materialId}, ${milestoneId})`;
  const rows = await database
    .select({ id, state: { documentId, itemKey, isChecked, updatedAt } })
    .from(checkboxStates)
    .where(and(eq(checkboxStates.userId, userId), gt(id, cursorId)))
    .orderBy(id)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.id]);
  return { items: items.map(({ state }) => state), nextCursor };
}

/** Takes a lock that blocks the document's deletion until the commit. */
async function lockDocument(
  transaction: Transaction,
  { idField, id }: DocumentReference,
): Promise<{ courseId: string }> {
  if (idField === 'milestoneId') {
    const [milestone] = await transaction
      .select({ courseId: milestones.courseId })
      .from(milestones)
      .where(eq(milestones.id, id))
      .for('key share');
    return requireRecord(milestone, 'milestone', id);
  }
  const [material] = await transaction
    .select({ courseId: modules.courseId })
    .from(materials)
    .innerJoin(modules, eq(modules.id, materials.moduleId))
    .where(eq(materials.id, id))
    .for('key share', { of: materials });
  return requireRecord(material, 'material', id);
}

export function saveCheckboxState(
  { database, clock }: Dependencies,
  userId: string,
  document: DocumentReference,
  { itemKey, isChecked, ...request }: SaveCheckboxStateRequest,
): Promise<void> {
  const updatedAt = resolveEditTime(clock, request.updatedAt);
  const documentColumn = checkboxStates[document.idField];
  const stateCondition = and(
    eq(documentColumn, document.id),
    eq(checkboxStates.userId, userId),
    eq(checkboxStates.itemKey, itemKey),
  );
  return database.transaction(async (transaction) => {
    const { courseId } = await lockDocument(transaction, document);
    await assertCourseAccess(transaction, userId, courseId);
    if ((await transaction.$count(checkboxStates, stateCondition)) === 0) {
      await assertBelowRecordLimit(transaction, {
        ownerColumn: checkboxStates.userId,
        ownerId: userId,
        maxCount: MAX_CHECKBOX_STATE_COUNT,
        errorCode: 'checkbox_limit_reached',
      });
    }
    await transaction
      .insert(checkboxStates)
      .values({ [document.idField]: document.id, userId, itemKey, isChecked, updatedAt })
      .onConflictDoUpdate({
        target: [documentColumn, checkboxStates.userId, checkboxStates.itemKey],
        set: { isChecked, updatedAt },
        setWhere: lte(checkboxStates.updatedAt, updatedAt),
      });
  });
}
