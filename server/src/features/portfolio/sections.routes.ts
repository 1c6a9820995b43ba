import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { reorderSchema } from '../ordering/ordering.schemas.ts';
import { portfolioSchema } from './portfolio.schemas.ts';
import { createSectionSchema, sectionSchema, updateSectionSchema } from './sections.schemas.ts';
import {
  createSection,
  deleteSection,
  reorderSections,
  updateSection,
} from './sections.service.ts';

export const portfolioSectionRoutes = [
  defineRoute({
    operationId: 'createPortfolioSection',
    summary: "Append a section to the student's portfolio",
    method: 'post',
    path: '/portfolio/sections',
    access: 'student',
    body: createSectionSchema,
    responder: respondWithCreated(sectionSchema),
    handler: (dependencies, { user, body }) => createSection(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'reorderPortfolioSections',
    summary: "Reorder the sections of the student's portfolio",
    method: 'put',
    path: '/portfolio/sections/order',
    access: 'student',
    body: reorderSchema,
    responder: respondWithJson(portfolioSchema),
    handler: (dependencies, { user, body }) => reorderSections(dependencies, user.id, body.ids),
  }),
  defineRoute({
    operationId: 'updatePortfolioSection',
    summary: 'Change a portfolio section',
    method: 'patch',
    path: '/portfolio/sections/:id',
    access: 'student',
    params: idParamsSchema,
    body: updateSectionSchema,
    responder: respondWithJson(sectionSchema),
    handler: (dependencies, { user, params, body }) =>
      updateSection(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePortfolioSection',
    summary: 'Delete a portfolio section, and keep its items in the portfolio',
    method: 'delete',
    path: '/portfolio/sections/:id',
    access: 'student',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteSection(dependencies, user.id, params.id, body),
  }),
];
