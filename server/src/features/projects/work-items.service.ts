import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { files } from '../../db/schema/files.ts';
import { workItems } from '../../db/schema/projects.ts';
import { buildNextOrder, buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { CascadingDeleteRequest } from '../../http/conflict.schemas.ts';
import { assertExpectedChildren, checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { createFileTypeError } from '../files/file-errors.ts';
import { attachFile, lockFiles, releaseFiles } from '../files/file-references.service.ts';
import { getFileKind } from '../files/files.rules.ts';
import { listReferringPortfolios } from './list-referring-portfolios.ts';
import { PROJECT_LIMITS, reorderItems } from './projects.rules.ts';
import type { Project } from './projects.schemas.ts';
import { getProject, touchProject, type OwnedId } from './projects.service.ts';
import { workItemColumns } from './work-items.columns.ts';
import {
  updateWorkItemSchema,
  type CreateWorkItemRequest,
  type UpdateWorkItemRequest,
  type WorkItem,
} from './work-items.schemas.ts';

async function findWorkItem(transaction: Transaction, id: string): Promise<WorkItem | undefined> {
  const [item] = await transaction
    .select(workItemColumns)
    .from(workItems)
    .innerJoin(files, eq(files.key, workItems.fileKey))
    .where(eq(workItems.id, id));
  return item;
}

async function getWorkItem(transaction: Transaction, { id, ownerId }: OwnedId): Promise<WorkItem> {
  const item = await findWorkItem(transaction, id);
  return requireRecord(item?.ownerId === ownerId ? item : undefined, 'work item', id);
}

/** The caller holds the project's lock, which serialises concurrent creates. */
async function assertCapacity(transaction: Transaction, projectId: string): Promise<void> {
  const { max } = PROJECT_LIMITS.itemCount;
  if ((await transaction.$count(workItems, eq(workItems.projectId, projectId))) >= max) {
    throw new ApiError('project_full', `project ${projectId} already has ${max} items`);
  }
}

export function createWorkItem(
  { database, clock }: Dependencies,
  project: OwnedId,
  { id, order, ...fields }: CreateWorkItemRequest,
): Promise<CreateResult<WorkItem>> {
  const { id: projectId, ownerId } = project;
  return createRecordOnce(database, {
    id,
    findRecord: findWorkItem,
    matchesRequest: (item) => item.projectId === projectId && item.ownerId === ownerId,
    async insertRecord(transaction, itemId) {
      await touchProject(transaction, project, clock.now());
      await assertCapacity(transaction, projectId);
      await attachFile(transaction, { fileKey: fields.fileKey, userId: ownerId, purpose: 'work' });
      await transaction.insert(workItems).values({
        ...fields,
        id: itemId,
        projectId,
        ownerId,
        order: order ?? buildNextOrder(workItems.order, eq(workItems.projectId, projectId)),
      });
      return getWorkItem(transaction, { id: itemId, ownerId });
    },
  });
}

/** Both files must be images, because a portfolio stores page numbers of a PDF item. */
async function attachReplacementImage(
  transaction: Transaction,
  item: WorkItem,
  fileKey: string,
): Promise<void> {
  await lockFiles(transaction, [item.fileKey, fileKey]);
  const file = await attachFile(transaction, { fileKey, userId: item.ownerId, purpose: 'work' });
  const invalidMime = [item.mime, file.mime].find((mime) => getFileKind(mime) !== 'image');
  if (invalidMime) throw createFileTypeError('work', invalidMime);
}

export function updateWorkItem(
  { database, clock }: Dependencies,
  ownedId: OwnedId,
  request: UpdateWorkItemRequest,
): Promise<WorkItem> {
  return database.transaction(async (transaction) => {
    const { id, ownerId, projectId } = await getWorkItem(transaction, ownedId);
    await touchProject(transaction, { id: projectId, ownerId }, clock.now());
    // The item can change during the lock wait.
    const item = await getWorkItem(transaction, ownedId);
    const changes = checkExpectedValues(item, request, updateWorkItemSchema);
    if (changes.fileKey) await attachReplacementImage(transaction, item, changes.fileKey);
    await transaction
      .update(workItems)
      .set(buildUpdateValues(id, changes))
      .where(eq(workItems.id, id));
    if (changes.fileKey) await releaseFiles(transaction, [item.fileKey]);
    return getWorkItem(transaction, ownedId);
  });
}

export function deleteWorkItem(
  { database, clock }: Dependencies,
  ownedId: OwnedId,
  request: CascadingDeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const item = await getWorkItem(transaction, ownedId);
    const { id, ownerId, projectId, fileKey } = item;
    await touchProject(transaction, { id: projectId, ownerId }, clock.now());
    const portfolios = await listReferringPortfolios(transaction, eq(workItems.id, id));
    assertExpectedChildren(item, portfolios, request);
    await transaction.delete(workItems).where(eq(workItems.id, id));
    await releaseFiles(transaction, [fileKey]);
  });
}

export function reorderWorkItems(
  { database, clock }: Dependencies,
  ownedId: OwnedId,
  itemIds: string[],
): Promise<Project> {
  return database.transaction(async (transaction) => {
    await touchProject(transaction, ownedId, clock.now());
    const project = await getProject(transaction, ownedId);
    const items = reorderItems(project.items, itemIds);
    for (const { id, order } of items) {
      await transaction.update(workItems).set({ order }).where(eq(workItems.id, id));
    }
    return { ...project, items };
  });
}
