import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import {
  getCourseContentQuery,
  getCourseOutlineQuery,
  getCourseStateQuery,
  listLessonsQuery,
} from './course-content.query.ts';
import {
  courseContentSchema,
  courseOutlineSchema,
  courseStateSchema,
  lessonListSchema,
  lessonQuerySchema,
} from './course-content.schemas.ts';
import { readCourse } from './course-content.service.ts';

export const courseContentRoutes = [
  defineRoute({
    operationId: 'getCourseContent',
    summary: "Get a course's modules, materials and milestones, with the student's progress",
    method: 'get',
    path: '/courses/:id/content',
    access: 'user',
    params: idParamsSchema,
    responder: respondWithJson(courseContentSchema),
    handler: (dependencies, { user, params }) =>
      readCourse(dependencies, user, getCourseContentQuery, { courseId: params.id }),
  }),

  defineRoute({
    operationId: 'getCourseOutline',
    summary: "Get a course's modules, materials and milestones, without lesson bodies or progress",
    method: 'get',
    path: '/courses/:id/outline',
    access: 'user',
    params: idParamsSchema,
    responder: respondWithJson(courseOutlineSchema),
    handler: (dependencies, { user, params }) =>
      readCourse(dependencies, user, getCourseOutlineQuery, { courseId: params.id }),
  }),

  defineRoute({
    operationId: 'getCourseState',
    summary: "Get a course with the user's enrollment, completions and positions",
    method: 'get',
    path: '/courses/:id/state',
    access: 'user',
    params: idParamsSchema,
    responder: respondWithJson(courseStateSchema),
    handler: (dependencies, { user, params }) =>
      readCourse(dependencies, user, getCourseStateQuery, { courseId: params.id }),
  }),

  defineRoute({
    operationId: 'listLessons',
    summary: "Get the bodies of some of a course's text materials",
    method: 'get',
    path: '/courses/:id/lessons',
    access: 'user',
    params: idParamsSchema,
    query: lessonQuerySchema,
    responder: respondWithJson(lessonListSchema),
    handler: (dependencies, { user, params, query }) =>
      readCourse(dependencies, user, listLessonsQuery, {
        courseId: params.id,
        materialIds: query.ids,
      }),
  }),
];
