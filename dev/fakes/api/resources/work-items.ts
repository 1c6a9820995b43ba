import type { CreateWorkItemRequest, Project, WorkItem } from '@/services/generated/api';
import {
  getNextOrder,
  PROJECT_LIMITS,
  reorderItems,
  sortItems,
} from '@server/features/projects/projects.rules';
import { ApiError, requireRecord } from '@server/http/api-error';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase, ProjectRow, WorkItemRow } from '../database';
import { createEmptyResponse, defineRoute } from '../define-route';
import type { Table } from '../table';
import { getOwnFile } from './file-access';
import { deleteStoredFile } from './file-storage';

export function getOwnRow<Row extends { ownerId: string }>(
  table: Table<Row>,
  ownerId: string,
  id: string,
): Row {
  const row = table.getRow(id);
  return requireRecord(row.ownerId === ownerId ? row : undefined, 'record', id);
}

export function formatWorkItem(database: FakeDatabase, row: WorkItemRow): WorkItem {
  const { md5, durationSeconds, ...file } = database.files.getRow(row.fileKey).metadata;
  return { ...row, ...file };
}

export function formatProject(database: FakeDatabase, row: ProjectRow): Project {
  const items = sortItems(database.workItems.listRows({ projectId: row.id }));
  return { ...row, items: items.map((item) => formatWorkItem(database, item)) };
}

export function insertWorkItem(
  database: FakeDatabase,
  { id: projectId, ownerId }: ProjectRow,
  values: CreateWorkItemRequest & { id: string },
): WorkItemRow {
  const siblings = database.workItems.listRows({ projectId });
  if (siblings.length >= PROJECT_LIMITS.itemCount.max) {
    throw new ApiError('project_full', `project ${projectId} is full`);
  }
  getOwnFile(database, ownerId, values.fileKey);
  const defaults = { caption: null, order: getNextOrder(siblings) };
  return database.workItems.insertRow({ ...defaults, ...values, projectId, ownerId });
}

export function deleteWorkItem(database: FakeDatabase, { id, fileKey }: WorkItemRow): void {
  database.workItems.deleteRows({ id });
  if (!database.workItems.findRow({ fileKey })) deleteStoredFile(database, fileKey);
}

export const workItemRoutes = [
  defineRoute('POST', '/projects/{id}/items', 'student', (database, { user, params, body }) =>
    createRecordOnce(database.workItems, {
      id: body.id,
      owner: { projectId: params.id, ownerId: user.id },
      insertRow: (id) =>
        insertWorkItem(database, getOwnRow(database.projects, user.id, params.id), { ...body, id }),
      formatRow: (row) => formatWorkItem(database, row),
    }),
  ),

  defineRoute(
    'PUT',
    '/projects/{id}/items/order',
    'student',
    (database, { user, params, body }) => {
      const project = formatProject(database, getOwnRow(database.projects, user.id, params.id));
      const items = reorderItems(project.items, body.ids);
      for (const { id, order } of items) database.workItems.updateRow(id, { order });
      return { ...project, items };
    },
  ),

  defineRoute('PATCH', '/items/{id}', 'student', (database, { user, params, body }) => {
    const { id } = getOwnRow(database.workItems, user.id, params.id);
    return formatWorkItem(database, database.workItems.updateRow(id, body));
  }),

  defineRoute('DELETE', '/items/{id}', 'student', (database, { user, params }) => {
    deleteWorkItem(database, getOwnRow(database.workItems, user.id, params.id));
    return createEmptyResponse();
  }),
];
