import type { Project, WorkItem } from '@/services/generated/api';
import { getNextOrder, reorderItems, sortItems } from '@server/features/projects/projects.rules';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, ProjectRow, WorkItemRow } from '../database';
import { defineRoute } from '../define-route';

export function formatWorkItem(database: FakeDatabase, row: WorkItemRow): WorkItem {
  const { md5, durationSeconds, ...file } = database.files.getRow(row.fileKey).metadata;
  return { ...row, ...file };
}

export function formatProject(database: FakeDatabase, row: ProjectRow): Project {
  const items = sortItems(database.workItems.listRows({ projectId: row.id }));
  return { ...row, items: items.map((item) => formatWorkItem(database, item)) };
}

export const workItemRoutes = [
  defineRoute('POST /projects/{id}/items', (database, { params, body }) => {
    const { id: projectId, ownerId } = database.projects.getRow(params.id);
    const { id: fileKey } = database.files.getRow(body.fileKey);
    const order = getNextOrder(database.workItems.listRows({ projectId }));
    const values = { caption: null, order, ...body, projectId, ownerId, fileKey };
    return createRowOnce(database.workItems, values, (row) => formatWorkItem(database, row));
  }),

  defineRoute('PUT /projects/{id}/items/order', (database, { params, body }) => {
    const project = formatProject(database, database.projects.getRow(params.id));
    const items = reorderItems(project.items, body.ids);
    for (const { id, order } of items) database.workItems.updateRow(id, { order });
    return { ...project, items };
  }),

  defineRoute('PATCH /items/{id}', (database, { params, body }) =>
    formatWorkItem(database, database.workItems.updateRow(params.id, body)),
  ),

  defineRoute('DELETE /items/{id}', ({ workItems }, { params }) => workItems.deleteRow(params.id)),
];
