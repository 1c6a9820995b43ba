import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createSignInErrorSender } from './features/auth/sign-in-errors.ts';
import { sendTokenError } from './features/auth/token-errors.ts';
import { UNSUBSCRIBE_PAGE_PATH } from './features/notifications/notifications.rules.ts';
import { createUnsubscribePageErrorSender } from './features/notifications/unsubscribe-page.ts';
import { createInvitationPageErrorSender } from './features/invitations/invitation-page.ts';
import { INVITATION_PAGE_PATH } from './features/invitations/invitations.rules.ts';
import { createCoursePageErrorSender } from './features/pages/course-page.ts';
import { createDeletionPageErrorSender } from './features/pages/deletion-page.ts';
import { COURSE_PAGES_PATH, DELETION_PAGE_PATH } from './features/pages/pages.rules.ts';
import {
  createForgotPageErrorSender,
  createResetPageErrorSender,
} from './features/recovery/recovery-pages.ts';
import { ApiError } from './http/api-error.ts';
import { parseFormBody, parseJsonBody } from './http/body-parsers.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { createPageAssetRouter } from './http/page-assets.ts';
import { createPageHeaders } from './http/page-headers.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { routes } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(
    ['/auth/authorize', '/auth/forgot-password', '/auth/reset-password', '/pages'],
    createPageHeaders(config),
  );
  if (config.CORS_ORIGINS.length > 0) {
    const exposedHeaders = [
      'Content-Digest',
      'Content-Disposition',
      'Content-Range',
      'ETag',
      'Retry-After',
    ];
    app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders, maxAge: 600 }));
  }
  app.use(compression());
  app.use('/assets', createPageAssetRouter());
  app.use(parseJsonBody);
  app.use(['/auth', '/pages'], parseFormBody);

  for (const route of routes) {
    app[route.method](route.path, (request, response) => {
      // The app keeps its own cache per user; an HTTP cache would persist after sign-out.
      response.setHeader('Cache-Control', 'no-store');
      // `fetch` adds `no-cache` to a conditional request, for which Express never answers 304.
      delete request.headers['cache-control'];
      return route.handleRequest(dependencies, request, response);
    });
  }

  app.use((request) => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use('/auth/authorize', createErrorHandler(logger, createSignInErrorSender(config)));
  app.use('/auth/forgot-password', createErrorHandler(logger, createForgotPageErrorSender(config)));
  app.use('/auth/reset-password', createErrorHandler(logger, createResetPageErrorSender(config)));
  app.use('/auth/token', createErrorHandler(logger, sendTokenError));
  app.use(COURSE_PAGES_PATH, createErrorHandler(logger, createCoursePageErrorSender(config)));
  app.use(DELETION_PAGE_PATH, createErrorHandler(logger, createDeletionPageErrorSender(config)));
  app.use(
    UNSUBSCRIBE_PAGE_PATH,
    createErrorHandler(logger, createUnsubscribePageErrorSender(config)),
  );
  app.use(
    INVITATION_PAGE_PATH,
    createErrorHandler(logger, createInvitationPageErrorSender(config)),
  );
  app.use(createErrorHandler(logger));
  return app;
}
