import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson, respondWithNoContent } from '../../http/responders.ts';
import { reorderSchema } from '../ordering/ordering.schemas.ts';
import {
  addPortfolioItems,
  removePortfolioItem,
  reorderPortfolioItems,
  updateItemSettings,
} from './portfolio-items.service.ts';
import {
  addPortfolioItemsSchema,
  itemSettingsSchema,
  ownerParamsSchema,
  portfolioPageSchema,
  portfolioQuerySchema,
  portfolioSchema,
  sharedPortfolioSchema,
  updateItemSettingsSchema,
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
    operationId: 'updatePortfolioItem',
    summary: "Change an item's section, its pages, or whether it has a page of its own",
    method: 'patch',
    path: '/portfolio/items/:id',
    access: 'student',
    params: idParamsSchema,
    body: updateItemSettingsSchema,
    responder: respondWithJson(itemSettingsSchema),
    handler: (dependencies, { user, params, body }) =>
      updateItemSettings(dependencies, user.id, params.id, body),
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
