import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondInHandler, respondWithJson, respondWithNoContent } from '../../http/responders.ts';
import { binarySchema } from '../files/files.schemas.ts';
import { reorderSchema } from '../ordering/ordering.schemas.ts';
import { findUnprintableTexts } from './export/export-content.ts';
import { getExportContent, sendPortfolioPdf } from './export/export.service.ts';
import {
  addPortfolioItems,
  removePortfolioItem,
  reorderPortfolioItems,
} from './portfolio-items.service.ts';
import {
  addPortfolioItemsSchema,
  ownerParamsSchema,
  portfolioPageSchema,
  portfolioQuerySchema,
  portfolioSchema,
  sharedPortfolioSchema,
  unprintableTextListSchema,
  updatePortfolioSchema,
} from './portfolio.schemas.ts';
import { getPortfolio, updatePortfolio } from './portfolio.service.ts';
import { getSharedPortfolio, listSharedPortfolios } from './shared-portfolios.service.ts';

export const portfolioRoutes = [
  defineRoute({
    operationId: 'getPortfolio',
    summary: "Get the student's portfolio with its items",
    method: 'get',
    path: '/portfolio',
    access: 'student',
    responder: respondWithJson(portfolioSchema),
    handler: (dependencies, { user }) => getPortfolio(dependencies, user.id),
  }),
  defineRoute({
    operationId: 'updatePortfolio',
    summary: "Change the student's portfolio",
    method: 'patch',
    path: '/portfolio',
    access: 'student',
    body: updatePortfolioSchema,
    responder: respondWithJson(portfolioSchema),
    handler: (dependencies, { user, body }) => updatePortfolio(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'addPortfolioItems',
    summary: "Append work items to the student's portfolio",
    method: 'post',
    path: '/portfolio/items',
    access: 'student',
    body: addPortfolioItemsSchema,
    responder: respondWithJson(portfolioSchema),
    handler: (dependencies, { user, body }) =>
      addPortfolioItems(dependencies, user.id, body.itemIds),
  }),
  defineRoute({
    operationId: 'removePortfolioItem',
    summary: "Remove a work item from the student's portfolio, if it is listed",
    method: 'delete',
    path: '/portfolio/items/:id',
    access: 'student',
    params: idParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params }) =>
      removePortfolioItem(dependencies, user.id, params.id),
  }),
  defineRoute({
    operationId: 'reorderPortfolioItems',
    summary: "Reorder the items of the student's portfolio",
    method: 'put',
    path: '/portfolio/items/order',
    access: 'student',
    body: reorderSchema,
    responder: respondWithJson(portfolioSchema),
    handler: (dependencies, { user, body }) =>
      reorderPortfolioItems(dependencies, user.id, body.ids),
  }),
  defineRoute({
    operationId: 'exportPortfolio',
    summary: "Download the student's portfolio as an A4 PDF",
    method: 'get',
    path: '/portfolio/export',
    access: 'student',
    responder: respondInHandler({
      200: {
        description: 'A cover, then one page for each image and each page of a PDF',
        content: { 'application/pdf': { schema: binarySchema } },
      },
    }),
    handler: (dependencies, { user, response }) =>
      sendPortfolioPdf(dependencies, user.id, response),
  }),
  defineRoute({
    operationId: 'listUnprintableTexts',
    summary: 'List the texts for which the export returns text_unprintable',
    method: 'get',
    path: '/portfolio/unprintable-texts',
    access: 'student',
    responder: respondWithJson(unprintableTextListSchema),
    handler: async (dependencies, { user }) => ({
      items: findUnprintableTexts(await getExportContent(dependencies, user.id)),
    }),
  }),
  defineRoute({
    operationId: 'listSharedPortfolios',
    summary: 'List the portfolios that are shared with the institute, most recently changed first',
    method: 'get',
    path: '/portfolios',
    access: 'staff',
    query: portfolioQuerySchema,
    responder: respondWithJson(portfolioPageSchema),
    handler: (dependencies, { query }) => listSharedPortfolios(dependencies, query),
  }),
  defineRoute({
    operationId: 'getSharedPortfolio',
    summary: "Get a student's portfolio while it is shared with the institute",
    method: 'get',
    path: '/portfolios/:ownerId',
    access: 'staff',
    params: ownerParamsSchema,
    responder: respondWithJson(sharedPortfolioSchema),
    handler: (dependencies, { params }) => getSharedPortfolio(dependencies, params.ownerId),
  }),
];
