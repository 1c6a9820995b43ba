import type { ErrorResponse } from '@/services/generated/api';
import type { ApiError } from '@server/http/api-error';

export function createErrorResponse({ code, message, details, status }: ApiError): Response {
  const body: ErrorResponse = { code, message, fieldErrors: details.fieldErrors };
  return Response.json(body, { status });
}
