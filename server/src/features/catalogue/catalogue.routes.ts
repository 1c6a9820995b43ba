import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { courseDetailSchema, coursePageSchema, courseQuerySchema } from './catalogue.schemas.ts';
import { listCourses } from './catalogue.service.ts';
import { getCourseDetail } from './course-detail.service.ts';

export const catalogueRoutes = [
  defineRoute({
    operationId: 'listCourses',
    summary: 'List published courses by title',
    method: 'get',
    path: '/courses',
    access: 'optional',
    query: courseQuerySchema,
    responder: respondWithJson(coursePageSchema),
    handler: (dependencies, { user, query }) => listCourses(dependencies, user, query),
  }),
  defineRoute({
    operationId: 'getCourse',
    summary: 'Get a course with its curriculum',
    method: 'get',
    path: '/courses/:id',
    access: 'optional',
    params: idParamsSchema,
    responder: respondWithJson(courseDetailSchema),
    handler: (dependencies, { user, params }) => getCourseDetail(dependencies, user, params.id),
  }),
];
