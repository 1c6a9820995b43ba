import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { respondWithJson } from '../../http/responders.ts';
import { reportQuerySchema } from '../roster/roster.schemas.ts';
import { listOverdueStudents, listUnreturnedSubmissions } from './console-lists.service.ts';
import {
  consoleOverviewSchema,
  overdueStudentPageSchema,
  overdueStudentQuerySchema,
  unreturnedSubmissionPageSchema,
} from './console.schemas.ts';
import { getOverview } from './overview.service.ts';

export const consoleRoutes = [
  defineRoute({
    operationId: 'getConsoleOverview',
    summary: 'Count what needs the user’s attention, and list the courses that they tutor',
    method: 'get',
    path: '/console/overview',
    access: 'staff',
    query: reportQuerySchema,
    responder: respondWithJson(consoleOverviewSchema),
    handler: (dependencies, { user, query }) => getOverview(dependencies, user.id, query.today),
  }),
  defineRoute({
    operationId: 'listUnreturnedSubmissions',
    summary: 'List the unreturned submissions of the courses that the user tutors, oldest first',
    method: 'get',
    path: '/console/unreturned-submissions',
    access: 'staff',
    query: pageQuerySchema,
    responder: respondWithJson(unreturnedSubmissionPageSchema),
    handler: (dependencies, { user, query }) =>
      listUnreturnedSubmissions(dependencies, user.id, query),
  }),
  defineRoute({
    operationId: 'listOverdueStudents',
    summary: 'List the students with an overdue milestone in the user’s current courses, by course',
    method: 'get',
    path: '/console/overdue-students',
    access: 'staff',
    query: overdueStudentQuerySchema,
    responder: respondWithJson(overdueStudentPageSchema),
    handler: (dependencies, { user, query }) => listOverdueStudents(dependencies, user.id, query),
  }),
];
