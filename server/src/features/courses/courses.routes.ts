import { idParamsSchema } from '../../http/common.schemas.ts';
import { cascadingDeleteSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import {
  courseSchema,
  createCourseSchema,
  duplicateCourseSchema,
  updateCourseSchema,
} from './courses.schemas.ts';
import { createCourse, deleteCourse, updateCourse } from './courses.service.ts';
import { duplicateCourse } from './duplicate-course.service.ts';

export const courseRoutes = [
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
    body: cascadingDeleteSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params, body }) => deleteCourse(dependencies, params.id, body),
  }),
];
