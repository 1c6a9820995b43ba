import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithCreated, respondWithJson } from '../../http/responders.ts';
import { approveApplications } from './bulk-approval.service.ts';
import { countApplications, listEnrollments } from './enrollment-list.service.ts';
import {
  applicationCountsSchema,
  bulkApprovalResultSchema,
  bulkApprovalSchema,
  createEnrollmentSchema,
  enrollmentPageSchema,
  enrollmentQuerySchema,
  enrollmentSchema,
  updateEnrollmentSchema,
} from './enrollments.schemas.ts';
import { applyToCourse, updateEnrollment } from './enrollments.service.ts';

export const enrollmentRoutes = [
  defineRoute({
    operationId: 'listEnrollments',
    summary: 'List enrollments with their student and course, oldest application first',
    method: 'get',
    path: '/enrollments',
    access: 'staff',
    query: enrollmentQuerySchema,
    responder: respondWithJson(enrollmentPageSchema),
    handler: (dependencies, { query }) => listEnrollments(dependencies, query),
  }),
  defineRoute({
    operationId: 'countApplications',
    summary: 'Count the undecided applications of each course that has any',
    method: 'get',
    path: '/enrollments/application-counts',
    access: 'staff',
    responder: respondWithJson(applicationCountsSchema),
    handler: countApplications,
  }),
  defineRoute({
    operationId: 'createEnrollment',
    summary: 'Apply to a course; a rejected or withdrawn enrollment is reopened and keeps its id',
    method: 'post',
    path: '/enrollments',
    access: 'student',
    body: createEnrollmentSchema,
    responder: respondWithCreated(enrollmentSchema),
    handler: (dependencies, { user, body }) => applyToCourse(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'updateEnrollment',
    summary: 'Approve or reject an application as staff, or withdraw an enrollment',
    method: 'patch',
    path: '/enrollments/:id',
    access: 'user',
    params: idParamsSchema,
    body: updateEnrollmentSchema,
    responder: respondWithJson(enrollmentSchema),
    handler: (dependencies, { user, params, body }) =>
      updateEnrollment(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'approveApplications',
    summary: 'Approve the given applications, oldest first, while their courses have seats',
    method: 'post',
    path: '/enrollments/approve',
    access: 'staff',
    body: bulkApprovalSchema,
    responder: respondWithJson(bulkApprovalResultSchema),
    handler: (dependencies, { user, body }) => approveApplications(dependencies, user, body.ids),
  }),
];
