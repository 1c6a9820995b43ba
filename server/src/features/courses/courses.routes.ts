import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { listCourses } from './catalogue.service.ts';
import { courseContentSchema } from './course-content.schemas.ts';
import { getCourseContent } from './course-content.service.ts';
import { getCourseDetail } from './course-detail.service.ts';
import {
  courseDetailSchema,
  coursePageSchema,
  courseQuerySchema,
  courseSchema,
  createCourseSchema,
  duplicateCourseSchema,
  updateCourseSchema,
} from './courses.schemas.ts';
import { createCourse, deleteCourse, updateCourse } from './courses.service.ts';
import { duplicateCourse } from './duplicate-course.service.ts';

export const courseRoutes = [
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
  defineRoute({
    operationId: 'createCourse',
    summary: 'Create a course',
    method: 'post',
    path: '/courses',
    access: 'staff',
    body: createCourseSchema,
    responder: respondWithCreated(courseSchema),
    handler: (dependencies, { user, body }) => createCourse(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'duplicateCourse',
    summary: 'Create an unpublished copy of a course with its content and no students',
    method: 'post',
    path: '/courses/:id/duplicate',
    access: 'staff',
    params: idParamsSchema,
    body: duplicateCourseSchema,
    responder: respondWithCreated(courseSchema),
    handler: (dependencies, { user, params, body }) =>
      duplicateCourse(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'updateCourse',
    summary: 'Change or publish a course',
    method: 'patch',
    path: '/courses/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateCourseSchema,
    responder: respondWithJson(courseSchema),
    handler: (dependencies, { user, params, body }) =>
      updateCourse(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteCourse',
    summary: 'Delete a course that never had an enrollment',
    method: 'delete',
    path: '/courses/:id',
    access: 'staff',
    params: idParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params }) => deleteCourse(dependencies, params.id),
  }),
];
