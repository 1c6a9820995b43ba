import { defineRoute } from '../../../http/define-route.ts';
import { respondInHandler, respondWithJson } from '../../../http/responders.ts';
import { binarySchema } from '../../files/files.schemas.ts';
import {
  exportQuerySchema,
  filePageParamsSchema,
  unprintableTextListSchema,
} from '../portfolio.schemas.ts';
import { findUnprintableTexts, getExportContent } from './export-content.ts';
import { sendPortfolioPdf } from './export.service.ts';
import { sendPagePreview } from './page-preview.service.ts';

export const portfolioExportRoutes = [
  defineRoute({
    operationId: 'exportPortfolio',
    summary: "Download the student's portfolio as an A4 PDF",
    method: 'get',
    path: '/portfolio/export',
    access: 'student',
    query: exportQuerySchema,
    responder: respondInHandler({
      200: {
        description:
          'The PDF, sent page by page. A failure ends the connection before the last chunk.',
        content: { 'application/pdf': { schema: binarySchema } },
      },
    }),
    handler: (dependencies, { user, query, response }) =>
      sendPortfolioPdf(dependencies, user.id, query.quality, response),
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
    operationId: 'getPagePreview',
    summary: "Get one page of a work item's PDF as an image",
    method: 'get',
    path: '/files/:key/pages/:pageNumber',
    access: 'user',
    params: filePageParamsSchema,
    responder: respondInHandler({
      200: { description: 'The page', content: { 'image/jpeg': { schema: binarySchema } } },
    }),
    handler: (dependencies, { user, params, response }) =>
      sendPagePreview(dependencies, user, params, response),
  }),
];
