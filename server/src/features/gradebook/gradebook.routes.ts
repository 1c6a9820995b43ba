import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { reportQuerySchema } from '../roster/roster.schemas.ts';
import {
  gradebookPageSchema,
  gradebookQuerySchema,
  gradebookSummarySchema,
} from './gradebook.schemas.ts';
import { getGradebookSummary, listGradebook } from './gradebook.service.ts';

export const gradebookRoutes = [
  defineRoute({
    operationId: 'listGradebook',
    summary: 'List the students of a course by name, with their grades and submissions',
    method: 'get',
    path: '/courses/:id/gradebook',
    access: 'staff',
    params: idParamsSchema,
    query: gradebookQuerySchema,
    responder: respondWithJson(gradebookPageSchema),
    handler: (dependencies, { params, query }) => listGradebook(dependencies, params.id, query),
  }),
  defineRoute({
    operationId: 'getGradebookSummary',
    summary: 'Count the students of each gradebook filter, and list the labels of their grades',
    method: 'get',
    path: '/courses/:id/gradebook/summary',
    access: 'staff',
    params: idParamsSchema,
    query: reportQuerySchema,
    responder: respondWithJson(gradebookSummarySchema),
    handler: (dependencies, { params, query }) =>
      getGradebookSummary(dependencies, params.id, query.today),
  }),
];
