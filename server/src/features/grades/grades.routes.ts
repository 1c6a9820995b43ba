import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { academicRecordSchema, createGradeSchema, updateGradeSchema } from './grades.schemas.ts';
import { createGrade, deleteGrade, updateGrade } from './grades.service.ts';

export const gradeRoutes = [
  defineRoute({
    operationId: 'createGrade',
    summary: 'Record a grade for an active or completed enrollment',
    method: 'post',
    path: '/enrollments/:id/grades',
    access: 'staff',
    params: idParamsSchema,
    body: createGradeSchema,
    responder: respondWithCreated(academicRecordSchema),
    handler: (dependencies, { user, params, body }) =>
      createGrade(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'updateGrade',
    summary: 'Correct a grade',
    method: 'patch',
    path: '/grades/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateGradeSchema,
    responder: respondWithJson(academicRecordSchema),
    handler: (dependencies, { user, params, body }) =>
      updateGrade(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteGrade',
    summary: 'Delete a grade',
    method: 'delete',
    path: '/grades/:id',
    access: 'staff',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteGrade(dependencies, user.id, params.id, body),
  }),
];
