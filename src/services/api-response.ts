import { AppError } from '@/lib/app-error';
import type { ErrorResponse } from './generated/api';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** A body that is not the API's error JSON comes from a proxy or a captive portal. */
export function createResponseError(status: number, text: string): AppError {
  const body = parseJson(text);
  if (isErrorResponse(body))
    return new AppError(body.code, body.message, body.fieldErrors, body.currentRecord);
  if (status === 413) return new AppError('body_too_large', 'a proxy responded with status 413');
  const code = status >= 500 ? 'service_unavailable' : 'unexpected_response';
  return new AppError(code, `response with status ${status} is not from the API`);
}

/** Returns the JSON body of a successful API response, and throws for any other response. */
export function parseResponseBody(status: number, text: string): unknown {
  if (status === 204) return undefined;
  const body = status === 200 || status === 201 ? parseJson(text) : undefined;
  if (body === undefined) throw createResponseError(status, text);
  return body;
}
