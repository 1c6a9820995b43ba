import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { respondWithJson } from '../../http/responders.ts';
import {
  milestoneRosterPageSchema,
  submissionCountListSchema,
} from './milestone-roster.schemas.ts';
import { listMilestoneRoster } from './milestone-roster.service.ts';
import { listSubmissionCounts } from './submission-counts.service.ts';

export const milestoneRosterRoutes = [
  defineRoute({
    operationId: 'listMilestoneRoster',
    summary: 'List enrolled students by name, each with their latest submission or none',
    method: 'get',
    path: '/milestones/:id/roster',
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    responder: respondWithJson(milestoneRosterPageSchema),
    handler: (dependencies, { params, query }) =>
      listMilestoneRoster(dependencies, params.id, query),
  }),
  defineRoute({
    operationId: 'listSubmissionCounts',
    summary: 'Count students by status, for each milestone that requires a submission',
    method: 'get',
    path: '/courses/:id/submission-counts',
    access: 'staff',
    params: idParamsSchema,
    responder: respondWithJson(submissionCountListSchema),
    handler: (dependencies, { params }) => listSubmissionCounts(dependencies, params.id),
  }),
];
