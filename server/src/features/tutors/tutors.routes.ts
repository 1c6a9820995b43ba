import { defineRoute } from '../../http/define-route.ts';
import { respondWithNoContent } from '../../http/responders.ts';
import { tutorParamsSchema } from './tutors.schemas.ts';
import { addTutor, removeTutor } from './tutors.service.ts';

export const tutorRoutes = [
  defineRoute({
    operationId: 'addTutor',
    summary: 'Make a staff member a tutor of a course',
    method: 'put',
    path: '/courses/:id/tutors/:userId',
    access: 'staff',
    params: tutorParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params }) => addTutor(dependencies, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'removeTutor',
    summary: 'Remove a tutor from a course',
    method: 'delete',
    path: '/courses/:id/tutors/:userId',
    access: 'staff',
    params: tutorParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params }) => removeTutor(dependencies, params.id, params.userId),
  }),
];
