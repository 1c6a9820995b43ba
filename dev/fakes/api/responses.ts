import { hash } from 'node:crypto';
import type { ErrorResponse } from '@/services/generated/api';
import type { ApiError } from '@server/http/api-error';
import type { ReceivedRequest } from './received-request';

export function createErrorResponse({ code, message, details, status }: ApiError): Response {
  const currentRecord = details.currentRecord && { ...details.currentRecord };
  const body: ErrorResponse = { code, message, fieldErrors: details.fieldErrors, currentRecord };
  return Response.json(body, { status });
}

/** Gives the JSON response to a GET an ETag, and replaces it with 304 if If-None-Match has that ETag. */
export async function applyEtag(request: ReceivedRequest, response: Response): Promise<Response> {
  const isJson = response.headers.get('Content-Type')?.includes('json');
  if (request.method !== 'GET' || response.status !== 200 || !isJson) return response;

  const body = await response.text();
  const etag = `W/"${hash('md5', body)}"`;
  return request.headers['if-none-match'] === etag
    ? new Response(null, { status: 304, headers: { etag } })
    : new Response(body, { headers: { ...Object.fromEntries(response.headers), etag } });
}
