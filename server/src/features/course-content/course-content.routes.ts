import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { courseContentSchema } from './course-content.schemas.ts';
import { getCourseContent } from './course-content.service.ts';

export const courseContentRoutes = [
  defineRoute({
    operationId: 'getCourseContent',
    summary: "Get a course's modules, materials and milestones, with the student's progress",
    method: 'get',
    path: '/courses/:id/content',
    access: 'user',
    params: idParamsSchema,
    responder: respondWithJson(courseContentSchema),
    handler: (dependencies, { user, params }) => getCourseContent(dependencies, user, params.id),
  }),
];
