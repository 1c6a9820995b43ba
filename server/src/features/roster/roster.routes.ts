import { z } from 'zod';
import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson, type Responder } from '../../http/responders.ts';
import { reportQuerySchema, rosterPageSchema, rosterQuerySchema } from './roster.schemas.ts';
import { exportRoster, listRoster, type RosterExport } from './roster.service.ts';
import { studentReportSchema } from './student-report.schemas.ts';
import { getStudentReport } from './student-report.service.ts';

const csvResponder: Responder<RosterExport> = {
  responses: { 200: { description: 'OK', content: { 'text/csv': { schema: z.string() } } } },
  sendResult: (response, { fileName, csv }) => void response.attachment(fileName).send(csv),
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
    summary: 'Export the roster of a course as CSV, with each assessment’s grades and remarks',
    method: 'get',
    path: '/courses/:id/roster/export',
    access: 'staff',
    params: idParamsSchema,
    query: reportQuerySchema,
    responder: csvResponder,
    handler: (dependencies, { params, query }) =>
      exportRoster(dependencies, { courseId: params.id, today: query.today }),
  }),
  defineRoute({
    operationId: 'getStudentReport',
    summary: 'Get an enrolled student’s progress, submissions, grades and grade history',
    method: 'get',
    path: '/enrollments/:id/report',
    access: 'staff',
    params: idParamsSchema,
    query: reportQuerySchema,
    responder: respondWithJson(studentReportSchema),
    handler: (dependencies, { params, query }) =>
      getStudentReport(dependencies, params.id, query.today),
  }),
];
