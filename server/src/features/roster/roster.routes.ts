import { z } from 'zod';
import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson, type Responder } from '../../http/responders.ts';
import { rosterExportQuerySchema, rosterPageSchema, rosterQuerySchema } from './roster.schemas.ts';
import { exportRoster, listRoster } from './roster.service.ts';

const csvResponder: Responder<string> = {
  responses: { 200: { description: 'OK', content: { 'text/csv': { schema: z.string() } } } },
  sendResult: (response, csv) => void response.attachment('roster.csv').send(csv),
};

export const rosterRoutes = [
  defineRoute({
    operationId: 'listRoster',
    summary: 'List the active and completed students of a course, most overdue milestones first',
    method: 'get',
    path: '/courses/:id/roster',
    access: 'staff',
    params: idParamsSchema,
    query: rosterQuerySchema,
    responder: respondWithJson(rosterPageSchema),
    handler: (dependencies, { params, query }) => listRoster(dependencies, params.id, query),
  }),
  defineRoute({
    operationId: 'exportRoster',
    summary: 'Export the roster of a course as CSV, with one column for each grade label',
    method: 'get',
    path: '/courses/:id/roster/export',
    access: 'staff',
    params: idParamsSchema,
    query: rosterExportQuerySchema,
    responder: csvResponder,
    handler: (dependencies, { params, query }) =>
      exportRoster(dependencies, { courseId: params.id, today: query.today }),
  }),
];
