import type { CreateProjectRequest } from '@/services/generated/api';
import { assertExpectedChildren } from '@server/http/conflicts';
import { createRowOnce } from '../create-once';
import type { ProjectRow } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import type { NewRow } from '../table';
import { formatProject } from './work-items';

export function buildProjectRow(ownerId: string, values: CreateProjectRequest): NewRow<ProjectRow> {
  const updatedAt = new Date().toISOString();
  return { description: null, courseId: null, status: 'idea', updatedAt, ...values, ownerId };
}

export const projectRoutes = [
  defineRoute('GET /projects', (database, { user, query }) => {
    const projects = database.projects
      .listRows({ ownerId: user.id })
      .reverse()
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
      .map((row) => formatProject(database, row));
    return paginateItems(projects, query);
  }),

  defineRoute('POST /projects', (database, { user, body }) =>
    createRowOnce(database.projects, buildProjectRow(user.id, body), (row) =>
      formatProject(database, row),
    ),
  ),

  defineRoute('PATCH /projects/{id}', (database, { params, body }) => {
    const updatedAt = new Date().toISOString();
    return formatProject(database, database.projects.updateRow(params.id, { ...body, updatedAt }));
  }),

  defineRoute('DELETE /projects/{id}', ({ projects, workItems }, { params, body }) => {
    const children = workItems.listRows({ projectId: params.id });
    assertExpectedChildren(projects.getRow(params.id), children, { ...body });
    projects.deleteRow(params.id);
    workItems.deleteRows({ projectId: params.id });
  }),
];
