import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { dashboardSchema } from './dashboard.schemas.ts';
import { getDashboard } from './dashboard.service.ts';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: "Get the user's profile, enrollments, milestones, grades and last position",
    method: 'get',
    path: '/dashboard',
    access: 'user',
    responder: respondWithJson(dashboardSchema),
    handler: (dependencies, { user }) => getDashboard(dependencies, user.id),
  }),
];
