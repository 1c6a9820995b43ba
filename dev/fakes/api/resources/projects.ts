import type { CreateProjectRequest } from '@/services/generated/api';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase, ProjectRow } from '../database';
import { createEmptyResponse, defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { assertWithinLimits } from '../validate-fields';
import { deleteWorkItem, formatProject, getOwnRow } from './work-items';

export function insertProject(
  database: FakeDatabase,
  ownerId: string,
  values: CreateProjectRequest & { id: string },
): ProjectRow {
  assertWithinLimits(values, PROJECT_LIMITS);
  return database.projects.insertRow({
    description: null,
    courseId: null,
    status: 'idea',
    updatedAt: new Date().toISOString(),
    ...values,
    ownerId,
  });
}

export const projectRoutes = [
  defineRoute('GET', '/projects', 'student', (database, { user, query }) => {
    const projects = database.projects
      .listRows({ ownerId: user.id })
      .reverse()
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
      .map((row) => formatProject(database, row));
    return paginateItems(projects, query);
  }),

  defineRoute('POST', '/projects', 'student', (database, { user, body }) =>
    createRecordOnce(database.projects, {
      id: body.id,
      owner: { ownerId: user.id },
      insertRow: (id) => insertProject(database, user.id, { ...body, id }),
      formatRow: (row) => formatProject(database, row),
    }),
  ),

  defineRoute('PATCH', '/projects/{id}', 'student', (database, { user, params, body }) => {
    assertWithinLimits(body, PROJECT_LIMITS);
    const { id } = getOwnRow(database.projects, user.id, params.id);
    const updatedAt = new Date().toISOString();
    return formatProject(database, database.projects.updateRow(id, { ...body, updatedAt }));
  }),

  defineRoute('DELETE', '/projects/{id}', 'student', (database, { user, params }) => {
    const { id } = getOwnRow(database.projects, user.id, params.id);
    for (const item of database.workItems.listRows({ projectId: id }))
      deleteWorkItem(database, item);
    database.projects.deleteRows({ id });
    return createEmptyResponse();
  }),
];
