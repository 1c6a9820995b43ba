import { idParamsSchema } from '../../http/common.schemas.ts';
import { cascadingDeleteSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import {
  createProjectSchema,
  projectPageSchema,
  projectSchema,
  updateProjectSchema,
} from './projects.schemas.ts';
import {
  createProject,
  deleteProject,
  getProject,
  listProjects,
  updateProject,
} from './projects.service.ts';
import { workItemRoutes } from './work-items.routes.ts';

export const projectRoutes = [
  defineRoute({
    operationId: 'listProjects',
    summary: "List the student's projects with their items, most recently changed first",
    method: 'get',
    path: '/projects',
    access: 'student',
    query: pageQuerySchema,
    responder: respondWithJson(projectPageSchema),
    handler: (dependencies, { user, query }) => listProjects(dependencies, user.id, query),
  }),
  defineRoute({
    operationId: 'createProject',
    summary: 'Create a project',
    method: 'post',
    path: '/projects',
    access: 'student',
    body: createProjectSchema,
    responder: respondWithCreated(projectSchema),
    handler: (dependencies, { user, body }) => createProject(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'getProject',
    summary: 'Get a project with its items',
    method: 'get',
    path: '/projects/:id',
    access: 'student',
    params: idParamsSchema,
    responder: respondWithJson(projectSchema),
    handler: ({ database }, { user, params }) =>
      getProject(database, { id: params.id, ownerId: user.id }),
  }),
  defineRoute({
    operationId: 'updateProject',
    summary: 'Change a project',
    method: 'patch',
    path: '/projects/:id',
    access: 'student',
    params: idParamsSchema,
    body: updateProjectSchema,
    responder: respondWithJson(projectSchema),
    handler: (dependencies, { user, params, body }) =>
      updateProject(dependencies, { id: params.id, ownerId: user.id }, body),
  }),
  defineRoute({
    operationId: 'deleteProject',
    summary: 'Delete a project with its items, which also removes them from the portfolio',
    method: 'delete',
    path: '/projects/:id',
    access: 'student',
    params: idParamsSchema,
    body: cascadingDeleteSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteProject(dependencies, { id: params.id, ownerId: user.id }, body),
  }),
  ...workItemRoutes,
];
