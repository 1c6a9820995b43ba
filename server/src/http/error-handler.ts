import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { isConnectionError, isMissingUserError } from '../db/database-errors.ts';
import { ApiError } from './api-error.ts';

/** Express and its body parsers mark the errors that a request caused with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isRequestError(error)) {
    return new ApiError(error.status === 413 ? 'body_too_large' : 'invalid_input', error.message);
  }
  // A request writes references only to its own user.
  if (isMissingUserError(error)) {
    return new ApiError('unauthenticated', 'account was deleted during the request');
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'database is unavailable', { retryAfterSeconds: 5 });
  }
  return new ApiError('internal_error', 'internal server error');
}

/** Writes the body of an error response, whose status is already set. */
export type ErrorSender = (response: Response, error: ApiError) => void;

function sendJsonError(response: Response, { code, message, details }: ApiError): void {
  const { fieldErrors, currentRecord } = details;
  response.type('json').json({ code, message, fieldErrors, currentRecord });
}

export function createErrorHandler(
  logger: Logger,
  sendError: ErrorSender = sendJsonError,
): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    const { status, details } = apiError;
    if (status >= 500) {
      const path = request.baseUrl + request.path;
      logger.error({ error, method: request.method, path }, 'request failed');
    }
    if (response.headersSent) {
      // Closing the socket tells the client that the body is incomplete.
      response.destroy();
      return;
    }
    // Closing the socket before the body ends would reset the connection and lose the response.
    // On an open one, Node discards the remainder.
    if (!request.complete) response.setHeader('Connection', 'keep-alive');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    sendError(response.status(status), apiError);
  };
}
